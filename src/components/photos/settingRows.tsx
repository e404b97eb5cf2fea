import type { ReactNode } from 'react';

import { AlbumSheet } from './AlbumSheet';
import { useAlbums } from '../../hooks/photos/useAlbums';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { formatSlideInterval } from '../../lib/photos/photoText';
import { SLIDE_SEC_RANGE } from '../../lib/settings/screenSettings';
import { DisclosureRow } from '../FieldRow';
import { SliderRow } from '../SliderRow';

export function AlbumRow(): ReactNode {
  const { albumId } = useScreenSettings();
  const album = useAlbums().data?.find(({ id }) => id === albumId);
  const openSheet = useOpenSheet();
  return (
    <DisclosureRow label="Album" value={album?.title ?? 'Choose'} onPress={() => openSheet(<AlbumSheet />)} />
  );
}

export function SlideIntervalRow(): ReactNode {
  const { slideSec } = useScreenSettings();
  const updateSettings = useUpdateScreenSettings();
  return (
    <SliderRow
      label="Change photo every"
      {...SLIDE_SEC_RANGE}
      value={slideSec}
      formatValue={formatSlideInterval}
      onChange={(seconds) => updateSettings({ slideSec: seconds })}
    />
  );
}

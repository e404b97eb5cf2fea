import type { ReactNode } from 'react';

import { FieldGroup } from '../../components/FieldGroup';
import { ChoiceRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { AlbumRow, SlideIntervalRow } from '../../components/photos/settingRows';
import { SliderRow } from '../../components/SliderRow';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { IDLE_MIN_RANGE } from '../../lib/settings/screenSettings';

export function ScreensaverSection(): ReactNode {
  const { saverType, idleMin } = useScreenSettings();
  const updateSettings = useUpdateScreenSettings();
  return (
    <>
      <FieldGroup title="Show">
        <ChoiceRow
          label="Clock"
          leading={<IconDisc icon="clock-outline" fill="orange" />}
          isSelected={saverType === 'clock'}
          onPress={() => updateSettings({ saverType: 'clock' })}
        />
        <ChoiceRow
          label="Photos"
          leading={<IconDisc icon="image" fill="pink" />}
          isSelected={saverType === 'photos'}
          onPress={() => updateSettings({ saverType: 'photos' })}
        />
      </FieldGroup>
      {saverType === 'photos' ? (
        <FieldGroup
          title="Slideshow"
          footer="Until you choose an album with photos in it, the clock shows instead."
        >
          <AlbumRow />
          <SlideIntervalRow />
        </FieldGroup>
      ) : null}
      <FieldGroup title="Timing" footer="A profile with a PIN locks when its screensaver starts.">
        <SliderRow
          label="Start after"
          {...IDLE_MIN_RANGE}
          value={idleMin}
          formatValue={(minutes) => `${minutes} min`}
          onChange={(minutes) => updateSettings({ idleMin: minutes })}
        />
      </FieldGroup>
    </>
  );
}

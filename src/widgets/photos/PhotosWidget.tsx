import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AlbumSheet } from '../../components/photos/AlbumSheet';
import { CaptionScrim } from '../../components/photos/CaptionScrim';
import { SlideStack } from '../../components/photos/SlideStack';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { Text } from '../../components/Text';
import { useSlideshow, type SlideshowView } from '../../hooks/photos/useSlideshow';
import { useLocale } from '../../hooks/settings/useLocale';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Size } from '../../lib/geometry';
import { formatDateTaken } from '../../lib/photos/photoText';
import { AREA_ACCENTS } from '../../theme/palettes';
import { CARD_PADDING, RADIUS } from '../../theme/tokens';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { WidgetNotice } from '../WidgetNotice';
import { WidgetPlaceholder } from '../WidgetPlaceholder';

const MIN_CAPTIONED_HEIGHT = 200;

function WidgetForeground({ view, size }: { view: SlideshowView; size: Size }): ReactNode {
  const { status, album, queue, retryLoading } = view;
  const dateText = formatDateTaken(queue?.upcoming[0]?.photo, 'monthYear', useLocale());
  const openSheet = useOpenSheet();
  const requireChildLock = useChildLockGuard();

  if (status === 'unavailable' || status === 'empty') {
    return (
      <WidgetNotice
        size={size}
        icon="image-multiple"
        title={status === 'empty' ? 'This album is empty' : 'Your photos'}
        detail="Choose an album"
        onPress={() => requireChildLock(() => openSheet(<AlbumSheet />))}
      />
    );
  }
  if (status !== 'ready') {
    const result = { data: undefined, isError: status === 'failed', retryRequest: retryLoading };
    return <WidgetPlaceholder size={size} subject="photos" result={result} />;
  }
  return size.height >= MIN_CAPTIONED_HEIGHT ? (
    <CaptionScrim fadeHeight={72} style={styles.caption}>
      <Text weight="semibold" numberOfLines={1}>
        {album?.title}
      </Text>
      {dateText ? (
        <Text variant="detail" numberOfLines={1}>
          {dateText}
        </Text>
      ) : null}
    </CaptionScrim>
  ) : null;
}

function PhotosWidget({ size }: WidgetProps): ReactNode {
  const view = useSlideshow(useScreenSettings().albumId);
  return (
    <View style={[styles.widget, size]}>
      <SlideStack view={view} size={size} />
      <WidgetForeground view={view} size={size} />
    </View>
  );
}

export const photosWidget = defineWidget({
  title: 'Photos',
  description: 'A slideshow of your chosen album',
  icon: 'image-multiple',
  accentName: AREA_ACCENTS.photos,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 4 }, maximum: { w: 12, h: 8 } },
  targetPageId: 'photos',
  configSchema: z.object({}),
  getRequiredPermission: () => 'photos',
  Content: PhotosWidget,
});

const styles = StyleSheet.create({
  widget: { borderRadius: RADIUS.card, overflow: 'hidden' },
  caption: { paddingHorizontal: CARD_PADDING, paddingBottom: 14 },
});

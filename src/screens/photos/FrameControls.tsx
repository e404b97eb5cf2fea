import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntervalSheet } from './IntervalSheet';
import type { PhotoZoom } from './usePhotoZoom';
import { IconButton } from '../../components/IconButton';
import { CaptionScrim } from '../../components/photos/CaptionScrim';
import { Text } from '../../components/Text';
import type { SlideshowView } from '../../hooks/photos/useSlideshow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

interface FrameControlsProps {
  view: SlideshowView;
  dateText: string | null;
  zoom: PhotoZoom;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
}

export function FrameControls({
  view,
  dateText,
  zoom,
  isPaused,
  onPausedChange,
}: FrameControlsProps): ReactNode {
  const { album, queue, slideshow } = view;
  const { isPortraitPhone, safePadding, margin } = useScreenLayout();
  const openSheet = useOpenSheet();
  const isPlaying = !isPaused && !zoom.isZoomed;
  const padding = { ...safePadding, paddingTop: 0, paddingBottom: safePadding.paddingBottom + margin };

  const runUnzoomed = (action: () => void): void => {
    zoom.resetZoom();
    action();
  };

  return (
    <CaptionScrim fadeHeight={120} style={[styles.bar, isPortraitPhone ? null : styles.row, padding]}>
      <View style={isPortraitPhone ? styles.stackedCaption : styles.caption}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {album?.title}
        </Text>
        {dateText ? <Text numberOfLines={1}>{dateText}</Text> : null}
      </View>
      <View style={[styles.bar, styles.row]}>
        <IconButton
          icon="timer-outline"
          label="Slideshow speed"
          onPress={() => openSheet(<IntervalSheet />)}
        />
        <IconButton
          icon="skip-previous"
          label="Previous photo"
          size={52}
          disabled={!queue?.history.length}
          onPress={() => runUnzoomed(slideshow.showPrevious)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="selected"
          size={64}
          onPress={() => runUnzoomed(() => onPausedChange(isPlaying))}
        />
        <IconButton
          icon="skip-next"
          label="Next photo"
          size={52}
          onPress={() => runUnzoomed(slideshow.showNext)}
        />
        <IconButton
          icon={zoom.isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={zoom.toggleZoom}
        />
      </View>
    </CaptionScrim>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  caption: { flex: 1 },
  stackedCaption: { alignSelf: 'stretch', alignItems: 'center' },
});

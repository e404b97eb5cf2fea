import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { FrameControls } from './FrameControls';
import { FrameStatus } from './FrameStatus';
import { usePhotoZoom } from './usePhotoZoom';
import { Entrance } from '../../components/Entrance';
import { IconButton } from '../../components/IconButton';
import { SlideStack } from '../../components/photos/SlideStack';
import { useFrameSession } from '../../hooks/photos/useFrameSession';
import { useSlideshow } from '../../hooks/photos/useSlideshow';
import { useIsDimmed } from '../../hooks/screensaver/useNightDim';
import { useLocale } from '../../hooks/settings/useLocale';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { VisibilityScope } from '../../hooks/ui/visibility';
import { formatDateTaken } from '../../lib/photos/photoText';
import { SECOND_MS } from '../../lib/time/durations';
import type { ScreenProps } from '../../navigation/types';
import { applyOpacity, AREA_ACCENTS, BLACK, INK } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { DimOverlay } from '../screensaver/DimOverlay';
import { NightClock } from '../screensaver/NightClock';
import { WakeTarget } from '../screensaver/WakeTarget';

const CONTROLS_TIMEOUT_MS = 8 * SECOND_MS;

function PhotoFrame({ albumId, onClose }: { albumId: string; onClose: () => void }): ReactNode {
  const { windowSize, safePadding, margin } = useScreenLayout();
  const [isPaused, setIsPaused] = useState(false);
  const [hasControls, setHasControls] = useState(true);
  const scheduleHide = useDebouncedCallback(() => setHasControls(false), CONTROLS_TIMEOUT_MS);
  const toggleControls = (): void => setHasControls((isShown) => !isShown);
  const zoom = usePhotoZoom(windowSize, toggleControls);
  const view = useSlideshow(albumId, isPaused || zoom.isZoomed);
  const dateText = formatDateTaken(view.queue?.upcoming[0]?.photo, 'dayMonthYear', useLocale());
  const isReady = view.status === 'ready';
  const hidesControls = hasControls && isReady && !isPaused;

  useEffect(() => {
    if (hidesControls) scheduleHide();
    return () => scheduleHide.cancel();
  }, [hidesControls, scheduleHide]);

  const observeTouch = (): boolean => {
    if (hidesControls) scheduleHide();
    return false;
  };

  return (
    <View style={styles.frame} onStartShouldSetResponderCapture={observeTouch}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label={dateText ? `Photo taken on ${dateText}` : 'Photo'}
          accessibilityActions={[{ name: 'activate', label: 'Show or hide the controls' }]}
          style={StyleSheet.absoluteFill}
          onAccessibilityAction={toggleControls}
          onAccessibilityEscape={onClose}
        >
          <Animated.View testID="zoom-content" style={[StyleSheet.absoluteFill, zoom.zoomStyle]}>
            <SlideStack view={view} size={windowSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      <FrameStatus view={view} />
      {hasControls || !isReady ? (
        <Entrance pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          {isReady ? (
            <FrameControls
              view={view}
              dateText={dateText}
              zoom={zoom}
              isPaused={isPaused}
              onPausedChange={setIsPaused}
            />
          ) : null}
          <IconButton
            icon="close"
            label="Close"
            style={[styles.close, { top: safePadding.paddingTop + margin, left: safePadding.paddingLeft }]}
            onPress={onClose}
          />
        </Entrance>
      ) : null}
    </View>
  );
}

export function PhotoFrameScreen({ navigation, route }: ScreenProps<'PhotoFrame'>): ReactNode {
  const { hasNightClock } = useScreenSettings();
  const isDimmed = useIsDimmed();
  useFrameSession();

  return (
    <ThemeScope isDark accentName={AREA_ACCENTS.photos}>
      <VisibilityScope isVisible={!(isDimmed && hasNightClock)}>
        <PhotoFrame albumId={route.params.albumId} onClose={() => navigation.goBack()} />
      </VisibilityScope>
      {isDimmed ? (
        <WakeTarget>
          {hasNightClock ? <NightClock /> : null}
          <DimOverlay />
        </WakeTarget>
      ) : null}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: BLACK },
  close: { position: 'absolute', backgroundColor: applyOpacity(INK, 0.8) },
});

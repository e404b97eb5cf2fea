import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { BlurredFill } from './BlurredFill';
import type { Size } from '../../lib/geometry';
import { getContentFit } from '../../lib/photos/photo';
import type { Slide } from '../../lib/photos/slideQueue';
import { BLACK } from '../../theme/palettes';

const FADE_DURATION_MS = 1200;

interface SlideLayerProps {
  slide: Slide;
  size: Size;
  isCurrent: boolean;
  isOpaque: boolean;
  onLoad: () => void;
  onError: () => void;
}

/** One photo. It fades in above the others, and stays opaque until its successor has faded in. */
export function SlideLayer({
  slide: { photo, isLoaded },
  size,
  isCurrent,
  isOpaque,
  onLoad,
  onError,
}: SlideLayerProps): ReactNode {
  const opacity = useSharedValue(Number(isOpaque));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const contentFit = getContentFit(photo, size);

  useEffect(() => {
    opacity.set(
      isOpaque
        ? withTiming(1, { duration: FADE_DURATION_MS })
        : withDelay(FADE_DURATION_MS, withTiming(0, { duration: 0 })),
    );
  }, [isOpaque, opacity]);

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.layer, isLoaded ? styles.loaded : null, { zIndex: Number(isCurrent) }, fadeStyle]}
    >
      {contentFit === 'contain' ? <BlurredFill photo={photo} size={size} /> : null}
      <Image
        testID="slide-photo"
        source={{ uri: photo.uri }}
        cachePolicy="none"
        contentFit={contentFit}
        style={[styles.photo, size]}
        onLoad={onLoad}
        onError={onError}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  loaded: { backgroundColor: BLACK },
  photo: { position: 'absolute', top: 0, left: 0 },
});

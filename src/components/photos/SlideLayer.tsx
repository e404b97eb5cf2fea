import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import { getContentFit } from '../../lib/photos/photo';
import type { Slide } from '../../lib/photos/slideQueue';
import { BLACK } from '../../theme/palettes';

const FADE_DURATION_MS = 1200;
const FILL_SIDE = 160;
const FILL_BLUR_RADIUS = 8;
/** Moves the transparent edge of the blur outside the layer. */
const FILL_OVERSCAN = 1.3;

/** Lays the fill out as a thumbnail, so that it is decoded as one, and stretches it over `bounds`. */
function getFillStyle(photo: Size, bounds: Size): ViewStyle {
  const aspectRatio = clampNumber(photo.width / photo.height || 1, 0.5, 2);
  const width = FILL_SIDE * Math.min(1, aspectRatio);
  const height = width / aspectRatio;
  const scaleX = (FILL_OVERSCAN * bounds.width) / width;
  const scaleY = (FILL_OVERSCAN * bounds.height) / height;
  return { width, height, transform: [{ scaleX }, { scaleY }] };
}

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
  const source = { uri: photo.uri };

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
      {contentFit === 'contain' ? (
        // On iOS expo-image decodes at the size of its transformed frame, so a parent has the transform.
        <View style={getFillStyle(photo, size)}>
          <Image
            testID="slide-fill"
            source={source}
            cachePolicy="none"
            blurRadius={FILL_BLUR_RADIUS}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : null}
      <Image
        testID="slide-photo"
        source={source}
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
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  loaded: { backgroundColor: BLACK },
  photo: { position: 'absolute', top: 0, left: 0 },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import type { Photo } from '../../lib/photos/photo';

const THUMBNAIL_SIDE = 160;
const BLUR_RADIUS = 5;
/** The fraction of the thumbnail, at each edge, that the blur makes translucent. It is kept out of sight. */
const TRANSLUCENT_FRACTION = 0.1;
/** A gap shows at most this much of the photo, so that the subject is not repeated. */
const MAX_REFLECTED_FRACTION = 0.2;
const OVERSCAN = 1 / (1 - 2 * TRANSLUCENT_FRACTION);

/** Lays a reflection out as a thumbnail, so that it is decoded as one, and scales it over the gap in `direction`. */
function getReflectionStyle(photo: Size, bounds: Size, direction: number): ViewStyle {
  const aspectRatio = photo.width / photo.height;
  const thumbnailRatio = clampNumber(aspectRatio || 1, 0.5, 2);
  const width = THUMBNAIL_SIDE * Math.min(1, thumbnailRatio);
  const height = width / thumbnailRatio;

  const isVertical = aspectRatio > bounds.width / bounds.height;
  const photoLength = (isVertical ? bounds.width / aspectRatio : bounds.height * aspectRatio) || 0;
  const gapLength = ((isVertical ? bounds.height : bounds.width) - photoLength) / 2;
  const visibleLength = Math.max(photoLength, gapLength / MAX_REFLECTED_FRACTION);
  const offset = (direction * (photoLength + visibleLength)) / 2;
  const scaleX = (OVERSCAN * (isVertical ? bounds.width : -visibleLength)) / width;
  const scaleY = (OVERSCAN * (isVertical ? -visibleLength : bounds.height)) / height;
  return {
    position: 'absolute',
    left: (bounds.width - width) / 2 + (isVertical ? 0 : offset),
    top: (bounds.height - height) / 2 + (isVertical ? offset : 0),
    width,
    height,
    transform: [{ scaleX }, { scaleY }],
  };
}

/** Fills the gaps beside a photo that is shown whole in `size` with blurred reflections, which continue its edges. */
export function BlurredFill({ photo, size }: { photo: Photo; size: Size }): ReactNode {
  return [-1, 1].map((direction) => (
    // On iOS expo-image decodes at the size of its transformed frame, so a parent has the transform.
    <View key={direction} style={getReflectionStyle(photo, size, direction)}>
      <Image
        testID="slide-fill"
        source={{ uri: photo.uri }}
        cachePolicy="none"
        blurRadius={BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  ));
}

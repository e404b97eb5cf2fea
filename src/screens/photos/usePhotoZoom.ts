import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '../../lib/geometry';
import { IDENTITY_ZOOM, panZoom, scaleZoom, type Zoom } from '../../lib/photos/zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_ZOOMED_SCALE = 1.05;

export interface PhotoZoom {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isZoomed: boolean;
  toggleZoom: () => void;
  resetZoom: () => void;
}

/** Pinch, pan and double tap for content that fills `viewport`. */
export function usePhotoZoom(viewport: Size, onSingleTap: () => void): PhotoZoom {
  const zoom = useSharedValue<Zoom>(IDENTITY_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    // Clamping again keeps the content on screen after a rotation.
    const { x, y, scale } = panZoom(zoom.get(), { x: 0, y: 0 }, viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const animateZoom = ({ scale, x, y }: Zoom): void => {
    'worklet';
    zoom.set(withTiming({ scale, x, y }));
    scheduleOnRN(setIsZoomed, scale > 1);
  };
  const toggleZoomAt = (point: Point): void => {
    'worklet';
    animateZoom(
      zoom.get().scale > 1 ? IDENTITY_ZOOM : scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, point, viewport),
    );
  };

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(setIsZoomed, true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => {
      if (zoom.get().scale < MIN_ZOOMED_SCALE) animateZoom(IDENTITY_ZOOM);
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (isZoomed) zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));
  const singleTap = Gesture.Tap().onStart(() => scheduleOnRN(onSingleTap));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, singleTap)),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
    resetZoom: () => animateZoom(IDENTITY_ZOOM),
  };
}

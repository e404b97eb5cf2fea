import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlideLayer } from './SlideLayer';
import type { SlideshowView } from '../../hooks/photos/useSlideshow';
import { useIsVisible } from '../../hooks/ui/visibility';
import type { Size } from '../../lib/geometry';

/**
 * Holds the previous, current and next photo, or only the current one while not visible. After a failure it
 * stays mounted but transparent, because only a photo that loads can end the failure.
 */
export function SlideStack({ view, size }: { view: SlideshowView; size: Size }): ReactNode {
  const { queue, slideshow, status } = view;
  const isVisible = useIsVisible();
  if (!queue) return null;

  const { history, upcoming } = queue;
  const [current] = upcoming;
  const slides = isVisible ? [...history.slice(-1), ...upcoming.slice(0, 2)] : upcoming.slice(0, 1);
  return (
    <View style={[styles.stack, { opacity: status === 'failed' ? 0 : 1 }]}>
      {slides.map((slide) => (
        <SlideLayer
          key={`${slide.key}/${slide.photo.uri}`}
          slide={slide}
          size={size}
          isCurrent={slide === current}
          isOpaque={slide === current || (slide === history.at(-1) && !current?.isLoaded)}
          onLoad={() => slideshow.reportLoad(slide.key)}
          onError={() => slideshow.reportFailure(slide.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

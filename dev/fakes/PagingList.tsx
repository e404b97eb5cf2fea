import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { PagerViewProps } from '../../src/services/nativeViews';

/** Stands in for the native pager, which a browser cannot load. */
export function PagingList({ pageIndex, onPageIndexChange, children }: PagerViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const offsetX = pageIndex * width;

  useLayoutEffect(() => scrollRef.current?.scrollTo({ x: offsetX, animated: false }), [offsetX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={() => scrollRef.current?.scrollTo({ x: offsetX, animated: false })}
      // A browser never fires onMomentumScrollEnd.
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const nearestIndex = Math.round(contentOffset.x / width);
        const isSettled =
          Math.abs(contentOffset.x - nearestIndex * width) < 2 &&
          Math.abs(layoutMeasurement.width - width) < 2;
        if (isSettled && nearestIndex !== pageIndex) onPageIndexChange(nearestIndex);
      }}
    >
      {children.map((page) => (
        <View key={page.key} style={{ width, height }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

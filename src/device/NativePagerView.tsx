import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerViewProps } from '../services/nativeViews';

export function NativePagerView({ pageIndex, onPageIndexChange, children }: PagerViewProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(pageIndex);
  const [initialIndex] = useState(pageIndex);

  useEffect(() => {
    const distance = Math.abs(pageIndex - nativeIndexRef.current);
    nativeIndexRef.current = pageIndex;
    if (distance === 1) pagerRef.current?.setPage(pageIndex);
    if (distance > 1) pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent: { position } }) => {
        nativeIndexRef.current = position;
        onPageIndexChange(position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_REGISTRY } from './pageRegistry';
import { Touchable } from '../../components/Touchable';
import type { PageId } from '../../lib/pages/pageIds';
import { SCHEME_COLORS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { PAGE_FOOTER_HEIGHT, RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

interface PageIndicatorProps {
  pageIds: PageId[];
  selectedIndex: number;
  onSelect: (pageId: PageId) => void;
}

export function PageIndicator({ pageIds, selectedIndex, onSelect }: PageIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const { safePadding } = useScreenLayout();
  const selectedPageId = pageIds[selectedIndex];
  if (!selectedPageId || pageIds.length === 1) return null;
  const backgroundColor = PAGE_REGISTRY[selectedPageId].isDark ? SCHEME_COLORS.dark.text : colors.text;

  return (
    <View role="tablist" style={[styles.indicator, { bottom: safePadding.paddingBottom }]}>
      {pageIds.map((pageId) => (
        <Touchable
          key={pageId}
          role="tab"
          aria-label={`${PAGE_REGISTRY[pageId].title} page`}
          aria-selected={pageId === selectedPageId}
          style={styles.target}
          onPress={() => onSelect(pageId)}
        >
          <View
            style={[styles.dot, pageId === selectedPageId ? styles.selectedDot : null, { backgroundColor }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  target: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    paddingTop: TOUCH_TARGET_SIZE - PAGE_FOOTER_HEIGHT,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, opacity: 0.32 },
  selectedDot: { width: 26, opacity: 0.95 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_REGISTRY } from './pageRegistry';
import { Icon } from '../../components/Icon';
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
  const { text, inverse } = PAGE_REGISTRY[selectedPageId].isDark ? SCHEME_COLORS.dark : colors;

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
          <View style={[styles.pill, pageId === selectedPageId ? { backgroundColor: text } : styles.dimmed]}>
            <Icon
              name={PAGE_REGISTRY[pageId].icon}
              size={16}
              tint={pageId === selectedPageId ? inverse : text}
            />
          </View>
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
  pill: { alignItems: 'center', justifyContent: 'center', width: 38, height: 22, borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.55 },
});

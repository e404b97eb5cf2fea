import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { WidgetTile } from './WidgetTile';
import { sortInReadingOrder } from '../../lib/layout/grid';
import { createGridGeometry, getRectFrame } from '../../lib/layout/gridGeometry';
import type { Layout, WidgetPlacement } from '../../lib/layout/placement';
import { reflowLayout } from '../../lib/layout/reflow';
import { useTheme } from '../../theme/ThemeProvider';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** The parts of a phone cell's height that are fixed, and that follow the text size. */
const PHONE_CELL_HEIGHT = { fixed: 36, scaled: 44 };
const CLOCK_HEIGHT_SCALE = 0.57;

/** The clock has no card, so on a phone it needs less height than its cells give it. */
function shortenClock(placement: WidgetPlacement): WidgetPlacement {
  return placement.type === 'clock'
    ? { ...placement, h: Math.max(1, placement.h * CLOCK_HEIGHT_SCALE) }
    : placement;
}

/** A tablet shows the stored grid, transposed in portrait. A phone reflows it into scrolling columns. */
export function WidgetGrid({ layout }: { layout: Layout }): ReactNode {
  const { isPhone, isLandscape, isGridTransposed, pageSize, gap } = useScreenLayout();
  const { fontScale } = useTheme();

  if (!isPhone) {
    const geometry = createGridGeometry(pageSize, gap, isGridTransposed);
    return sortInReadingOrder(layout).map((placement) => (
      <WidgetTile key={placement.id} placement={placement} frame={getRectFrame(placement, geometry)} />
    ));
  }

  const items = reflowLayout(isLandscape ? layout : layout.map(shortenClock), {
    columnCount: isLandscape ? 4 : 2,
    width: pageSize.width,
    maxRowHeight: pageSize.height,
    cellHeight: Math.round(PHONE_CELL_HEIGHT.fixed + PHONE_CELL_HEIGHT.scaled * Math.max(1, fontScale)),
    gap,
  });
  const height = Math.max(...items.map(({ frame }) => frame.y + frame.height));
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={{ height }}>
      {items.map(({ rect, frame }) => (
        <WidgetTile key={rect.id} placement={rect} frame={frame} />
      ))}
    </ScrollView>
  );
}

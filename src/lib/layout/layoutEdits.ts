import {
  findFreeArea,
  GRID_SIZE,
  isAreaFree,
  isSameRect,
  resizeRect,
  type GridRect,
  type SizeLimits,
} from './grid';
import type { Layout, WidgetConfig, WidgetPlacement } from './placement';
import type { WidgetType } from './widgetTypes';

// Each edit returns the same array instance when it is rejected or changes nothing.

/** A move or a corner resize, by whole cells of the stored grid. */
export interface Adjustment {
  kind: 'move' | 'resize';
  columnDelta: number;
  rowDelta: number;
}

export type NewWidget = Omit<WidgetPlacement, keyof GridRect>;

export function getAdjustedRect(
  rect: GridRect,
  { kind, columnDelta, rowDelta }: Adjustment,
  limits: SizeLimits,
): GridRect {
  return kind === 'move'
    ? { x: rect.x + columnDelta, y: rect.y + rowDelta, w: rect.w, h: rect.h }
    : resizeRect(rect, { w: rect.w + columnDelta, h: rect.h + rowDelta }, limits);
}

export function canPlaceWidget(layout: Layout, widgetId: string, rect: GridRect): boolean {
  return isAreaFree(
    rect,
    layout.filter(({ id }) => id !== widgetId),
  );
}

function patchWidget(layout: Layout, widgetId: string, patch: Partial<WidgetPlacement>): Layout {
  return layout.map((placement) => (placement.id === widgetId ? { ...placement, ...patch } : placement));
}

export function addWidget(layout: Layout, widget: NewWidget, limits: SizeLimits): Layout {
  const rect = findFreeArea(layout, limits);
  return rect ? [...layout, { ...widget, ...rect }] : layout;
}

export function adjustWidget(
  layout: Layout,
  placement: WidgetPlacement,
  adjustment: Adjustment,
  limits: SizeLimits,
): Layout {
  const rect = getAdjustedRect(placement, adjustment, limits);
  const isAccepted = !isSameRect(rect, placement) && canPlaceWidget(layout, placement.id, rect);
  return isAccepted ? patchWidget(layout, placement.id, rect) : layout;
}

/** Applies the smallest multiple of `step` that is accepted, so a move passes over other widgets. */
export function stepWidget(
  layout: Layout,
  placement: WidgetPlacement,
  step: Adjustment,
  limits: SizeLimits,
): Layout {
  for (let multiple = 1; multiple < GRID_SIZE.w; multiple += 1) {
    const adjustment = {
      ...step,
      columnDelta: step.columnDelta * multiple,
      rowDelta: step.rowDelta * multiple,
    };
    const nextLayout = adjustWidget(layout, placement, adjustment, limits);
    if (nextLayout !== layout) return nextLayout;
  }
  return layout;
}

export function configureWidget(layout: Layout, widgetId: string, config: WidgetConfig): Layout {
  return patchWidget(layout, widgetId, { config });
}

export function removeWidget(layout: Layout, widgetId: string): Layout {
  return layout.filter(({ id }) => id !== widgetId);
}

/** Moves each placement that overlaps an earlier one to a free area. Recovered records can overlap. */
export function resolveOverlaps(placements: Layout, getLimits: (type: WidgetType) => SizeLimits): Layout {
  return placements.reduce<Layout>(
    (layout, placement) =>
      isAreaFree(placement, layout)
        ? [...layout, placement]
        : addWidget(layout, placement, getLimits(placement.type)),
    [],
  );
}

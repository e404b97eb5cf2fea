import type { Frame } from '../geometry';
import { sortInReadingOrder, type GridRect } from './grid';

export interface ReflowOptions {
  columnCount: number;
  width: number;
  maxRowHeight: number;
  gap: number;
  /** The height that one cell of the stored grid contributes. */
  cellHeight: number;
}

const MIN_WIDE_CELL_COUNT = 3;
const MAX_ROW_CELL_COUNT = 4;

function getColumnSpan({ w }: GridRect): number {
  return w >= MIN_WIDE_CELL_COUNT ? 2 : 1;
}

function sumColumnSpans(row: readonly GridRect[]): number {
  return row.reduce((sum, rect) => sum + getColumnSpan(rect), 0);
}

function splitIntoRows<Rect extends GridRect>(rects: readonly Rect[], columnCount: number): Rect[][] {
  const rows: Rect[][] = [];
  for (const rect of sortInReadingOrder(rects)) {
    const lastRow = rows.at(-1);
    if (lastRow && sumColumnSpans([...lastRow, rect]) <= columnCount) lastRow.push(rect);
    else rows.push([rect]);
  }
  return rows;
}

/** Lays `rects` out in reading order for a phone. The members of a partial row stretch to fill it. */
export function reflowLayout<Rect extends GridRect>(
  rects: readonly Rect[],
  options: ReflowOptions,
): { rect: Rect; frame: Frame }[] {
  const { columnCount, width, maxRowHeight, gap, cellHeight } = options;
  const items: { rect: Rect; frame: Frame }[] = [];
  let y = 0;
  for (const row of splitIntoRows(rects, columnCount)) {
    const cellCount = Math.min(MAX_ROW_CELL_COUNT, Math.max(...row.map(({ h }) => h)));
    const height = Math.min(maxRowHeight, cellCount * cellHeight);
    const pitch = (width + gap) / sumColumnSpans(row);
    let x = 0;
    for (const rect of row) {
      items.push({ rect, frame: { x, y, width: getColumnSpan(rect) * pitch - gap, height } });
      x += getColumnSpan(rect) * pitch;
    }
    y += height + gap;
  }
  return items;
}

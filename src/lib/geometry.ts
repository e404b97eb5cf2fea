import { clampNumber } from './math';

/** Dimensions in points. */
export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Position and dimensions in points. */
export type Frame = Record<'x' | 'y' | 'width' | 'height', number>;

/** Returns how many items of at least `minItemLength`, `gap` apart, fit `length`. At least one. */
export function countFittingItems(length: number, minItemLength: number, gap: number): number {
  return Math.max(1, Math.floor((length + gap) / (minItemLength + gap)));
}

/** Returns the length of each of `itemCount` equal items, `gap` apart, that fill `length`. */
export function divideLength(length: number, itemCount: number, gap: number): number {
  return (length + gap) / itemCount - gap;
}

export function containsPoint({ x, y, width, height }: Frame, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Chooses a grid of near-square tiles for up to `tileCount` items. No tile is smaller than `minTileSize`. */
export function fitTiles(
  tileCount: number,
  bounds: Size,
  minTileSize: Size,
  gap: number,
): { columnCount: number; rowCount: number } {
  const maxColumnCount = countFittingItems(bounds.width, minTileSize.width, gap);
  const maxRowCount = countFittingItems(bounds.height, minTileSize.height, gap);
  const squareRowCount = Math.round(Math.sqrt((tileCount * bounds.height) / bounds.width));
  const columnCount = Math.min(
    maxColumnCount,
    Math.ceil(tileCount / clampNumber(squareRowCount, 1, maxRowCount)),
  );
  return { columnCount, rowCount: Math.min(maxRowCount, Math.ceil(tileCount / columnCount)) };
}

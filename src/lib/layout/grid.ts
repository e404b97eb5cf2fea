import { clampNumber } from '../math';

/** Dimensions in cells. */
export interface GridSize {
  w: number;
  h: number;
}

/** Position and dimensions in cells. */
export interface GridRect extends GridSize {
  x: number;
  y: number;
}

export interface SizeLimits {
  minimum: GridSize;
  default: GridSize;
  maximum: GridSize;
}

export const GRID_SIZE: GridSize = { w: 12, h: 8 };

function hasOverlap(first: GridRect, second: GridRect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function isInsideGrid({ x, y, w, h }: GridRect): boolean {
  return x >= 0 && y >= 0 && x + w <= GRID_SIZE.w && y + h <= GRID_SIZE.h;
}

export function isAreaFree(rect: GridRect, occupiedRects: readonly GridRect[]): boolean {
  return isInsideGrid(rect) && !occupiedRects.some((occupiedRect) => hasOverlap(rect, occupiedRect));
}

export function isSameRect(first: GridRect, second: GridRect): boolean {
  return first.x === second.x && first.y === second.y && first.w === second.w && first.h === second.h;
}

/** Returns `rect` with `size`, snapped to `limits` and to the edge of the grid. */
export function resizeRect(rect: GridRect, size: GridSize, { minimum, maximum }: SizeLimits): GridRect {
  return {
    x: rect.x,
    y: rect.y,
    w: clampNumber(size.w, minimum.w, Math.min(maximum.w, GRID_SIZE.w - rect.x)),
    h: clampNumber(size.h, minimum.h, Math.min(maximum.h, GRID_SIZE.h - rect.y)),
  };
}

/** Lists every rectangle of `size` inside the grid, in reading order. */
export function listPositions({ w, h }: GridSize): GridRect[] {
  const rects: GridRect[] = [];
  for (let y = 0; y + h <= GRID_SIZE.h; y += 1) {
    for (let x = 0; x + w <= GRID_SIZE.w; x += 1) rects.push({ x, y, w, h });
  }
  return rects;
}

/** Lists the sizes from the default down to the minimum, largest area first. */
function listCandidateSizes(limits: SizeLimits): GridSize[] {
  const sizes: GridSize[] = [];
  for (let w = limits.default.w; w >= limits.minimum.w; w -= 1) {
    for (let h = limits.default.h; h >= limits.minimum.h; h -= 1) sizes.push({ w, h });
  }
  return sizes.sort((first, second) => second.w * second.h - first.w * first.h);
}

/** Returns the first free area at the largest size that fits, or null if the minimum size does not fit. */
export function findFreeArea(occupiedRects: readonly GridRect[], limits: SizeLimits): GridRect | null {
  return (
    listCandidateSizes(limits)
      .flatMap(listPositions)
      .find((rect) => isAreaFree(rect, occupiedRects)) ?? null
  );
}

export function sortInReadingOrder<Rect extends GridRect>(rects: readonly Rect[]): Rect[] {
  return [...rects].sort((first, second) => first.y - second.y || first.x - second.x);
}

import type { Frame, Point, Size } from '../geometry';
import { GRID_SIZE, type GridRect } from './grid';
import type { Adjustment } from './layoutEdits';

/** Maps cells of the stored grid to points on the screen. */
export interface GridGeometry {
  /** Horizontal distance between the origins of adjacent cells. */
  pitchX: number;
  /** Vertical distance between the origins of adjacent cells. */
  pitchY: number;
  gap: number;
  /** Whether stored columns are drawn as rows. */
  isTransposed: boolean;
}

export function createGridGeometry(size: Size, gap: number, isTransposed: boolean): GridGeometry {
  return {
    pitchX: (size.width + gap) / (isTransposed ? GRID_SIZE.h : GRID_SIZE.w),
    pitchY: (size.height + gap) / (isTransposed ? GRID_SIZE.w : GRID_SIZE.h),
    gap,
    isTransposed,
  };
}

export function getRectFrame(rect: GridRect, { pitchX, pitchY, gap, isTransposed }: GridGeometry): Frame {
  const { x, y, w, h } = isTransposed ? { x: rect.y, y: rect.x, w: rect.h, h: rect.w } : rect;
  return { x: x * pitchX, y: y * pitchY, width: w * pitchX - gap, height: h * pitchY - gap };
}

/** Converts a step of whole `cells` on the screen to an adjustment of the stored grid. */
export function orientAdjustment(kind: Adjustment['kind'], cells: Point, isTransposed: boolean): Adjustment {
  'worklet';
  return isTransposed
    ? { kind, columnDelta: cells.y, rowDelta: cells.x }
    : { kind, columnDelta: cells.x, rowDelta: cells.y };
}

/** Converts a translation in points to the nearest adjustment of the stored grid. */
export function getAdjustment(
  kind: Adjustment['kind'],
  translation: Point,
  geometry: GridGeometry,
): Adjustment {
  'worklet';
  const cells = {
    x: Math.round(translation.x / geometry.pitchX),
    y: Math.round(translation.y / geometry.pitchY),
  };
  return orientAdjustment(kind, cells, geometry.isTransposed);
}

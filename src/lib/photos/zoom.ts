import type { Point, Size } from '../geometry';
import { clampNumber } from '../math';

const MAX_SCALE = 5;

/** A scale about the centre of the viewport, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Translates by `offset`, as far as the content still covers `viewport`. */
export function panZoom({ scale, x, y }: Zoom, offset: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return { scale, x: clampNumber(x + offset.x, -maxX, maxX), y: clampNumber(y + offset.y, -maxY, maxY) };
}

/** Scales by `factor`, keeping the content at `focalPoint` fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, viewport);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export interface SteppedRange {
  minimum: number;
  maximum: number;
  step: number;
}

/** Returns the value in `range` that is nearest to `value`, free of floating-point residue. */
export function snapToStep(value: number, { minimum, maximum, step }: SteppedRange): number {
  const snappedValue = minimum + Math.round((value - minimum) / step) * step;
  return clampNumber(Number(snappedValue.toFixed(6)), minimum, maximum);
}

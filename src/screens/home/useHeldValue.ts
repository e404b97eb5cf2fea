import { useEffect, useState } from 'react';

import { useIsVisible } from '../../hooks/ui/visibility';
import { SECOND_MS } from '../../lib/time/durations';

const RELEASE_DELAY_MS = 5 * SECOND_MS;

interface HeldValue<Value> {
  value: Value;
  startTouch: () => void;
  endTouch: () => void;
}

/** Follows `currentValue`, except from the start of a touch until 5 s after the last touch ends. */
export function useHeldValue<Value>(currentValue: Value): HeldValue<Value> {
  const [hold, setHold] = useState<{ value: Value; isTouching: boolean } | null>(null);
  // A page that is covered during a touch may never receive its end.
  if (!useIsVisible() && hold) setHold(null);

  useEffect(() => {
    if (!hold || hold.isTouching) return undefined;
    const timeoutId = setTimeout(() => setHold(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hold]);

  const value = hold ? hold.value : currentValue;
  return {
    value,
    startTouch: () => setHold({ value, isTouching: true }),
    endTouch: () => setHold({ value, isTouching: false }),
  };
}

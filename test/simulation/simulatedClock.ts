import { act } from '@testing-library/react-native';

import { flushUpdates } from '../interactions';

/**
 * Runs every timer up to `timestamp`, settling promises after each, and then renders. It is far cheaper than
 * `advanceTimersByTimeAsync`, which waits a real millisecond for each timer.
 */
export async function runUntil(timestamp) {
  let isReached = false;
  setTimeout(() => (isReached = true), timestamp - Date.now());
  await act(async () => {
    while (!isReached) {
      jest.advanceTimersToNextTimer();
      await new Promise(setImmediate);
    }
  });
  await flushUpdates();
}

/** Moves to `timestamp` as a suspended app does: each timer that became due runs once, late. */
export function skipTo(timestamp) {
  return act(async () => setTimeout.clock.jump(timestamp - Date.now()));
}

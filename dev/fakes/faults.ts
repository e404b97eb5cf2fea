import type { FakeContext, FaultTarget } from './fakeContext';

/** Wraps `handleCall` so that it obeys the fault mode of `target`. */
export function addFaults<Arguments extends unknown[], Result>(
  context: FakeContext,
  target: FaultTarget,
  handleCall: (...args: Arguments) => Result | Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  return async (...args) => {
    await context.simulateCall(target);
    return handleCall(...args);
  };
}

import { expect } from './fixtures';

/** Counts React commits, timer callbacks and animation frames. Call it after `installClock`. */
export function installCounters(page) {
  return page.addInitScript(() => {
    const counts = (globalThis.counts = { commits: 0, timerCallbacks: 0, animationFrames: 0 });
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (counts.commits += 1),
    };
    const counterNames = {
      setTimeout: 'timerCallbacks',
      setInterval: 'timerCallbacks',
      requestAnimationFrame: 'animationFrames',
    };
    for (const [functionName, counterName] of Object.entries(counterNames)) {
      const scheduleCallback = globalThis[functionName];
      globalThis[functionName] = (callback, ...rest) =>
        scheduleCallback(
          (...args) => {
            counts[counterName] += 1;
            callback(...args);
          },
          ...rest,
        );
    }
  });
}

/** Returns how much each counter grew during `runAction`. */
export async function countEvents(page, runAction) {
  const before = await page.evaluate(() => globalThis.counts);
  await runAction();
  const after = await page.evaluate(() => globalThis.counts);
  return Object.fromEntries(Object.entries(after).map(([name, count]) => [name, count - before[name]]));
}

export function getMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Prints one figure, and fails the benchmark if it is over `budget`. */
export function reportFigure(name, value, unit, budget = Infinity) {
  const budgetText = budget === Infinity ? '' : ` (budget ${Number(budget.toFixed(1))})`;
  console.log(`${name}: ${Number(value.toFixed(1))} ${unit}${budgetText}`);
  expect.soft(value, name).toBeLessThanOrEqual(budget);
}

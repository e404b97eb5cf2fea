export type SerialQueue = <Result>(operation: () => Promise<Result> | Result) => Promise<Result>;

/** Returns a function that runs operations one at a time. A failed operation does not stop the next. */
export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}

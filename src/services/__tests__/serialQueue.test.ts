import { createSerialQueue } from '../serialQueue';

test('starts an operation only after the previous one has failed or finished', async () => {
  const runSerially = createSerialQueue();
  const events = [];
  const failLater = async () => {
    await new Promise(setImmediate);
    events.push('first');
    throw new Error('Simulated failure');
  };

  await Promise.allSettled([runSerially(failLater), runSerially(() => events.push('second'))]);

  expect(events).toEqual(['first', 'second']);
});

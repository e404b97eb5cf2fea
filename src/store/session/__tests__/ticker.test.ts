import { installFakeTimers } from '../../../../test/time';
import { createTicker } from '../ticker';

beforeEach(() => installFakeTimers('2027-04-09T07:42:45Z'));

test('ticks on the minute', () => {
  const tickTimes = [];
  createTicker().subscribe('minute', () => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(80_000);

  expect(tickTimes).toEqual(['2027-04-09T07:43:00.000Z', '2027-04-09T07:44:00.000Z']);
});

test('serves every listener from one timeout', () => {
  const ticker = createTicker();
  for (const resolution of ['minute', 'minute', 'second']) ticker.subscribe(resolution, jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

test('calls a minute listener once a minute while seconds are ticking', () => {
  const ticker = createTicker();
  const listener = jest.fn();
  ticker.subscribe('minute', listener);
  ticker.subscribe('second', jest.fn());

  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops when the last listener unsubscribes', () => {
  const unsubscribe = createTicker().subscribe('second', jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

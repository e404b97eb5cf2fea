import { installFakeTimers } from '../../../../test/time';
import { MINUTE_MS } from '../../../lib/time/durations';
import { createCameraPresenter } from '../cameraPresenter';

let presenter;

beforeEach(() => {
  installFakeTimers();
  presenter = createCameraPresenter();
});

test.each([
  ['ring', () => presenter.raiseAlert('doorbell', 'porch'), true],
  ['touch', () => presenter.recordTouch(), false],
])('an alert closes 60 s after the last %s', (_cause, extendAlert, isMissed) => {
  presenter.raiseAlert('doorbell', 'porch');
  jest.advanceTimersByTime(50_000);
  extendAlert();

  jest.advanceTimersByTime(MINUTE_MS - 1);
  expect(presenter.view.getState()).not.toBeNull();

  jest.advanceTimersByTime(1);
  expect(presenter.view.getState()).toBeNull();
  expect(presenter.missedRingAt.getState() !== null).toBe(isMissed);
});

test('motion alerts at most once in 5 min per camera', () => {
  presenter.raiseAlert('motion', 'garden');
  jest.advanceTimersByTime(4 * MINUTE_MS);

  expect(presenter.raiseAlert('motion', 'garden')).toBe(false);
  expect(presenter.raiseAlert('motion', 'porch')).toBe(true);

  jest.advanceTimersByTime(MINUTE_MS);
  expect(presenter.raiseAlert('motion', 'garden')).toBe(true);
});

test('motion does not replace a ring', () => {
  presenter.raiseAlert('doorbell', 'porch');

  presenter.raiseAlert('motion', 'garden');

  expect(presenter.view.getState().accessoryId).toBe('porch');
});

test('an alert returns to the live view that it interrupted', () => {
  presenter.openLiveView('garden');
  presenter.raiseAlert('doorbell', 'porch');

  presenter.dismissView();

  expect(presenter.view.getState()).toMatchObject({ kind: 'manual', accessoryId: 'garden' });
});

test('another doorbell does not interrupt Talk, and is recorded as missed', () => {
  presenter.raiseAlert('doorbell', 'porch');
  presenter.suspendTimeout();

  presenter.raiseAlert('doorbell', 'gate');

  expect(presenter.view.getState().accessoryId).toBe('porch');
  expect(presenter.missedRingAt.getState()).toBe(Date.now());
});

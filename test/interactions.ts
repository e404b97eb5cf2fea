import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS } from '../src/lib/time/durations';

export const TABLET = { width: 1180, height: 820 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

// One round per link of the longest chain: stored state, permission, query, dependent query.
const FLUSH_ROUND_COUNT = 4;

/** Lets pending promises, zero-delay timers and their renders finish, without advancing the clock. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs `applyChange`, such as a change to a fake, and waits for the app to react. */
export async function runAction(applyChange) {
  await act(async () => void applyChange());
  await flushUpdates();
}

/** Advances the clock, and lets the app render after every `stepMs`. */
export async function advanceTime(durationMs, stepMs = MINUTE_MS) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
  await flushUpdates();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function openPage(title) {
  return pressControl('tab', `${title} page`);
}

export async function openLayoutEditor() {
  await pressButton(/^Profile menu/);
  await pressButton('Edit Today');
}

export async function openWidgetOptions(title) {
  fireEvent(screen.getByRole('button', { name: new RegExp(`^${title}, \\d+ by`) }), 'accessibilityAction');
  await flushUpdates();
}

/** Pans the gesture with `testId` by `x` and `y` points. */
export function dragGesture(testId, { x = 0, y = 0 }) {
  const end = { x, y, absoluteX: x, absoluteY: y, translationX: x, translationY: y };
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, x: 0, y: 0, absoluteX: 0, absoluteY: 0, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...end },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

export function setWindowSize(size) {
  return runAction(() => Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } }));
}

export function setOnline(services, isOnline) {
  return runAction(() => services.context.isOnline.setState(isOnline));
}

export function setFaultMode(services, target, mode) {
  return runAction(() => services.context.faultModes.setState({ [target]: mode }));
}

export function setLifecycleState(services, state) {
  return runAction(() => services.lifecycle.setState(state));
}

/** Sets the `DateTimeInput` with `label` to "HH:mm" or "yyyy-MM-dd". */
export async function pickDateTime(label, text) {
  await pressButton(new RegExp(`^${label}, `));
  await typeText('System picker stand-in', text);
  await pressButton('Save');
}

import { AppState } from 'react-native';

import { deviceLifecycle } from '../lifecycle';

test.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
  [null, 'active'],
])('maps the app state %s to %s', (state, expectedState) => {
  AppState.currentState = state;

  expect(deviceLifecycle.getState()).toBe(expectedState);
});

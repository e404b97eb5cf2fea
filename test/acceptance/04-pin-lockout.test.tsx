import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_PROFILES } from '../builders/profiles';
import { advanceTime } from '../interactions';
import { enterPin, getActiveProfileName, switchProfile } from '../profileInteractions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp({ records: { profiles: HOUSEHOLD_PROFILES }, pins: { alex: '1234' } });
  await switchProfile('Alex');
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('0000');
});

test('five wrong entries show "Try again in 60 s" and disable the keypad', () => {
  expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('the lockout counts down, and then the right PIN opens the profile', async () => {
  await advanceTime(59_000);
  expect(screen.getByText('Try again in 1 s')).toBeOnTheScreen();

  await advanceTime(1000);
  await enterPin('1234');

  expect(getActiveProfileName()).toBe('Alex');
});

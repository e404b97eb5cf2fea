import { screen } from '@testing-library/react-native';

import { HOUSEHOLD_PROFILES, TEST_PINS } from '../builders/profiles';
import { getActiveProfileName, switchProfile } from '../profileInteractions';
import { renderApp } from '../renderApp';

test.each(['Sam', 'Household'])('switching from %s asks for the PIN again', async (name) => {
  await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await switchProfile('Alex', TEST_PINS.alex);
  await switchProfile(name);

  await switchProfile('Alex');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(getActiveProfileName()).toBe(name);
});

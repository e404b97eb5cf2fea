import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import '../../index';
import { flushUpdates } from '../interactions';
import { installFakeTimers } from '../time';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/London' }] }));
jest.mock('../../src/device/createDeviceServices', () => ({
  createDeviceServices: () => jest.requireActual('../renderApp').createTestServices(),
}));

test('the splash screen stays until the first screen has rendered', async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  installFakeTimers();

  render(<Root />);
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  await flushUpdates();
  expect(screen.getAllByRole('button')).not.toEqual([]);
  expect(hide).toHaveBeenCalledTimes(1);
});

import { screen } from '@testing-library/react-native';

import { openPage, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { createDeviceHome, HOME_PERMISSION } from '../deviceHome';

// This package extends native classes when it loads.
jest.mock('expo-audio', () => ({}));

test('without the native module, Home is not available and can be hidden', async () => {
  await renderApp({
    prepareServices: async (services) => {
      services.home = createDeviceHome();
      services.permissions.statuses.setState({ home: await HOME_PERMISSION.getStatus() });
    },
  });
  await openPage('Home');
  expect(screen.getByText('Not available on this device')).toBeOnTheScreen();

  await pressButton('Hide this page');

  expect(screen.queryByRole('tab', { name: 'Home page' })).not.toBeOnTheScreen();
});

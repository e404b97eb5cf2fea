import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';

function renderFirstLaunch(options = {}) {
  return renderApp({ accessStatus: 'undetermined', records: { profiles: [] }, ...options });
}

test('the welcome states the privacy promise', async () => {
  await renderFirstLaunch();

  expect(screen.getByText('No account, no ads and no tracking.')).toBeOnTheScreen();
});

test.each([
  ['Allow', [['home']]],
  ['Skip', []],
])('%s advances after the system prompts %j', async (buttonName, expectedCalls) => {
  const services = await renderFirstLaunch();
  const requestAccess = jest.spyOn(services.permissions, 'requestAccess');
  await pressButton('Get started');

  await pressButton(buttonName);

  expect(requestAccess.mock.calls).toEqual(expectedCalls);
  expect(screen.getByText('Location · 2 of 7')).toBeOnTheScreen();
});

test('a step that the platform cannot support is left out', async () => {
  await renderFirstLaunch({
    prepareServices: ({ permissions }) =>
      permissions.statuses.setState({ home: 'unsupported', music: 'unsupported' }),
  });

  await pressButton('Get started');

  expect(screen.getByText('Location · 1 of 5')).toBeOnTheScreen();
});

test('a failed permission request does not block onboarding', async () => {
  const services = await renderFirstLaunch();
  jest.spyOn(services.permissions, 'requestAccess').mockRejectedValue(new Error('Activity is null'));
  await pressButton('Get started');

  await pressButton('Allow');

  expect(screen.getByText('Location · 2 of 7')).toBeOnTheScreen();
});

test('completing onboarding stores the shared profile, so a relaunch opens Today', async () => {
  const services = await renderFirstLaunch({ accessStatus: 'unsupported' });
  await pressButton('Get started');

  await relaunchApp(services);

  expect(await readStoredRecords(services, 'profiles')).toMatchObject([
    { kind: 'shared', themeId: 'midnight' },
  ]);
  expect(screen.getByText('Make this page yours')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { ENABLED_CHILD_LOCK } from '../../../../test/builders/profiles';
import { buildScreenSettings } from '../../../../test/builders/settings';
import { videoPlayers } from '../../../../test/expoVideoMock';
import { pressLabel, renderHomePage, ringDoorbell } from '../../../../test/homeInteractions';
import { advanceTime, runAction, setFaultMode, setLifecycleState } from '../../../../test/interactions';
import { openSettings } from '../../../../test/profileInteractions';
import { renderApp } from '../../../../test/renderApp';
import { MINUTE_MS } from '../../../lib/time/durations';

const ALERT_TITLE = 'Someone’s at the door';

async function answerDoorbell() {
  const services = await renderApp();
  await ringDoorbell(services);
  await runAction(() => fireEvent(screen.getByLabelText('Hold to talk'), 'pressIn'));
  return services;
}

function countResources({ audio, home }) {
  return [home.streams, home.talkingIds, audio.leases, videoPlayers].map(({ size }) => size);
}

test('a ring covers PIN entry, and Dismiss returns to it', async () => {
  const services = await renderApp({ records: { childLock: ENABLED_CHILD_LOCK } });
  await openSettings();

  await ringDoorbell(services);
  expect(screen.queryByText('Enter your code')).not.toBeOnTheScreen();

  await pressLabel('Dismiss');
  expect(screen.getByText('Enter your code')).toBeOnTheScreen();
});

test.each([
  ['Dismiss', () => pressLabel('Dismiss')],
  ['leaving the app', (services) => setLifecycleState(services, 'background')],
  ['losing access', ({ permissions }) => runAction(() => permissions.changeStatus('home', 'denied'))],
])('%s releases the stream, sound and microphone', async (_cause, endCall) => {
  const services = await answerDoorbell();
  expect(countResources(services)).toEqual([1, 1, 1, 1]);

  await endCall(services);

  expect(countResources(services)).toEqual([0, 0, 0, 0]);
});

test('the alert stays open while Talk is held, and closes 60 s after', async () => {
  await answerDoorbell();

  await advanceTime(2 * MINUTE_MS);
  await runAction(() => fireEvent(screen.getByLabelText('Talking…'), 'pressOut'));
  await advanceTime(MINUTE_MS);

  expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
  expect(screen.queryByText(/^Doorbell rang/)).not.toBeOnTheScreen();
});

test('a failed stream shows the snapshot, and Try again recovers', async () => {
  const services = await renderApp();
  await setFaultMode(services, 'cameraStream', 'failing');
  await ringDoorbell(services);
  expect(screen.getByText('Last picture · 8 s ago')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).not.toBeOnTheScreen();

  await setFaultMode(services, 'cameraStream', 'normal');
  await pressLabel('Try again');

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a playback error ends Talk and offers Try again', async () => {
  const services = await answerDoorbell();

  await runAction(() => videoPlayers.forEach((player) => player.emitStatusChange({ status: 'error' })));

  expect(countResources(services)).toEqual([0, 0, 0, 0]);
  expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
});

test('without home access a ring does nothing', async () => {
  const services = await renderApp({ accessStatus: 'denied' });

  await ringDoorbell(services);

  expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
  expect(services.audio.playedSounds).toEqual([]);
});

test.each([
  ['sample', 'granted'],
  ['empty', 'undetermined'],
])('in the %s household the microphone ends up %s', async (householdSize, expectedStatus) => {
  const { permissions } = await renderApp({
    householdSize,
    prepareServices: (services) => services.permissions.statuses.setState({ microphone: 'undetermined' }),
  });

  expect(await permissions.getStatus('microphone')).toBe(expectedStatus);
});

test('video plays without the microphone', async () => {
  await ringDoorbell(
    await renderApp({
      prepareServices: ({ permissions }) => permissions.statuses.setState({ microphone: 'denied' }),
    }),
  );

  expect([...videoPlayers]).toMatchObject([{ playing: true }]);
  expect(screen.getByLabelText('Allow microphone')).toBeOnTheScreen();
});

test('the switches in Settings choose which alerts open', async () => {
  const services = await renderApp();
  const detectMotion = () => runAction(() => services.home.emitAlert('motion', 'garden'));
  await openSettings('Camera alerts');

  await pressLabel('Doorbell');
  await ringDoorbell(services);
  await detectMotion();
  expect(screen.queryByTestId('camera-overlay')).not.toBeOnTheScreen();

  await pressLabel('Motion');
  await detectMotion();
  expect(screen.getByText('Motion detected')).toBeOnTheScreen();
});

test('a live view keeps the screensaver closed for 5 min, and no longer', async () => {
  await renderHomePage({ records: { screenSettings: [buildScreenSettings({ idleMin: 1 })] } });
  await pressLabel(/^Garden camera/);

  await advanceTime(4 * MINUTE_MS);
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);
  expect(screen.getByLabelText(/^Garden camera/)).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);
  expect(screen.getByLabelText('Wake the display')).toBeOnTheScreen();
});

test('a snapshot shows the age of its capture, or no age if that is unknown', async () => {
  await renderHomePage({
    prepareServices: ({ home }) => {
      home.takeSnapshot = async (accessoryId) => ({
        media: { url: 'file:///snapshot.jpg' },
        capturedAt: accessoryId === 'garden' ? Date.now() - 10 * MINUTE_MS : null,
      });
    },
  });

  expect(screen.getByText(/ago$|Just now|Live$/)).toHaveTextContent('10 min ago');
});

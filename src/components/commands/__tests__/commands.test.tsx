import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../../../dev/fakes/fakeContext';
import {
  buildSharedProfile,
  ENABLED_CHILD_LOCK,
  HOUSEHOLD_PROFILES,
} from '../../../../test/builders/profiles';
import { expectText, isMicrophoneOpen, openLink, speakCommand } from '../../../../test/commandInteractions';
import { ringDoorbell } from '../../../../test/homeInteractions';
import {
  advanceTime,
  openLayoutEditor,
  pressButton,
  runAction,
  setFaultMode,
} from '../../../../test/interactions';
import { enterPin, openSettings, switchProfile } from '../../../../test/profileInteractions';
import { listReminderTitles } from '../../../../test/recipeInteractions';
import { readStoredRecords, readStoredText, relaunchApp, renderApp } from '../../../../test/renderApp';
import { SHARED_PROFILE_ID } from '../../../lib/profiles/profile';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time/durations';
import { COMMAND_EXAMPLES } from '../commandExamples';

const { setTimer, setAlarm, playMusic, runScene, openPage, addReminder, showRecipe } = COMMAND_EXAMPLES;

describe.each([
  ['a link', (services, { link }) => openLink(services, link)],
  ['a phrase', (services, { phrase }) => speakCommand(services, phrase)],
])('%s', (_route, sendCommand) => {
  async function runExample(example) {
    const services = await renderApp();
    await sendCommand(services, example);
    return services;
  }

  test.each([
    ['timers', setTimer, 'Pasta timer set for 10 min', { label: 'Pasta', durationSec: 600 }],
    ['alarms', setAlarm, 'Alarm set for 06:30 · Weekdays', { time: '06:30', repeatDays: [1, 2, 3, 4, 5] }],
  ])('adds to the %s, with Undo', async (storeName, example, message, expectedRecord) => {
    const services = await runExample(example);
    expectText(message);
    expect(await readStoredRecords(services, storeName)).toMatchObject([expectedRecord]);

    await pressButton('Undo');

    expect(await readStoredRecords(services, storeName)).toEqual([]);
  });

  test('plays music', async () => {
    const services = await runExample(playMusic);

    expectText('Playing Dinner');
    expect(services.music.player.getState().isPlaying).toBe(true);
  });

  test('opens a page', async () => {
    await runExample(openPage);

    expect(screen.getByTestId('page-weather')).toBeOnTheScreen();
  });

  test('adds a reminder, with Undo', async () => {
    const services = await runExample(addReminder);
    expect(await listReminderTitles(services, 'Shopping')).toContain('Milk');

    await pressButton('Undo');

    expect(await listReminderTitles(services, 'Shopping')).not.toContain('Milk');
  });

  test('shows recipes', async () => {
    await runExample(showRecipe);
    await advanceTime(SECOND_MS);

    expect(screen.getByRole('button', { name: 'Coconut chicken curry' })).toBeOnTheScreen();
  });
});

describe('scenes', () => {
  test('a phrase runs one at once', async () => {
    await speakCommand(await renderApp(), runScene.phrase);

    expectText('“Good night” is set');
  });

  test.each([
    ['Run', [['Good night']]],
    ['Cancel', []],
  ])('a link asks first, and obeys %s', async (answer, expectedCalls) => {
    const services = await renderApp();
    const sceneSpy = jest.spyOn(services.home, 'runScene');

    await openLink(services, runScene.link);
    await pressButton(answer);

    expect(sceneSpy.mock.calls).toEqual(expectedCalls);
  });

  test('one that unlocks a door needs the child lock’s code', async () => {
    const services = await renderApp({ records: { childLock: ENABLED_CHILD_LOCK } });
    const sceneSpy = jest.spyOn(services.home, 'runScene');
    await openLink(services, 'sconce://scene?name=arriving');
    await pressButton('Run');
    expect(sceneSpy).not.toHaveBeenCalled();

    await enterPin('9753');

    expectText('“Arriving” is set');
  });

  test('an ambiguous name offers the choices', async () => {
    await openLink(await renderApp(), 'sconce://scene?name=night', 'user');
    expectText('Good night');

    await pressButton('Film night');

    expectText('“Film night” is set');
  });
});

test('a refused link names its cause and changes nothing', async () => {
  const services = await renderApp({
    records: { profiles: [buildSharedProfile({ pageOrder: ['weather'], enabledPages: [] })] },
  });
  services.permissions.statuses.setState({ reminders: 'denied', music: 'unsupported' });
  const storedText = await readStoredText(services);

  for (const [link, expectedMessage] of [
    ['sconce://timer?seconds=soon', /needs “seconds”/],
    [`sconce://timer?seconds=60&label=${'x'.repeat(2000)}`, /2,000 characters/],
    ['sconce://unlock', /doesn’t know that link/],
    ['sconce://timer?seconds=90000', /up to 24 hours/],
    [`sconce://recipe?query=${'x'.repeat(101)}`, /100 characters/],
    ['sconce://scene?name=Disco', /no scene called “Disco”/],
    [openPage.link, /Weather is turned off/],
    [addReminder.link, /needs access to Reminders/],
    [playMusic.link, /Music isn’t available/],
  ]) {
    await openLink(services, link);
    expectText(expectedMessage);
  }

  expect(await readStoredText(services)).toBe(storedText);
});

test('music plays by artist or by title and artist, and needs a subscription', async () => {
  const services = await renderApp();

  await openLink(services, 'sconce://music?query=ines+valadao');
  expectText('Playing Inês Valadão');
  await openLink(services, 'sconce://music?query=harbour+lights+by+the+estuary');
  expectText('Playing Harbour Lights');
  await runAction(() => services.music.isSubscribed.setState(false));
  await openLink(services, 'sconce://music');
  expectText(/needs an Apple Music subscription/);
});

test('an alarm for a later day is refused instead of ringing early', async () => {
  const services = await renderApp();

  await speakCommand(services, 'wake me at 9 tomorrow');

  expectText(/within the next 24 hours/);
  expect(await readStoredRecords(services, 'alarms')).toEqual([]);
});

test('a cold-start command runs once, after stored timers have loaded', async () => {
  const services = await renderApp({ prepareServices: ({ commands }) => commands.openLink(setTimer.link) });

  await relaunchApp(services);

  expect(await readStoredRecords(services, 'timers')).toHaveLength(1);
});

test('cold-start commands open a page and wait for a slow home', async () => {
  await renderApp({
    prepareServices: ({ commands, context }) => {
      context.faultModes.setState({ home: 'slow' });
      commands.openLink(runScene.link, 'user');
      commands.openLink(openPage.link);
    },
  });

  await advanceTime(2 * SLOW_RESPONSE_MS);

  expectText('“Good night” is set');
  expect(screen.getByTestId('page-weather')).toBeOnTheScreen();
});

test('a link wakes the screensaver into the shared profile, not the one with a PIN', async () => {
  const services = await renderApp({ records: { profiles: HOUSEHOLD_PROFILES } });
  await switchProfile('Alex', '1234');
  await advanceTime(10 * MINUTE_MS);

  await openLink(services, setAlarm.link);
  await advanceTime(SECOND_MS);

  expectText(/^Alarm set/);
  expect(await readStoredRecords(services, 'alarms')).toMatchObject([{ profileId: SHARED_PROFILE_ID }]);
});

test('a page link closes Settings but not the layout editor', async () => {
  const services = await renderApp();
  await openSettings();
  await openLink(services, 'sconce://page?name=today');
  await openLayoutEditor();

  await openLink(services, openPage.link);

  expectText('Finish editing Today first.');
});

describe('the microphone button', () => {
  test('is absent without on-device recognition', async () => {
    await renderApp({ prepareServices: ({ speech }) => speech.isSupported.setState(false) });
    expect(screen.queryByLabelText('Speak to Sconce')).toBeNull();

    await openSettings('Voice and shortcuts');

    expectText('Not available on this device');
  });

  test('listens only after a tap, shows the live transcript and yields to the doorbell', async () => {
    const services = await renderApp();
    expect(isMicrophoneOpen(services)).toBe(false);
    await pressButton('Speak to Sconce');
    await runAction(() => services.speech.microphone.getState().updateTranscript('timer for ten minutes'));
    expectText('timer for ten minutes');

    await ringDoorbell(services);

    expect(isMicrophoneOpen(services)).toBe(false);
    expect(await readStoredRecords(services, 'timers')).toEqual([]);
  });

  test('suggests examples after an unrecognised phrase, and can listen again', async () => {
    const services = await renderApp();
    await speakCommand(services, 'tell me a joke');
    expectText('Sconce doesn’t know that one.');
    expectText(`“${setTimer.phrase}”`);

    await pressButton('Try again');

    expect(isMicrophoneOpen(services)).toBe(true);
  });

  test('explains a recogniser failure and a denied permission', async () => {
    const services = await renderApp();
    await setFaultMode(services, 'speech', 'failing');
    await pressButton('Speak to Sconce');
    expectText('Couldn’t listen');

    services.permissions.statuses.setState({ microphone: 'denied' });
    await pressButton('Try again');

    expectText('The microphone is off');
  });
});

import { screen } from '@testing-library/react-native';

import { UTTERANCE_DURATION_MS } from '../../../../dev/fakes/speech';
import { expectText, isMicrophoneOpen, speakPhrase } from '../../../../test/commandInteractions';
import { ringDoorbell } from '../../../../test/homeInteractions';
import {
  advanceTime,
  pressButton,
  pressControl,
  setFaultMode,
  setLifecycleState,
} from '../../../../test/interactions';
import { renderShakshuka } from '../../../../test/recipeInteractions';
import { readStoredRecords } from '../../../../test/renderApp';
import { HOUR_MS } from '../../../lib/time/durations';

let services;

/** Waits for the current utterance, speaks `phrase` and returns the reply. */
async function requestReply(phrase) {
  await advanceTime(UTTERANCE_DURATION_MS);
  await speakPhrase(services, phrase);
  return services.speech.utterance.getState();
}

beforeEach(async () => {
  services = await renderShakshuka({ householdSize: 'sample' });
  await pressButton('Start cooking');
  await pressControl('switch', 'Hands-free');
});

test('the microphone is closed while a step is read aloud', async () => {
  await advanceTime(UTTERANCE_DURATION_MS);
  expectText('Listening');

  await pressButton('Next');

  expectText('Reading aloud');
  expect(isMicrophoneOpen(services)).toBe(false);
});

test('next, repeat and back read the right step, and conversation is ignored', async () => {
  expect(await requestReply('Next.')).toMatch(/^Step 2\. \w+/);
  expect(await requestReply('we go back next week')).toBeNull();
  expect(await requestReply('repeat')).toMatch(/^Step 2\./);
  expect(await requestReply('go back')).toMatch(/^Step 1\./);
  expect(await requestReply('back')).toBe('This is the first step.');
});

test('start timer starts the step’s timer once', async () => {
  expect(await requestReply('start timer')).toBe('This step has no timer.');
  await requestReply('next');

  await requestReply('start timer');
  await requestReply('start the timer');

  expect(await readStoredRecords(services, 'timers')).toMatchObject([{ durationSec: 360 }]);
});

test.each([
  ['stop', () => speakPhrase(services, 'stop')],
  ['exit', () => pressButton('Close')],
  ['the doorbell', () => ringDoorbell(services)],
  ['the background', () => setLifecycleState(services, 'background')],
  ['the screensaver', () => advanceTime(2.25 * HOUR_MS, HOUR_MS)],
])('%s releases the microphone', async (_cause, interruptCooking) => {
  await advanceTime(UTTERANCE_DURATION_MS);
  expect(isMicrophoneOpen(services)).toBe(true);

  await interruptCooking();
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(isMicrophoneOpen(services)).toBe(false);
});

test('a recogniser failure turns the switch off', async () => {
  await setFaultMode(services, 'speech', 'failing');

  await advanceTime(UTTERANCE_DURATION_MS);

  expectText(/microphone stopped working/);
  expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
});

import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createFakeAudio } from '../../../../dev/fakes/audio';
import {
  ExpoSpeechRecognitionModule as recognizer,
  nativeEvents,
} from '../../../../test/speechRecognitionMock';
import { installFakeTimers } from '../../../../test/time';
import { createSpeechService } from '../speechService';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

let audio;
let speech;
let controller;

function configureDevice({ languageTag = 'en-GB', isOnDevice = true, apiLevel = 33 } = {}) {
  getLocales.mockReturnValue([{ languageTag }]);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(isOnDevice);
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-GB', 'fr-FR'] });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function emitEvent(name, payload) {
  await jest.advanceTimersByTimeAsync(0);
  nativeEvents.emit(name, payload);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeEvents.removeAllListeners();
  installFakeTimers();
  configureDevice();
  audio = createFakeAudio();
  speech = createSpeechService(audio);
  controller = new AbortController();
});

test.each([
  [{}, true],
  [{ languageTag: 'fr-FR' }, false],
  [{ languageTag: 'en-DE' }, false],
  [{ isOnDevice: false }, false],
  [{ apiLevel: 32 }, Platform.OS === 'ios'],
])('support on a device with %j is %s', async (device, isSupported) => {
  configureDevice(device);

  expect(await speech.checkRecognitionSupport()).toBe(isSupported);
});

test('recognition never starts without on-device support', async () => {
  configureDevice({ isOnDevice: false });

  await expect(speech.recognizePhrase(controller)).rejects.toThrow(/on-device/);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('a pause ends the phrase and releases the microphone and audio session', async () => {
  const phrase = speech.recognizePhrase(controller);
  await emitEvent('start');
  await emitEvent('result', { isFinal: false, results: [{ transcript: ' Next' }] });
  await jest.advanceTimersByTimeAsync(1500);
  await emitEvent('end');

  expect(await phrase).toBe('Next');
  expect(recognizer.start.mock.lastCall[0]).toMatchObject({
    lang: 'en-GB',
    requiresOnDeviceRecognition: true,
  });
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect([...audio.leases, ...nativeEvents.eventNames()]).toEqual([]);
});

test('an abort waits for a pending start', async () => {
  void speech.recognizePhrase(controller);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  expect(recognizer.abort).not.toHaveBeenCalled();
  await emitEvent('start');

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test.each([
  ['no-speech', 'fulfilled'],
  ['audio-capture', 'rejected'],
])('after the error %s the request is %s', async (error, status) => {
  const outcomes = Promise.allSettled([speech.recognizePhrase(controller)]);
  await emitEvent('error', { error });
  await emitEvent('end');

  expect(await outcomes).toMatchObject([{ status }]);
});

test('synthesis waits until the recogniser has ended, and stops on abort', async () => {
  void speech.recognizePhrase(new AbortController());
  const utterance = speech.speakText('Step 2', controller.signal);
  await emitEvent('end');
  expect(Speech.speak).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  await utterance;

  expect(Speech.speak.mock.lastCall[0]).toBe('Step 2');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

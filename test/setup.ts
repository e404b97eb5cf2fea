import 'react-native-gesture-handler/jestSetup';
import './renderRecorder';
// TZDate must extend the real Date, so it loads before any test installs fake timers.
import '@date-fns/tz';

import fc from 'fast-check';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-speech-recognition', () => jest.requireActual('./speechRecognitionMock'));
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));

// React captures a stack for every element, and Jest's default depth of 100 makes that slow.
Error.stackTraceLimit = 12;
// React reads the clock for every component. The preset's mock would record each of those calls.
performance.now = Date.now;

fc.configureGlobal({ seed: 20270409 });

// A warning or error on the console fails the test. A test that expects one replaces the spy's implementation.
let consoleMessages = [];

beforeEach(() => {
  jest.useRealTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  globalThis.setProcessTimeZone();
  expect(consoleMessages).toEqual([]);
});

/** Friday 9 April 2027, 07:42 in London, which is the device's zone unless a test changes it. */
export const SAMPLE_TIME = '2027-04-09T07:42:00+01:00';

export function installFakeTimers(now = SAMPLE_TIME) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

/** Changes the device's time zone until the end of the test. */
export function setDeviceTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

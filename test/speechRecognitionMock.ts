import { EventEmitter } from 'node:events';

/** Tests emit the native events here. */
export const nativeEvents = new EventEmitter();

export const ExpoSpeechRecognitionModule = {
  start: jest.fn(),
  // The native module reports this error at once, and `end` later.
  abort: jest.fn(() => nativeEvents.emit('error', { error: 'aborted' })),
  supportsOnDeviceRecognition: jest.fn(() => false),
  getSupportedLocales: jest.fn(),
  addListener: (name, listener) => {
    nativeEvents.on(name, listener);
    return { remove: () => nativeEvents.off(name, listener) };
  },
};

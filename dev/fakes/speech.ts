import { createStore, type StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';
import type { SpeechService } from '../../src/services/speech';

export const UTTERANCE_DURATION_MS = 1500;

interface OpenMicrophone {
  updateTranscript: (transcript: string) => void;
  finishPhrase: (transcript: string) => void;
}

export interface FakeSpeech extends SpeechService {
  isSupported: StoreApi<boolean>;
  /** Null while the app is not listening. */
  microphone: StoreApi<OpenMicrophone | null>;
  /** Null while the app is not speaking. */
  utterance: StoreApi<string | null>;
}

export function createFakeSpeech(context: FakeContext): FakeSpeech {
  const isSupported = createStore<boolean>(() => true);
  const microphone = createStore<OpenMicrophone | null>(() => null);
  const utterance = createStore<string | null>(() => null);

  return {
    isSupported,
    microphone,
    utterance,
    checkRecognitionSupport: () => Promise.resolve(isSupported.getState()),
    recognizePhrase: async ({ signal, onTranscript }) => {
      await context.simulateCall('speech');
      if (signal.aborted) return '';
      return new Promise((resolve) => {
        const updateTranscript = (transcript: string): void => onTranscript?.(transcript);
        const abortPhrase = (): void => finishPhrase('');
        function finishPhrase(transcript: string): void {
          signal.removeEventListener('abort', abortPhrase);
          microphone.setState(null);
          updateTranscript(transcript);
          resolve(transcript);
        }
        signal.addEventListener('abort', abortPhrase);
        microphone.setState({ updateTranscript, finishPhrase });
      });
    },
    speakText: (text, signal) =>
      new Promise((resolve) => {
        const timeoutId = setTimeout(finishUtterance, UTTERANCE_DURATION_MS);
        function finishUtterance(): void {
          clearTimeout(timeoutId);
          signal.removeEventListener('abort', finishUtterance);
          utterance.setState(null);
          resolve();
        }
        signal.addEventListener('abort', finishUtterance);
        utterance.setState(text);
      }),
  };
}

import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { ServiceError } from '../../lib/serviceError';
import type { RecognitionRequest } from '../../services/speech';
import { REQUEST_TIMEOUT_MS } from '../../services/timeout';

/** The pause that ends a phrase. iOS 17 sends no final result in continuous mode. */
const END_OF_PHRASE_MS = 1500;
const SILENCE_ERROR_CODES = ['aborted', 'no-speech', 'speech-timeout'];

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  interimResults: true,
  // Android otherwise plays a tone at each start and end.
  continuous: true,
  // The default category stops music, and its measurement mode makes an alarm quiet.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP', 'allowAirPlay'],
    mode: 'default',
  },
};

/** Settles once the recogniser has ended. Its events carry no session identifier, so calls must not overlap. */
export function runRecognition(
  languageTag: string,
  { signal, timeoutMs, onTranscript }: RecognitionRequest,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let transcript = '';
    let failure: ServiceError | null = null;
    let hasStarted = false;
    let isStopping = false;
    let timeoutId = timeoutMs === undefined ? undefined : setTimeout(stopRecognition, timeoutMs);

    function stopRecognition(): void {
      if (isStopping) return;
      isStopping = true;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(settleRequest, REQUEST_TIMEOUT_MS);
      // On iOS an abort can overtake a pending start, which would leave the microphone open.
      if (hasStarted) ExpoSpeechRecognitionModule.abort();
    }

    function settleRequest(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', stopRecognition);
      subscriptions.forEach((subscription) => subscription.remove());
      if (failure && !signal.aborted) reject(failure);
      else resolve(signal.aborted ? '' : transcript);
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        hasStarted = true;
        if (isStopping) ExpoSpeechRecognitionModule.abort();
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        const text = results[0]?.transcript.trim();
        if (isStopping || !text) return;
        if (text !== transcript) {
          transcript = text;
          onTranscript?.(text);
          clearTimeout(timeoutId);
          timeoutId = setTimeout(stopRecognition, END_OF_PHRASE_MS);
        }
        if (isFinal) stopRecognition();
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error, message }) => {
        if (!isStopping && !SILENCE_ERROR_CODES.includes(error))
          failure = new ServiceError('refused', `Recognition failed with code ${error}: ${message}`);
      }),
      ExpoSpeechRecognitionModule.addListener('end', settleRequest),
    ];
    signal.addEventListener('abort', stopRecognition);
    ExpoSpeechRecognitionModule.start({ ...RECOGNITION_OPTIONS, lang: languageTag });
  });
}

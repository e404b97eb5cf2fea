import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { runRecognition } from './runRecognition';
import { ServiceError } from '../../lib/serviceError';
import type { AudioSessionManager } from '../../services/audio';
import { createSerialQueue } from '../../services/serialQueue';
import type { SpeechService } from '../../services/speech';

const ANDROID_13_API_LEVEL = 33;

/**
 * Returns the device's language tag if it is English and recognised on the device, or null. The package ignores
 * `requiresOnDeviceRecognition` below Android 13, and on iOS it reports support for the device's locale only.
 */
function getOnDeviceLanguageTag(): string | null {
  const [{ languageTag }] = getLocales();
  const isEnforced = Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL;
  return isEnforced && /^en\b/.test(languageTag) && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
    ? languageTag
    : null;
}

function runSynthesis(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function settleRequest(): void {
      signal.removeEventListener('abort', stopSynthesis);
      resolve();
    }
    function stopSynthesis(): void {
      void Speech.stop().then(settleRequest, settleRequest);
    }
    signal.addEventListener('abort', stopSynthesis);
    Speech.speak(text, {
      language: getLocales()[0].languageTag,
      // The system then lowers and restores other audio, and the app's session is unchanged.
      useApplicationAudioSession: false,
      onDone: settleRequest,
      onStopped: settleRequest,
      onError: settleRequest,
    });
  });
}

export function createSpeechService(audio: AudioSessionManager): SpeechService {
  const runSerially = createSerialQueue();

  return {
    checkRecognitionSupport: async () => {
      const languageTag = getOnDeviceLanguageTag();
      if (!languageTag) return false;
      const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
      return installedLocales.includes(languageTag);
    },
    recognizePhrase: (request) =>
      runSerially(async () => {
        if (request.signal.aborted) return '';
        const languageTag = getOnDeviceLanguageTag();
        if (!languageTag) throw new ServiceError('refused', 'The device locale has no on-device recogniser');
        const releaseSession = audio.acquireSession();
        return runRecognition(languageTag, request).finally(releaseSession);
      }),
    speakText: (text, signal) =>
      runSerially(async () => {
        if (!signal.aborted) await runSynthesis(text, signal);
      }),
  };
}

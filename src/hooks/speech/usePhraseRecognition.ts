import { useEffect, useEffectEvent, useState } from 'react';

import { hasAccess } from '../../lib/permissions/access';
import { SECOND_MS } from '../../lib/time/durations';
import { useServices } from '../../services/useServices';
import { useObtainAccess } from '../commands/useRequireAccess';

const SILENCE_TIMEOUT_MS = 8 * SECOND_MS;

export interface RecognitionState {
  status: 'starting' | 'listening' | 'ended' | 'denied' | 'failed';
  transcript: string;
}

/** Listens for one phrase when the caller mounts, and releases the microphone when it unmounts. */
export function usePhraseRecognition(onPhrase: (transcript: string) => void): RecognitionState {
  const { speech } = useServices();
  const obtainAccess = useObtainAccess();
  const [status, setStatus] = useState<RecognitionState['status']>('starting');
  const [transcript, setTranscript] = useState('');

  const requestMicrophone = useEffectEvent(() => obtainAccess('microphone'));
  const reportPhrase = useEffectEvent(onPhrase);

  useEffect(() => {
    const controller = new AbortController();
    const request = { signal: controller.signal, timeoutMs: SILENCE_TIMEOUT_MS, onTranscript: setTranscript };
    requestMicrophone()
      .then(async (accessStatus) => {
        if (!hasAccess(accessStatus)) {
          setStatus('denied');
          return;
        }
        setStatus('listening');
        reportPhrase(await speech.recognizePhrase(request));
        setStatus('ended');
      })
      .catch(() => setStatus('failed'));
    return () => controller.abort();
  }, [speech]);

  return { status, transcript };
}

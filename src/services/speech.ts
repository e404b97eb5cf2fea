export interface RecognitionRequest {
  /** Aborting releases the microphone. */
  signal: AbortSignal;
  /** How long to wait for speech to begin. Unlimited if omitted. */
  timeoutMs?: number;
  /** Receives the whole transcript so far. */
  onTranscript?: (transcript: string) => void;
}

/** Recognition and synthesis never overlap, so the recogniser cannot hear the app's own speech. */
export interface SpeechService {
  /** Resolves to true only if English recognition is certain to stay on the device. */
  checkRecognitionSupport: () => Promise<boolean>;
  /** Resolves to one phrase, which is empty after silence or an abort. Rejects if recognition fails. */
  recognizePhrase: (request: RecognitionRequest) => Promise<string>;
  /** Resolves when the speech ends or `signal` aborts. */
  speakText: (text: string, signal: AbortSignal) => Promise<void>;
}

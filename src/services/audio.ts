export interface SoundRequest {
  /** An imported audio asset. */
  source: number;
  isLooping?: boolean;
  /** Starts quietly and reaches full volume after this time. */
  rampDurationMs?: number;
}

/** The only owner of the audio session. Other audio is lowered while a sound plays, and restored afterwards. */
export interface AudioSessionManager {
  /** Plays also in silent mode. Returns a function that stops the sound. */
  playSound: (request: SoundRequest) => () => void;
  /**
   * Lends the session to a framework that configures it itself, as Talk does. Until the returned function is
   * called, sounds play without reconfiguring or deactivating the session.
   */
  acquireSession: () => () => void;
}

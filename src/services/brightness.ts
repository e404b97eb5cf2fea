/** Levels range from 0 to 1. */
export interface BrightnessService {
  getLevel: () => Promise<number>;
  setLevel: (level: number) => Promise<void>;
  /** Ends the override. `userLevel` is the level from before the first `setLevel`. */
  restoreLevel: (userLevel: number) => Promise<void>;
}

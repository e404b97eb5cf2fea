import type { BrightnessService } from '../../src/services/brightness';

export function createFakeBrightness(): BrightnessService {
  let currentLevel = 0.8;
  const setLevel = (level: number): Promise<void> => {
    currentLevel = level;
    return Promise.resolve();
  };
  return { getLevel: () => Promise.resolve(currentLevel), setLevel, restoreLevel: setLevel };
}

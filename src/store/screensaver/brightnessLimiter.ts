import type { BrightnessService } from '../../services/brightness';
import { createSerialQueue } from '../../services/serialQueue';
import type { Stores } from '../stores';

/**
 * Returns a function that caps the brightness at `limit`, or restores the user's own for null. That level is
 * stored, because iOS keeps a dimmed level after a crash and the next launch would read it as the user's.
 */
export function createBrightnessLimiter(
  brightness: BrightnessService,
  { userBrightness }: Stores,
): (limit: number | null) => void {
  const runSerially = createSerialQueue();

  async function applyLimit(limit: number | null): Promise<void> {
    const [saved] = userBrightness.getRecords();
    if (limit !== null) {
      const level = saved?.level ?? (await brightness.getLevel());
      if (!saved) userBrightness.putRecord({ level });
      await brightness.setLevel(Math.min(level, limit));
    } else if (saved) {
      await brightness.restoreLevel(saved.level);
      userBrightness.updateRecords(() => []);
    }
  }

  return (limit) => {
    // Changes run in sequence, so none reads a level that another has set. After a failure the overlay still dims.
    void runSerially(() => applyLimit(limit));
  };
}

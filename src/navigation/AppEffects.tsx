import { useCommandRequests } from '../components/commands/useCommandRequests';
import { useClockScheduling } from '../hooks/clock/useClockScheduling';
import { useHomeEffects } from '../hooks/home/useHomeEffects';
import { useChildLockReset } from '../hooks/pin/useChildLockReset';
import { useProfileAutoLock } from '../hooks/profiles/useProfileAutoLock';
import { useNightBrightness } from '../hooks/screensaver/useNightDim';
import { useReturnToPager } from '../hooks/screensaver/useReturnToPager';
import { useIdleTimeout } from '../hooks/screensaver/useScreensaver';
import { useSystemEvents } from '../hooks/system/useSystemEvents';
import { useWakeLock } from '../hooks/system/useWakeLock';
import { useDraftExpiry } from '../hooks/ui/useDraftExpiry';

/** Runs the effects that last as long as the app, whichever screen or profile is showing. */
export function AppEffects(): null {
  useSystemEvents();
  useWakeLock('display');
  useIdleTimeout();
  useNightBrightness();
  useReturnToPager();
  useProfileAutoLock();
  useChildLockReset();
  useDraftExpiry();
  useClockScheduling();
  useHomeEffects();
  useCommandRequests();
  return null;
}

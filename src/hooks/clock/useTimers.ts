import { useNotificationPrompt } from './useNotificationPrompt';
import {
  getRemainingSec,
  getTimerDurationError,
  getTimerTitle,
  runTimerFromStart,
  selectRunningTimers,
  type Timer,
} from '../../lib/clock/timer';
import { normalizeText } from '../../lib/text';
import { useServices } from '../../services/useServices';
import { useRecords, useStores } from '../../store/appState';
import { addTimer, type SaveResult } from '../../store/clock/clockActions';
import { useTimeSelector } from '../time/useNow';
import { useShowToast } from '../ui/useShowToast';

export function useTimers(): readonly Timer[] {
  return useRecords(useStores().timers, (timers) => timers);
}

export function useRunningTimers(): Timer[] {
  return useRecords(useStores().timers, selectRunningTimers);
}

/** The caller renders each second while `timer` runs, so it should be a leaf. */
export function useRemainingSec(timer: Timer): number {
  return useTimeSelector(
    (now) => getRemainingSec(timer, now),
    timer.state === 'running' ? 'second' : 'minute',
  );
}

export function useStartTimer(): (durationSec: number, label?: string) => SaveResult<Timer> {
  const { crypto } = useServices();
  const stores = useStores();
  const promptForNotifications = useNotificationPrompt();

  return (durationSec, label = '') => {
    const error = getTimerDurationError(durationSec);
    if (error) return { error };
    const fields = {
      id: crypto.createId(),
      label: normalizeText(label),
      durationSec: Math.round(durationSec),
    };
    const result = addTimer(stores, runTimerFromStart(fields, new Date()));
    if (result.error === null) void promptForNotifications();
    return result;
  };
}

/** Returns a function that removes a timer and offers Undo. */
export function useCancelTimer(): (timer: Timer) => void {
  const stores = useStores();
  const showToast = useShowToast();
  return (timer) => {
    const restoreTimer = (): void => {
      const { error } = addTimer(stores, timer);
      if (error) showToast({ message: error });
    };
    stores.timers.removeRecord(timer.id);
    showToast({
      message: `${getTimerTitle(timer)} cancelled`,
      action: { label: 'Undo', onPress: restoreTimer },
    });
  };
}

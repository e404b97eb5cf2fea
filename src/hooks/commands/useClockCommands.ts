import { getNextOccurrence } from '../../lib/clock/alarm';
import { describeDuration, formatRepeatDays, formatTimeUntilRing } from '../../lib/clock/clockFormat';
import { CommandError, type CommandOfType } from '../../lib/commands/command';
import { getCalendarDate } from '../../lib/time/calendarDate';
import { formatTime } from '../../lib/time/format';
import { parseTimeOfDay } from '../../lib/time/timeOfDay';
import type { SaveResult } from '../../store/clock/clockActions';
import { DEFAULT_ALARM_FIELDS, useSaveAlarm } from '../clock/useAlarms';
import { useStartTimer } from '../clock/useTimers';
import { useLocale } from '../settings/useLocale';
import { useShowToast } from '../ui/useShowToast';

interface ClockCommands {
  setTimer: (command: CommandOfType<'setTimer'>) => void;
  setAlarm: (command: CommandOfType<'setAlarm'>) => void;
}

export function useClockCommands(): ClockCommands {
  const locale = useLocale();
  const startTimer = useStartTimer();
  const saveAlarm = useSaveAlarm();
  const showToast = useShowToast();

  const reportResult = (result: SaveResult<unknown>, message: string): void => {
    if (result.error !== null) throw new CommandError(result.error);
    showToast({ message, action: { label: 'Undo', onPress: result.removeRecord } });
  };

  return {
    setTimer: ({ durationSec, label }) =>
      reportResult(
        startTimer(durationSec, label),
        `${label ? `${label} timer` : 'Timer'} set for ${describeDuration(durationSec)}`,
      ),
    setAlarm: ({ time, repeatDays, label = '', date }) => {
      const now = new Date();
      const fields = { ...DEFAULT_ALARM_FIELDS, time, repeatDays, label };
      const ringTime = getNextOccurrence(fields, now);
      if (!ringTime || (date && date !== getCalendarDate(ringTime)))
        throw new CommandError('An alarm that rings once must be within the next 24 hours.');
      const schedule =
        repeatDays.length > 0 ? formatRepeatDays(repeatDays, locale) : formatTimeUntilRing(ringTime, now);
      reportResult(
        saveAlarm(fields),
        `Alarm set for ${formatTime(parseTimeOfDay(time), locale)} · ${schedule}`,
      );
    },
  };
}

import { useNotificationPrompt } from './useNotificationPrompt';
import {
  getEarliestDate,
  getNextAlarmTime,
  type Alarm,
  type AlarmFields,
  type StoredAlarm,
} from '../../lib/clock/alarm';
import { getAlarmCapacityError } from '../../lib/clock/notificationPlan';
import { DEFAULT_ALARM_SOUND_ID } from '../../lib/clock/sounds';
import { useServices } from '../../services/useServices';
import { useRecords, useSession, useStores } from '../../store/appState';
import { saveAlarm, type SaveResult } from '../../store/clock/clockActions';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useTimeSelector } from '../time/useNow';
import { useShowToast } from '../ui/useShowToast';

export const DEFAULT_ALARM_FIELDS: AlarmFields = {
  time: '07:00',
  repeatDays: [],
  label: '',
  sound: DEFAULT_ALARM_SOUND_ID,
};

/** Returns the active profile's alarms, by time of day. */
export function useAlarms(): StoredAlarm[] {
  const profileId = useActiveProfileId();
  return useRecords(useStores().alarms, (alarms) =>
    alarms
      .filter((alarm) => alarm.profileId === profileId)
      .sort((first, second) => first.time.localeCompare(second.time)),
  );
}

/** Returns the next ring of any profile's alarms. */
export function useNextAlarmTime(): Date | null {
  const alarms = useRecords(useStores().alarms, (records) => records);
  const timestamp = useTimeSelector(
    (now) => getEarliestDate(alarms.map((alarm) => getNextAlarmTime(alarm, now)))?.getTime() ?? null,
  );
  return timestamp === null ? null : new Date(timestamp);
}

/** Returns a function that turns on a new alarm of the active profile, or replaces the one with `existingId`. */
export function useSaveAlarm(): (
  fields: Pick<AlarmFields, 'time'> & Partial<AlarmFields>,
  existingId?: string,
) => SaveResult<StoredAlarm> {
  const { crypto } = useServices();
  const stores = useStores();
  const { activeProfileId } = useSession();
  const promptForNotifications = useNotificationPrompt();

  return (fields, existingId) => {
    const id = existingId ?? crypto.createId();
    const profileId = activeProfileId.getState();
    const result = saveAlarm(stores, { ...DEFAULT_ALARM_FIELDS, ...fields, id, profileId, enabled: true });
    if (result.error === null) void promptForNotifications();
    return result;
  };
}

interface AlarmEdits {
  setAlarmEnabled: (alarm: Alarm, enabled: boolean) => void;
  deleteAlarm: (alarm: Alarm) => void;
}

/** Each edit reports a refusal to the user. */
export function useAlarmEdits(): AlarmEdits {
  const stores = useStores();
  const showToast = useShowToast();
  const promptForNotifications = useNotificationPrompt();

  return {
    setAlarmEnabled: (alarm, enabled) => {
      const { error } = saveAlarm(stores, { ...alarm, enabled });
      if (error) showToast({ message: error });
      else if (enabled) void promptForNotifications();
    },
    deleteAlarm: ({ id }) => {
      const removedAlarms = stores.alarms.getRecords().filter((alarm) => alarm.id === id);
      const restoreRecord = stores.alarms.removeRecord(id);
      const restoreAlarm = (): void => {
        const error = getAlarmCapacityError([...stores.alarms.getRecords(), ...removedAlarms], new Date());
        if (error) showToast({ message: error });
        else restoreRecord();
      };
      showToast({ message: 'Alarm deleted', action: { label: 'Undo', onPress: restoreAlarm } });
    },
  };
}

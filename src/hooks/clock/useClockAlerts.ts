import {
  listMissedAlerts,
  listRingingAlerts,
  redactAlarmLabels,
  type ClockAlert,
  type ClockRecords,
} from '../../lib/clock/alerts';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useProfiles } from '../profiles/useProfiles';

function useRedactedRecords(): ClockRecords {
  const stores = useStores();
  const alarms = useRecords(stores.alarms, (records) => records);
  const timers = useRecords(stores.timers, (records) => records);
  const profiles = useProfiles();
  const profileId = useActiveProfileId();
  return { alarms: redactAlarmLabels(alarms, profiles, profileId), timers };
}

export function useRingingAlerts(): ClockAlert[] {
  return listRingingAlerts(useRedactedRecords());
}

export function useIsRinging(): boolean {
  return useRingingAlerts().length > 0;
}

export function useMissedAlerts(): ClockAlert[] {
  return listMissedAlerts(useRedactedRecords());
}

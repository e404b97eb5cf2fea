import type { StoredAlarm } from '../../src/lib/clock/alarm';
import { armAlarm } from '../../src/lib/clock/alarmTransitions';
import { SHARED_PROFILE_ID } from '../../src/lib/profiles/profile';

export function buildSampleAlarms(now: Date): StoredAlarm[] {
  return [
    { time: '06:45', repeatDays: [1, 2, 3, 4, 5], label: 'Wake up', sound: 'daybreak', enabled: true },
    { time: '08:30', repeatDays: [6], label: 'Swimming', sound: 'marimba', enabled: false },
    { time: '15:02', repeatDays: [1, 3, 5], label: 'School run', sound: 'bells', enabled: true },
  ].map((fields, index) => armAlarm({ ...fields, id: `alarm-${index}`, profileId: SHARED_PROFILE_ID }, now));
}

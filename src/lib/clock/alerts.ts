import { getEarliestDate, getNextAlarmTime, type Alarm, type StoredAlarm } from './alarm';
import type { SoundId } from './identifiers';
import { getRingDeadline } from './ringTimeout';
import { resolveSoundId, TIMER_SOUND_ID } from './sounds';
import { getTimerTitle, type Timer } from './timer';
import { SHARED_PROFILE_ID, type Profile } from '../profiles/profile';
import { formatTime, type TimeFormat } from '../time/format';

const MAX_NAMED_ALERT_COUNT = 3;

export interface ClockRecords {
  alarms: readonly StoredAlarm[];
  timers: readonly Timer[];
}

/** An alarm or timer that is ringing or was missed. */
export interface ClockAlert {
  kind: 'alarm' | 'timer';
  id: string;
  title: string;
  dueAt: string;
  soundId: SoundId;
  isMissed: boolean;
}

export function getAlarmTitle({ label }: Alarm): string {
  return label || 'Alarm';
}

/** Clears each label whose profile has a PIN or cannot be read, unless that profile is `viewerProfileId`. */
export function redactAlarmLabels(
  alarms: readonly StoredAlarm[],
  profiles: readonly Profile[],
  viewerProfileId: string | null,
): StoredAlarm[] {
  const visibleProfileIds = [
    SHARED_PROFILE_ID,
    viewerProfileId,
    ...profiles.filter(({ hasPin }) => !hasPin).map(({ id }) => id),
  ];
  return alarms.map((alarm) =>
    visibleProfileIds.includes(alarm.profileId) ? alarm : { ...alarm, label: '' },
  );
}

function listAlerts({ alarms, timers }: ClockRecords): ClockAlert[] {
  const alarmAlerts = alarms.flatMap((alarm): ClockAlert[] => {
    const dueAt = alarm.ringingSince ?? alarm.missedAt;
    if (!dueAt) return [];
    const soundId = resolveSoundId(alarm.sound);
    return [
      {
        kind: 'alarm',
        id: alarm.id,
        title: getAlarmTitle(alarm),
        dueAt,
        soundId,
        isMissed: !alarm.ringingSince,
      },
    ];
  });
  const timerAlerts = timers.flatMap((timer): ClockAlert[] => {
    const { id, state, endsAt: dueAt, isMissed } = timer;
    if (state !== 'done' || !dueAt) return [];
    return [{ kind: 'timer', id, title: getTimerTitle(timer), dueAt, soundId: TIMER_SOUND_ID, isMissed }];
  });
  return [...alarmAlerts, ...timerAlerts].sort(
    (first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt),
  );
}

export function listRingingAlerts(records: ClockRecords): ClockAlert[] {
  return listAlerts(records).filter(({ isMissed }) => !isMissed);
}

export function listMissedAlerts(records: ClockRecords): ClockAlert[] {
  return listAlerts(records).filter(({ isMissed }) => isMissed);
}

/** Returns the next instant at which something starts to ring or times out. */
export function getNextTransitionTime(records: ClockRecords, now: Date): Date | null {
  return getEarliestDate([
    ...records.alarms.map((alarm) => getNextAlarmTime(alarm, now)),
    ...records.timers.map(({ state, endsAt }) => (state === 'running' && endsAt ? new Date(endsAt) : null)),
    ...listRingingAlerts(records).map(({ dueAt }) => getRingDeadline(dueAt)),
  ]);
}

/** Returns "Missed: Wake up at 07:00", or null if `alerts` is empty. */
export function formatMissedAlerts(alerts: readonly ClockAlert[], format: TimeFormat): string | null {
  if (alerts.length === 0) return null;
  const names = alerts
    .slice(-MAX_NAMED_ALERT_COUNT)
    .map(({ title, dueAt }) => `${title} at ${formatTime(new Date(dueAt), format)}`);
  const otherCount = alerts.length - names.length;
  return `Missed: ${names.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

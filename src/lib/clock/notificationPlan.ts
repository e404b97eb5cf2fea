import {
  DAYS_OF_WEEK,
  getNextOccurrence,
  includesEveryDay,
  isRepeatingAlarm,
  type StoredAlarm,
} from './alarm';
import { getAlarmTitle, type ClockRecords } from './alerts';
import type { SoundId } from './identifiers';
import { resolveSoundId, TIMER_SOUND_ID } from './sounds';
import { getTimerTitle, type Timer } from './timer';
import { MAX_ALARM_TRIGGER_COUNT } from '../limits';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;

export type NotificationTrigger =
  | { type: 'date'; timestamp: number }
  | { type: 'daily'; time: string }
  | { type: 'weekly'; time: string; day: number };

export interface PlannedNotification {
  /** Changes whenever the notification must be scheduled again. */
  id: string;
  title: string;
  body: string;
  soundId: SoundId;
  trigger: NotificationTrigger;
}

interface AlarmGroup {
  trigger: NotificationTrigger;
  alarms: [StoredAlarm, ...StoredAlarm[]];
}

export function isPastTrigger(trigger: NotificationTrigger, now: Date): boolean {
  return trigger.type === 'date' && trigger.timestamp <= now.getTime();
}

/** Alarms at one time get equal triggers on the days that they share, so only one notification sounds. */
function getRegularTriggers(
  alarm: StoredAlarm,
  alarms: readonly StoredAlarm[],
  now: Date,
): NotificationTrigger[] {
  const { time, repeatDays } = alarm;
  const repeatingPeers = alarms.filter(
    (peer) => peer.enabled && peer.time === time && isRepeatingAlarm(peer),
  );
  if (isRepeatingAlarm(alarm)) {
    return repeatingPeers.every((peer) => includesEveryDay(peer.repeatDays))
      ? [{ type: 'daily', time }]
      : DAYS_OF_WEEK.filter((day) => repeatDays.includes(day)).map((day) => ({ type: 'weekly', time, day }));
  }
  const occurrence = (alarm.ringingSince ?? alarm.snoozedUntil) ? null : getNextOccurrence(alarm, now);
  if (!occurrence || repeatingPeers.some((peer) => peer.repeatDays.includes(occurrence.getDay()))) return [];
  return [{ type: 'date', timestamp: occurrence.getTime() }];
}

function getCurrentRingTriggers({ snoozedUntil, ringingSince }: StoredAlarm): NotificationTrigger[] {
  const instant = snoozedUntil ?? ringingSince;
  return instant ? [{ type: 'date', timestamp: Date.parse(instant) }] : [];
}

function groupByTrigger(
  alarms: readonly StoredAlarm[],
  getTriggers: (alarm: StoredAlarm) => NotificationTrigger[],
): AlarmGroup[] {
  const groups = new Map<string, AlarmGroup>();
  for (const alarm of alarms.filter(({ enabled }) => enabled)) {
    for (const trigger of getTriggers(alarm)) {
      const key = JSON.stringify(trigger);
      const group = groups.get(key);
      groups.set(key, { trigger, alarms: group ? [...group.alarms, alarm] : [alarm] });
    }
  }
  return [...groups.values()];
}

function groupByRegularTrigger(alarms: readonly StoredAlarm[], now: Date): AlarmGroup[] {
  return groupByTrigger(alarms, (alarm) => getRegularTriggers(alarm, alarms, now));
}

/** Merges the groups beyond `maxCount` into the last one that fits. */
function limitGroups(groups: readonly AlarmGroup[], maxCount: number): AlarmGroup[] {
  const excessAlarms = groups.slice(maxCount).flatMap(({ alarms }) => alarms);
  return groups.slice(0, maxCount).map(({ trigger, alarms }, index) => ({
    trigger,
    alarms: index === maxCount - 1 ? [...alarms, ...excessAlarms] : alarms,
  }));
}

/** Returns the message to show if the enabled `alarms` need more triggers than are reserved for them. */
export function getAlarmCapacityError(alarms: readonly StoredAlarm[], now: Date): string | null {
  return groupByRegularTrigger(alarms, now).length > MAX_ALARM_TRIGGER_COUNT
    ? `This display holds up to ${MAX_ALARM_TRIGGER_COUNT} alarm times, and each repeat day counts as one. Turn off another alarm, or choose fewer days.`
    : null;
}

function planAlarmNotification({ trigger, alarms }: AlarmGroup, now: Date): PlannedNotification {
  const title = [...new Set(alarms.map(getAlarmTitle))].join(', ');
  const soundId = resolveSoundId(alarms[0].sound);
  // Android does not move a repeating trigger when the time zone changes, so the offset is part of `id`.
  const id = ['alarm', ...Object.values(trigger), now.getTimezoneOffset(), soundId, title].join('|');
  return { id, title, body: 'Open Sconce to snooze or stop.', soundId, trigger };
}

function planTimerNotifications(timer: Timer): PlannedNotification[] {
  if (!timer.endsAt || timer.isMissed) return [];
  const timestamp = Date.parse(timer.endsAt);
  return [
    {
      id: `timer|${timer.id}|${timestamp}`,
      title: getTimerTitle(timer),
      body: 'Time’s up.',
      soundId: TIMER_SOUND_ID,
      trigger: { type: 'date', timestamp },
    },
  ];
}

/**
 * Returns every notification that may be pending. That of a ringing item stays in the plan with a past trigger,
 * because the system may be about to deliver it. At the limit, the latest snoozes share one notification.
 */
export function planNotifications({ alarms, timers }: ClockRecords, now: Date): PlannedNotification[] {
  const getSnoozeEnd = ({ snoozedUntil }: StoredAlarm): number => new Date(snoozedUntil ?? 0).getTime();
  const alarmsBySnoozeEnd = [...alarms].sort((first, second) => getSnoozeEnd(first) - getSnoozeEnd(second));
  const isPending = ({ trigger }: { trigger: NotificationTrigger }): boolean => !isPastTrigger(trigger, now);
  const regularPlan = [
    ...timers.flatMap(planTimerNotifications),
    ...groupByRegularTrigger(alarms, now).map((group) => planAlarmNotification(group, now)),
  ];
  const ringGroups = groupByTrigger(alarmsBySnoozeEnd, getCurrentRingTriggers);
  const groups = [
    ...limitGroups(ringGroups.filter(isPending), MAX_PENDING_COUNT - regularPlan.filter(isPending).length),
    ...ringGroups.filter((group) => !isPending(group)),
  ];
  const plan = [...regularPlan, ...groups.map((group) => planAlarmNotification(group, now))];
  return [
    ...plan.filter(isPending).slice(0, MAX_PENDING_COUNT),
    ...plan.filter((notification) => !isPending(notification)),
  ];
}

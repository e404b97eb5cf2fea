import { PermissionStatus, type PermissionResponse } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { adaptExpoPermission } from './permissionAdapter';
import type { SoundId } from '../lib/clock/identifiers';
import type { NotificationTrigger } from '../lib/clock/notificationPlan';
import { SOUND_NAMES, TIMER_SOUND_ID } from '../lib/clock/sounds';
import { SECOND_MS } from '../lib/time/durations';
import { parseTimeOfDay } from '../lib/time/timeOfDay';
import type { NotificationService } from '../services/notifications';

/** An Android channel's sound is immutable, so each sound has a channel whose identifier is `soundId`. */
async function createAlarmChannel(soundId: SoundId): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(soundId, {
    name: `Alarms and timers: ${SOUND_NAMES[soundId]}`,
    importance: Notifications.AndroidImportance.MAX,
    sound: `${soundId}.wav`,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
}

function convertTrigger(trigger: NotificationTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // iOS truncates the date to whole seconds, which would deliver early.
  if (trigger.type === 'date')
    return { type: DATE, date: Math.ceil(trigger.timestamp / SECOND_MS) * SECOND_MS };
  const timeOfDay = parseTimeOfDay(trigger.time);
  const time = { hour: timeOfDay.getHours(), minute: timeOfDay.getMinutes() };
  return trigger.type === 'daily'
    ? { type: DAILY, ...time }
    : { type: WEEKLY, weekday: trigger.day + 1, ...time };
}

/** Android 13 reports `denied` before the first prompt, and only `canAskAgain` distinguishes that state. */
async function getPermission(): Promise<PermissionResponse> {
  const response = await Notifications.getPermissionsAsync();
  return !response.granted && response.canAskAgain
    ? { ...response, status: PermissionStatus.UNDETERMINED }
    : response;
}

async function requestPermission(): Promise<PermissionResponse> {
  // Android 13 shows no prompt until a channel exists.
  await createAlarmChannel(TIMER_SOUND_ID);
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export const NOTIFICATION_PERMISSION = adaptExpoPermission(getPermission, requestPermission);

export function createNotificationService(): NotificationService {
  // In the foreground Android's media volume may be zero, so the alarm channel sounds too. Only a
  // notification that is listed plays through its channel and stops when dismissed.
  const isAndroid = Platform.OS === 'android';
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: isAndroid,
        shouldPlaySound: isAndroid,
        shouldSetBadge: false,
      }),
  });

  return {
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    scheduleNotification: async ({ id, title, body, soundId, trigger }) => {
      await createAlarmChannel(soundId);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: `${soundId}.wav`,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
        },
        trigger: { ...convertTrigger(trigger), channelId: soundId },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
  };
}

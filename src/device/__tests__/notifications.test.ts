import * as Notifications from 'expo-notifications';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { expo } from '../../../app.json';
import { SOUND_IDS } from '../../lib/clock/identifiers';
import { createNotificationService, NOTIFICATION_PERMISSION } from '../notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

function scheduleAlarm(trigger) {
  jest.clearAllMocks();
  return createNotificationService().scheduleNotification({
    id: 'id',
    title: 'Alarm',
    body: '',
    soundId: 'bells',
    trigger,
  });
}

test.each([
  [
    { type: 'date', timestamp: 60_001 },
    { type: 'date', date: 61_000 },
  ],
  [
    { type: 'daily', time: '00:05' },
    { type: 'daily', hour: 0, minute: 5 },
  ],
  [
    { type: 'weekly', time: '19:30', day: 0 },
    { type: 'weekly', weekday: 1, hour: 19, minute: 30 },
  ],
])('%j is scheduled as time-sensitive %j', async (trigger, expectedTrigger) => {
  await scheduleAlarm(trigger);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: expect.objectContaining({ sound: 'bells.wav', interruptionLevel: 'timeSensitive' }),
    trigger: { ...expectedTrigger, channelId: 'bells' },
  });
});

test('only Android has an alarm channel, which also sounds in the foreground', async () => {
  await scheduleAlarm({ type: 'daily', time: '07:00' });
  const channel = { sound: 'bells.wav', audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } };
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['bells', channel]] : [],
  );
  expect(await handleNotification()).toMatchObject({ shouldPlaySound: isAndroid, shouldShowList: isAndroid });
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the permission response %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await NOTIFICATION_PERMISSION.getStatus()).toBe(expected);
});

test.each(SOUND_IDS)('the %s sound is bundled and lasts nearly 30 seconds', (soundId) => {
  const [, { sounds }] = expo.plugins.find(([name]) => name === 'expo-notifications');
  const file = readFileSync(sounds.find((path) => path.endsWith(`/${soundId}.wav`)));
  const [bytesPerSecond, byteCount] = [file.readUInt32LE(28), file.readUInt32LE(40)];
  expect(byteCount / bytesPerSecond).toBe(28);
});

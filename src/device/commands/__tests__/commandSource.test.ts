import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import { parseCommandLink } from '../../../lib/commands/commandLink';
import { consumeReloadFlag } from '../../timeZoneReload';
import { createCommandSource } from '../commandSource';
import { mapAndroidIntent } from '../mapNativeRequest';

jest.mock('expo-quick-actions', () => ({ addListener: jest.fn(), setItems: jest.fn() }));
jest.mock('../../timeZoneReload', () => ({ consumeReloadFlag: jest.fn(async () => false) }));

const TIMER_REQUEST = {
  action: Platform.select({ ios: 'timer', android: 'android.intent.action.SET_TIMER' }),
  parameters: { seconds: '60', label: 'Tea' },
};

async function startSource(nativeQueue, initialUrl = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  const bridge = { addListener: jest.fn(), takePendingRequests: async () => nativeQueue.splice(0) };
  const source = createCommandSource(bridge);
  await new Promise(setImmediate);
  const requests = [];
  const subscribe = () => source.subscribe((request) => requests.push(request));
  return { bridge, requests, subscribe };
}

test('a launch link is delivered once, to the first subscriber', async () => {
  const url = 'sconce://music';
  const viewIntent = { action: 'android.intent.action.VIEW', parameters: { url } };
  const { requests, subscribe } = await startSource(Platform.select({ ios: [], android: [viewIntent] }), url);

  const unsubscribe = subscribe();
  unsubscribe();
  subscribe();

  expect(requests).toEqual([{ link: url, origin: 'link' }]);
});

test('a launch link is not delivered again after a time zone reload', async () => {
  consumeReloadFlag.mockResolvedValueOnce(true);
  const { requests, subscribe } = await startSource([], 'sconce://music');

  subscribe();

  expect(requests).toEqual([]);
});

test('a later native request is delivered, with the origin `user` only on iOS', async () => {
  const nativeQueue = [];
  const { bridge, requests, subscribe } = await startSource(nativeQueue);
  subscribe();

  nativeQueue.push(TIMER_REQUEST);
  bridge.addListener.mock.lastCall[1]();
  await new Promise(setImmediate);

  expect(requests).toEqual([
    {
      link: 'sconce://timer?seconds=60&label=Tea',
      origin: Platform.select({ ios: 'user', android: 'link' }),
    },
  ]);
});

test('every quick action delivers a valid command', async () => {
  const { requests, subscribe } = await startSource([], 'sconce://');
  subscribe();

  QuickActions.setItems.mock.lastCall[0].forEach(QuickActions.addListener.mock.lastCall[0]);

  expect(requests.map(({ link }) => parseCommandLink(link).command.type)).toEqual([
    'openPage',
    'openPage',
    'playMusic',
    'openPage',
  ]);
});

test.each([
  [
    'SET_ALARM',
    { hour: '0', minutes: '5', days: '1,7' },
    { type: 'setAlarm', time: '00:05', repeatDays: [0, 6] },
  ],
  [
    'SET_ALARM',
    { hour: '18', label: 'Bins' },
    { type: 'setAlarm', time: '18:00', repeatDays: [], label: 'Bins' },
  ],
  ['SET_ALARM', {}, { type: 'openPage', pageId: 'clock', clockTabId: 'alarms' }],
  ['SET_TIMER', {}, { type: 'openPage', pageId: 'clock', clockTabId: 'timers' }],
])('%s with %j maps to its command', (action, parameters, command) => {
  const { link } = mapAndroidIntent({ action: `android.intent.action.${action}`, parameters });

  expect(parseCommandLink(link)).toEqual({ command });
});

test('the launcher intent is not a command', () => {
  expect(mapAndroidIntent({ action: 'android.intent.action.MAIN', parameters: {} })).toBeNull();
});

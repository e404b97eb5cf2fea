import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import { mapAndroidIntent, mapAppIntent, mapOpenedUrl } from './mapNativeRequest';
import { commandBridge } from '../../../modules/command-bridge';
import { createRequestQueue, type CommandRequest, type CommandSource } from '../../services/commands';
import { consumeReloadFlag } from '../timeZoneReload';

/** Each `id` is the action's link. */
const QUICK_ACTIONS = [
  { id: 'sconce://page?name=timers', title: 'Set a timer', icon: 'symbol:timer' },
  { id: 'sconce://page?name=alarms', title: 'Set an alarm', icon: 'symbol:alarm' },
  { id: 'sconce://music', title: 'Play music', icon: 'symbol:music.note' },
  { id: 'sconce://page?name=recipes', title: 'Find a recipe', icon: 'symbol:fork.knife' },
];

/** Listens from its creation until the process ends, so no request is lost while stored state loads. */
export function createCommandSource(bridge = commandBridge): CommandSource {
  const isIos = Platform.OS === 'ios';
  const queue = createRequestQueue();

  function forwardRequest(request: CommandRequest | null): void {
    if (request) queue.enqueueRequest(request);
  }

  function forwardUrl(url: string | null | undefined): void {
    forwardRequest(mapOpenedUrl(url));
  }

  async function drainNativeQueue(): Promise<void> {
    const requests = (await bridge?.takePendingRequests()) ?? [];
    requests.map(isIos ? mapAppIntent : mapAndroidIntent).forEach(forwardRequest);
  }

  async function forwardLaunchRequests(): Promise<void> {
    if (await consumeReloadFlag()) return;
    forwardUrl(QuickActions.initial?.id);
    if (isIos) forwardUrl(await Linking.getInitialURL());
  }

  bridge?.addListener('onRequestQueued', () => void drainNativeQueue());
  void drainNativeQueue();
  void forwardLaunchRequests();

  // On Android the bridge queues links too, because `getInitialURL` repeats on a relaunch from Recents.
  if (isIos) Linking.addEventListener('url', ({ url }) => forwardUrl(url));

  QuickActions.addListener(({ id }) => forwardUrl(id));
  void QuickActions.setItems(QUICK_ACTIONS.map((action) => (isIos ? action : { ...action, icon: null })));

  return { hasSiri: isIos, subscribe: queue.subscribe };
}

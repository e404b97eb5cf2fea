import { Platform } from 'react-native';

import type { CommandOrigin } from '../../src/lib/commands/command';
import { createRequestQueue, type CommandSource } from '../../src/services/commands';

export interface FakeCommandSource extends CommandSource {
  /** The origin `user` stands for Siri and Shortcuts. */
  openLink: (link: string, origin?: CommandOrigin) => void;
}

export function createFakeCommandSource(): FakeCommandSource {
  const { subscribe, enqueueRequest } = createRequestQueue();
  return {
    hasSiri: Platform.OS !== 'android',
    subscribe,
    openLink: (link, origin = 'link') => enqueueRequest({ link, origin }),
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../services/system';

export const deviceKeepAwake: KeepAwakeService = {
  acquireWakeLock: (tag) => {
    // Android rejects both calls once the activity is destroyed.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};

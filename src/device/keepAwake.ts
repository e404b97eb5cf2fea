import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../services/system';

export const deviceKeepAwake: KeepAwakeService = {
  acquireWakeLock: (tag) => {
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};

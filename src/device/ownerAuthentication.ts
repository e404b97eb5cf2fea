import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { OwnerAuthenticationService } from '../services/system';

export const deviceOwnerAuthentication: OwnerAuthenticationService = {
  authenticateOwner: async (promptMessage) => {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'authenticated' : 'failed';
  },
};

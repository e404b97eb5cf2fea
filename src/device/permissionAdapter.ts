import { PermissionStatus, type PermissionResponse } from 'expo';

import type { AccessStatus } from '../lib/permissions/access';

export interface PermissionAdapter {
  getStatus: () => Promise<AccessStatus>;
  requestAccess: () => Promise<AccessStatus>;
}

type ExpoResponse = PermissionResponse & { accessPrivileges?: string };

function mapResponse({ status, canAskAgain, accessPrivileges }: ExpoResponse): AccessStatus {
  if (accessPrivileges === 'limited') return 'limited';
  if (status === PermissionStatus.GRANTED) return 'granted';
  return status === PermissionStatus.UNDETERMINED && canAskAgain ? 'undetermined' : 'denied';
}

export function adaptExpoPermission(
  getPermission: () => Promise<ExpoResponse>,
  requestPermission: () => Promise<ExpoResponse>,
): PermissionAdapter {
  return {
    getStatus: async () => mapResponse(await getPermission()),
    requestAccess: async () => mapResponse(await requestPermission()),
  };
}

export function createFixedPermission(status: AccessStatus): PermissionAdapter {
  return { getStatus: () => Promise.resolve(status), requestAccess: () => Promise.resolve(status) };
}

export const UNSUPPORTED_PERMISSION = createFixedPermission('unsupported');

import { createStore, type StoreApi } from 'zustand';

import type { FakeLifecycle } from './system';
import type { AccessStatus, PermissionName } from '../../src/lib/permissions/access';
import type { PermissionService } from '../../src/services/system';

export interface FakePermissions extends PermissionService {
  /** Statuses that differ from `defaultStatus`. */
  statuses: StoreApi<Partial<Record<PermissionName, AccessStatus>>>;
  defaultStatus: AccessStatus;
  /** Becomes true when the app opens system settings. The control panel stands in for them. */
  isSettingsOpen: StoreApi<boolean>;
  /** Changes a status as system settings would, and returns to the app. */
  changeStatus: (name: PermissionName, status: AccessStatus) => void;
}

/** Every prompt is answered with Allow. */
export function createFakePermissions(
  defaultStatus: AccessStatus,
  lifecycle: FakeLifecycle,
): FakePermissions {
  const statuses = createStore<Partial<Record<PermissionName, AccessStatus>>>(() => ({}));
  const isSettingsOpen = createStore<boolean>(() => false);
  const readStatus = (name: PermissionName): AccessStatus => statuses.getState()[name] ?? defaultStatus;

  return {
    statuses,
    defaultStatus,
    isSettingsOpen,
    getStatus: (name) => Promise.resolve(readStatus(name)),
    requestAccess: (name) => {
      if (readStatus(name) === 'undetermined') statuses.setState({ [name]: 'granted' });
      return Promise.resolve(readStatus(name));
    },
    openSystemSettings: () => {
      isSettingsOpen.setState(true);
      return Promise.resolve();
    },
    changeStatus: (name, status) => {
      lifecycle.setState('inactive');
      statuses.setState({ [name]: status });
      lifecycle.setState('active');
    },
  };
}

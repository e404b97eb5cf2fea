import { CommandError } from '../../lib/commands/command';
import { capitalizeText } from '../../lib/commands/phraseText';
import { hasAccess, type AccessStatus, type PermissionName } from '../../lib/permissions/access';
import { useServices } from '../../services/useServices';
import { useRequestAccess } from '../permissions/usePermissions';

/** Returns a function that reads a status from the system, and prompts if it was never requested. */
export function useObtainAccess(): (name: PermissionName) => Promise<AccessStatus> {
  const { permissions } = useServices();
  const requestAccess = useRequestAccess();
  return async (name) => {
    const status = await permissions.getStatus(name).catch(() => 'denied' as const);
    return status === 'undetermined' ? requestAccess(name) : status;
  };
}

/** Returns a function that rejects with a `CommandError` unless access is granted. */
export function useRequireAccess(): (name: PermissionName) => Promise<void> {
  const obtainAccess = useObtainAccess();
  return async (name) => {
    const status = await obtainAccess(name);
    const label = capitalizeText(name);
    if (status === 'unsupported') throw new CommandError(`${label} isn’t available on this device.`);
    if (!hasAccess(status))
      throw new CommandError(`Sconce needs access to ${label}. Allow it in Settings, under Permissions.`);
  };
}

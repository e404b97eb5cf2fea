import { useQueries, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { AccessStatus, PermissionName } from '../../lib/permissions/access';
import type { PermissionService } from '../../services/system';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useShowToast } from '../ui/useShowToast';

function getStatusQuery(permissions: PermissionService, name: PermissionName): UseQueryOptions<AccessStatus> {
  return {
    queryKey: ['permission', name],
    // A status that cannot be read gives no access, and system settings are the only remedy.
    queryFn: () => permissions.getStatus(name).catch(() => 'denied' as const),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnMount: 'always',
  };
}

/** Undefined until the first read. Read again on each return to the foreground. */
export function useAccessStatus(name: PermissionName): AccessStatus | undefined {
  return useQuery(getStatusQuery(useServices().permissions, name)).data;
}

/** Returns the status of each of `names`, in order. */
export function useAccessStatuses(names: readonly PermissionName[]): (AccessStatus | undefined)[] {
  const { permissions } = useServices();
  return useQueries({
    queries: names.map((name) => getStatusQuery(permissions, name)),
    combine: (results) => results.map(({ data }) => data),
  });
}

/** Returns a function that shows the system prompt. It reports a failure to the user and never rejects. */
export function useRequestAccess(): (name: PermissionName) => Promise<AccessStatus> {
  const { permissions } = useServices();
  const { systemUi } = useSession();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async (name) => {
    const status = await systemUi.trackRequest(permissions.requestAccess(name)).catch(() => {
      showToast({ message: 'Couldn’t ask for access. You can allow it in your device’s Settings.' });
      return 'denied' as const;
    });
    queryClient.setQueryData(getStatusQuery(permissions, name).queryKey, status);
    return status;
  };
}

/** Returns a function that prompts if `name` was never requested, and otherwise opens system settings. */
export function useResolveAccess(name: PermissionName): () => void {
  const { permissions } = useServices();
  const { systemUi } = useSession();
  const status = useAccessStatus(name);
  const requestAccess = useRequestAccess();
  return () =>
    void (status === 'undetermined'
      ? requestAccess(name)
      : systemUi.trackRequest(permissions.openSystemSettings()));
}

import { useServices } from '../../services/useServices';
import { useRequestAccess } from '../permissions/usePermissions';

/** Returns a function that shows the system prompt for notifications, unless it has been answered. */
export function useNotificationPrompt(): () => Promise<void> {
  const { permissions } = useServices();
  const requestAccess = useRequestAccess();
  return async () => {
    const status = await permissions.getStatus('notifications').catch(() => 'undetermined');
    if (status === 'undetermined') await requestAccess('notifications');
  };
}

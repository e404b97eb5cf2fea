import type { Confirmation } from '../../services/system';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';

/** A system dialog stays open across a profile change or an idle timeout, so an answer after either counts as Cancel. */
export function useConfirmAction(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  const { activeProfileId, idleMonitor } = useSession();
  return async (confirmation) => {
    const profileId = activeProfileId.getState();
    const timeoutCount = idleMonitor.getTimeoutCount();
    const isConfirmed = await dialogs.confirmAction(confirmation);
    return (
      isConfirmed &&
      activeProfileId.getState() === profileId &&
      idleMonitor.getTimeoutCount() === timeoutCount
    );
  };
}

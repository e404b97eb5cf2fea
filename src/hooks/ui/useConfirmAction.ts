import type { Confirmation } from '../../services/system';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';

/** A system dialog stays open when the active profile changes, so an answer after a change counts as Cancel. */
export function useConfirmAction(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  const { activeProfileId } = useSession();
  return async (confirmation) => {
    const profileId = activeProfileId.getState();
    const isConfirmed = await dialogs.confirmAction(confirmation);
    return isConfirmed && activeProfileId.getState() === profileId;
  };
}

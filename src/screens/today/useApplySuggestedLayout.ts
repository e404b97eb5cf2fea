import { useSaveLayout } from '../../hooks/layout/useStoredLayout';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { SUGGESTED_LAYOUT } from '../../lib/layout/suggestedLayout';
import { useServices } from '../../services/useServices';

export function useApplySuggestedLayout(): () => void {
  const { crypto } = useServices();
  const profileId = useActiveProfileId();
  const saveLayout = useSaveLayout(profileId);
  return () =>
    saveLayout(SUGGESTED_LAYOUT.map((slot) => ({ ...slot, id: crypto.createId(), profileId, config: {} })));
}

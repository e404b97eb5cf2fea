import { useEffect } from 'react';

import { isDraftExpired } from '../../lib/forms/formDraft';
import { useStores } from '../../store/appState';
import { useToday } from '../time/useToday';

/** Removes abandoned form drafts at launch and at each midnight. */
export function useDraftExpiry(): void {
  const { formDrafts } = useStores();
  const today = useToday();

  useEffect(() => {
    for (const draft of formDrafts.getRecords())
      if (isDraftExpired(draft, new Date())) formDrafts.removeRecord(draft.id);
  }, [formDrafts, today]);
}

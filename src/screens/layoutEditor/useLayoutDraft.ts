import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import { createLayoutDraft, type LayoutDraft } from './layoutDraft';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { widgetPlacementSchema } from '../../lib/layout/placement';
import { useTodayLayout } from '../today/useTodayLayout';

const storedDraftSchema = z.object({ layout: z.array(widgetPlacementSchema).readonly().nullable() });

/** Returns the active profile's draft. Its edits are restored, as one undo step, until `clearDraft`. */
export function useLayoutDraft(): { draft: LayoutDraft; clearDraft: () => void } {
  const savedLayout = useTodayLayout();
  const { fields, updateFields, clearDraft } = useFormDraft('layout', storedDraftSchema, { layout: null });
  const [draft] = useState(() => {
    const restoredDraft = createLayoutDraft(savedLayout);
    restoredDraft.applyEdit((layout) => fields.layout ?? layout);
    return restoredDraft;
  });

  const storeEdits = useEffectEvent(() => {
    const { layout, history } = draft.state.getState();
    if (history.length > 0) updateFields({ layout });
    else clearDraft();
  });
  useEffect(
    () =>
      draft.state.subscribe((state, previousState) => {
        if (state.layout !== previousState.layout) storeEdits();
      }),
    [draft],
  );

  return { draft, clearDraft };
}

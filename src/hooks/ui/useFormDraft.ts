import { useState } from 'react';
import type { z } from 'zod';

import { useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';

export interface FormDraft<Fields> {
  fields: Fields;
  updateFields: (patch: Partial<Fields>) => void;
  /** Call after saving or discarding. */
  clearDraft: () => void;
}

/**
 * Form state that is kept under `formKey` until `clearDraft` or expiry, also across a relaunch. Only changed
 * fields are kept, so a restored draft does not revert what another device changed in the others. It belongs to
 * `ownerProfileId`, which defaults to the active profile.
 */
export function useFormDraft<Fields extends object>(
  formKey: string,
  schema: z.ZodType<Fields>,
  initialFields: Fields,
  ownerProfileId?: string,
): FormDraft<Fields> {
  const { formDrafts } = useStores();
  const activeProfileId = useActiveProfileId();
  const profileId = ownerProfileId ?? activeProfileId;
  const id = `${profileId}/${formKey}`;
  const [fields, setFields] = useState(
    () => schema.safeParse({ ...initialFields, ...formDrafts.findRecord(id)?.changes }).data ?? initialFields,
  );

  return {
    fields,
    updateFields: (patch) => {
      const changes = { ...formDrafts.findRecord(id)?.changes, ...patch };
      setFields((currentFields) => ({ ...currentFields, ...patch }));
      formDrafts.putRecord({ id, profileId, changes, updatedAt: new Date().toISOString() });
    },
    clearDraft: () => formDrafts.removeRecord(id),
  };
}

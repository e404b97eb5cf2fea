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
 * Form state that is kept under `formKey` until `clearDraft`, also across a relaunch. It belongs to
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
    () => schema.safeParse(formDrafts.findRecord(id)?.value).data ?? initialFields,
  );

  return {
    fields,
    updateFields: (patch) => {
      const value = { ...fields, ...patch };
      setFields(value);
      formDrafts.putRecord({ id, profileId, value });
    },
    clearDraft: () => formDrafts.removeRecord(id),
  };
}

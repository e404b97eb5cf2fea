import { useStore } from 'zustand';

import { createSharedProfile, type Profile } from '../../lib/profiles/profile';
import { useRecords, useSession, useStores } from '../../store/appState';

/** Stands in during onboarding, and while the stored shared profile is unreadable. */
export const UNSAVED_SHARED_PROFILE = createSharedProfile(new Date(0));

export function useActiveProfileId(): string {
  return useStore(useSession().activeProfileId);
}

export function useActiveProfile(): Profile {
  const profileId = useActiveProfileId();
  return (
    useRecords(useStores().profiles, (profiles) => profiles.find(({ id }) => id === profileId)) ??
    UNSAVED_SHARED_PROFILE
  );
}

export function useUpdateActiveProfile(): (patch: Partial<Profile>) => void {
  const { profiles } = useStores();
  const profile = useActiveProfile();
  return (patch) => profiles.putRecord({ ...(profiles.findRecord(profile.id) ?? profile), ...patch });
}

import { createSharedProfile } from '../../lib/profiles/profile';
import { useRecords, useStores } from '../../store/appState';

export function useIsOnboarded(): boolean {
  const { profiles } = useStores();
  return useRecords(profiles, (records) => records.length > 0) || profiles.hasUnreadableData;
}

export function useCompleteOnboarding(): () => void {
  const { profiles } = useStores();
  return () => profiles.putRecord(createSharedProfile(new Date()));
}

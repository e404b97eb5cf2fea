import { createScreenSettings, type ScreenSettings } from '../../lib/settings/screenSettings';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';

export function useScreenSettings(): ScreenSettings {
  const profileId = useActiveProfileId();
  const settings = useRecords(useStores().screenSettings, (records) =>
    records.find((record) => record.profileId === profileId),
  );
  return settings ?? createScreenSettings(profileId);
}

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

export function useUpdateScreenSettings(): (patch: Partial<ScreenSettings>) => void {
  const { screenSettings } = useStores();
  const profileId = useActiveProfileId();
  return (patch) =>
    screenSettings.putRecord({
      ...(screenSettings.findRecord(profileId) ?? createScreenSettings(profileId)),
      ...patch,
    });
}

import { DEFAULT_HOME_SETTINGS, type HomeSettings } from '../../lib/home/homeSettings';
import { useRecords, useStores } from '../../store/appState';

export function useHomeSettings(): HomeSettings {
  return useRecords(useStores().homeSettings, ([settings]) => settings) ?? DEFAULT_HOME_SETTINGS;
}

export function useUpdateHomeSettings(): (patch: Partial<HomeSettings>) => void {
  const { homeSettings } = useStores();
  return (patch) =>
    homeSettings.putRecord({ ...DEFAULT_HOME_SETTINGS, ...homeSettings.getRecords()[0], ...patch });
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenCitySearch } from './useOpenCitySearch';
import { SavedCityList } from '../../components/cities/SavedCityList';
import { IconButton } from '../../components/IconButton';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { Sheet } from '../../components/Sheet';
import { Tabs, type Tab } from '../../components/Tabs';
import { useSavedCities } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { selectWeatherCity } from '../../hooks/weather/useWeatherLocation';
import { getLocationKey, getLocationName, type City } from '../../lib/cities/city';
import { listLocationChoices } from '../../lib/weather/locations';
import { useSession } from '../../store/appState';
import { SPACING } from '../../theme/tokens';

function SavedCitiesSheet(): ReactNode {
  return (
    <Sheet title="Edit cities">
      <SavedCityList />
    </Sheet>
  );
}

export function LocationPicker({ selectedCity }: { selectedCity: City | null }): ReactNode {
  const session = useSession();
  const savedCities = useSavedCities();
  const openCitySearch = useOpenCitySearch();
  const openSheet = useOpenSheet();
  const requireChildLock = useChildLockGuard();

  const citiesByKey = listLocationChoices(savedCities, selectedCity);
  const tabs = [...citiesByKey].map(([value, city]): Tab<string> => ({
    value,
    label: getLocationName(city),
    icon: city ? undefined : 'near-me',
  }));

  return (
    <View style={styles.row}>
      <View style={styles.tabs}>
        <Tabs
          tabs={tabs}
          selectedValue={getLocationKey(selectedCity)}
          onSelect={(locationKey) => selectWeatherCity(session, citiesByKey.get(locationKey) ?? null)}
        />
      </View>
      <IconButton icon="plus" label="Add a city" onPress={openCitySearch} />
      {savedCities.length > 0 ? (
        <IconButton
          icon="pencil-outline"
          label="Edit cities"
          onPress={() => requireChildLock(() => openSheet(<SavedCitiesSheet />))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tabs: { flexShrink: 1 },
});

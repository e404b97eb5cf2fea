import { getLocationKey, type City, type SavedCity } from '../../lib/cities/city';
import { MAX_SAVED_CITY_COUNT } from '../../lib/limits';
import { moveItem } from '../../lib/lists';
import { useServices } from '../../services/useServices';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useShowToast } from '../ui/useShowToast';

export function useSavedCities(): SavedCity[] {
  const profileId = useActiveProfileId();
  return useRecords(useStores().savedCities, (cities) =>
    cities.filter((city) => city.profileId === profileId),
  );
}

/** Returns a function that saves a city once. At the limit it tells the user and returns false. */
export function useSaveCity(): (city: City) => boolean {
  const { crypto } = useServices();
  const { savedCities } = useStores();
  const profileId = useActiveProfileId();
  const cities = useSavedCities();
  const showToast = useShowToast();

  return (city) => {
    if (cities.some((savedCity) => getLocationKey(savedCity) === getLocationKey(city))) return true;
    if (cities.length >= MAX_SAVED_CITY_COUNT) {
      showToast({
        message: `You can save up to ${MAX_SAVED_CITY_COUNT} cities. Remove one to save another.`,
      });
      return false;
    }
    savedCities.putRecord({ ...city, id: crypto.createId(), profileId });
    return true;
  };
}

interface SavedCityEdits {
  moveCity: (fromIndex: number, toIndex: number) => void;
  removeCity: (city: SavedCity) => void;
}

export function useSavedCityEdits(): SavedCityEdits {
  const { savedCities } = useStores();
  const cities = useSavedCities();
  const showToast = useShowToast();
  return {
    moveCity: (fromIndex, toIndex) =>
      savedCities.updateRecords((records) => [
        ...records.filter((record) => !cities.includes(record)),
        ...moveItem(cities, fromIndex, toIndex),
      ]),
    removeCity: ({ id, name }) => {
      const restoreCity = savedCities.removeRecord(id);
      showToast({ message: `${name} removed`, action: { label: 'Undo', onPress: restoreCity } });
    },
  };
}

import { CitySearchSheet } from '../../components/cities/CitySearchSheet';
import { useSaveCity } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { selectWeatherCity } from '../../hooks/weather/useWeatherLocation';
import type { City } from '../../lib/cities/city';
import { useSession } from '../../store/appState';

/** Returns a function that opens the search, then saves and shows the chosen city. */
export function useOpenCitySearch(): () => void {
  const session = useSession();
  const saveCity = useSaveCity();
  const openSheet = useOpenSheet();
  const addCity = (city: City): void => {
    if (saveCity(city)) selectWeatherCity(session, city);
  };
  return () => openSheet(<CitySearchSheet onSelect={addCity} />);
}

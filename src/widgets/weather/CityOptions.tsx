import type { ReactNode } from 'react';

import { CitySearchSheet } from '../../components/cities/CitySearchSheet';
import { ChoiceRow, DisclosureRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { ProviderCredit } from '../../components/weather/ProviderCredit';
import { useSaveCity, useSavedCities } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { getLocationKey, getLocationName, type City } from '../../lib/cities/city';
import { cityConfigSchema, listLocationChoices, type CityConfig } from '../../lib/weather/locations';
import type { WidgetOptionsProps } from '../defineWidget';

export function CityOptions({ config, onChange }: WidgetOptionsProps<CityConfig>): ReactNode {
  const savedCities = useSavedCities();
  const saveCity = useSaveCity();
  const openSheet = useOpenSheet();
  const citiesByKey = listLocationChoices(savedCities, config.city);

  const selectCity = (city: City | null): void => onChange(cityConfigSchema.parse({ city }));
  const addCity = (city: City): void => {
    saveCity(city);
    selectCity(city);
  };

  return (
    <>
      <RowGroup title="Place">
        {[...citiesByKey].map(([locationKey, city]) => (
          <ChoiceRow
            key={locationKey}
            label={getLocationName(city)}
            leading={<Icon name={city ? 'map-marker-outline' : 'near-me'} color="muted" />}
            isSelected={locationKey === getLocationKey(config.city)}
            onPress={() => selectCity(city)}
          />
        ))}
        <DisclosureRow
          label="Find a city"
          leading={<Icon name="magnify" color="muted" />}
          onPress={() => openSheet(<CitySearchSheet onSelect={addCity} />)}
        />
      </RowGroup>
      <ProviderCredit />
    </>
  );
}

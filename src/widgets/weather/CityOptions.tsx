import type { ReactNode } from 'react';
import { z } from 'zod';

import { CitySearchSheet } from '../../components/cities/CitySearchSheet';
import { FieldGroup } from '../../components/FieldGroup';
import { ChoiceRow, DisclosureRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { WebLink } from '../../components/WebLink';
import { useSaveCity, useSavedCities } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { citySchema, getLocationKey, getLocationName, type City } from '../../lib/cities/city';
import type { WidgetOptionsProps } from '../defineWidget';

/** The city is stored whole, so the widget outlives the saved city. Null selects the current location. */
export const cityConfigSchema = z.object({ city: citySchema.nullable().default(null) });

export type CityConfig = z.infer<typeof cityConfigSchema>;

export function CityOptions({ config, onChange }: WidgetOptionsProps<CityConfig>): ReactNode {
  const savedCities = useSavedCities();
  const saveCity = useSaveCity();
  const openSheet = useOpenSheet();
  const citiesByKey = new Map(
    [null, ...savedCities, config.city].map((city) => [getLocationKey(city), city]),
  );

  const selectCity = (city: City | null): void => onChange(cityConfigSchema.parse({ city }));
  const addCity = (city: City): void => {
    saveCity(city);
    selectCity(city);
  };

  return (
    <>
      <FieldGroup title="Place">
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
      </FieldGroup>
      <WebLink label="Weather data by Open-Meteo.com" url="https://open-meteo.com/" />
    </>
  );
}

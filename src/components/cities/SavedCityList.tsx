import type { ReactNode } from 'react';

import { useSaveCity, useSavedCities, useSavedCityEdits } from '../../hooks/cities/useSavedCities';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { ActionRow, FIELD_ROW_HEIGHT, FieldRow } from '../FieldRow';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ReorderableList } from '../ReorderableList';
import { RowGroup } from '../RowGroup';
import { CitySearchSheet } from './CitySearchSheet';

/** The active profile's saved cities, with add, reorder and remove. */
export function SavedCityList(): ReactNode {
  const cities = useSavedCities();
  const saveCity = useSaveCity();
  const { moveCity, removeCity } = useSavedCityEdits();
  const openSheet = useOpenSheet();

  return (
    <RowGroup title="Saved cities">
      {cities.length > 0 ? (
        <ReorderableList
          items={cities}
          rowHeight={FIELD_ROW_HEIGHT}
          getKey={({ id }) => id}
          getLabel={({ name }) => name}
          onMove={moveCity}
          renderItem={(city) => (
            <FieldRow label={city.name} leading={<Icon name="map-marker-outline" color="muted" />}>
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${city.name}`}
                variant="plain"
                onPress={() => removeCity(city)}
              />
            </FieldRow>
          )}
        />
      ) : null}
      <ActionRow
        label="Add a city"
        labelColor="accent"
        leading={<Icon name="plus" color="accent" />}
        onPress={() => openSheet(<CitySearchSheet onSelect={saveCity} />)}
      />
    </RowGroup>
  );
}

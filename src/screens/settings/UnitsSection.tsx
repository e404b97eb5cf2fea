import type { ReactNode } from 'react';

import { SavedCityList } from '../../components/cities/SavedCityList';
import { ChoiceRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { useLocale } from '../../hooks/settings/useLocale';
import { useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';

export function UnitsSection(): ReactNode {
  const { units } = useLocale();
  const updateSettings = useUpdateScreenSettings();
  return (
    <>
      <RowGroup title="Units">
        <ChoiceRow
          label="Metric"
          detail="°C, km/h and millimetres"
          isSelected={units === 'metric'}
          onPress={() => updateSettings({ units: 'metric' })}
        />
        <ChoiceRow
          label="Imperial"
          detail="°F, mph and inches"
          isSelected={units === 'imperial'}
          onPress={() => updateSettings({ units: 'imperial' })}
        />
      </RowGroup>
      <SavedCityList />
    </>
  );
}

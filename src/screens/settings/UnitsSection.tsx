import type { ReactNode } from 'react';

import { SavedCityList } from '../../components/cities/SavedCityList';
import { FieldGroup } from '../../components/FieldGroup';
import { ChoiceRow } from '../../components/FieldRow';
import { useLocale } from '../../hooks/settings/useLocale';
import { useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';

export function UnitsSection(): ReactNode {
  const { units } = useLocale();
  const updateSettings = useUpdateScreenSettings();
  return (
    <>
      <FieldGroup title="Units">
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
      </FieldGroup>
      <SavedCityList />
    </>
  );
}

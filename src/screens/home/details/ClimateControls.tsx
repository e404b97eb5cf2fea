import type { ReactNode } from 'react';

import type { ControlProps } from './controlProps';
import { ControlSlider } from './ControlSlider';
import { FieldSection } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/settings/useLocale';
import {
  formatClimateTemperature,
  limitSetpointRange,
  listSetpointFields,
  SETPOINT_LABELS,
  snapSetpoint,
} from '../../../lib/home/climate';
import { ModePicker } from '../thermostat/ModePicker';
import { SetpointButton } from '../thermostat/SetpointButton';

export function ClimateControls(props: ControlProps): ReactNode {
  const { accessory, state, onChange } = props;
  const { units } = useLocale();
  return (
    <>
      <FieldSection title="Mode">
        <ModePicker {...props} />
      </FieldSection>
      {listSetpointFields(state).map((field) => {
        const range = accessory.ranges[field];
        return range ? (
          <ControlSlider
            key={field}
            label={SETPOINT_LABELS[field]}
            range={range}
            value={state[field]}
            formatValue={(value) => formatClimateTemperature(value, units)}
            leading={<SetpointButton {...props} field={field} direction={-1} />}
            trailing={<SetpointButton {...props} field={field} direction={1} />}
            onChange={(value) =>
              onChange({ [field]: snapSetpoint(value, limitSetpointRange(range, state, field), units) })
            }
          />
        ) : null;
      })}
      <Text color="muted" align="center">
        {`Room temperature ${formatClimateTemperature(state.temperature, units)}`}
      </Text>
    </>
  );
}

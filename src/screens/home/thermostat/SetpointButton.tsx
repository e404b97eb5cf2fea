import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../hooks/settings/useLocale';
import type { SetpointField } from '../../../lib/home/accessory';
import { limitSetpointRange, stepSetpoint } from '../../../lib/home/climate';
import type { ControlProps } from '../details/controlProps';

const FIELD_NOUNS: Record<SetpointField, string> = {
  setpoint: 'temperature',
  heatSetpoint: 'heating temperature',
  coolSetpoint: 'cooling temperature',
};

interface SetpointButtonProps extends ControlProps {
  field: SetpointField;
  direction: 1 | -1;
  size?: number;
}

export function SetpointButton({
  accessory,
  state,
  onChange,
  field,
  direction,
  size,
}: SetpointButtonProps): ReactNode {
  const { units } = useLocale();
  const range = accessory.ranges[field];
  const setpoint = state[field];
  const nextSetpoint =
    range && typeof setpoint === 'number'
      ? stepSetpoint(setpoint, direction, limitSetpointRange(range, state, field), units)
      : null;
  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={`${direction > 0 ? 'Raise' : 'Lower'} ${FIELD_NOUNS[field]}`}
      size={size}
      disabled={nextSetpoint === null}
      onPress={() => onChange({ [field]: nextSetpoint })}
    />
  );
}

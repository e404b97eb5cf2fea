import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Arc, ArcGauge } from '../../../components/ArcGauge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocale } from '../../../hooks/settings/useLocale';
import type { SetpointField } from '../../../lib/home/accessory';
import {
  describeClimateGoal,
  formatClimateTemperature,
  listSetpointFields,
  SETPOINT_LABELS,
} from '../../../lib/home/climate';
import { clampNumber } from '../../../lib/math';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { ControlProps } from '../details/controlProps';

interface ThermostatDialProps extends Omit<ControlProps, 'onChange'> {
  size: number;
  /** The end of a heat-cool range that the buttons adjust. */
  selectedField: SetpointField | undefined;
  onSelectField: (field: SetpointField) => void;
}

function getFilledRange({ accessory, state }: ThermostatDialProps): [number, number] | null {
  const fields = listSetpointFields(state);
  const ranges = fields.flatMap((field) => accessory.ranges[field] ?? []);
  const minimum = Math.min(...ranges.map((range) => range.minimum));
  const maximum = Math.max(...ranges.map((range) => range.maximum));
  const [first, second] = fields
    .flatMap((field) => state[field] ?? [])
    .map((setpoint) => clampNumber((setpoint - minimum) / (maximum - minimum), 0, 1));
  if (first === undefined) return null;
  return second === undefined ? [0, first] : [first, second];
}

export function ThermostatDial(props: ThermostatDialProps): ReactNode {
  const { state, size, selectedField, onSelectField } = props;
  const { colors } = useTheme();
  const { units } = useLocale();
  const fields = listSetpointFields(state);
  const captionSize = Math.max(13, size * 0.058);

  const renderRangeEnd = (field: SetpointField): ReactNode => (
    <Touchable
      key={field}
      role="radio"
      aria-label={`${SETPOINT_LABELS[field]} ${formatClimateTemperature(state[field], units)}`}
      aria-checked={field === selectedField}
      style={[styles.rangeEnd, { borderColor: field === selectedField ? colors.accent : 'transparent' }]}
      onPress={() => onSelectField(field)}
    >
      <Text
        variant="numeral"
        weight="regular"
        size={size * 0.135}
        color={field === selectedField ? 'text' : 'muted'}
      >
        {formatClimateTemperature(state[field], units)}
      </Text>
    </Touchable>
  );

  return (
    <ArcGauge
      size={size}
      strokeWidth={size * 0.06}
      startAngle={140}
      sweepAngle={260}
      arc={<Arc range={getFilledRange(props)} color={colors.accent} />}
    >
      <View style={styles.readout}>
        <Text variant="label" size={captionSize} color={selectedField ? 'accent' : 'muted'}>
          {selectedField ? describeClimateGoal(state) : 'Now'}
        </Text>
        {fields.length === 2 ? (
          <View role="radiogroup" aria-label="Temperature to adjust" style={styles.range}>
            {fields.map(renderRangeEnd)}
          </View>
        ) : (
          <Text variant="numeral" size={size * 0.28}>
            {formatClimateTemperature(state[selectedField ?? 'temperature'], units)}
          </Text>
        )}
        {selectedField ? (
          <Text size={captionSize + 2}>{`Now ${formatClimateTemperature(state.temperature, units)}`}</Text>
        ) : null}
      </View>
    </ArcGauge>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', marginBottom: SPACING.lg },
  range: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
  rangeEnd: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: 2,
  },
});

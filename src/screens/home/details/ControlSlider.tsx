import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider, type SliderProps } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import type { SteppedRange } from '../../../lib/math';
import { SPACING } from '../../../theme/tokens';

interface ControlSliderProps extends Pick<
  SliderProps,
  'label' | 'formatValue' | 'onChange' | 'onCommit' | 'trackColors'
> {
  /** Undefined if the accessory lacks this control, which then renders nothing. */
  range: SteppedRange | undefined;
  value: number | null | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ControlSlider({
  range,
  value,
  leading,
  trailing,
  ...sliderProps
}: ControlSliderProps): ReactNode {
  if (!range) return null;
  return (
    <View style={styles.control}>
      <View aria-hidden style={styles.row}>
        <Text variant="label" color="muted" style={styles.fill}>
          {sliderProps.label}
        </Text>
        <Text weight="medium" isTabular>
          {typeof value === 'number' ? sliderProps.formatValue(value) : '–'}
        </Text>
      </View>
      <View style={styles.row}>
        {leading}
        <View style={styles.fill}>
          <Slider isThick value={value ?? range.minimum} {...range} {...sliderProps} />
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});

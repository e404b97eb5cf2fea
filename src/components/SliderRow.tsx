import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from './FieldRow';
import { Slider, type SliderProps } from './Slider';
import { CARD_PADDING, SPACING } from '../theme/tokens';

/** A form row with its value in words, above a slider. */
export function SliderRow(props: SliderProps): ReactNode {
  const { label, value, formatValue } = props;
  return (
    <>
      <FieldRow label={label} value={formatValue(value)} />
      <View style={styles.slider}>
        <Slider {...props} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -SPACING.md, marginBottom: SPACING.xs, marginHorizontal: CARD_PADDING },
});

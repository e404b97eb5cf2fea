import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { MODE_LABELS } from '../../../lib/home/climate';
import { SPACING } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';
import type { ControlProps } from '../details/controlProps';
import { CLIMATE_STYLES } from '../homeColors';

export function ModePicker({
  accessory,
  state,
  onChange,
  isLarge = false,
}: ControlProps & { isLarge?: boolean }): ReactNode {
  const { isPhone } = useScreenLayout();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.picker}>
      {accessory.modes.map((mode) => (
        <Button
          key={mode}
          role="radio"
          aria-checked={mode === state.mode}
          label={MODE_LABELS[mode]}
          icon={CLIMATE_STYLES[mode].icon}
          isLarge={isLarge}
          variant={mode === state.mode ? 'selected' : 'secondary'}
          style={[styles.option, isLarge || isPhone ? styles.halfRow : null]}
          onPress={() => onChange(state.isOn === false ? { mode, isOn: true } : { mode })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1 },
  halfRow: { flexBasis: '40%' },
});

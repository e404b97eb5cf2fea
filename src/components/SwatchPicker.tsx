import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';

interface SwatchPickerProps<Name extends string> {
  label: string;
  /** Colour names, which also label the swatches. */
  names: readonly Name[];
  fills: Record<Name, string>;
  selectedName: Name;
  onSelect: (name: Name) => void;
}

export function SwatchPicker<Name extends string>({
  label,
  names,
  fills,
  selectedName,
  onSelect,
}: SwatchPickerProps<Name>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {names.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === selectedName}
          style={[styles.ring, { borderColor: name === selectedName ? colors.text : 'transparent' }]}
          onPress={() => onSelect(name)}
        >
          <View style={[styles.swatch, { backgroundColor: fills[name] }]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: 2 },
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 4,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  swatch: { flex: 1, borderRadius: RADIUS.pill },
});

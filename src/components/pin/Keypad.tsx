import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface KeypadProps {
  keySize: number;
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ keySize, disabled, onDigit, onDelete }: KeypadProps): ReactNode {
  const { colors } = useTheme();
  const gap = Math.round(keySize * 0.2);
  const keyStyle = [styles.key, { width: keySize, height: keySize }];
  return (
    <View style={[styles.keypad, { gap, width: 3 * keySize + 2 * gap + 1 }]}>
      {DIGITS.map((digit) => (
        <Touchable
          key={digit}
          aria-label={digit}
          disabled={disabled}
          style={[keyStyle, { backgroundColor: colors.control }]}
          onPress={() => onDigit(digit)}
        >
          <Text size={keySize * 0.38}>{digit}</Text>
        </Touchable>
      ))}
      <Touchable aria-label="Delete last digit" disabled={disabled} style={keyStyle} onPress={onDelete}>
        <Icon name="backspace-outline" size={keySize * 0.32} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

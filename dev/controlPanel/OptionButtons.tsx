import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from '../../src/components/Tabs';
import { Text } from '../../src/components/Text';
import { SPACING } from '../../src/theme/tokens';

interface OptionButtonsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionButtons<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
}: OptionButtonsProps<Value>): ReactNode {
  const tabs = values.map((value) => ({ value, label: value, 'aria-label': `${label}: ${value}` }));
  return (
    <View style={styles.row}>
      <Text variant="detail">{label}</Text>
      <Tabs tabs={tabs} selectedValue={selectedValue} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs } });

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { SPACING } from '../theme/tokens';

export interface Tab<Value> extends Pick<
  ButtonProps,
  'label' | 'icon' | 'iconTint' | 'variant' | 'aria-label'
> {
  value: Value;
}

interface TabsProps<Value> extends PropsWithChildren {
  tabs: readonly Tab<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A scrolling strip of pills with one selected. `children` follow the last tab. */
export function Tabs<Value extends string | number | null>({
  tabs,
  selectedValue,
  onSelect,
  children,
}: TabsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ value, iconTint, variant, ...tab }) => {
        const isSelected = value === selectedValue;
        return (
          <Button
            key={String(value)}
            {...tab}
            role="tab"
            aria-selected={isSelected}
            iconTint={isSelected ? undefined : iconTint}
            variant={isSelected ? 'selected' : variant}
            onPress={() => onSelect(value)}
          />
        );
      })}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});

import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';

export interface Tab<Value> extends Pick<ButtonProps, 'label' | 'icon' | 'iconTint' | 'aria-label'> {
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
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[String(selectedValue)] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - TOUCH_TARGET_SIZE) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      nestedScrollEnabled
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ value, iconTint, ...tab }) => {
        const isSelected = value === selectedValue;
        return (
          <Button
            key={String(value)}
            {...tab}
            role="tab"
            aria-selected={isSelected}
            iconTint={isSelected ? undefined : iconTint}
            variant={isSelected ? 'selected' : 'secondary'}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [String(value)]: layout.x }))
            }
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

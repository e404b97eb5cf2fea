import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { useMeasuredSize } from '../hooks/ui/useMeasuredSize';
import { SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

export interface Tab<Value> extends Pick<
  ButtonProps,
  'label' | 'icon' | 'iconTint' | 'variant' | 'aria-label' | 'style'
> {
  value: Value;
}

interface TabsProps<Value> extends PropsWithChildren {
  tabs: readonly Tab<Value>[];
  selectedValue: Value;
  isVertical?: boolean;
  onSelect: (value: Value) => void;
}

function centerTab(
  strip: ScrollView | null,
  tabLayout: LayoutRectangle | undefined,
  stripWidth: number,
): void {
  if (tabLayout) strip?.scrollTo({ x: Math.max(0, tabLayout.x + (tabLayout.width - stripWidth) / 2) });
}

/** A scrolling strip of pills that keeps the selected one in view. `children` follow the last tab. */
export function Tabs<Value extends string | number | null>({
  tabs,
  selectedValue,
  isVertical = false,
  onSelect,
  children,
}: TabsProps<Value>): ReactNode {
  const [{ width }, handleLayout] = useMeasuredSize(useScreenLayout().safeSize);
  const stripRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<Value, LayoutRectangle>());

  useEffect(
    () => centerTab(stripRef.current, layoutsRef.current.get(selectedValue), width),
    [selectedValue, width],
  );

  return (
    <ScrollView
      ref={stripRef}
      horizontal={!isVertical}
      nestedScrollEnabled
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
    >
      {tabs.map(({ value, iconTint, variant, ...tab }) => {
        const isSelected = value === selectedValue;
        return (
          <Button
            key={String(value)}
            {...tab}
            role="tab"
            aria-selected={isSelected}
            feedback="dim"
            iconTint={isSelected ? undefined : iconTint}
            variant={isSelected ? 'selected' : variant}
            onLayout={({ nativeEvent: { layout } }) => {
              layoutsRef.current.set(value, layout);
              if (isSelected) centerTab(stripRef.current, layout, width);
            }}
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

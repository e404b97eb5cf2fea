import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorRole } from '../theme/themes';
import { CARD_PADDING, SPACING } from '../theme/tokens';

export const FIELD_ROW_HEIGHT = 58;

export interface FieldRowProps extends PropsWithChildren {
  label: string;
  labelColor?: ColorRole;
  /** A second line under the label. */
  detail?: string;
  /** An icon, disc or avatar before the label. */
  leading?: ReactNode;
  /** Muted text after the label. */
  value?: string;
}

interface PressableRowProps extends FieldRowProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A row of a `RowGroup`: label at the start, value or `children` at the end. */
export function FieldRow({ label, labelColor, detail, leading, value, children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Text color={labelColor} numberOfLines={3}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** A row that performs an action. */
export function ActionRow({ onPress, disabled, ...rowProps }: PressableRowProps): ReactNode {
  const { label, value, detail } = rowProps;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
    >
      <FieldRow {...rowProps} />
    </Touchable>
  );
}

/** A row that opens another view. */
export function DisclosureRow(props: PressableRowProps): ReactNode {
  return (
    <ActionRow {...props}>
      <Icon name="chevron-right" color="muted" />
    </ActionRow>
  );
}

/** One option of a single choice. */
export function ChoiceRow({
  isSelected,
  onPress,
  disabled,
  ...rowProps
}: PressableRowProps & { isSelected: boolean }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.label}
      aria-checked={isSelected}
      accessibilityHint={rowProps.detail}
      disabled={disabled}
      onPress={onPress}
    >
      <FieldRow {...rowProps}>{isSelected ? <Icon name="check" color="accent" /> : null}</FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: FIELD_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 7,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
  value: { flexShrink: 0, maxWidth: '55%' },
});

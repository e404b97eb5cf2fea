import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING } from '../theme/tokens';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.hairline }} />;
}

/** Any content under an uppercase title, with an optional explanation below. */
export function FieldSection({ title, footer, children }: RowGroupProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? (
        <Text variant="detail" color="muted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** Form rows on one card, separated by hairlines. */
export function RowGroup({ children, ...sectionProps }: RowGroupProps): ReactNode {
  return (
    <FieldSection {...sectionProps}>
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key}>
              {index > 0 ? <Divider inset={CARD_PADDING} /> : null}
              {row}
            </View>
          ))}
      </Card>
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { padding: 0, borderRadius: RADIUS.tile },
});

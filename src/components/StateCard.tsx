import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { CARD_PADDING, SPACING } from '../theme/tokens';
import { useScreenLayout } from '../theme/useScreenLayout';

interface StateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty, no-access or failed state inside a card or sheet. `children` are its buttons. */
export function StateMessage({
  icon,
  title,
  message,
  isLarge = false,
  children,
}: StateProps & { isLarge?: boolean }): ReactNode {
  const { isLandscapePhone } = useScreenLayout();
  const align = isLandscapePhone ? 'left' : 'center';
  return (
    <View style={[styles.message, isLandscapePhone ? styles.row : null]}>
      <IconDisc icon={icon} size={isLarge ? 104 : 76} />
      <View style={[styles.text, isLandscapePhone ? styles.shrinking : styles.fullWidth]}>
        <Text role="heading" variant={isLarge ? 'title' : 'heading'} align={align}>
          {title}
        </Text>
        <Text color="muted" align={align}>
          {message}
        </Text>
        {children ? (
          <View style={[styles.actions, isLandscapePhone ? null : styles.centered]}>{children}</View>
        ) : null}
      </View>
    </View>
  );
}

/** A `StateMessage` on a card that fills its parent. */
export function StateCard(props: StateProps): ReactNode {
  const { isPhone } = useScreenLayout();
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <StateMessage isLarge={!isPhone} {...props} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  scrollContent: { flexGrow: 1 },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: CARD_PADDING },
  row: { flexDirection: 'row', gap: SPACING.xl, paddingVertical: SPACING.sm },
  text: { gap: 6, maxWidth: 440 },
  shrinking: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.md },
  centered: { justifyContent: 'center' },
});

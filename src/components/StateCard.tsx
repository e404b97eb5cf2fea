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
  const discSize = isLarge ? 104 : 76;
  return (
    <View style={styles.message}>
      <IconDisc icon={icon} size={isLandscapePhone ? 56 : discSize} />
      <View style={styles.text}>
        <Text role="heading" variant={isLarge ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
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
  text: { gap: 6, width: '100%', maxWidth: 440 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
  },
});

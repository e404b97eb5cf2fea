import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/tokens';

interface RecipeBannerProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** A notice above a list of recipes. `children` are its buttons. */
export function RecipeBanner({ icon, title, message, children }: RecipeBannerProps): ReactNode {
  return (
    <Card style={styles.banner}>
      <IconDisc icon={icon} size={44} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  text: { flexGrow: 1, flexBasis: 150 },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorRole } from '../theme/themes';

interface CardLabelProps {
  icon: IconName;
  title: string;
  color?: ColorRole;
}

/** The icon and uppercase title at the top of a card or widget. */
export function CardLabel({ icon, title, color = 'accent' }: CardLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});

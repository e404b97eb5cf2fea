import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/settings/useLocale';
import { formatTime } from '../../lib/time/format';
import { applyOpacity, BLACK } from '../../theme/palettes';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const STALE_LABEL_HEIGHT = 22;

export function StaleLabel({
  fetchedAt,
  hasIcon = true,
}: {
  fetchedAt: string;
  hasIcon?: boolean;
}): ReactNode {
  const locale = useLocale();
  return (
    <View style={styles.pill}>
      {hasIcon ? <Icon name="cloud-off-outline" size={15} /> : null}
      <Text
        variant="caption"
        size={13}
        numberOfLines={1}
      >{`Updated ${formatTime(new Date(fetchedAt), locale)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    height: STALE_LABEL_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(BLACK, 0.25),
  },
});

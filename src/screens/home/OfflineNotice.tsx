import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/system/useIsOnline';
import { SPACING } from '../../theme/tokens';

export function OfflineNotice(): ReactNode {
  return useIsOnline() ? null : (
    <View style={styles.notice}>
      <Icon name="wifi-off" size={18} color="attention" />
      <Text role="alert" variant="detail" weight="medium" color="attention" style={styles.text}>
        Offline. This may be out of date.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});

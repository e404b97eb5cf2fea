import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SNOOZE_MIN } from '../../lib/clock/alarmTransitions';
import type { ClockAlert } from '../../lib/clock/alerts';
import { useStores } from '../../store/appState';
import { dismissAlert, postponeAlert } from '../../store/clock/clockActions';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';

/** Snooze or +1 min, and Stop, for one ringing item. */
export function AlertButtons({ alert, height }: { alert: ClockAlert; height: number }): ReactNode {
  const stores = useStores();
  const postponeLabel = alert.kind === 'alarm' ? `Snooze ${SNOOZE_MIN} min` : '+1 min';
  const style = [styles.button, { minHeight: height }];
  return (
    <View style={styles.row}>
      <Button
        isLarge
        label={postponeLabel}
        aria-label={`${postponeLabel}, ${alert.title}`}
        style={style}
        onPress={() => postponeAlert(stores, alert)}
      />
      <Button
        isLarge
        label="Stop"
        aria-label={`Stop ${alert.title}`}
        variant="primary"
        style={style}
        onPress={() => dismissAlert(stores, alert)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});

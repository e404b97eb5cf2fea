import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { StopRingingButton } from './StopRingingButton';
import { Background } from '../../components/Background';
import { Card } from '../../components/Card';
import { AlertButtons } from '../../components/clock/AlertButtons';
import { TimeNumerals } from '../../components/clock/TimeNumerals';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useRingingAlerts } from '../../hooks/clock/useClockAlerts';
import { useNow } from '../../hooks/time/useNow';
import type { ClockAlert } from '../../lib/clock/alerts';
import { useSession } from '../../store/appState';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const ALERT_ICONS = { alarm: 'alarm', timer: 'timer-outline' } as const;

function SingleAlert({ alert }: { alert: ClockAlert }): ReactNode {
  const { safeSize, isPhone } = useScreenLayout();
  const now = useNow();
  const numeralSize = Math.min(safeSize.width * 0.26, safeSize.height * 0.22, 180);
  return (
    <>
      <View style={[styles.summary, { marginBottom: safeSize.height * 0.04 }]}>
        <IconDisc icon={ALERT_ICONS[alert.kind]} size={Math.min(112, safeSize.height * 0.13)} />
        {alert.kind === 'alarm' ? (
          <TimeNumerals time={now} size={numeralSize} />
        ) : (
          <Text variant="numeral" size={numeralSize * 0.72}>
            Time’s up
          </Text>
        )}
        <Text role="heading" variant={isPhone ? 'title' : 'display'} align="center">
          {alert.title}
        </Text>
      </View>
      <AlertButtons alert={alert} height={isPhone ? 64 : 88} />
    </>
  );
}

function AlertList({ alerts }: { alerts: ClockAlert[] }): ReactNode {
  const { isPhone } = useScreenLayout();
  const now = useNow();
  return (
    <>
      <View style={styles.row}>
        <TimeNumerals time={now} size={isPhone ? 52 : 96} />
        <StopRingingButton />
      </View>
      {alerts.map((alert) => (
        <Card key={alert.id} style={styles.card}>
          <View style={[styles.row, styles.cell]}>
            <IconDisc icon={ALERT_ICONS[alert.kind]} size={52} />
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {alert.title}
            </Text>
          </View>
          <View style={styles.cell}>
            <AlertButtons alert={alert} height={60} />
          </View>
        </Card>
      ))}
    </>
  );
}

/** Lists everything that is ringing, and keeps the screensaver closed. */
export function RingingOverlay(): ReactNode {
  const alerts = useRingingAlerts();
  const { idleMonitor } = useSession();
  const { safePadding } = useScreenLayout();
  const [firstAlert] = alerts;
  const announcement = `Ringing: ${alerts.map(({ title }) => title).join(', ')}`;

  useEffect(() => idleMonitor.inhibitScreensaver(), [idleMonitor]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <ThemeScope isDark accentName={AREA_ACCENTS.clock}>
      <View role="alertdialog" aria-label="Ringing" style={[StyleSheet.absoluteFill, safePadding]}>
        <Background />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {firstAlert && alerts.length === 1 ? (
            <SingleAlert alert={firstAlert} />
          ) : (
            <AlertList alerts={alerts} />
          )}
        </ScrollView>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 720,
    paddingVertical: SPACING.lg,
  },
  summary: { alignItems: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  title: { flex: 1 },
});

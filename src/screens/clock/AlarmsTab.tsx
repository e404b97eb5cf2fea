import type { ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { AlarmCard } from './AlarmCard';
import { AlarmSheet } from './AlarmSheet';
import { AlarmWeekCard } from './AlarmWeekCard';
import { Button } from '../../components/Button';
import { NotificationNotice } from '../../components/clock/NotificationNotice';
import { IconButton } from '../../components/IconButton';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { useAlarms, useNextAlarmTime } from '../../hooks/clock/useAlarms';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { countFittingItems, divideLength } from '../../lib/geometry';
import { formatRelativeDay, formatTime } from '../../lib/time/format';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_CARD_WIDTH = 330;

function NextAlarmSummary(): ReactNode {
  const time = useNextAlarmTime();
  const now = useNow();
  const locale = useLocale();
  return (
    <View style={styles.summary}>
      <Text variant="label" color="muted">
        Next alarm
      </Text>
      <Text variant="heading">
        {time
          ? `${formatRelativeDay(time, now, locale)} at ${formatTime(time, locale)}`
          : 'All alarms are off'}
      </Text>
    </View>
  );
}

export function AlarmsTab(): ReactNode {
  const alarms = useAlarms();
  const openSheet = useOpenSheet();
  const { isPhone, isPortraitPhone, pageSize, gap } = useScreenLayout();
  const columnCount = countFittingItems(pageSize.width, MIN_CARD_WIDTH, gap);
  const cardWidth = divideLength(pageSize.width, columnCount, gap);
  const AddButton = isPortraitPhone && alarms.length > 0 ? IconButton : Button;
  const addButton = (
    <AddButton label="Add alarm" icon="plus" variant="primary" onPress={() => openSheet(<AlarmSheet />)} />
  );

  return (
    <>
      {alarms.length === 0 ? (
        <StateCard
          icon="alarm"
          title="No alarms"
          message="Set one for waking up, the school run or the bins."
        >
          {addButton}
        </StateCard>
      ) : (
        <FlatList
          key={columnCount}
          data={alarms}
          numColumns={columnCount}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.growing, { gap }]}
          ListFooterComponent={isPhone ? null : <AlarmWeekCard alarms={alarms} />}
          ListFooterComponentStyle={styles.growing}
          columnWrapperStyle={columnCount > 1 ? { gap } : undefined}
          renderItem={({ item }) => <AlarmCard alarm={item} width={cardWidth} />}
          ListHeaderComponent={
            <View style={{ gap }}>
              <NotificationNotice hasItems={alarms.some(({ enabled }) => enabled)} />
              <View style={styles.header}>
                <NextAlarmSummary />
                {addButton}
              </View>
            </View>
          }
        />
      )}
      {Platform.OS === 'ios' ? (
        <Text variant="caption" color="muted" align="center">
          When Sconce isn’t open, an alarm sounds once and obeys silent mode.
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  summary: { flex: 1 },
  growing: { flexGrow: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlarmSheet } from './AlarmSheet';
import { Card } from '../../components/Card';
import { TimeNumerals } from '../../components/clock/TimeNumerals';
import { ActionRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { Touchable } from '../../components/Touchable';
import { useAlarmEdits } from '../../hooks/clock/useAlarms';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { getNextAlarmTime, type StoredAlarm } from '../../lib/clock/alarm';
import { stopAlarm } from '../../lib/clock/alarmTransitions';
import { getAlarmTitle } from '../../lib/clock/alerts';
import { formatRepeatDays, formatTimeUntilRing } from '../../lib/clock/clockFormat';
import { formatTime } from '../../lib/time/format';
import { parseTimeOfDay } from '../../lib/time/timeOfDay';
import { useStores } from '../../store/appState';
import { transitionRecord } from '../../store/clock/clockActions';
import { CARD_PADDING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function AlarmCard({ alarm, width }: { alarm: StoredAlarm; width: number }): ReactNode {
  const { alarms } = useStores();
  const locale = useLocale();
  const { isPhone } = useScreenLayout();
  const openSheet = useOpenSheet();
  const { setAlarmEnabled } = useAlarmEdits();
  const status = useTimeSelector((now) => {
    const ringTime = getNextAlarmTime(alarm, now);
    return ringTime ? formatTimeUntilRing(ringTime, now) : 'Off';
  });
  const title = getAlarmTitle(alarm);
  const time = parseTimeOfDay(alarm.time);
  const repeatText = formatRepeatDays(alarm.repeatDays, locale);

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        aria-label={`Edit ${title}, ${formatTime(time, locale)}, ${repeatText}`}
        style={styles.summary}
        onPress={() => openSheet(<AlarmSheet alarm={alarm} />)}
      >
        <View style={styles.texts}>
          <TimeNumerals time={time} size={isPhone ? 44 : 80} color={alarm.enabled ? 'text' : 'muted'} />
          <Text weight="medium" color={alarm.enabled ? 'accent' : 'muted'}>
            {repeatText}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
      <Divider inset={CARD_PADDING} />
      <ToggleRow
        label={title}
        detail={status}
        isOn={alarm.enabled}
        onChange={(isOn) => setAlarmEnabled(alarm, isOn)}
      />
      {alarm.enabled && alarm.snoozedUntil ? (
        <ActionRow
          label="Cancel snooze"
          labelColor="accent"
          leading={<Icon name="alarm-snooze" color="accent" />}
          onPress={() => transitionRecord(alarms, alarm.id, stopAlarm)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', padding: CARD_PADDING },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { Divider } from '../../components/RowGroup';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { formatStopwatchTime } from '../../lib/clock/clockFormat';
import { rankLaps, type Lap } from '../../lib/clock/stopwatch';
import { useTheme } from '../../theme/ThemeProvider';

function LapRow({ lapNumber, durationMs, rank }: Lap): ReactNode {
  const { colors, accents } = useTheme();
  const rankStyle = rank ? { color: rank === 'best' ? accents.green : colors.attention } : null;
  return (
    <FieldRow label={`Lap ${lapNumber}`}>
      {rank ? (
        <Text variant="label" style={rankStyle}>
          {rank === 'best' ? 'Best' : 'Worst'}
        </Text>
      ) : null}
      <Text variant="heading" weight="regular" isTabular style={rankStyle}>
        {formatStopwatchTime(durationMs)}
      </Text>
    </FieldRow>
  );
}

export function LapList({ laps }: { laps: readonly number[] }): ReactNode {
  if (laps.length === 0)
    return (
      <StateCard icon="flag-checkered" title="No laps yet" message="Tap Lap while the stopwatch runs." />
    );
  return (
    <Card style={styles.card}>
      <FlatList
        data={rankLaps(laps)}
        keyExtractor={({ lapNumber }) => String(lapNumber)}
        renderItem={({ item }) => <LapRow {...item} />}
        ItemSeparatorComponent={Divider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, padding: 0 } });

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DimmedText } from '../../../components/music/TrackTitles';
import { Slider } from '../../../components/Slider';
import { usePositionSec, useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import { formatCountdown } from '../../../lib/clock/clockFormat';
import { SPACING } from '../../../theme/tokens';

export function SeekBar({ durationSec }: { durationSec: number }): ReactNode {
  const runCommand = useRunPlayerCommand();
  const positionSec = usePositionSec();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const timeLeft = `−${formatCountdown(durationSec - shownSec)}`;

  const commitPosition = (targetSec: number): void => {
    runCommand((player) => player.seekToPosition(targetSec));
    setDraggedSec(null);
  };

  return (
    <View>
      <Slider
        label="Position"
        value={positionSec}
        minimum={0}
        maximum={durationSec}
        step={1}
        formatValue={formatCountdown}
        onChange={setDraggedSec}
        onCommit={commitPosition}
      />
      <View style={styles.times}>
        <DimmedText variant="caption" isTabular>
          {formatCountdown(shownSec)}
        </DimmedText>
        <DimmedText variant="caption" isTabular>
          {timeLeft}
        </DimmedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});

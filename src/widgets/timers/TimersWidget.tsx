import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { PresetTile } from './PresetTile';
import { TimerTile } from './TimerTile';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { TimerDial } from '../../components/clock/TimerDial';
import { getLineHeight } from '../../components/Text';
import { useTimers } from '../../hooks/clock/useTimers';
import { selectRunningTimers, TIMER_PRESETS_SEC } from '../../lib/clock/timer';
import { countFittingItems, divideLength, fitTiles, type Size } from '../../lib/geometry';
import { AREA_ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { defineWidget, type WidgetProps } from '../defineWidget';

const GAP = SPACING.sm;
const SINGLE_DIAL_SCALE = 0.84;
const MIN_TIMER_TILE_SIZE = { width: 130, height: 48 };

/** Returns a grid that the presets fill with no empty cell. */
function fitPresets({ width, height }: Size): ReturnType<typeof fitTiles> {
  const presetCount = TIMER_PRESETS_SEC.length;
  const preferredRowCount = height > width ? 3 : width > height * 3 ? 1 : 2;
  const rowCount = Math.min(preferredRowCount, countFittingItems(height, TOUCH_TARGET_SIZE, GAP));
  return {
    rowCount,
    columnCount: Math.min(presetCount / rowCount, countFittingItems(width, TOUCH_TARGET_SIZE, GAP)),
  };
}

function TimersWidget({ size }: WidgetProps): ReactNode {
  const { fontScale } = useTheme();
  const storedTimers = useTimers();
  const timers = [
    ...selectRunningTimers(storedTimers),
    ...storedTimers.filter(({ state }) => state !== 'running'),
  ];
  const [firstTimer] = timers;
  if (firstTimer && timers.length === 1)
    return (
      <Card style={[styles.dialCard, size]}>
        <TimerDial timer={firstTimer} diameter={Math.min(size.width, size.height) * SINGLE_DIAL_SCALE} />
      </Card>
    );

  const bounds = {
    width: size.width - 2 * CARD_PADDING,
    height: size.height - 2 * CARD_PADDING - getLineHeight('label', fontScale) - GAP,
  };
  const { columnCount, rowCount } =
    timers.length > 0 ? fitTiles(timers.length, bounds, MIN_TIMER_TILE_SIZE, GAP) : fitPresets(bounds);
  const tileCount = columnCount * rowCount;
  const tileSize = {
    width: Math.floor(divideLength(bounds.width, columnCount, GAP)),
    height: divideLength(bounds.height, rowCount, GAP),
  };

  return (
    <Card style={[styles.card, size]}>
      <CardLabel
        icon="timer-outline"
        title={timers.length > tileCount ? `${timers.length} timers` : 'Timers'}
      />
      <View style={styles.grid}>
        {timers.length > 0
          ? timers
              .slice(0, tileCount)
              .map((timer) => <TimerTile key={timer.id} timer={timer} size={tileSize} />)
          : TIMER_PRESETS_SEC.slice(0, tileCount).map((durationSec) => (
              <PresetTile key={durationSec} durationSec={durationSec} size={tileSize} />
            ))}
      </View>
    </Card>
  );
}

export const timersWidget = defineWidget({
  title: 'Timers',
  description: 'Start a timer and watch it count down',
  icon: 'timer-outline',
  accentName: AREA_ACCENTS.clock,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 3, h: 3 }, maximum: { w: 6, h: 4 } },
  targetPageId: 'clock',
  configSchema: z.object({}),
  prepareTargetPage: (_config, { session }) => session.selectedClockTabId.setState('timers'),
  Content: TimersWidget,
});

const styles = StyleSheet.create({
  card: { gap: GAP },
  dialCard: { alignItems: 'center', justifyContent: 'center', padding: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});

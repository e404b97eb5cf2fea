import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TimerDigits } from './TimerDigits';
import { TimerListSheet } from './TimerListSheet';
import { TimerSummary } from './TimerSummary';
import { useRunningTimers } from '../../hooks/clock/useTimers';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { AREA_ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The running timer that ends first, for any header. It opens a sheet with every timer's controls. */
export function HeaderTimerChip(): ReactNode {
  const timers = useRunningTimers();
  const { colors, accents } = useTheme();
  const { isPortraitPhone } = useScreenLayout();
  const openSheet = useOpenSheet();
  const [timer] = timers;
  if (!timer) return null;

  return (
    <Touchable
      aria-label={`Show timers, ${timers.length} running`}
      style={[styles.chip, isPortraitPhone ? styles.compactChip : null, { backgroundColor: colors.control }]}
      onPress={() => openSheet(<TimerListSheet />)}
    >
      <Icon name="timer-outline" size={isPortraitPhone ? 16 : 20} tint={accents[AREA_ACCENTS.clock]} />
      {isPortraitPhone ? (
        <TimerDigits timer={timer} weight="medium" size={15} />
      ) : (
        <TimerSummary timer={timer} otherCount={timers.length - 1} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  compactChip: { gap: SPACING.xs, paddingHorizontal: 10 },
});

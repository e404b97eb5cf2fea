import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreensaverChips } from './ScreensaverChips';
import { ClockFace } from '../../components/clock/ClockFace';
import { useNow } from '../../hooks/time/useNow';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { clampNumber } from '../../lib/math';
import { getDriftPosition } from '../../lib/screensaver/driftPosition';
import { BLACK } from '../../theme/palettes';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_FACE_HEIGHT = 64;

/** The chosen face on black, above `children` and the chips, at a new position each minute. */
export function DriftingClock({ tint, children }: PropsWithChildren<{ tint?: string }>): ReactNode {
  const { safeSize, safePadding, margin } = useScreenLayout();
  const bounds = { width: safeSize.width, height: safeSize.height - 2 * margin };
  const width = Math.min(bounds.width * 0.86, bounds.height * 1.6, 620);
  const [footerSize, handleFooterLayout] = useMeasuredSize({ width, height: TOUCH_TARGET_SIZE });
  const faceHeight = clampNumber(bounds.height * 0.9 - footerSize.height, MIN_FACE_HEIGHT, width * 0.55);
  const size = { width, height: faceHeight + footerSize.height };
  const { x, y } = getDriftPosition(useNow(), size, bounds);

  return (
    <View style={styles.screen}>
      <View
        testID="drifting-clock"
        style={{ ...size, left: safePadding.paddingLeft + x, top: safePadding.paddingTop + margin + y }}
      >
        <ClockFace size={{ width, height: faceHeight }} tint={tint} hasDate isCentered />
        <View style={[styles.footer, { paddingTop: margin }]} onLayout={handleFooterLayout}>
          <View style={[styles.summary, { marginBottom: margin }]}>{children}</View>
          <ScreensaverChips />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: BLACK },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  summary: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

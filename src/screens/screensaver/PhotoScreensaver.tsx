import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockScreensaver } from './ClockScreensaver';
import { ScreensaverChips } from './ScreensaverChips';
import { ClockFace } from '../../components/clock/ClockFace';
import { CaptionScrim } from '../../components/photos/CaptionScrim';
import { SlideStack } from '../../components/photos/SlideStack';
import { Text } from '../../components/Text';
import { InlineWeather } from '../../components/weather/InlineWeather';
import { useSlideshow } from '../../hooks/photos/useSlideshow';
import { useLocale } from '../../hooks/settings/useLocale';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useNow } from '../../hooks/time/useNow';
import { getDriftPosition } from '../../lib/screensaver/driftPosition';
import { formatDate } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function TimeCaption(): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const { colors } = useTheme();
  const { safePadding, margin, isPhone, isLandscape } = useScreenLayout();
  const driftRange = 2 * margin;
  const { x, y } = getDriftPosition(now, { width: 0, height: 0 }, { width: driftRange, height: driftRange });
  const timeHeight = isPhone ? 96 : 156;
  const fontSize = isPhone ? 20 : 28;
  const padding = {
    paddingLeft: safePadding.paddingLeft + x,
    paddingRight: safePadding.paddingRight + driftRange - x,
    paddingBottom: safePadding.paddingBottom + margin + y,
  };

  return (
    <CaptionScrim
      fadeHeight={timeHeight * 1.5}
      style={[styles.caption, isLandscape ? styles.wideCaption : null, padding]}
    >
      <View>
        <ClockFace
          faceId="digital"
          size={{ width: timeHeight * 2.75, height: timeHeight }}
          tint={colors.text}
          hasDate={false}
        />
        <View style={styles.dateRow}>
          <Text size={fontSize}>{formatDate(now, 'full', locale)}</Text>
          <InlineWeather fontSize={fontSize} />
        </View>
      </View>
      <View style={[styles.chips, isLandscape ? styles.trailingChips : null]}>
        <ScreensaverChips />
      </View>
    </CaptionScrim>
  );
}

/** The chosen album under the time. Shows the clock whenever that album has nothing to show. */
export function PhotoScreensaver(): ReactNode {
  const { windowSize } = useScreenLayout();
  const view = useSlideshow(useScreenSettings().albumId);
  return (
    <>
      <SlideStack view={view} size={windowSize} />
      {view.status === 'ready' || view.status === 'loading' ? <TimeCaption /> : <ClockScreensaver />}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { gap: SPACING.md },
  wideCaption: { flexDirection: 'row', alignItems: 'flex-end' },
  dateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  chips: { alignItems: 'flex-start', gap: SPACING.sm },
  trailingChips: { flex: 1, alignItems: 'flex-end' },
});

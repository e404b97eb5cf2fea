import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ProgressBar } from './ProgressBar';
import { ArtworkImage } from '../../components/music/ArtworkImage';
import { ArtworkSurface } from '../../components/music/ArtworkSurface';
import { TrackTitles } from '../../components/music/TrackTitles';
import { PlayPauseButton, SkipButton } from '../../components/music/TransportButtons';
import { useMusicSubscription } from '../../hooks/music/useMusicQueries';
import { usePlayerState } from '../../hooks/music/usePlayer';
import { clampNumber } from '../../lib/math';
import { AREA_ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { WidgetNotice } from '../WidgetNotice';

const GAP = 16;
const MIN_ARTWORK_SIZE = 56;
const MIN_CONTROLS_WIDTH = 3 * TOUCH_TARGET_SIZE;

function MusicWidget({ size }: WidgetProps): ReactNode {
  const { fontScale } = useTheme();
  const subscription = useMusicSubscription();
  const entry = usePlayerState((state) => state.currentEntry);
  if (subscription.data === false)
    return <WidgetNotice size={size} icon="music-note" title="Subscription needed" detail="Apple Music" />;
  if (!entry)
    return (
      <WidgetNotice size={size} icon="music-note" title="Nothing playing" detail="Tap to choose music" />
    );

  const width = size.width - 2 * CARD_PADDING;
  const height = size.height - 2 * CARD_PADDING;
  const isRow = width > height * 1.3;
  const isLarge = Math.min(width, height) > 200 && Math.max(width, height) > 440;
  const artworkSize = isRow
    ? Math.min(height, width * 0.46, width - GAP - MIN_CONTROLS_WIDTH)
    : Math.min(width, height - GAP - 80 - (isLarge ? 56 : 42) * fontScale);
  const buttonSize = clampNumber(
    Math.min(isRow ? width - artworkSize - GAP : width, height * 1.2) / 3,
    TOUCH_TARGET_SIZE,
    60,
  );

  return (
    <ArtworkSurface style={[styles.card, size, isRow ? styles.row : null]}>
      {artworkSize >= MIN_ARTWORK_SIZE ? <ArtworkImage artwork={entry.artwork} size={artworkSize} /> : null}
      <View
        style={[
          isRow ? styles.rowDetails : styles.columnDetails,
          { gap: isRow && isLarge ? SPACING.lg : SPACING.sm },
        ]}
      >
        <TrackTitles
          title={entry.title}
          subtitle={entry.isLive ? 'Live' : entry.subtitle}
          align={isRow ? 'left' : 'center'}
          isLarge={isLarge}
        />
        <View style={styles.controls}>
          <SkipButton direction="previous" size={buttonSize} />
          <PlayPauseButton size={buttonSize} />
          <SkipButton direction="next" size={buttonSize} />
        </View>
        {entry.durationSec ? <ProgressBar durationSec={entry.durationSec} /> : null}
      </View>
    </ArtworkSurface>
  );
}

export const musicWidget = defineWidget({
  title: 'Music',
  description: 'What’s playing, with controls',
  icon: 'music-note',
  accentName: AREA_ACCENTS.music,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 2 }, maximum: { w: 6, h: 5 } },
  targetPageId: 'music',
  configSchema: z.object({}),
  getRequiredPermission: () => 'music',
  Content: MusicWidget,
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row' },
  rowDetails: { flex: 1 },
  columnDetails: { alignSelf: 'stretch' },
  controls: { flexDirection: 'row', justifyContent: 'space-around' },
});

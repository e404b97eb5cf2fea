import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../../components/music/ArtworkImage';
import { ArtworkSurface } from '../../../components/music/ArtworkSurface';
import { TrackTitles } from '../../../components/music/TrackTitles';
import { PlayPauseButton, SkipButton } from '../../../components/music/TransportButtons';
import { Touchable } from '../../../components/Touchable';
import { usePlayerState } from '../../../hooks/music/usePlayer';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';

const COLUMN_WIDTH = 140;
const COLUMN_CONTROLS_HEIGHT = 136;

/** A bar on an upright phone, and a column on one that lies on its side. */
export function MiniPlayer(): ReactNode {
  const navigation = useNavigation();
  const { isLandscape, pageSize } = useScreenLayout();
  const entry = usePlayerState((state) => state.currentEntry);
  if (!entry) return null;
  const directionStyle = isLandscape ? null : styles.row;
  const artworkSize = isLandscape ? Math.min(COLUMN_WIDTH, pageSize.height - COLUMN_CONTROLS_HEIGHT) : 48;
  return (
    <ArtworkSurface style={[styles.player, directionStyle]}>
      <Touchable
        aria-label={`Now playing, ${entry.title}`}
        style={[styles.summary, directionStyle]}
        onPress={() => navigation.navigate('NowPlaying')}
      >
        <ArtworkImage artwork={entry.artwork} size={artworkSize} />
        <View style={isLandscape ? styles.columnTitles : styles.rowTitles}>
          <TrackTitles title={entry.title} subtitle={entry.subtitle} />
        </View>
      </Touchable>
      <View style={styles.row}>
        {isLandscape ? <SkipButton direction="previous" /> : null}
        <PlayPauseButton />
        <SkipButton direction="next" />
      </View>
    </ArtworkSurface>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', gap: SPACING.xs, padding: 10, borderRadius: RADIUS.tile },
  row: { flexDirection: 'row' },
  summary: { flex: 1, alignItems: 'center', gap: SPACING.md },
  columnTitles: { width: COLUMN_WIDTH },
  rowTitles: { flex: 1 },
});

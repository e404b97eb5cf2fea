import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaybackControls } from './PlaybackControls';
import { QueueSheet } from './QueueList';
import { SeekBar } from './SeekBar';
import { SleepTimerButton } from './SleepTimerButton';
import { SpeakersButton } from './SpeakersButton';
import { CardLabel } from '../../../components/CardLabel';
import { IconButton } from '../../../components/IconButton';
import { ArtworkImage } from '../../../components/music/ArtworkImage';
import { TrackTitles } from '../../../components/music/TrackTitles';
import { usePlayerState } from '../../../hooks/music/usePlayer';
import { useOpenSheet } from '../../../hooks/ui/useSheets';
import type { Size } from '../../../lib/geometry';
import { SPACING } from '../../../theme/tokens';

const MIN_CONTROLS_HEIGHT = 264;

/** The artwork and every control, side by side if `size` is wider than it is tall. */
export function NowPlaying({ size }: { size: Size }): ReactNode {
  const openSheet = useOpenSheet();
  const entry = usePlayerState((state) => state.currentEntry);
  const isRow = size.width > size.height;
  const artworkSize = isRow
    ? Math.min(size.height, size.width * 0.42)
    : Math.min(size.width, size.height - MIN_CONTROLS_HEIGHT - SPACING.xl);

  return (
    <View testID="now-playing" style={[styles.player, size, isRow ? styles.row : null]}>
      <ArtworkImage artwork={entry?.artwork} size={artworkSize} />
      <View style={styles.controls}>
        <TrackTitles
          title={entry?.title ?? 'Nothing playing'}
          subtitle={entry?.subtitle ?? 'Choose something to play'}
          isLarge
        />
        <View style={styles.progress}>
          {entry?.isLive ? <CardLabel icon="access-point" title="Live" color="text" /> : null}
          {entry?.durationSec ? <SeekBar key={entry.id} durationSec={entry.durationSec} /> : null}
        </View>
        <PlaybackControls />
        <View style={styles.options}>
          <SpeakersButton />
          <SleepTimerButton />
          <IconButton icon="playlist-music" label="Queue" onPress={() => openSheet(<QueueSheet />)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: 'center', alignItems: 'center', gap: SPACING.xl },
  row: { flexDirection: 'row' },
  controls: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  progress: { justifyContent: 'center', minHeight: 54 },
  options: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { PlayPauseButton, SkipButton } from '../../../components/music/TransportButtons';
import { usePlayerState, useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import type { RepeatMode } from '../../../lib/music/playerState';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export function PlaybackControls(): ReactNode {
  const runCommand = useRunPlayerCommand();
  const isShuffled = usePlayerState((state) => state.isShuffled);
  const repeatMode = usePlayerState((state) => state.repeatMode);
  const isOrderFixed = usePlayerState((state) => state.isStation || state.currentEntry === null);
  return (
    <View style={styles.controls}>
      <IconButton
        icon="shuffle-variant"
        label="Shuffle"
        role="switch"
        aria-checked={isShuffled}
        variant={isShuffled ? 'tinted' : 'plain'}
        disabled={isOrderFixed}
        onPress={() => runCommand((player) => player.setShuffle(!isShuffled))}
      />
      <SkipButton direction="previous" size={68} />
      <PlayPauseButton size={72} variant="selected" />
      <SkipButton direction="next" size={68} />
      <IconButton
        icon={repeatMode === 'one' ? 'repeat-once' : 'repeat'}
        label={`Repeat, ${repeatMode}`}
        variant={repeatMode === 'off' ? 'plain' : 'tinted'}
        disabled={isOrderFixed}
        onPress={() => runCommand((player) => player.setRepeatMode(NEXT_REPEAT_MODES[repeatMode]))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import type { ReactNode } from 'react';
import { Keyboard, type GestureResponderEvent } from 'react-native';

import { SongMenu } from './SongMenu';
import { IconButton } from '../../../components/IconButton';
import { Divider } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { usePlayerState, useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import { useOpenSheet } from '../../../hooks/ui/useSheets';
import { formatCountdown } from '../../../lib/clock/clockFormat';
import { hasSameTitles, type MusicItem } from '../../../lib/music/catalog';
import { TrackRow } from '../TrackRow';

interface SongRowProps {
  song: MusicItem;
  /** The list that a tap queues, in which `song` is at `index`. */
  songs: MusicItem[];
  index: number;
}

export function SongRow({ song, songs, index }: SongRowProps): ReactNode {
  const openSheet = useOpenSheet();
  const runCommand = useRunPlayerCommand();
  const isCurrent = usePlayerState(
    ({ currentEntry }) => currentEntry !== null && hasSameTitles(currentEntry, song),
  );

  const openMenu = ({ nativeEvent }: GestureResponderEvent): void => {
    Keyboard.dismiss();
    openSheet(<SongMenu song={song} anchor={{ x: nativeEvent.pageX, y: nativeEvent.pageY }} />);
  };

  return (
    <>
      <Divider />
      <TrackRow
        track={song}
        isCurrent={isCurrent}
        onPlay={() => runCommand((player) => player.playTracks(songs, index))}
      >
        {song.durationSec ? (
          <Text variant="detail" color="muted" isTabular>
            {formatCountdown(song.durationSec)}
          </Text>
        ) : null}
        <IconButton
          icon="dots-horizontal"
          label={`More for ${song.title}`}
          variant="plain"
          onPress={openMenu}
        />
      </TrackRow>
    </>
  );
}

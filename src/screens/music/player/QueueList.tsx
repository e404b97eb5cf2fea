import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ReorderableList } from '../../../components/ReorderableList';
import { Sheet } from '../../../components/Sheet';
import { StateMessage } from '../../../components/StateCard';
import { Text } from '../../../components/Text';
import { usePlayerState, useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import { useTheme } from '../../../theme/ThemeProvider';
import { TRACK_ROW_HEIGHT, TrackRow } from '../TrackRow';

export function QueueList(): ReactNode {
  const { colors } = useTheme();
  const runCommand = useRunPlayerCommand();
  const entries = usePlayerState((state) => state.upNext);
  const hiddenCount = usePlayerState((state) => state.upNextCount - state.upNext.length);
  if (entries.length === 0)
    return (
      <StateMessage
        icon="playlist-music"
        title="Nothing up next"
        message="Choose Play Next or Play Last from a song’s menu."
      />
    );

  const moveEntry = (fromIndex: number, toIndex: number): void => {
    const [entry, target] = [entries[fromIndex], entries[toIndex]];
    if (entry && target) runCommand((player) => player.moveEntry(entry.id, target.id));
  };

  return (
    <View>
      <ReorderableList
        items={entries}
        rowHeight={TRACK_ROW_HEIGHT}
        getKey={({ id }) => id}
        getLabel={({ title }) => title}
        onMove={moveEntry}
        renderItem={(entry) => (
          <TrackRow track={entry} onPlay={() => runCommand((player) => player.skipToEntry(entry.id))}>
            <IconButton
              icon="minus-circle-outline"
              iconTint={colors.muted}
              label={`Remove ${entry.title}`}
              variant="plain"
              onPress={() => runCommand((player) => player.removeEntry(entry.id))}
            />
          </TrackRow>
        )}
      />
      {hiddenCount > 0 ? (
        <Text variant="detail" color="muted" align="center">{`and ${hiddenCount} more`}</Text>
      ) : null}
    </View>
  );
}

export function QueueSheet(): ReactNode {
  return (
    <Sheet title="Up next" isTall>
      <QueueList />
    </Sheet>
  );
}

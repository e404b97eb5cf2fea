import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { StateMessage } from '../../components/StateCard';
import { useNotes } from '../../hooks/notes/useNotes';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { countFittingItems, divideLength } from '../../lib/geometry';
import { SPACING } from '../../theme/tokens';

const MIN_NOTE_WIDTH = 220;
const NOTE_HEIGHT = 170;

export function NoteListSheet(): ReactNode {
  const notes = useNotes();
  const openSheet = useOpenSheet();
  const [{ width }, onLayout] = useMeasuredSize({ width: MIN_NOTE_WIDTH, height: NOTE_HEIGHT });
  const noteWidth = Math.floor(
    divideLength(width, countFittingItems(width, MIN_NOTE_WIDTH, SPACING.md), SPACING.md),
  );

  return (
    <Sheet
      title="Note board"
      isWide
      actions={
        <IconButton icon="plus" label="Add note" variant="primary" onPress={() => openSheet(<NoteSheet />)} />
      }
    >
      <View style={styles.board} onLayout={onLayout}>
        {notes.map((note) => (
          <NoteCard key={note.id} note={note} size={{ width: noteWidth, height: NOTE_HEIGHT }} />
        ))}
        {notes.length === 0 ? (
          <StateMessage icon="note-text-outline" title="No notes" message="Add one for everyone to see." />
        ) : null}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ board: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });

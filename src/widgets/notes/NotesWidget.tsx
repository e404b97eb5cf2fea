import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNotes } from '../../hooks/notes/useNotes';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { divideLength, fitTiles } from '../../lib/geometry';
import { splitIntoChunks } from '../../lib/lists';
import { applyOpacity } from '../../theme/palettes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { WidgetNotice } from '../WidgetNotice';
import { NoteCard } from './NoteCard';
import { NOTE_INK } from './noteColours';
import { NoteListSheet } from './NoteListSheet';
import { NoteSheet } from './NoteSheet';

const MIN_NOTE_SIZE = { width: 160, height: 140 };

function NotesWidget({ size }: WidgetProps): ReactNode {
  const notes = useNotes();
  const openSheet = useOpenSheet();
  const { gap } = useScreenLayout();
  const addNote = (): void => openSheet(<NoteSheet />);

  if (notes.length === 0) {
    return (
      <WidgetNotice
        size={size}
        icon="note-text-outline"
        title="No notes"
        detail="Add note"
        onPress={addNote}
      />
    );
  }

  const { columnCount, rowCount } = fitTiles(notes.length, size, MIN_NOTE_SIZE, gap);
  const rows = splitIntoChunks(notes.slice(0, columnCount * rowCount), columnCount);
  const height = divideLength(size.height, rowCount, gap);
  const hiddenCount = notes.length - columnCount * rowCount;

  return (
    <View style={[size, { gap }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((note) => (
            <NoteCard
              key={note.id}
              note={note}
              size={{ width: divideLength(size.width, row.length, gap), height }}
            />
          ))}
        </View>
      ))}
      {hiddenCount > 0 ? (
        <Touchable
          aria-label={`Show all ${notes.length} notes`}
          style={styles.cornerButton}
          onPress={() => openSheet(<NoteListSheet />)}
        >
          <Text size={15} weight="semibold" style={styles.count}>{`+${hiddenCount}`}</Text>
        </Touchable>
      ) : (
        <Touchable aria-label="Add note" style={styles.cornerButton} onPress={addNote}>
          <Icon name="plus" tint={NOTE_INK} />
        </Touchable>
      )}
    </View>
  );
}

export const notesWidget = defineWidget({
  title: 'Note board',
  description: 'Messages for the household',
  icon: 'note-text-outline',
  accentName: 'amber',
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 2 }, maximum: { w: 12, h: 8 } },
  targetPageId: null,
  configSchema: z.object({}),
  Content: NotesWidget,
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cornerButton: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(NOTE_INK, 0.08),
  },
  count: { color: NOTE_INK },
});

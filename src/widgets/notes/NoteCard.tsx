import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NOTE_FILLS, NOTE_INK } from './noteColours';
import { NoteSheet } from './NoteSheet';
import { getLineHeight, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Size } from '../../lib/geometry';
import { clampNumber } from '../../lib/math';
import type { Note } from '../../lib/notes/note';
import { formatRelativeDay } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS } from '../../theme/tokens';

const LEADING = 1.3;
const MAX_FONT_SIZE = 72;
/** Area per character, as a multiple of the squared font size. Includes space lost to wrapping. */
const CHARACTER_AREA = 1.4;

export function NoteCard({ note, size }: { note: Note; size: Size }): ReactNode {
  const openSheet = useOpenSheet();
  const locale = useLocale();
  const { fontScale } = useTheme();
  const day = useTimeSelector((now) => formatRelativeDay(new Date(note.updatedAt), now, locale));

  const textWidth = size.width - 2 * CARD_PADDING;
  const textHeight = size.height - 2 * CARD_PADDING - getLineHeight('detail', fontScale) - 6;
  const fittedSize = Math.sqrt((textWidth * textHeight) / (note.text.length * CHARACTER_AREA));
  const fontSize = Math.round(
    clampNumber(fittedSize, 15 * fontScale, Math.min(MAX_FONT_SIZE, textWidth / 7)),
  );

  return (
    <Touchable
      aria-label={`Note: ${note.text}`}
      style={[styles.note, size, { backgroundColor: NOTE_FILLS[note.colour] }]}
      onPress={() => openSheet(<NoteSheet note={note} />)}
    >
      <Text
        weight="semibold"
        size={fontSize}
        numberOfLines={Math.max(1, Math.floor(textHeight / (fontSize * LEADING)))}
        style={styles.ink}
      >
        {note.text}
      </Text>
      <Text variant="detail" style={styles.ink}>
        {day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'space-between', padding: CARD_PADDING, borderRadius: RADIUS.card },
  ink: { color: NOTE_INK },
});

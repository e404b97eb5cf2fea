import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { NOTE_FILLS } from './noteColours';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SwatchPicker } from '../../components/SwatchPicker';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useNoteActions } from '../../hooks/notes/useNotes';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { getNoteTextError, NOTE_COLOURS, type Note } from '../../lib/notes/note';
import { countCharacters, getLengthError } from '../../lib/text';

const draftSchema = z.object({ text: z.string(), colour: z.enum(NOTE_COLOURS) });

/** Edits `note`, or adds a note. Closing without saving keeps the draft. */
export function NoteSheet({ note }: { note?: Note }): ReactNode {
  const { saveNote, deleteNote } = useNoteActions();
  const closeSheet = useCloseSheet();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fields, updateFields, clearDraft } = useFormDraft(`note/${note?.id ?? 'new'}`, draftSchema, {
    text: note?.text ?? '',
    colour: note?.colour ?? 'yellow',
  });
  const error = getNoteTextError(fields.text);

  const finishEditing = (): void => {
    clearDraft();
    closeSheet();
  };
  const submitNote = (): void => {
    setIsSubmitted(true);
    if (error) return;
    saveNote(fields, note);
    finishEditing();
  };
  const removeNote = (existingNote: Note): void => {
    deleteNote(existingNote);
    finishEditing();
  };

  return (
    <Sheet title={note ? 'Edit note' : 'New note'} onSave={submitNote}>
      <TextField
        multiline
        autoFocus={!note}
        label="Note"
        placeholder="Leave a message"
        value={fields.text}
        error={isSubmitted ? error : getLengthError(fields.text, MAX_NOTE_LENGTH)}
        style={styles.input}
        onChangeText={(text) => updateFields({ text })}
      />
      <View style={styles.footer}>
        <SwatchPicker
          label="Colour"
          names={NOTE_COLOURS}
          fills={NOTE_FILLS}
          selectedName={fields.colour}
          onSelect={(colour) => updateFields({ colour })}
        />
        <Text
          variant="detail"
          color="muted"
          isTabular
        >{`${countCharacters(fields.text.trim())}/${MAX_NOTE_LENGTH}`}</Text>
      </View>
      {note ? (
        <Button
          label="Delete note"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => removeNote(note)}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 140, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import { selectVisibleNotes, type Note } from '../../lib/notes/note';
import { useServices } from '../../services/useServices';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useShowToast } from '../ui/useShowToast';

export type NoteFields = Pick<Note, 'text' | 'colour'>;

interface NoteActions {
  /** Updates `existingNote`, or adds a note to the active profile. */
  saveNote: (fields: NoteFields, existingNote?: Note) => void;
  deleteNote: (note: Note) => void;
}

export function useNotes(): Note[] {
  const profileId = useActiveProfileId();
  return useRecords(useStores().notes, (notes) => selectVisibleNotes(notes, profileId));
}

export function useNoteActions(): NoteActions {
  const { crypto } = useServices();
  const { notes } = useStores();
  const profileId = useActiveProfileId();
  const showToast = useShowToast();

  return {
    saveNote: ({ text, colour }, existingNote) => {
      const identity = existingNote ?? { id: crypto.createId(), profileId };
      notes.putRecord({ ...identity, text: text.trim(), colour, updatedAt: new Date().toISOString() });
    },
    deleteNote: (note) => {
      const restoreNote = notes.removeRecord(note.id);
      showToast({ message: 'Note deleted', action: { label: 'Undo', onPress: restoreNote } });
    },
  };
}

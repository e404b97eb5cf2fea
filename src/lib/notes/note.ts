import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '../limits';
import { SHARED_PROFILE_ID } from '../profiles/profile';
import { getLengthError } from '../text';
import { instantSchema } from '../time/schemas';

export const NOTE_COLOURS = ['yellow', 'pink', 'green', 'blue', 'violet'] as const;

export type NoteColour = (typeof NOTE_COLOURS)[number];

/** Returns the message to show beside the text field, or null if `text` can be saved. */
export function getNoteTextError(text: string): string | null {
  return text.trim() === '' ? 'Write something first.' : getLengthError(text, MAX_NOTE_LENGTH);
}

export const noteSchema = z.object({
  id: z.string().min(1),
  profileId: z.string().min(1),
  text: z.string().refine((text) => getNoteTextError(text) === null),
  colour: z.enum(NOTE_COLOURS),
  updatedAt: instantSchema,
});

export type Note = z.infer<typeof noteSchema>;

/** Returns the notes of `profileId` and of the shared profile, newest first. */
export function selectVisibleNotes(notes: readonly Note[], profileId: string): Note[] {
  return notes
    .filter((note) => note.profileId === profileId || note.profileId === SHARED_PROFILE_ID)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

import { subHours } from 'date-fns/subHours';

import { NOTE_COLOURS, type Note } from '../../src/lib/notes/note';
import { SHARED_PROFILE_ID } from '../../src/lib/profiles/profile';

const NOTE_TEXTS = [
  'Swim bag is by the door!',
  'Plumber coming Thursday between 9 and 12',
  'Leftover soup in the fridge. Help yourselves.',
];

export function buildSampleNotes(now: Date, noteCount: number): Note[] {
  return Array.from({ length: noteCount }, (_, index) => ({
    id: `note-${index}`,
    profileId: SHARED_PROFILE_ID,
    text: NOTE_TEXTS[index % NOTE_TEXTS.length] ?? '',
    colour: NOTE_COLOURS[index % NOTE_COLOURS.length] ?? 'yellow',
    updatedAt: subHours(now, 14 * (index + 1)).toISOString(),
  }));
}

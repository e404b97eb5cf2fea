import type { NoteColour } from '../../lib/notes/note';

export const NOTE_INK = '#33290F';

export const NOTE_FILLS: Record<NoteColour, string> = {
  yellow: '#FFE08A',
  pink: '#FFC2D1',
  green: '#B5EBCB',
  blue: '#B8DAFF',
  violet: '#D5CDFF',
};

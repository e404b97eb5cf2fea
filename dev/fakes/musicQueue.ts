import { moveItem } from '../../src/lib/lists';
import type { MusicItem } from '../../src/lib/music/catalog';
import { MAX_UP_NEXT_COUNT, type PlayerState, type QueueEntry } from '../../src/lib/music/playerState';
import type { QueuePosition } from '../../src/services/music';

interface FakeQueue {
  getSnapshot: () => Pick<PlayerState, 'currentEntry' | 'upNext' | 'upNextCount'>;
  /** With a null `startIndex`, shuffling also chooses the first entry. */
  replaceItems: (items: MusicItem[], startIndex: number | null, isShuffled: boolean) => void;
  insertItem: (item: MusicItem, position: QueuePosition) => void;
  /** Wraps round to the first entry. */
  selectNext: () => void;
  selectPrevious: () => void;
  selectEntry: (entryId: string) => void;
  setShuffle: (isShuffled: boolean) => void;
  /** Accepts entries after the current one, as does `removeEntry`. */
  moveEntry: (entryId: string, targetEntryId: string) => void;
  removeEntry: (entryId: string) => void;
}

export function createFakeQueue(): FakeQueue {
  let entries: QueueEntry[] = [];
  let currentIndex = 0;
  let nextEntryId = 0;

  const createEntry = (item: MusicItem): QueueEntry => ({ ...item, id: String(nextEntryId++) });
  const findIndex = (entryId: string): number => entries.findIndex(({ id }) => id === entryId);

  /** The shuffled order is deterministic, so that tests and screenshots are repeatable. */
  function sortEntries(startIndex: number, isShuffled: boolean): void {
    const getRank = ({ id }: QueueEntry): number => (isShuffled ? Math.sin(Number(id) * 997) : Number(id));
    const sortedEntries = entries
      .splice(startIndex)
      .sort((first, second) => getRank(first) - getRank(second));
    entries = [...entries, ...sortedEntries];
  }

  return {
    getSnapshot: () => ({
      currentEntry: entries[currentIndex] ?? null,
      upNext: entries.slice(currentIndex + 1, currentIndex + 1 + MAX_UP_NEXT_COUNT),
      upNextCount: Math.max(0, entries.length - currentIndex - 1),
    }),
    replaceItems: (items, startIndex, isShuffled) => {
      entries = items.map(createEntry);
      currentIndex = startIndex ?? 0;
      sortEntries(startIndex === null ? 0 : startIndex + 1, isShuffled);
    },
    insertItem: (item, position) =>
      void entries.splice(position === 'next' ? currentIndex + 1 : entries.length, 0, createEntry(item)),
    selectNext: () => void (currentIndex = currentIndex + 1 < entries.length ? currentIndex + 1 : 0),
    selectPrevious: () => void (currentIndex = Math.max(0, currentIndex - 1)),
    selectEntry: (entryId) => void (currentIndex = findIndex(entryId)),
    setShuffle: (isShuffled) => sortEntries(currentIndex + 1, isShuffled),
    moveEntry: (entryId, targetEntryId) =>
      void (entries = moveItem(entries, findIndex(entryId), findIndex(targetEntryId))),
    removeEntry: (entryId) => void (entries = entries.filter(({ id }) => id !== entryId)),
  };
}

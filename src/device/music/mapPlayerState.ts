import type { MusicKitEntry, MusicKitPlayerState } from '../../../modules/music-kit-bridge';
import { hasSameTitles, type MusicItem } from '../../lib/music/catalog';
import type { PlayerState, QueueEntry } from '../../lib/music/playerState';

/** Completes MusicKit's state from `queuedItems`, the items that the queue was built from. */
export function mapPlayerState(state: MusicKitPlayerState, queuedItems: MusicItem[]): PlayerState {
  const container = queuedItems.find(({ kind }) => kind !== 'song');
  const isLive = container?.isLive ?? false;

  const mapEntry = ({ artworkUrl, artworkColor, durationSec, ...entry }: MusicKitEntry): QueueEntry => {
    const item = queuedItems.find((queuedItem) => hasSameTitles(queuedItem, entry)) ?? container;
    // Library artwork has a musicKit:// URL, which image loaders cannot read.
    const source = artworkUrl?.startsWith('https:') ? artworkUrl : item?.artwork.source;
    return {
      ...entry,
      artwork: { source: source ?? null, color: artworkColor ?? item?.artwork.color ?? null },
      durationSec: isLive ? null : durationSec,
      isLive,
    };
  };

  return {
    ...state,
    currentEntry: state.currentEntry && mapEntry(state.currentEntry),
    upNext: state.upNext.map(mapEntry),
    isStation: container?.kind === 'station',
  };
}

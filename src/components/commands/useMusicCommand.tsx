import { onlineManager } from '@tanstack/react-query';

import { useResolveChoice } from './ChoiceSheet';
import { awaitService } from '../../hooks/commands/useCommandRunner';
import { useRequireAccess } from '../../hooks/commands/useRequireAccess';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { CommandError, type CommandOfType } from '../../lib/commands/command';
import { matchMusic } from '../../lib/commands/matchMusic';
import { capitalizeText } from '../../lib/commands/phraseText';
import type { MusicItem } from '../../lib/music/catalog';
import type { MusicCatalog } from '../../services/music';
import { useServices } from '../../services/useServices';
import type { FieldRowProps } from '../FieldRow';
import { ArtworkImage } from '../music/ArtworkImage';

function awaitMusic<Result>(request: Promise<Result>): Promise<Result> {
  return awaitService(
    request,
    onlineManager.isOnline()
      ? 'Apple Music didn’t respond. Try again.'
      : 'Connect to the internet to play music.',
  );
}

/** "By" is part of some titles, and in other queries only separates the title from the artist. */
async function searchCatalog(catalog: MusicCatalog, query: string): Promise<MusicItem[]> {
  const results = await catalog.searchItems(query);
  const keywords = query.replace(/ by /i, ' ');
  return results.length > 0 || keywords === query ? results : catalog.searchItems(keywords);
}

function describeItem({ title, subtitle, kind, artwork }: MusicItem): FieldRowProps {
  return {
    label: title,
    detail: subtitle,
    value: capitalizeText(kind),
    leading: <ArtworkImage artwork={artwork} size={44} />,
  };
}

export function useMusicCommand(): (command: CommandOfType<'playMusic'>) => Promise<void> {
  const { catalog, player, checkSubscription } = useServices().music;
  const requireAccess = useRequireAccess();
  const resolveChoice = useResolveChoice();
  const showToast = useShowToast();

  const confirmPlayback = async (request: Promise<void>, title: string): Promise<void> => {
    await awaitMusic(request);
    showToast({ message: `Playing ${title}` });
  };
  const playItem = (item: MusicItem): Promise<void> =>
    confirmPlayback(player.playItem(item, false), item.title);

  const resumeMusic = async (): Promise<void> => {
    const { currentEntry } = player.getState();
    if (currentEntry) return confirmPlayback(player.resumePlayback(), currentEntry.title);
    const [recentItem] = (await awaitMusic(catalog.listSection('recentlyPlayed', null))).items;
    if (!recentItem) throw new CommandError('There’s nothing to resume. Ask for a song, album or playlist.');
    return playItem(recentItem);
  };

  return async ({ query, kind }) => {
    await requireAccess('music');
    if (!(await awaitMusic(checkSubscription())))
      throw new CommandError('Playing music needs an Apple Music subscription.');
    if (!query) return resumeMusic();

    const match = matchMusic(await awaitMusic(searchCatalog(catalog, query)), query, kind);
    if ('artistSongs' in match)
      return confirmPlayback(
        player.playTracks(match.artistSongs, 0),
        match.artistSongs[0]?.subtitle ?? query,
      );
    return resolveChoice(
      { title: 'Play which one?', items: match.candidates, describeItem, onChoose: playItem },
      `No music matches “${query}”.`,
    );
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

import { CommandError, type CommandOfType } from '../../lib/commands/command';
import { capitalizeText } from '../../lib/commands/phraseText';
import type { PageId } from '../../lib/pages/pageIds';
import { getEnabledPageIds } from '../../lib/pages/pageOrder';
import { useAppState } from '../../store/appState';
import { UNSAVED_SHARED_PROFILE } from '../profiles/useActiveProfile';
import { useShowToast } from '../ui/useShowToast';

interface PageCommands {
  openPage: (command: CommandOfType<'openPage'>) => void;
  showRecipe: (command: CommandOfType<'showRecipe'>) => void;
}

/** Each command reads the active profile when it runs, because waking the screen can change it. */
export function usePageCommands(): PageCommands {
  const { session, stores } = useAppState();
  const navigation = useNavigation();
  const showToast = useShowToast();

  const revealPage = (pageId: PageId): void => {
    const profile = stores.profiles.findRecord(session.activeProfileId.getState()) ?? UNSAVED_SHARED_PROFILE;
    if (!getEnabledPageIds(profile).includes(pageId))
      throw new CommandError(`${capitalizeText(pageId)} is turned off. Turn it on in Settings, under Pages.`);
    // A link can arrive in the middle of a drag, so it does not close the layout editor.
    if (navigation.getState()?.routes.some(({ name }) => name === 'LayoutEditor'))
      throw new CommandError('Finish editing Today first.');
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    session.sheets.setState([], true);
    session.selectedPageId.setState(pageId);
  };

  return {
    openPage: ({ pageId, clockTabId }) => {
      revealPage(pageId);
      if (clockTabId) session.selectedClockTabId.setState(clockTabId);
      showToast({ message: `Showing ${capitalizeText(pageId)}` });
    },
    showRecipe: ({ query }) => {
      revealPage('recipes');
      session.recipeSearch.setState(
        { query, category: null, profileId: session.activeProfileId.getState() },
        true,
      );
      showToast({ message: `Showing recipes for “${query}”` });
    },
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { MINUTE_MS } from '../../lib/time/durations';
import { useSession } from '../../store/appState';

const PAGE_RESET_DELAY_MS = 10 * MINUTE_MS;

/** Closes every sheet and pushed screen when the screensaver ends. Forms keep their own drafts. */
export function useReturnToPager(): void {
  const navigation = useNavigation();
  const { idleMonitor, selectedPageId, sheets } = useSession();

  useEffect(() => {
    let openedAt = 0;
    return idleMonitor.phase.subscribe((phase) => {
      if (phase === 'open') openedAt = Date.now();
      if (phase !== 'waking') return;
      sheets.setState([], true);
      if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
      if (Date.now() - openedAt >= PAGE_RESET_DELAY_MS) selectedPageId.setState(null);
    });
  }, [idleMonitor, navigation, selectedPageId, sheets]);
}

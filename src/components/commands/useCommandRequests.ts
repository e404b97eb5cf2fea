import { useEffect, useEffectEvent } from 'react';

import { useExecuteCommand } from './useExecuteCommand';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { parseCommandLink } from '../../lib/commands/commandLink';
import type { CommandRequest } from '../../services/commands';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';

/** Validates and executes each request from outside the app, including those that arrived during launch. */
export function useCommandRequests(): void {
  const { commands } = useServices();
  const { idleMonitor } = useSession();
  const executeCommand = useExecuteCommand();
  const showToast = useShowToast();

  const handleRequest = useEffectEvent(({ link, origin }: CommandRequest) => {
    const result = parseCommandLink(link);
    if ('command' in result) {
      executeCommand(result.command, origin);
      return;
    }
    idleMonitor.wakeScreen();
    showToast({ message: result.error });
  });

  useEffect(() => commands.subscribe((request) => handleRequest(request)), [commands]);
}

import { useMusicCommand } from './useMusicCommand';
import { useReminderCommand } from './useReminderCommand';
import { useSceneCommand } from './useSceneCommand';
import { useClockCommands } from '../../hooks/commands/useClockCommands';
import { useCommandRunner } from '../../hooks/commands/useCommandRunner';
import { usePageCommands } from '../../hooks/commands/usePageCommands';
import { useIsOnboarded } from '../../hooks/profiles/useOnboarding';
import { CommandError, type Command, type CommandOrigin } from '../../lib/commands/command';
import { getCommandLimitError } from '../../lib/commands/commandLimits';
import { useSession } from '../../store/appState';

/** Returns the executor behind every route. It wakes the screen, then acts as the profile that is active. */
export function useExecuteCommand(): (command: Command, origin: CommandOrigin) => void {
  const { idleMonitor } = useSession();
  const isOnboarded = useIsOnboarded();
  const runStage = useCommandRunner();
  const { setTimer, setAlarm } = useClockCommands();
  const { openPage, showRecipe } = usePageCommands();
  const playMusic = useMusicCommand();
  const runScene = useSceneCommand();
  const addReminder = useReminderCommand();

  const dispatchCommand = (command: Command, origin: CommandOrigin): Promise<void> | void => {
    const error = isOnboarded ? getCommandLimitError(command) : 'Finish setting up Sconce first.';
    if (error) throw new CommandError(error);
    switch (command.type) {
      case 'setTimer': {
        setTimer(command);
        return;
      }
      case 'setAlarm': {
        setAlarm(command);
        return;
      }
      case 'playMusic':
        return playMusic(command);
      case 'runScene':
        return runScene(command, origin);
      case 'openPage': {
        openPage(command);
        return;
      }
      case 'addReminder':
        return addReminder(command);
      case 'showRecipe': {
        showRecipe(command);
        return;
      }
    }
  };

  return (command, origin) => {
    idleMonitor.wakeScreen();
    runStage(() => dispatchCommand(command, origin));
  };
}

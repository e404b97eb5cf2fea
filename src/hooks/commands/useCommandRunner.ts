import { CommandError } from '../../lib/commands/command';
import { applyTimeout } from '../../services/timeout';
import { useShowToast } from '../ui/useShowToast';

/** Settles as `request` does, except that a failure or timeout becomes a `CommandError` with `failureMessage`. */
export function awaitService<Result>(request: Promise<Result>, failureMessage: string): Promise<Result> {
  return applyTimeout(request).catch(() => Promise.reject(new CommandError(failureMessage)));
}

/** Returns a function that runs one stage of a command, and tells the user why it failed. */
export function useCommandRunner(): (runStage: () => Promise<void> | void) => void {
  const showToast = useShowToast();
  return (runStage) =>
    void Promise.resolve()
      .then(runStage)
      .catch((error: unknown) =>
        showToast({
          message: error instanceof CommandError ? error.message : 'That didn’t work. Try again.',
        }),
      );
}

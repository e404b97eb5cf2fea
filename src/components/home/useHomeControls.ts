import { useSceneMutation } from '../../hooks/home/useScenes';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import { useShowToast } from '../../hooks/ui/useShowToast';
import type { Accessory, Scene, TargetState } from '../../lib/home/accessory';
import { grantsEntry } from '../../lib/home/targetState';
import { useSession } from '../../store/appState';
import type { CommandFailure } from '../../store/home/commandSender';
import { useChildLockGuard } from '../pin/usePinGuards';

const FAILURE_MESSAGES: Record<CommandFailure, string> = {
  busy: 'is busy. Try again in a moment.',
  refused: 'refused that change.',
  noResponse: 'didn’t respond. Check its power and connection.',
};

type EntryGuard = (
  request: { verb: string; name: string; message: string },
  action: () => void,
) => Promise<void>;

/** The child lock comes last, so that a dialog left open is never already authorised. */
function useEntryGuard(): EntryGuard {
  const confirmAction = useConfirmAction();
  const requireChildLock = useChildLockGuard();
  return async ({ verb, name, message }, action) => {
    if (await confirmAction({ title: `${verb} ${name}?`, message, confirmLabel: verb, isDestructive: true }))
      requireChildLock(action);
  };
}

/** Returns a function that sends `target`. Unlocking and opening need confirmation and the child lock. */
export function useSetAccessoryState(): (accessory: Accessory, target: TargetState) => void {
  const { sendCommand } = useSession().home;
  const guardEntry = useEntryGuard();
  const showToast = useShowToast();

  return ({ id, name }, target) => {
    const sendTarget = (): void =>
      void sendCommand(id, target).then((failure) => {
        if (failure) showToast({ message: `${name} ${FAILURE_MESSAGES[failure]}` });
      });
    const verb = target.lockTarget ? 'Unlock' : 'Open';
    if (grantsEntry(target))
      void guardEntry({ verb, name, message: 'Anyone outside will be able to come in.' }, sendTarget);
    else sendTarget();
  };
}

/** Returns a function that runs `scene`. One that unlocks or opens needs confirmation and the child lock. */
export function useRunScene(): (scene: Scene) => void {
  const runScene = useSceneMutation();
  const guardEntry = useEntryGuard();
  return (scene) => {
    const message = 'This scene unlocks a door or opens the garage.';
    if (scene.grantsEntry) void guardEntry({ verb: 'Run', name: scene.name, message }, () => runScene(scene));
    else runScene(scene);
  };
}

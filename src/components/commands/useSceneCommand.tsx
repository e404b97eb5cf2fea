import { useResolveChoice } from './ChoiceSheet';
import { awaitService } from '../../hooks/commands/useCommandRunner';
import { useLoadScenes } from '../../hooks/commands/useLoadScenes';
import { useRequireAccess } from '../../hooks/commands/useRequireAccess';
import { useConfirmAction } from '../../hooks/ui/useConfirmAction';
import type { CommandOfType, CommandOrigin } from '../../lib/commands/command';
import { matchNames } from '../../lib/commands/matchNames';
import type { Scene } from '../../lib/home/accessory';
import { useRunScene } from '../home/useHomeControls';
import { IconDisc } from '../IconDisc';

export function useSceneCommand(): (
  command: CommandOfType<'runScene'>,
  origin: CommandOrigin,
) => Promise<void> {
  const requireAccess = useRequireAccess();
  const loadScenes = useLoadScenes();
  const resolveChoice = useResolveChoice();
  const confirmAction = useConfirmAction();
  const runScene = useRunScene();

  const confirmLink = (scene: Scene): Promise<boolean> =>
    confirmAction({
      title: `Run ${scene.name}?`,
      message: 'A link from another app asked to run this scene.',
      confirmLabel: 'Run',
      isDestructive: false,
    });

  return async ({ name }, origin) => {
    await requireAccess('home');
    const scenes = await awaitService(loadScenes(), 'Your home didn’t respond. Try again.');
    await resolveChoice(
      {
        title: 'Which scene?',
        items: matchNames(scenes, name, (scene) => scene.name),
        describeItem: (scene) => ({
          label: scene.name,
          leading: <IconDisc icon="home-variant" fill="amber" />,
        }),
        onChoose: async (scene) => {
          // `runScene` itself confirms a scene that grants entry, and applies the child lock.
          if (origin === 'user' || scene.grantsEntry || (await confirmLink(scene))) runScene(scene);
        },
      },
      `There’s no scene called “${name}”.`,
    );
  };
}

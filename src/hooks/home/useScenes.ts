import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useHomes } from './useHomes';
import type { Scene } from '../../lib/home/accessory';
import { applyTimeout } from '../../services/timeout';
import { useServices } from '../../services/useServices';
import { useShowToast } from '../ui/useShowToast';

const SCENE_MUTATION_KEY = ['scene'];

/** Lists the selected home's scenes. Undefined until loaded, and without access. */
export function useScenes(): Scene[] | undefined {
  const { homes, selectedHome } = useHomes();
  return homes && (selectedHome?.scenes ?? []);
}

/** Returns a function that runs a scene and reports the outcome. `useRunScene` adds the confirmation. */
export function useSceneMutation(): (scene: Scene) => void {
  const { home } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: SCENE_MUTATION_KEY,
    mutationFn: ({ id }: Scene) => applyTimeout(home.runScene(id)),
    onSuccess: (_result, { name }) => showToast({ message: `“${name}” is set` }),
    onError: (_error, { name }) =>
      showToast({ message: `“${name}” didn’t finish. Some accessories may not have changed.` }),
  }).mutate;
}

export function useIsSceneRunning(sceneId: string): boolean {
  const runningCount = useIsMutating({
    mutationKey: SCENE_MUTATION_KEY,
    predicate: ({ state }) => (state.variables as Scene).id === sceneId,
  });
  return runningCount > 0;
}

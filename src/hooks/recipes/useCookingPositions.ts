import type { CookingPosition } from '../../lib/recipes/cooking';
import { getProfileRecipeKey } from '../../lib/recipes/recipeCache';
import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';

type Progress = Pick<CookingPosition, 'stepIndex' | 'scale'>;

interface CookingPositionState extends Progress {
  savePosition: (patch: Partial<Progress>) => void;
  /** Returns a function that restores the position. */
  clearPosition: () => () => void;
}

/** Returns a position for each recipe that the active profile has started and not finished. */
export function useCookingPositions(): CookingPosition[] {
  const profileId = useActiveProfileId();
  return useRecords(useStores().cookingPositions, (positions) =>
    positions.filter((position) => position.profileId === profileId),
  );
}

export function useCookingPosition(recipeId: string): CookingPositionState {
  const { cookingPositions } = useStores();
  const profileId = useActiveProfileId();
  const position = useCookingPositions().find((candidate) => candidate.recipeId === recipeId);
  const progress: Progress = { stepIndex: position?.stepIndex ?? 0, scale: position?.scale ?? 1 };
  return {
    ...progress,
    savePosition: (patch) => cookingPositions.putRecord({ profileId, recipeId, ...progress, ...patch }),
    clearPosition: () => cookingPositions.removeRecord(getProfileRecipeKey({ profileId, recipeId })),
  };
}

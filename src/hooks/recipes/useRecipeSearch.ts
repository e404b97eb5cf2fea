import { useStore } from 'zustand';

import type { RecipeSearch } from '../../lib/recipes/search';
import { useSession } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';

const EMPTY_SEARCH: RecipeSearch = { query: '', category: null };

/** Returns the search of the Recipes page as typed. Another profile's search reads as empty. */
export function useRecipeSearch(): RecipeSearch {
  const profileId = useActiveProfileId();
  const search = useStore(useSession().recipeSearch);
  return search?.profileId === profileId ? search : EMPTY_SEARCH;
}

/** Returns a function that replaces the search of the Recipes page. An omitted field is cleared. */
export function useSetRecipeSearch(): (search: Partial<RecipeSearch>) => void {
  const profileId = useActiveProfileId();
  const { recipeSearch } = useSession();
  return (search) => recipeSearch.setState({ ...EMPTY_SEARCH, ...search, profileId }, true);
}

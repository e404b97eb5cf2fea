import type { ReactNode } from 'react';

import { RecipeBanner } from './RecipeBanner';
import { RecipeGrid } from './RecipeGrid';
import { RetryButton } from '../../components/RetryButton';
import { StateCard } from '../../components/StateCard';
import { useSavedRecipes } from '../../hooks/recipes/useSavedRecipes';
import { useIsOnline } from '../../hooks/system/useIsOnline';
import type { Recipe } from '../../lib/recipes/recipe';
import { filterRecipes } from '../../lib/recipes/search';

export const OFFLINE_NOTICE = {
  icon: 'cloud-off-outline',
  title: 'You’re offline',
  message: 'You can still search and cook your saved recipes.',
} as const;

export const UNAVAILABLE_NOTICE = {
  icon: 'wifi-off',
  title: 'Recipes unavailable',
  message: 'You can still cook the ones you opened recently.',
} as const;

export function useSavedSections(query: string): { title: string; listings: Recipe[] }[] {
  const { favourites, recents } = useSavedRecipes();
  return [
    { title: 'Favourites', listings: filterRecipes(favourites, query) },
    { title: 'Recently viewed', listings: filterRecipes(recents, query) },
  ].filter(({ listings }) => listings.length > 0);
}

/** Replaces provider results with the cached recipes that match `query`, or with all of them if none does. */
export function SavedResults({ query, onRetry }: { query: string; onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const allSections = useSavedSections('');
  const matchingSections = useSavedSections(query);
  const hasMatches = matchingSections.length > 0;
  const notice = isOnline ? UNAVAILABLE_NOTICE : OFFLINE_NOTICE;
  const retryButton = isOnline ? <RetryButton onPress={onRetry} /> : null;

  if (allSections.length === 0) {
    return (
      <StateCard {...notice} message="Check your connection. Recipes you open are saved for times like this.">
        {retryButton}
      </StateCard>
    );
  }
  const message = hasMatches ? notice.message : `Nothing saved matches “${query}”. You can still cook these.`;
  return (
    <RecipeGrid
      sections={hasMatches ? matchingSections : allSections}
      header={
        <RecipeBanner {...notice} message={message}>
          {retryButton}
        </RecipeBanner>
      }
    />
  );
}

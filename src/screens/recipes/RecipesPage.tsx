import type { ReactNode } from 'react';

import { BrowseView } from './BrowseView';
import { SearchResults } from './SearchResults';
import { PageFrame } from '../../components/PageFrame';
import { SearchField } from '../../components/SearchField';
import { useRecipeSearch, useSetRecipeSearch } from '../../hooks/recipes/useRecipeSearch';
import { useSearchQuery } from '../../hooks/ui/useSearchQuery';

export function RecipesPage(): ReactNode {
  const { query: typedText, category } = useRecipeSearch();
  const setSearch = useSetRecipeSearch();
  const { query, error } = useSearchQuery(typedText);
  return (
    <PageFrame title="Recipes">
      <SearchField
        label="Search recipes"
        value={category ?? typedText}
        error={error}
        onChangeText={(text) => setSearch({ query: text })}
      />
      {category || query ? (
        <SearchResults key={category ?? query} query={query} category={category} />
      ) : (
        <BrowseView />
      )}
    </PageFrame>
  );
}

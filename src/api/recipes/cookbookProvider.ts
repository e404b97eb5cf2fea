import { z } from 'zod';

import { parseCookbookWikitext } from './parseCookbookWikitext';
import { createRecipeId, parseRecipeId, type Recipe } from '../../lib/recipes/recipe';
import { listWords, type RecipeCategory } from '../../lib/recipes/search';
import { ServiceError } from '../../lib/serviceError';
import type { RecipeProvider } from '../../services/recipes';
import type { HttpClient, QueryParameters } from '../httpClient';
import { parseResponse } from '../parseResponse';

const PAGE_PARAMETERS = {
  action: 'query',
  format: 'json',
  formatversion: 2,
  origin: '*',
  prop: 'revisions|pageimages',
  rvprop: 'content',
  rvslots: 'main',
  piprop: 'thumbnail',
  pithumbsize: 500,
};
const SEARCH_PARAMETERS = { generator: 'search', gsrnamespace: 102, gsrlimit: 20 };

const WIKI_CATEGORIES: Record<RecipeCategory, string> = {
  Breakfast: 'Breakfast_recipes',
  Vegetarian: 'Vegetarian_recipes',
  Chicken: 'Recipes_using_chicken',
  Pasta: 'Recipes_using_pasta_and_noodles',
  Seafood: 'Recipes_using_fish',
  Beef: 'Recipes_using_beef',
  Vegan: 'Vegan_recipes',
  Dessert: 'Recipes_for_dessert',
};

const pageSchema = z.object({
  pageid: z.number(),
  title: z.string(),
  /** The rank of a search result. */
  index: z.number().catch(0),
  thumbnail: z.object({ source: z.string() }).catch({ source: '' }),
  revisions: z.array(z.object({ slots: z.object({ main: z.object({ content: z.string() }) }) })),
});

const responseSchema = z.object({
  error: z.object({ code: z.string() }).optional(),
  continue: z.object({ gsroffset: z.number().optional() }).optional(),
  query: z.object({ pages: z.array(pageSchema.nullable().catch(null)).optional() }).optional(),
});

function parsePage({ pageid, title, thumbnail, revisions }: z.infer<typeof pageSchema>): Recipe | null {
  const content = parseCookbookWikitext(revisions[0]?.slots.main.content ?? '');
  return (
    content && {
      ...content,
      id: createRecipeId('cookbook', pageid),
      title: title.replace(/^Cookbook:/, ''),
      imageUrl: thumbnail.source,
      fetchedAt: new Date().toISOString(),
    }
  );
}

/** Removes search operators from `query`. An apostrophe inside a word is kept, because the index keeps it. */
function createSearchTerms(query: string): string {
  return query
    .split(/\b['’]\b/)
    .map((part) => listWords(part).join(' '))
    .join("'")
    .normalize('NFC');
}

export function createCookbookProvider(http: HttpClient, url: string): RecipeProvider {
  async function fetchRecipes(
    parameters: QueryParameters,
    signal?: AbortSignal,
  ): Promise<{ listings: Recipe[]; nextOffset: number | null }> {
    const response = parseResponse(
      responseSchema,
      await http.fetchJson(url, { ...PAGE_PARAMETERS, ...parameters }, signal),
    );
    if (response.error)
      throw new ServiceError('refused', `GET ${url} returned error code ${response.error.code}`);
    const listings = (response.query?.pages ?? [])
      .filter((page) => page !== null)
      .sort((first, second) => first.index - second.index)
      .flatMap((page) => parsePage(page) ?? []);
    return { listings, nextOffset: response.continue?.gsroffset ?? null };
  }

  return {
    searchRecipes: async ({ query, category, offset }, signal) => {
      const terms = category ? `incategory:${WIKI_CATEGORIES[category]}` : createSearchTerms(query);
      if (terms === '') return { listings: [], nextOffset: null };
      return fetchRecipes(
        { ...SEARCH_PARAMETERS, gsrsearch: `${terms} incategory:Recipes`, gsroffset: offset },
        signal,
      );
    },
    getRecipe: async (recipeId, signal) =>
      (await fetchRecipes({ pageids: parseRecipeId(recipeId).remoteId }, signal)).listings[0] ?? null,
  };
}

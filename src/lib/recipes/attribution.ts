import { parseRecipeId, type RecipeProviderId } from './recipe';

interface Attribution {
  sourceName: string;
  pageUrl: string;
  licenceName: string;
  licenceUrl: string;
}

export const PROVIDER_NAMES: Record<RecipeProviderId, string> = {
  mealDb: 'TheMealDB',
  cookbook: 'Wikibooks Cookbook',
};

export function getAttribution(recipeId: string): Attribution {
  const { providerId, remoteId } = parseRecipeId(recipeId);
  const sourceName = PROVIDER_NAMES[providerId];
  return providerId === 'mealDb'
    ? {
        sourceName,
        pageUrl: `https://www.themealdb.com/meal/${encodeURIComponent(remoteId)}`,
        licenceName: 'TheMealDB terms of use',
        licenceUrl: 'https://www.themealdb.com/terms_of_use.php',
      }
    : {
        sourceName,
        pageUrl: `https://en.wikibooks.org/?curid=${encodeURIComponent(remoteId)}`,
        licenceName: 'CC BY-SA 4.0',
        licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
      };
}

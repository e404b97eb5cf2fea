import appConfig from '../../app.json';
import { RECIPE_ENDPOINTS, type RecipeSettings } from '../api/recipes/createRecipeSource';
import { WEATHER_ENDPOINTS, type WeatherEndpoints } from '../api/weather/createWeatherSource';

// Expo inlines EXPO_PUBLIC_ variables when it bundles.
declare const process: { env: Record<string, string | undefined> };

export interface BuildSettings extends RecipeSettings {
  userAgent: string;
  weatherEndpoints: WeatherEndpoints;
}

const product = `${appConfig.expo.name}/${appConfig.expo.version}`;
const contactUrl = process.env.EXPO_PUBLIC_CONTACT_URL;

export const BUILD_SETTINGS: BuildSettings = {
  userAgent: contactUrl ? `${product} (${contactUrl})` : product,
  mealDbKey: process.env.EXPO_PUBLIC_MEALDB_KEY,
  recipeEndpoints: RECIPE_ENDPOINTS,
  weatherEndpoints: WEATHER_ENDPOINTS,
};

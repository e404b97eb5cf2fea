import type { StoreApi } from 'zustand';

import type { FakeServices } from './fakes/createFakeServices';
import { createHttpClient } from '../src/api/httpClient';
import { createRecipeSource, RECIPE_ENDPOINTS } from '../src/api/recipes/createRecipeSource';
import { createWeatherSource } from '../src/api/weather/createWeatherSource';

/** TheMealDB's public test key, which is for development only and requires version 1 of the API. */
const RECIPE_SETTINGS = {
  mealDbKey: '1',
  recipeEndpoints: { ...RECIPE_ENDPOINTS, mealDb: 'https://www.themealdb.com/api/json/v1' },
};

/** Returns `fakes` with HTTP sources that call the real providers while `usesLiveProviders` is true. */
export function addLiveProviders(fakes: FakeServices, usesLiveProviders: StoreApi<boolean>): FakeServices {
  const http = createHttpClient();

  function createSwitchedSource<Fake extends object>(fake: Fake, live: Partial<Fake>): Fake {
    return new Proxy(fake, {
      get: (_, name): unknown =>
        Reflect.get(usesLiveProviders.getState() && name in live ? live : fake, name),
    });
  }

  return {
    ...fakes,
    recipes: createSwitchedSource(fakes.recipes, createRecipeSource(http, RECIPE_SETTINGS)),
    weather: createSwitchedSource(fakes.weather, createWeatherSource(http)),
  };
}

import type { StoreApi } from 'zustand';

import type { FakeServices } from './fakes/createFakeServices';
import { createHttpClient } from '../src/api/httpClient';
import { createWeatherSource } from '../src/api/weather/createWeatherSource';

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
    weather: createSwitchedSource(fakes.weather, createWeatherSource(http)),
  };
}

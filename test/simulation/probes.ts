import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { readStoredText } from '../renderApp';

/** Observes the app through `services`. Call it before the first render. */
export function attachProbes(services) {
  const { audio, connectivity, home, keepAwake, lifecycle, notifications, weather } = services;
  const { playSound } = audio;
  const { fetchForecast } = weather;
  const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
  const subscriptions = new Set();

  const probes = {
    ringTimes: [],
    lastForecastTime: 0,
    measureResources: async () => ({
      notificationCount: notifications.listPending().length + notifications.listDelivered().length,
      queryCount: mountSpy.mock.contexts.at(-1).getQueryCache().getAll().length,
      storedFieldCount: (await readStoredText(services)).split('":').length,
      subscriptionCount: subscriptions.size,
      timerCount: jest.getTimerCount(),
      viewCount: screen.UNSAFE_root.findAll(() => true).length,
      wakeLockCount: keepAwake.activeTags.size,
    }),
  };

  audio.playSound = (request) => {
    probes.ringTimes.push(new Date());
    return playSound(request);
  };
  weather.fetchForecast = async (coordinates) => {
    const forecast = await fetchForecast(coordinates);
    probes.lastForecastTime = Date.now();
    return forecast;
  };
  for (const source of [connectivity, home, lifecycle]) {
    const { subscribe } = source;
    source.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }
  return probes;
}

import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createIdleMonitor, type IdleMonitor } from './idleMonitor';
import { createSleepTimer, type SleepTimer } from './sleepTimer';
import type { Stores } from '../stores';
import { createSystemUiTracker, type SystemUiTracker } from './systemUiTracker';
import { createTicker, type Ticker } from './ticker';
import type { AccentName } from '../../lib/appearance/appearance';
import type { ClockTabId } from '../../lib/clock/identifiers';
import type { PageId } from '../../lib/pages/pageIds';
import { SHARED_PROFILE_ID } from '../../lib/profiles/profile';
import type { ProfileRecipeSearch } from '../../lib/recipes/search';
import type { WeatherSelection } from '../../lib/weather/locations';
import type { Services } from '../../services/Services';
import type { Locale } from '../../services/system';
import { createHomeSession, type HomeSession } from '../home/homeSession';
import { createPhotoSession, type PhotoSession } from '../photos/photoSession';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface OpenSheet {
  id: string;
  content: ReactNode;
  /** The accent of the area that opened the sheet. */
  accentName: AccentName | null;
}

/** State that lasts for one run of the app and is never persisted. */
export interface Session {
  activeProfileId: StoreApi<string>;
  home: HomeSession;
  idleMonitor: IdleMonitor;
  locale: StoreApi<Locale>;
  /** The number of mounted `useLockDeferral` callers. */
  lockDeferralCount: StoreApi<number>;
  recipeSearch: StoreApi<ProfileRecipeSearch | null>;
  photos: PhotoSession;
  selectedClockTabId: StoreApi<ClockTabId>;
  /** Null selects the first enabled page. */
  selectedPageId: StoreApi<PageId | null>;
  sheets: StoreApi<readonly OpenSheet[]>;
  sleepTimer: SleepTimer;
  systemUi: SystemUiTracker;
  ticker: Ticker;
  toast: StoreApi<Toast | null>;
  weatherSelection: StoreApi<WeatherSelection | null>;
}

/** Resumes the last active profile, unless it has a PIN. */
function getInitialProfileId({ lastActiveProfile, profiles }: Stores): string {
  const profile = profiles.findRecord(lastActiveProfile.getRecords()[0]?.profileId ?? SHARED_PROFILE_ID);
  return profile && !profile.hasPin ? profile.id : SHARED_PROFILE_ID;
}

export function createSession(services: Services, stores: Stores): Session {
  return {
    activeProfileId: createStore(() => getInitialProfileId(stores)),
    home: createHomeSession(services.home),
    idleMonitor: createIdleMonitor(),
    locale: createStore(services.locale.getLocale),
    lockDeferralCount: createStore(() => 0),
    recipeSearch: createStore<ProfileRecipeSearch | null>(() => null),
    photos: createPhotoSession(services.photos),
    selectedClockTabId: createStore<ClockTabId>(() => 'faces'),
    selectedPageId: createStore<PageId | null>(() => null),
    sheets: createStore<readonly OpenSheet[]>(() => []),
    sleepTimer: createSleepTimer(services.music.player, services.lifecycle),
    systemUi: createSystemUiTracker(),
    ticker: createTicker(),
    toast: createStore<Toast | null>(() => null),
    weatherSelection: createStore<WeatherSelection | null>(() => null),
  };
}

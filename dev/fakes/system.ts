import { createStore, type StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';
import type {
  Confirmation,
  ConnectivitySource,
  DialogService,
  KeepAwakeService,
  LifecycleSource,
  LifecycleState,
  Locale,
} from '../../src/services/system';

export const LOCALES = {
  'en-GB': { languageTag: 'en-GB', uses24HourClock: true, units: 'metric', weekStartsOn: 1 },
  'en-US': { languageTag: 'en-US', uses24HourClock: false, units: 'imperial', weekStartsOn: 0 },
} satisfies Record<string, Locale>;

export interface FakeLifecycle extends LifecycleSource {
  setState: (state: LifecycleState) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  return createStore<LifecycleState>(() => 'active');
}

export function createFakeConnectivity({ isOnline }: FakeContext): ConnectivitySource {
  return {
    subscribe: (listener) => {
      listener(isOnline.getState());
      return isOnline.subscribe(listener);
    },
  };
}

export interface FakeKeepAwake extends KeepAwakeService {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    acquireWakeLock: (tag) => {
      activeTags.add(tag);
      return () => void activeTags.delete(tag);
    },
  };
}

export interface FakeDialogs extends DialogService {
  openDialog: StoreApi<(Confirmation & { onAnswer: (isConfirmed: boolean) => void }) | null>;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialog: FakeDialogs['openDialog'] = createStore(() => null);
  return {
    openDialog,
    confirmAction: async (confirmation) => {
      const isConfirmed = await new Promise<boolean>((onAnswer) =>
        openDialog.setState({ ...confirmation, onAnswer }),
      );
      openDialog.setState(null);
      return isConfirmed;
    },
  };
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Services } from '../services/Services';
import type { RecordStore } from './persistence/recordStore';
import { createWriteQueue, type WriteQueue } from './persistence/writeQueue';
import { createSession, type Session } from './session/session';
import { loadStores, type Stores } from './stores';

/** All state of one app instance. */
export interface AppState {
  stores: Stores;
  writeQueue: WriteQueue;
  session: Session;
}

export async function loadAppState(services: Services): Promise<AppState> {
  const writeQueue = createWriteQueue();
  const stores = await loadStores(services.storage, writeQueue);
  return { stores, writeQueue, session: createSession(services, stores) };
}

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = use(AppStateContext);
  if (!appState) throw new Error('useAppState requires an AppStateContext provider');
  return appState;
}

export function useStores(): Stores {
  return useAppState().stores;
}

export function useSession(): Session {
  return useAppState().session;
}

/** Subscribes to a selection of `store`. The caller renders when the selection is no longer shallowly equal. */
export function useRecords<Item, Selection>(
  store: RecordStore<Item>,
  selectRecords: (records: readonly Item[]) => Selection,
): Selection {
  return useStore(store.state, useShallow(selectRecords));
}

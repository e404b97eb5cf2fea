import type { AppState } from './appState';
import type { RecordStore } from './persistence/recordStore';
import { getPinSecretKey } from './pinLock';
import { SHARED_PROFILE_ID, type Profile } from '../lib/profiles/profile';
import type { Services } from '../services/Services';

/** Activates a profile without checking its PIN, and closes everything that the previous one had open. */
export function activateProfile({ session, stores }: AppState, profileId: string): void {
  session.sheets.setState([], true);
  session.toast.setState(null);
  session.selectedPageId.setState(null);
  session.activeProfileId.setState(profileId);
  stores.lastActiveProfile.updateRecords(() => [{ profileId }]);
}

/** Returns to the shared profile if the active one has a PIN. */
export function lockActiveProfile(appState: AppState): void {
  const profile = appState.stores.profiles.findRecord(appState.session.activeProfileId.getState());
  if (profile?.hasPin) activateProfile(appState, SHARED_PROFILE_ID);
}

/** Stores `profile` with a copy of the shared profile's layout, cities and screen settings. */
export function addProfile({ crypto }: Services, { stores }: AppState, profile: Profile): void {
  function copySharedRecords<Item extends { id: string; profileId: string }>(store: RecordStore<Item>): void {
    const sharedRecords = store.getRecords().filter(({ profileId }) => profileId === SHARED_PROFILE_ID);
    const copies = sharedRecords.map((record) => ({
      ...record,
      id: crypto.createId(),
      profileId: profile.id,
    }));
    store.updateRecords((records) => [...records, ...copies]);
  }

  stores.profiles.putRecord(profile);
  copySharedRecords(stores.widgets);
  copySharedRecords(stores.savedCities);
  const sharedSettings = stores.screenSettings.findRecord(SHARED_PROFILE_ID);
  if (sharedSettings) stores.screenSettings.putRecord({ ...sharedSettings, profileId: profile.id });
}

/** Removes a personal profile, its PIN, and every record in any store that carries its `profileId`. */
export async function deleteProfile(
  { secureStorage }: Services,
  appState: AppState,
  profileId: string,
): Promise<void> {
  const { session, stores } = appState;
  if (profileId === SHARED_PROFILE_ID)
    throw new Error(`profileId must name a personal profile, received ${profileId}`);
  if (session.activeProfileId.getState() === profileId) activateProfile(appState, SHARED_PROFILE_ID);

  const isOwnedRecord = (record: unknown): boolean =>
    record instanceof Object && 'profileId' in record && record.profileId === profileId;
  for (const store of Object.values(stores)) store.purgeRecords(isOwnedRecord);
  stores.profiles.removeRecord(profileId);
  await secureStorage.removeItem(getPinSecretKey(profileId));
}

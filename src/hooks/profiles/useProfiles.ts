import { UNSAVED_SHARED_PROFILE } from './useActiveProfile';
import {
  createPersonalProfile,
  SHARED_PROFILE_ID,
  type Profile,
  type ProfileFields,
} from '../../lib/profiles/profile';
import { normalizeText } from '../../lib/text';
import { useServices } from '../../services/useServices';
import { useAppState, useRecords, useStores } from '../../store/appState';
import { activateProfile, addProfile, deleteProfile } from '../../store/profileActions';
import { useConfirmAction } from '../ui/useConfirmAction';
import { useShowToast } from '../ui/useShowToast';

/** Returns the shared profile, then the personal ones. */
export function useProfiles(): [Profile, ...Profile[]] {
  return useRecords(useStores().profiles, (profiles) => [
    profiles.find(({ id }) => id === SHARED_PROFILE_ID) ?? UNSAVED_SHARED_PROFILE,
    ...profiles.filter(({ kind }) => kind === 'personal'),
  ]);
}

/** Returns a function that updates `existingProfile`, or adds a profile and switches to it. */
export function useSaveProfile(): (fields: ProfileFields, existingProfile?: Profile) => void {
  const services = useServices();
  const appState = useAppState();
  const [sharedProfile] = useProfiles();

  return (typedFields, existingProfile) => {
    const fields = { ...typedFields, name: normalizeText(typedFields.name) };
    if (existingProfile) {
      const accentName = fields.themeId === existingProfile.themeId ? existingProfile.accentName : null;
      appState.stores.profiles.putRecord({ ...existingProfile, ...fields, accentName });
      return;
    }
    const profile = createPersonalProfile(services.crypto.createId(), fields, sharedProfile, new Date());
    addProfile(services, appState, profile);
    activateProfile(appState, profile.id);
  };
}

/** Returns a function that asks for confirmation, deletes a profile, and resolves to whether it did. */
export function useDeleteProfile(): (profile: Profile) => Promise<boolean> {
  const services = useServices();
  const appState = useAppState();
  const confirmAction = useConfirmAction();
  const showToast = useShowToast();

  return async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        'Their widgets, notes, saved cities, alarms, favourites, settings and PIN will be erased from this display. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteProfile(services, appState, id);
    showToast({ message: `${name} was deleted` });
    return true;
  };
}

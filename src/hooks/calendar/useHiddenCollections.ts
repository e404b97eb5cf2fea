import { useRecords, useStores } from '../../store/appState';
import { useActiveProfileId } from '../profiles/useActiveProfile';

/** Returns the identifiers of the calendars and reminder lists that the active profile hides. */
export function useHiddenCollectionIds(): string[] {
  const profileId = useActiveProfileId();
  return useRecords(
    useStores().calendarPreferences,
    (records) => records.find((record) => record.profileId === profileId)?.hiddenIds ?? [],
  );
}

export function useSetCollectionVisible(): (collectionId: string, isVisible: boolean) => void {
  const { calendarPreferences } = useStores();
  const profileId = useActiveProfileId();
  const hiddenIds = useHiddenCollectionIds();
  return (collectionId, isVisible) => {
    const otherIds = hiddenIds.filter((id) => id !== collectionId);
    calendarPreferences.putRecord({
      profileId,
      hiddenIds: isVisible ? otherIds : [...otherIds, collectionId],
    });
  };
}

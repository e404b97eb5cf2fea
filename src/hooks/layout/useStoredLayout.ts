import type { Layout } from '../../lib/layout/placement';
import { useRecords, useStores } from '../../store/appState';

export function useStoredLayout(profileId: string): Layout {
  return useRecords(useStores().widgets, (records) =>
    records.filter((record) => record.profileId === profileId),
  );
}

export function useSaveLayout(profileId: string): (layout: Layout) => void {
  const { widgets } = useStores();
  return (layout) =>
    widgets.updateRecords((records) => [
      ...records.filter((record) => record.profileId !== profileId),
      ...layout,
    ]);
}

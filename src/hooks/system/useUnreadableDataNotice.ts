import { useEffect } from 'react';

import { useRecords, useStores } from '../../store/appState';
import type { Stores } from '../../store/stores';

function listUnreadableStores(stores: Stores): { storeName: string }[] {
  return Object.entries(stores).flatMap(([storeName, store]) =>
    store.hasUnreadableData ? { storeName } : [],
  );
}

/** Returns whether a store has unreadable data that the user has not acknowledged, and a function that does so. */
export function useUnreadableDataNotice(): [boolean, () => void] {
  const stores = useStores();
  const { acknowledgedFaults } = stores;
  const isDue = useRecords(acknowledgedFaults, (faults) =>
    listUnreadableStores(stores).some(
      ({ storeName }) => !faults.some((fault) => fault.storeName === storeName),
    ),
  );

  // A store that has recovered is reported again at its next fault.
  useEffect(() => {
    const unreadableNames = listUnreadableStores(stores).map(({ storeName }) => storeName);
    for (const { storeName } of acknowledgedFaults.getRecords())
      if (!unreadableNames.includes(storeName)) acknowledgedFaults.removeRecord(storeName);
  }, [acknowledgedFaults, stores]);

  return [isDue, () => acknowledgedFaults.updateRecords(() => listUnreadableStores(stores))];
}

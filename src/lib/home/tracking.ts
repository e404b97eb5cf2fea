import type { Accessory, AccessoryType, Home, TrackedAccessory } from './accessory';

/** Controls come first, in this order, and sensors after them. */
const CONTROL_ORDER: AccessoryType[] = [
  'light',
  'lock',
  'garageDoor',
  'outlet',
  'switch',
  'fan',
  'blind',
  'thermostat',
  'heaterCooler',
];

function getTypeRank({ type }: Accessory): number {
  return CONTROL_ORDER.includes(type) ? CONTROL_ORDER.indexOf(type) : CONTROL_ORDER.length;
}

/** A door whose state is unknown keeps `openedAt`, so that a dropout does not restart the count. */
function getOpenedAt({ state }: Accessory, openedAt: number | null, now: number): number | null {
  if (!state.door) return openedAt;
  return state.door === 'closed' ? null : (openedAt ?? now);
}

export function applyReport(
  previous: Omit<TrackedAccessory, keyof Accessory>,
  report: Accessory,
  now: number,
): TrackedAccessory {
  return {
    ...previous,
    ...report,
    openedAt: getOpenedAt(report, previous.openedAt, now),
    hasFailedCommand: false,
  };
}

export type AccessoryMap = ReadonlyMap<string, TrackedAccessory>;

/** Indexes the accessories of `homes` by identifier, keeping what `previousMap` has tracked for each. */
export function trackAccessories(
  homes: readonly Home[],
  previousMap: AccessoryMap,
  now: number,
): AccessoryMap {
  const accessories = homes.flatMap(({ id: homeId, accessories: reports }) => {
    const untracked = { homeId, openedAt: null, pendingState: null, isSlow: false, hasFailedCommand: false };
    return reports.map((report) => applyReport(previousMap.get(report.id) ?? untracked, report, now));
  });
  accessories.sort((first, second) => getTypeRank(first) - getTypeRank(second));
  return new Map(accessories.map((accessory) => [accessory.id, accessory]));
}

import type { TrackedAccessory } from './accessory';
import { needsAttention, sortByAttention } from './attention';
import { isAccessoryActive } from './targetState';

export interface HomeSummary {
  attentionCount: number;
  /** Null if the home has no lights. */
  activeLightCount: number | null;
  /** From climate accessories only, because a temperature sensor can be outdoors. */
  indoorTemperature: number | null;
}

export function summarizeHome(accessories: readonly TrackedAccessory[], now: number): HomeSummary {
  const reachableAccessories = accessories.filter(({ reachable }) => reachable);
  const lights = reachableAccessories.filter(({ type }) => type === 'light');
  return {
    attentionCount: accessories.filter((accessory) => needsAttention(accessory, now)).length,
    activeLightCount: lights.length > 0 ? lights.filter(isAccessoryActive).length : null,
    indoorTemperature: reachableAccessories.find(({ state }) => 'mode' in state)?.state.temperature ?? null,
  };
}

/** Orders `accessories` for a summary: those that need attention, those that are on, then the rest. */
export function sortByRelevance(accessories: readonly TrackedAccessory[], now: number): TrackedAccessory[] {
  return sortByAttention([...new Set([...accessories.filter(isAccessoryActive), ...accessories])], now);
}

export function describeAttentionCount(attentionCount: number): string {
  if (attentionCount === 0) return 'All is well';
  return attentionCount === 1 ? '1 needs attention' : `${attentionCount} need attention`;
}

export function describeLightCount(activeLightCount: number): string {
  if (activeLightCount === 0) return 'Lights off';
  return activeLightCount === 1 ? '1 light on' : `${activeLightCount} lights on`;
}

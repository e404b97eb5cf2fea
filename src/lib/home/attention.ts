import type { AccessoryType, TrackedAccessory } from './accessory';
import { MINUTE_MS } from '../time/durations';

const MAX_DOOR_OPEN_MS = 10 * MINUTE_MS;

interface AttentionRule {
  reason: string;
  isMatch: (accessory: TrackedAccessory, now: number) => boolean;
}

function defineHazardRule(sensorType: AccessoryType, reason: string): AttentionRule {
  return { reason, isMatch: ({ type, state }) => type === sensorType && state.isDetected === true };
}

/** Most urgent first. */
const ATTENTION_RULES: AttentionRule[] = [
  defineHazardRule('smokeSensor', 'Smoke detected'),
  defineHazardRule('carbonMonoxideSensor', 'Carbon monoxide'),
  defineHazardRule('leakSensor', 'Leak detected'),
  { reason: 'Jammed', isMatch: ({ state }) => state.lock === 'jammed' || state.isObstructed === true },
  { reason: 'Unlocked', isMatch: ({ state }) => state.lock === 'unlocked' },
  {
    reason: 'Left open',
    isMatch: ({ openedAt }, now) => openedAt !== null && now - openedAt > MAX_DOOR_OPEN_MS,
  },
  { reason: 'No response', isMatch: ({ reachable, hasFailedCommand }) => !reachable || hasFailedCommand },
  { reason: 'Low battery', isMatch: ({ lowBattery }) => lowBattery },
];

export function listAttentionReasons(accessory: TrackedAccessory, now: number): string[] {
  return ATTENTION_RULES.filter(({ isMatch }) => isMatch(accessory, now)).map(({ reason }) => reason);
}

export function needsAttention(accessory: TrackedAccessory, now: number): boolean {
  return ATTENTION_RULES.some(({ isMatch }) => isMatch(accessory, now));
}

/** Moves the accessories that need attention to the front, most urgent first. The rest keep their order. */
export function sortByAttention(accessories: readonly TrackedAccessory[], now: number): TrackedAccessory[] {
  const matches = ATTENTION_RULES.flatMap(({ isMatch }) =>
    accessories.filter((accessory) => isMatch(accessory, now)),
  );
  return [...new Set([...matches, ...accessories])];
}

/** Lists each room once, in the order of `accessories`. */
export function listRooms(accessories: readonly TrackedAccessory[]): string[] {
  return [...new Set(accessories.map(({ room }) => room))];
}

/** Returns the most urgent reason of each room that needs attention. */
export function getRoomReasons(accessories: readonly TrackedAccessory[], now: number): Map<string, string> {
  const roomReasons = new Map<string, string>();
  for (const { reason, isMatch } of ATTENTION_RULES) {
    for (const accessory of accessories) {
      if (isMatch(accessory, now) && !roomReasons.has(accessory.room))
        roomReasons.set(accessory.room, reason);
    }
  }
  return roomReasons;
}

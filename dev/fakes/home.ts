import { createFakeCameras, type FakeCameras } from './cameras';
import type { FakeContext } from './fakeContext';
import type { Accessory, AccessoryState, Home, TargetState } from '../../src/lib/home/accessory';
import type { AlertKind, HomeEvent, HomeSource } from '../../src/services/home';
import { createEmitter } from '../../src/services/subscription';
import { buildSampleHomes, SCENE_TARGETS } from '../sample/home';

/** How long a lock, garage door or blind takes to reach its target. */
export const MOTOR_TRAVEL_MS = 1500;

export interface FakeHome extends HomeSource, FakeCameras {
  /** Every `setState` call so far. */
  commands: { accessoryId: string; target: TargetState }[];
  replaceHomes: (homes: Home[]) => void;
  /** Changes an accessory as if by hand. While offline, the event is lost. */
  reportState: (accessoryId: string, state: AccessoryState, overrides?: Partial<Accessory>) => void;
  emitAlert: (kind: AlertKind, accessoryId?: string) => void;
}

function getFinalState(
  { lockTarget, doorTarget, level }: TargetState,
  isBlind: boolean,
): AccessoryState | null {
  if (lockTarget) return { lock: lockTarget };
  if (doorTarget) return { door: doorTarget };
  return isBlind ? { position: level } : null;
}

export function createFakeHome(context: FakeContext): FakeHome {
  const emitter = createEmitter<HomeEvent>();
  const commands: FakeHome['commands'] = [];
  const changedAccessories = new Map<string, Accessory>();
  let homes = buildSampleHomes(context.householdSize);

  function findAccessory(accessoryId: string): Accessory | undefined {
    return (
      changedAccessories.get(accessoryId) ??
      homes.flatMap(({ accessories }) => accessories).find(({ id }) => id === accessoryId)
    );
  }

  function emitEvent(event: HomeEvent): void {
    if (context.isOnline.getState()) emitter.emitEvent(event);
  }

  function reportState(accessoryId: string, state: AccessoryState, overrides?: Partial<Accessory>): void {
    const previous = findAccessory(accessoryId);
    if (!previous) return;
    const accessory = { ...previous, ...overrides, state: { ...previous.state, ...state } };
    changedAccessories.set(accessoryId, accessory);
    emitEvent({ type: 'accessoryChange', accessory });
  }

  function applyTarget(accessoryId: string, target: TargetState): void {
    reportState(accessoryId, target);
    const finalState = getFinalState(target, findAccessory(accessoryId)?.type === 'blind');
    if (!finalState) return;
    setTimeout(() => {
      // Only unlocking frees a jammed lock.
      if (findAccessory(accessoryId)?.state.lock !== 'jammed' || finalState.lock === 'unlocked')
        reportState(accessoryId, finalState);
    }, MOTOR_TRAVEL_MS);
  }

  return {
    ...createFakeCameras(context),
    commands,
    reportState,
    subscribe: emitter.subscribe,
    emitAlert: (kind, accessoryId = 'doorbell') => emitEvent({ type: 'alert', kind, accessoryId }),
    replaceHomes: (nextHomes) => {
      homes = nextHomes;
      changedAccessories.clear();
      emitEvent({ type: 'homesChange' });
    },
    listHomes: async () => {
      await context.simulateNetworkCall('home');
      return homes.map((home) => ({
        ...home,
        accessories: home.accessories.map((accessory) => changedAccessories.get(accessory.id) ?? accessory),
      }));
    },
    setState: async (accessoryId, target) => {
      commands.push({ accessoryId, target });
      await context.simulateNetworkCall('home');
      applyTarget(accessoryId, target);
    },
    runScene: async (sceneId) => {
      await context.simulateNetworkCall('home');
      for (const [accessoryId, target] of Object.entries(SCENE_TARGETS[sceneId] ?? {}))
        applyTarget(accessoryId, target);
    },
  };
}

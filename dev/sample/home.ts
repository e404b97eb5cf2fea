import type {
  Accessory,
  AccessoryState,
  AccessoryType,
  Home,
  Scene,
  TargetState,
} from '../../src/lib/home/accessory';
import { grantsEntry } from '../../src/lib/home/targetState';
import type { HouseholdSize } from '../fakes/fakeContext';

const LARGE_ACCESSORY_COUNT = 300;
const PERCENT_RANGE = { minimum: 0, maximum: 100, step: 1 };
const SETPOINT_RANGE = { minimum: 7, maximum: 30, step: 0.5 };

const RANGES: Accessory['ranges'] = {
  level: PERCENT_RANGE,
  hue: { minimum: 0, maximum: 360, step: 1 },
  saturation: PERCENT_RANGE,
  colorTemperature: { minimum: 153, maximum: 454, step: 1 },
  setpoint: SETPOINT_RANGE,
  heatSetpoint: SETPOINT_RANGE,
  coolSetpoint: SETPOINT_RANGE,
};

/** The identifier is `name` in kebab case, unless `overrides` has one. */
export function buildAccessory(
  name: string,
  room: string,
  type: AccessoryType,
  state: AccessoryState,
  overrides: Partial<Accessory> = {},
): Accessory {
  const id = name.toLowerCase().replaceAll(' ', '-');
  const ranges = Object.fromEntries(Object.entries(RANGES).filter(([field]) => field in state));
  return {
    id,
    name,
    room,
    type,
    state,
    ranges,
    reachable: true,
    lowBattery: false,
    modes: [],
    camera: null,
    ...overrides,
  };
}

const CLIMATE_STATE = { mode: 'heat', heatSetpoint: 19, coolSetpoint: 24.5 } as const;

const SAMPLE_ACCESSORIES = [
  buildAccessory('Pendants', 'Kitchen', 'light', { isOn: true, level: 80, colorTemperature: 370 }),
  buildAccessory('Reading lamp', 'Living room', 'light', {
    isOn: true,
    level: 35,
    hue: 32,
    saturation: 60,
    colorTemperature: 330,
  }),
  buildAccessory('Back door', 'Kitchen', 'lock', { lock: 'unlocked', lockTarget: 'unlocked' }),
  buildAccessory('Front door', 'Hall', 'lock', { lock: 'locked', lockTarget: 'locked' }),
  buildAccessory('Garage door', 'Garden', 'garageDoor', { door: 'closed', doorTarget: 'closed' }),
  buildAccessory('Coffee machine', 'Kitchen', 'outlet', { isOn: true }),
  buildAccessory('Pond pump', 'Garden', 'switch', { isOn: false }),
  buildAccessory('Bedroom fan', 'Bedroom', 'fan', { isOn: false, level: 50 }),
  buildAccessory('Blinds', 'Living room', 'blind', { level: 0, position: 0 }),
  buildAccessory(
    'Thermostat',
    'Hall',
    'thermostat',
    { ...CLIMATE_STATE, activity: 'heating', temperature: 19.5, setpoint: 21 },
    { modes: ['off', 'heat', 'cool', 'auto'] },
  ),
  buildAccessory(
    'Heat pump',
    'Bedroom',
    'heaterCooler',
    { ...CLIMATE_STATE, isOn: false, activity: 'idle', temperature: 18 },
    { modes: ['auto', 'heat', 'cool'] },
  ),
  buildAccessory('Patio door', 'Living room', 'contactSensor', { door: 'closed' }),
  buildAccessory('Hall sensor', 'Hall', 'motionSensor', { isDetected: false }, { lowBattery: true }),
  buildAccessory('Sink sensor', 'Kitchen', 'leakSensor', { isDetected: false }),
  buildAccessory('Smoke alarm', 'Hall', 'smokeSensor', { isDetected: false }),
  buildAccessory('Boiler alarm', 'Kitchen', 'carbonMonoxideSensor', { isDetected: false }),
  buildAccessory('Greenhouse', 'Garden', 'temperatureSensor', { temperature: 12.4 }),
  buildAccessory('Front door', 'Hall', 'doorbell', {}, { id: 'doorbell', camera: { hasSpeaker: true } }),
  buildAccessory('Garden', 'Garden', 'camera', {}, { camera: { hasSpeaker: false } }),
];

const LOCKED_UP: Record<string, TargetState> = {
  pendants: { isOn: false },
  'reading-lamp': { isOn: false },
  'back-door': { lockTarget: 'locked' },
  'front-door': { lockTarget: 'locked' },
};

/** The targets of each scene by accessory identifier. A scene's name is also its identifier. */
export const SCENE_TARGETS: Record<string, Record<string, TargetState>> = {
  'Good morning': { blinds: { level: 100 }, 'coffee-machine': { isOn: true } },
  Leaving: { ...LOCKED_UP, 'coffee-machine': { isOn: false } },
  Arriving: { 'front-door': { lockTarget: 'unlocked' }, pendants: { isOn: true } },
  Dinner: { pendants: { isOn: true, level: 55 } },
  'Film night': {
    pendants: { isOn: false },
    'reading-lamp': { isOn: true, level: 10 },
    blinds: { level: 0 },
  },
  'Good night': { ...LOCKED_UP, thermostat: { setpoint: 17 } },
};

const SAMPLE_SCENES: Scene[] = Object.entries(SCENE_TARGETS).map(([name, targets]) => ({
  id: name,
  name,
  grantsEntry: Object.values(targets).some(grantsEntry),
}));

export function buildSampleHomes(householdSize: HouseholdSize): Home[] {
  if (householdSize === 'empty') return [];
  const home = {
    id: 'elm-street',
    name: 'Elm Street',
    accessories: SAMPLE_ACCESSORIES,
    scenes: SAMPLE_SCENES,
  };
  if (householdSize === 'sample') return [home];

  const spotlights = Array.from({ length: LARGE_ACCESSORY_COUNT - SAMPLE_ACCESSORIES.length }, (_, index) =>
    buildAccessory(`Spotlight ${index + 1}`, `Studio ${(index % 12) + 1}`, 'light', {
      isOn: index % 3 === 0,
      level: 60,
    }),
  );
  const porchLight = buildAccessory('Porch light', 'Porch', 'light', { isOn: false });
  return [
    { ...home, accessories: [...SAMPLE_ACCESSORIES, ...spotlights] },
    { id: 'cottage', name: 'Cottage', accessories: [porchLight], scenes: [] },
  ];
}

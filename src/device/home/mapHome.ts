import { decodeValue, findCharacteristic, listBindings, listValidValues } from './characteristics';
import { CHARACTERISTIC_IDS, getShortId, isHapType, SERVICE_IDS, SERVICE_MAPPINGS } from './hapTypes';
import type {
  HomeKitAccessory,
  HomeKitActionSet,
  HomeKitCharacteristic,
  HomeKitHome,
  HomeKitService,
} from '../../../modules/home-kit-bridge';
import type { Accessory, AccessoryType, ClimateMode, Home, Scene } from '../../lib/home/accessory';

/** The raw value of both LockTargetState.SECURED and TargetDoorState.CLOSED. */
const SECURED_VALUE = 1;

function getAccessoryType({ type, associatedType }: HomeKitService): AccessoryType | undefined {
  const ownType = SERVICE_MAPPINGS[getShortId(type)]?.type;
  const displayedType = SERVICE_MAPPINGS[getShortId(associatedType)]?.type;
  return ownType === 'switch' || ownType === 'outlet' ? (displayedType ?? ownType) : ownType;
}

function hasLowBattery({ services }: HomeKitAccessory, ownService?: HomeKitService): boolean {
  return services
    .filter((service) => service === ownService || isHapType(service.type, SERVICE_IDS.battery))
    .some((service) => Boolean(findCharacteristic(service, CHARACTERISTIC_IDS.statusLowBattery)?.value));
}

function mapCommonFields(
  accessory: HomeKitAccessory,
  service?: HomeKitService,
): Omit<Accessory, 'id' | 'type'> {
  const bindings = service ? listBindings(service) : [];
  return {
    name: service?.name.trim() || accessory.name,
    room: accessory.roomName,
    reachable: accessory.isReachable,
    lowBattery: hasLowBattery(accessory, service),
    state: Object.fromEntries(bindings.map((binding) => [binding.field, decodeValue(binding)])),
    ranges: Object.fromEntries(bindings.flatMap(({ field, range }) => (range ? [[field, range]] : []))),
    modes: bindings.filter(({ field }) => field === 'mode').flatMap(listValidValues) as ClimateMode[],
    camera: null,
  };
}

/** Wall buttons have the same characteristic in another service. */
export function listDoorbellButtons({ services }: HomeKitAccessory): HomeKitCharacteristic[] {
  return services
    .filter(({ type }) => isHapType(type, SERVICE_IDS.doorbell))
    .flatMap((service) => findCharacteristic(service, CHARACTERISTIC_IDS.programmableSwitchEvent) ?? []);
}

/** Returns one accessory per camera profile, or one for a doorbell without video. */
export function mapAlertSources(accessory: HomeKitAccessory): Accessory[] {
  const type = listDoorbellButtons(accessory).length > 0 ? 'doorbell' : 'camera';
  if (type === 'doorbell' && accessory.cameraProfiles.length === 0)
    return [{ ...mapCommonFields(accessory), id: accessory.id, type }];
  return accessory.cameraProfiles.map(({ id, hasSpeaker }) => ({
    ...mapCommonFields(accessory),
    id,
    type,
    camera: { hasSpeaker },
  }));
}

/** Returns one accessory per supported service and per camera. */
export function mapAccessory(accessory: HomeKitAccessory): Accessory[] {
  const serviceAccessories = accessory.services.flatMap((service) => {
    const type = getAccessoryType(service);
    return type ? { ...mapCommonFields(accessory, service), id: service.id, type } : [];
  });
  // A camera's motion sensor raises alerts and has no tile of its own.
  const isCamera = accessory.cameraProfiles.length > 0;
  return [
    ...serviceAccessories.filter(({ type }) => !isCamera || type !== 'motionSensor'),
    ...mapAlertSources(accessory),
  ];
}

/** Lists the characteristics that the mapping and the alerts depend on. */
export function listMappedCharacteristics(accessory: HomeKitAccessory): HomeKitCharacteristic[] {
  return [
    ...listDoorbellButtons(accessory),
    ...accessory.services.flatMap(listBindings).map(({ characteristic }) => characteristic),
    ...accessory.services.flatMap(
      (service) => findCharacteristic(service, CHARACTERISTIC_IDS.statusLowBattery) ?? [],
    ),
  ];
}

function mapScene({ id, name, writes }: HomeKitActionSet): Scene {
  const entryIds = [CHARACTERISTIC_IDS.lockTargetState, CHARACTERISTIC_IDS.targetDoorState];
  const grantsEntry = writes.some(
    ({ characteristicType, value }) =>
      entryIds.includes(getShortId(characteristicType)) && Number(value) !== SECURED_VALUE,
  );
  return { id, name, grantsEntry };
}

export function mapHome({ id, name, accessories, actionSets }: HomeKitHome): Home {
  return {
    id,
    name,
    accessories: accessories.flatMap(mapAccessory),
    scenes: actionSets
      .filter(({ isTriggerOwned, actionCount }) => !isTriggerOwned && actionCount > 0)
      .map(mapScene),
  };
}

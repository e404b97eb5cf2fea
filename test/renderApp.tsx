import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { buildSharedProfile, TEST_PINS } from './builders/profiles';
import { flushUpdates, setWindowSize, TABLET } from './interactions';
import { installFakeTimers } from './time';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { DialogHost } from '../dev/fakes/DialogHost';
import { serializePins } from '../dev/fakes/security';
import { createMemoryStorage, serializeRecords } from '../dev/fakes/storage';
import { LOCALES } from '../dev/fakes/system';
import { STORE_DEFINITIONS } from '../src/store/stores';

/** Builds fake services for an onboarded household with every permission. `records` fills stores by name. */
export function createTestServices({ records = {}, pins = TEST_PINS, ...options } = {}) {
  const storedValues = serializeRecords({ profiles: [buildSharedProfile()], ...records });
  return createFakeServices({
    accessStatus: 'granted',
    householdSize: 'sample',
    isOnline: true,
    locale: LOCALES['en-GB'],
    secureStorage: createMemoryStorage(serializePins(pins)),
    storage: createMemoryStorage(storedValues),
    ...options,
  });
}

async function mountApp(services) {
  render(
    <>
      <App services={services} />
      <DialogHost dialogs={services.dialogs} />
    </>,
  );
  await flushUpdates();
}

/**
 * Renders the real app on fake services and fake timers, and returns the services. `prepareServices` runs
 * before the first render; the other options go to `createTestServices`.
 */
export async function renderApp({ now, windowSize = TABLET, prepareServices, ...options } = {}) {
  installFakeTimers(now);
  await setWindowSize(windowSize);
  const services = createTestServices(options);
  await prepareServices?.(services);
  await mountApp(services);
  return services;
}

/** Ends the app and starts it again on the same services, at `now` if given. */
export async function relaunchApp(services, { now } = {}) {
  screen.unmount();
  if (now) jest.setSystemTime(new Date(now));
  await mountApp(services);
}

export async function readStoredRecords(services, storeName) {
  const text = await services.storage.getItem(STORE_DEFINITIONS[storeName].key);
  return text ? JSON.parse(text).records : [];
}

/** Returns the values of every store, concatenated. */
export async function readStoredText(services) {
  const values = await Promise.all(
    Object.values(STORE_DEFINITIONS).map(({ key }) => services.storage.getItem(key)),
  );
  return values.join('\n');
}

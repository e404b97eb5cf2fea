import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBrightness } from './brightness';
import {
  createFakeBirthdaySource,
  createFakeCalendarSource,
  createFakeTravelTimeSource,
  type FakeCalendarSource,
} from './calendar';
import { createFakeCommandSource, type FakeCommandSource } from './commands';
import { createFakeContext, type FakeContext, type HouseholdSize } from './fakeContext';
import { createFakeHome, type FakeHome } from './home';
import { InlineOverlayWindow } from './InlineOverlayWindow';
import { createFakeMusicSource, type FakeMusicSource } from './music';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { PagingList } from './PagingList';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePhotoSource } from './photos';
import { createFakeRecipeSource } from './recipes';
import { createFakeReminderSource } from './reminders';
import { createFakeOwnerAuthentication, fakeCrypto, type FakeOwnerAuthentication } from './security';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { addWriteFaults } from './storage';
import {
  createFakeConnectivity,
  createFakeDialogs,
  createFakeKeepAwake,
  createFakeLifecycle,
  type FakeDialogs,
  type FakeKeepAwake,
  type FakeLifecycle,
} from './system';
import { TypedDateTimePicker } from './TypedDateTimePicker';
import { createFakeLocationSource, createFakeWeatherSource } from './weather';
import type { AccessStatus } from '../../src/lib/permissions/access';
import type { Services } from '../../src/services/Services';
import type { KeyValueStorage, Locale } from '../../src/services/system';

export interface FakeServiceOptions {
  accessStatus: AccessStatus;
  householdSize: HouseholdSize;
  isOnline: boolean;
  locale: Locale;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
}

/** `Services`, with the controls that the control panel and the tests use. */
export interface FakeServices extends Services {
  context: FakeContext;
  audio: FakeAudio;
  calendar: FakeCalendarSource;
  commands: FakeCommandSource;
  dialogs: FakeDialogs;
  home: FakeHome;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  music: FakeMusicSource;
  ownerAuthentication: FakeOwnerAuthentication;
  permissions: FakePermissions;
  speech: FakeSpeech;
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const context = createFakeContext(options.householdSize, options.isOnline);
  const lifecycle = createFakeLifecycle();
  const permissions = createFakePermissions(options.accessStatus, lifecycle);
  return {
    context,
    audio: createFakeAudio(),
    brightness: createFakeBrightness(),
    browser: { openUrl: () => Promise.resolve() },
    birthdays: createFakeBirthdaySource(context),
    calendar: createFakeCalendarSource(context),
    reminders: createFakeReminderSource(context),
    travelTime: createFakeTravelTimeSource(context),
    commands: createFakeCommandSource(),
    connectivity: createFakeConnectivity(context),
    crypto: fakeCrypto,
    dialogs: createFakeDialogs(),
    haptics: { playEffect: () => undefined },
    home: createFakeHome(context),
    keepAwake: createFakeKeepAwake(),
    lifecycle,
    locale: { getLocale: () => options.locale },
    location: createFakeLocationSource(context),
    notifications: createFakeNotifications(context),
    music: createFakeMusicSource(context),
    ownerAuthentication: createFakeOwnerAuthentication(),
    permissions,
    recipes: createFakeRecipeSource(context),
    photos: createFakePhotoSource(context),
    secureStorage: options.secureStorage,
    speech: createFakeSpeech(context),
    storage: addWriteFaults(options.storage, context),
    weather: createFakeWeatherSource(context),
    DateTimePicker: TypedDateTimePicker,
    HiddenSystemBars: () => null,
    OverlayWindow: InlineOverlayWindow,
    PagerView: PagingList,
  };
}

import type { AudioSessionManager } from './audio';
import type { BrightnessService } from './brightness';
import type { BirthdaySource, CalendarSource, ReminderSource, TravelTimeSource } from './calendar';
import type { CommandSource } from './commands';
import type { HomeSource } from './home';
import type { MusicSource } from './music';
import type { NativeViews } from './nativeViews';
import type { NotificationService } from './notifications';
import type { PhotoSource } from './photos';
import type { RecipeSource } from './recipes';
import type { SpeechService } from './speech';
import type {
  BrowserService,
  ConnectivitySource,
  CryptoService,
  DialogService,
  HapticsService,
  KeepAwakeService,
  KeyValueStorage,
  LifecycleSource,
  LocaleSource,
  OwnerAuthenticationService,
  PermissionService,
} from './system';
import type { LocationSource, WeatherSource } from './weather';

/** Everything outside the JavaScript runtime. An entry point passes one instance to `App`. */
export interface Services extends NativeViews {
  audio: AudioSessionManager;
  brightness: BrightnessService;
  browser: BrowserService;
  birthdays: BirthdaySource;
  calendar: CalendarSource;
  reminders: ReminderSource;
  travelTime: TravelTimeSource;
  commands: CommandSource;
  connectivity: ConnectivitySource;
  crypto: CryptoService;
  dialogs: DialogService;
  haptics: HapticsService;
  home: HomeSource;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleSource;
  locale: LocaleSource;
  location: LocationSource;
  notifications: NotificationService;
  music: MusicSource;
  ownerAuthentication: OwnerAuthenticationService;
  permissions: PermissionService;
  recipes: RecipeSource;
  photos: PhotoSource;
  secureStorage: KeyValueStorage;
  speech: SpeechService;
  storage: KeyValueStorage;
  weather: WeatherSource;
}

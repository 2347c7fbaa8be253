import type { DateTimePicker } from './dateTimePicker';
import type {
  AppStateMonitor,
  Clipboard,
  Clock,
  DeviceLocale,
  FileSharer,
  Haptics,
  IdGenerator,
  LinkOpener,
  NetworkMonitor,
  SecureStorage,
  SplashScreen,
} from './device';
import type { SqlDriver } from './sqlDriver';

/** Every device capability that the app uses. Only an entry point constructs them. */
export interface Services {
  appStateMonitor: AppStateMonitor;
  clipboard: Clipboard;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  fileSharer: FileSharer;
  haptics: Haptics;
  idGenerator: IdGenerator;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
  splashScreen: SplashScreen;
  sqlDriver: SqlDriver;
}

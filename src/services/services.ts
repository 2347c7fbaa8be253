import type { AppSwitcherGuard, BiometricAuthenticator } from './appLock';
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
import type { AppInfo, CrashMonitor } from './diagnostics';
import type { SqlDriver } from './sqlDriver';
import type { ViewCapturer } from './viewCapturer';
import type { FlowerRecognizer } from './flowerRecognizer';
import type { TextRecognizer } from './textRecognizer';
import type { ImagePicker } from './imagePicker';
import type { PhotoStorage } from './photoStorage';
import type { BackgroundTaskScheduler } from './backgroundTaskScheduler';
import type { NotificationScheduler } from './notificationScheduler';
import type { ServerConnection } from './serverConnection';
import type { DocumentStorage } from './documentStorage';
import type { Billing } from './billing';
import type { SystemUiMonitor } from './systemUiMonitor';
import type { WidgetPublisher } from './widgetPublisher';
import type { Printer } from './printer';
import type { CloudStorage } from './cloudStorage';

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
  viewCapturer: ViewCapturer;
  flowerRecognizer: FlowerRecognizer;
  textRecognizer: TextRecognizer;
  imagePicker: ImagePicker;
  photoStorage: PhotoStorage;
  backgroundTaskScheduler: BackgroundTaskScheduler;
  notificationScheduler: NotificationScheduler;
  serverConnection: ServerConnection;
  documentStorage: DocumentStorage;
  billing: Billing;
  biometricAuthenticator: BiometricAuthenticator;
  appSwitcherGuard: AppSwitcherGuard;
  appInfo: AppInfo;
  crashMonitor: CrashMonitor;
  systemUiMonitor: SystemUiMonitor;
  widgetPublisher: WidgetPublisher;
  printer: Printer;
  cloudStorage: CloudStorage;
}

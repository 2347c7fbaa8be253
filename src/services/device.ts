export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Calls `listener` at the start of every minute. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface IdGenerator {
  /** Returns a new UUID. */
  createId(): string;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  getRegionCode(): string | null;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export interface NetworkMonitor {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playTick(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface FileSharer {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
}

/** Keychain or Keystore values that stay on this device and out of system backups. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface SplashScreen {
  hide(): void;
}

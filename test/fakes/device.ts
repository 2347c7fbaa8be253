import type {
  AppState,
  AppStateMonitor,
  Clipboard,
  Clock,
  FileSharer,
  Haptics,
  LinkOpener,
  NetworkMonitor,
  SecureStorage,
} from '../../src/services/device';
import type { Printer } from '../../src/services/printer';
import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
}

/** Stands still until it is moved. */
export function createFakeClock(initialTime: number): FakeClock {
  const ticks = createEmitter();
  let currentTime = initialTime;
  function setTime(time: number): void {
    currentTime = time;
    ticks.emit();
  }
  return {
    getTime: () => currentTime,
    subscribe: ticks.subscribe,
    setTime,
    advanceTime: (durationMs) => setTime(currentTime + durationMs),
  };
}

export interface FakeAppStateMonitor extends AppStateMonitor {
  setState(state: AppState): void;
}

export function createFakeAppStateMonitor(): FakeAppStateMonitor {
  const changes = createEmitter<AppState>();
  let currentState: AppState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  const monitor: FakeNetworkMonitor = {
    isOnline: true,
    subscribe(listener) {
      // NetInfo also reports the current state to each new listener.
      listener(monitor.isOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      monitor.isOnline = isOnline;
      changes.emit(isOnline);
    },
  };
  return monitor;
}

export interface FakeFileSharer extends FileSharer {
  sharedTexts: string[];
  sharedFiles: Parameters<FileSharer['shareFile']>[0][];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharer: FakeFileSharer = {
    sharedTexts: [],
    sharedFiles: [],
    shareText: async (text) => void sharer.sharedTexts.push(text),
    shareFile: async (file) => void sharer.sharedFiles.push(file),
  };
  return sharer;
}

export function createFakeLinkOpener(): LinkOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push('app-settings:'),
  };
}

export function createFakeHaptics(): Haptics & { tickCount: number } {
  const haptics = { tickCount: 0, playTick: (): void => void haptics.tickCount++ };
  return haptics;
}

export function createFakeClipboard(): Clipboard {
  let currentText = '';
  return {
    readText: async () => currentText,
    writeText: async (text) => void (currentText = text),
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

export function createFakePrinter(): Printer & { printedPages: string[] } {
  const printedPages: string[] = [];
  return { printedPages, printHtml: async (html) => void printedPages.push(html) };
}

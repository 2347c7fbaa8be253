import type { Unsubscribe } from './device';

export interface AppInfo {
  /** "1.0.0" */
  version: string;
  platform: 'ios' | 'android';
}

export interface CrashMonitor {
  /** Reports uncaught JavaScript errors. A fatal one ends the app after `listener` has settled. */
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}

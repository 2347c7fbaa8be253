import type { AppInfo, CrashMonitor } from '../../src/services/diagnostics';
import { createEmitter } from './emitter';

export function createFakeAppInfo(): AppInfo {
  return { version: '1.0.0', platform: 'ios' };
}

export function createFakeCrashMonitor(): CrashMonitor & { throwUncaught(error: unknown): void } {
  const errors = createEmitter<unknown>();
  return { subscribe: errors.subscribe, throwUncaught: errors.emit };
}

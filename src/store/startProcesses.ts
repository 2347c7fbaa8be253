import type { Unsubscribe } from '../services/device';
import { startStaffSync } from '../sync/staff/staffSync';
import { createTags, databaseApi } from './api';
import type { AppContext } from './appContext';
import { startEntitlementUpdates } from './billing';
import { clockSlice } from './clockSlice';
import type { AppStore } from './createStore';
import { startLanguageUpdates } from './language';
import { startPhotoMaintenance } from './photoFiles';
import { startOrderPurge } from './purgeProcess';
import { startPermissionUpdates } from './reminders/notificationPermission';
import { startReminderUpdates } from './reminders/startReminderUpdates';
import { startCloudSync } from './syncProcess';
import { startTelemetry } from './telemetry';

/** Work that runs for as long as the screens do. The returned function stops it. */
type Process = (context: AppContext, store: AppStore) => Unsubscribe;

const PROCESSES: Process[] = [
  startQueryRefresh,
  startClockUpdates,
  startLanguageUpdates,
  startEntitlementUpdates,
  startPhotoMaintenance,
  startTelemetry,
  startReminderUpdates,
  startPermissionUpdates,
  startOrderPurge,
  startCloudSync,
  startStaffSync,
];

export function startProcesses(context: AppContext, store: AppStore): Unsubscribe {
  const stopFunctions = PROCESSES.map((startProcess) => startProcess(context, store));
  return () => stopFunctions.forEach((stopProcess) => stopProcess());
}

function startQueryRefresh({ database }: AppContext, store: AppStore): Unsubscribe {
  return database.subscribe((topics) => {
    store.dispatch(databaseApi.util.invalidateTags(createTags(topics)));
  });
}

function startClockUpdates({ services }: AppContext, store: AppStore): Unsubscribe {
  function updateTime(): void {
    store.dispatch(clockSlice.actions.setTime(services.clock.getTime()));
  }
  const stopTicks = services.clock.subscribe(updateTime);
  // Timers do not fire while the app is suspended.
  const stopAppStateUpdates = services.appStateMonitor.subscribe(updateTime);
  return () => {
    stopTicks();
    stopAppStateUpdates();
  };
}

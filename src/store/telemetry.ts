import {
  isFulfilled,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { ApiError, createApiClient } from '../api/client';
import { createCrashReport } from '../api/telemetry/createCrashReport';
import { postTelemetry } from '../api/telemetry/telemetry.api';
import type { TelemetryEvent } from '../api/telemetry/telemetry.types';
import {
  dequeueBatch,
  enqueueCrash,
  enqueueEvent,
  readIsAnalyticsOn,
  readTelemetryQueue,
  switchAnalytics,
  TELEMETRY_TOPIC,
} from '../db/telemetry';
import type { AppState, Unsubscribe } from '../services/device';
import { databaseApi, defineMutation, defineQuery } from './api';
import type { AppContext } from './appContext';

type TelemetryThunk = ThunkAction<Promise<void>, unknown, AppContext, UnknownAction>;

const EVENTS_BY_ENDPOINT: Record<string, TelemetryEvent> = {
  saveDraftAsOrder: 'order_saved',
  changeStatuses: 'status_changed',
  recordPayment: 'payment_recorded',
  exportReport: 'report_exported',
};

const BAD_REQUEST_STATUS = 400;

export const { useGetIsAnalyticsOnQuery, useSwitchAnalyticsMutation } = databaseApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getIsAnalyticsOn: defineQuery(build, readIsAnalyticsOn, [TELEMETRY_TOPIC]),
      switchAnalytics: defineMutation(build, switchAnalytics),
    }),
  },
);

export function recordEvent(event: TelemetryEvent): TelemetryThunk {
  return (_dispatch, _getState, context) => saveEvent(context, event);
}

export function recordCrash(error: unknown): TelemetryThunk {
  return (_dispatch, _getState, context) => saveCrash(context, error);
}

/** Counts successful mutations by endpoint name. It reads neither arguments nor results. */
export function createTelemetryMiddleware(context: AppContext): Middleware {
  return () => (next) => (action) => {
    if (isFulfilled(action)) {
      const { endpointName } = (action.meta.arg ?? {}) as { endpointName?: string };
      const event = endpointName && EVENTS_BY_ENDPOINT[endpointName];
      if (event) void saveEvent(context, event);
    }
    return next(action);
  };
}

/** Records uncaught errors, and sends one batch each time the app is opened. */
export function startTelemetry(context: AppContext): Unsubscribe {
  const { appStateMonitor, crashMonitor } = context.services;
  let isOpen = false;
  let isSending = false;

  async function handleAppState(state: AppState): Promise<void> {
    if (state === 'background') isOpen = false;
    if (state !== 'active' || isOpen) return;
    isOpen = true;
    await saveEvent(context, 'app_opened');
    if (isSending) return;
    isSending = true;
    // A failed batch stays queued for the next opening.
    await sendBatch(context).catch(() => undefined);
    isSending = false;
  }

  void handleAppState(appStateMonitor.getState());
  const stopAppStateUpdates = appStateMonitor.subscribe(handleAppState);
  const stopCrashUpdates = crashMonitor.subscribe((error) => saveCrash(context, error));
  return () => {
    stopAppStateUpdates();
    stopCrashUpdates();
  };
}

// Neither function below rejects: losing a count is better than disturbing the owner's work.
function saveEvent({ database }: AppContext, event: TelemetryEvent): Promise<void> {
  return database.write((transaction) => enqueueEvent(transaction, event)).catch(() => undefined);
}

function saveCrash({ database }: AppContext, error: unknown): Promise<void> {
  return database
    .write((transaction) => enqueueCrash(transaction, createCrashReport(error)))
    .catch(() => undefined);
}

async function sendBatch({ database, services }: AppContext): Promise<void> {
  const queue = await database.read(readTelemetryQueue);
  if (!queue) return;
  const { version: appVersion, platform } = services.appInfo;
  try {
    await postTelemetry(createApiClient(services.serverConnection), {
      appVersion,
      platform,
      ...queue,
    });
  } catch (error) {
    // The server would reject the same batch every time, so it is dropped.
    const isInvalid = error instanceof ApiError && error.status === BAD_REQUEST_STATUS;
    if (!isInvalid) throw error;
  }
  await database.write((transaction) => dequeueBatch(transaction, queue));
}

import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { databaseApi, serviceApi } from './api';
import type { AppContext } from './appContext';
import { clockSlice } from './clockSlice';
import { orderDraftSlice } from './orderDraftSlice';
import { createTelemetryMiddleware } from './telemetry';

const rootReducer = combineSlices(databaseApi, serviceApi, clockSlice, orderDraftSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(context: AppContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { clock: { now: context.services.clock.getTime() } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, serviceApi.middleware, createTelemetryMiddleware(context)),
  });
}

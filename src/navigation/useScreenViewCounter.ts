import { useRef } from 'react';

import type { TelemetryEvent } from '../api/telemetry/telemetry.types';
import { useAppDispatch } from '../store/hooks';
import { recordEvent } from '../store/telemetry';
import { navigationRef } from './stack';
import type { RootStackParamList, TabParamList } from './types';

const EVENTS_BY_ROUTE: Record<string, TelemetryEvent> = {
  Today: 'today_viewed',
  Calendar: 'calendar_viewed',
  Shopping: 'shopping_list_viewed',
  Customers: 'customers_viewed',
  Stats: 'stats_viewed',
  OrderWizard: 'order_form_viewed',
  OrderDetail: 'order_viewed',
  Invoice: 'invoice_viewed',
  Plans: 'plans_viewed',
} satisfies Partial<Record<keyof RootStackParamList | keyof TabParamList, TelemetryEvent>>;

/** Returns the listener for `NavigationContainer`'s `onReady` and `onStateChange`. */
export function useScreenViewCounter(): () => void {
  const dispatch = useAppDispatch();
  const lastRouteKeyRef = useRef<string>(undefined);
  return () => {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === lastRouteKeyRef.current) return;
    lastRouteKeyRef.current = route.key;
    const event = EVENTS_BY_ROUTE[route.name];
    if (event) void dispatch(recordEvent(event));
  };
}

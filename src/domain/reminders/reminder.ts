import { MINUTE_MS } from '../dates';
import type { DeviceSetting } from '../deviceSetting';
import type { Fulfilment } from '../order';
import type { ProgressStatus } from '../status';

export const REMINDER_TYPES = ['before_delivery', 'late', 'unpaid'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

export const LATE_DELAY_MS = 15 * MINUTE_MS;
export const UNPAID_REMINDER_HOUR = 9;

export const LEAD_MINUTE_OPTIONS = [15, 30, 60, 2 * 60, 3 * 60, 24 * 60];

export const MUTED_REMINDERS_SETTING: DeviceSetting<ReminderType[]> = {
  key: 'mutedReminders',
  defaultValue: [],
};

export const HAS_ASKED_FOR_NOTIFICATIONS_SETTING: DeviceSetting<boolean> = {
  key: 'hasAskedForNotifications',
  defaultValue: false,
};

/** True while the last reconciliation left a reminder unscheduled. */
export const HAS_REMINDER_FAILURE_SETTING: DeviceSetting<boolean> = {
  key: 'hasReminderFailure',
  defaultValue: false,
};

/** What reminders and widgets show of an order. */
export interface ReminderOrder {
  id: string;
  number: number;
  numberSuffix: string;
  status: ProgressStatus;
  fulfilment: Fulfilment;
  dueAt: number;
  customerName: string;
  recipientName: string | null;
  address: string | null;
  description: string;
  dueAmount: number;
}

export interface DeliveredOrder extends ReminderOrder {
  deliveredAt: number;
}

/** The open orders from a recent time onwards, read with a row limit. */
export interface OpenOrders {
  /** In due order. */
  orders: ReminderOrder[];
  /** The number of open orders that were due before the read began. */
  earlierCount: number;
  /** Orders due from this time on may be missing. Infinity when the row limit was not reached. */
  completeUntil: number;
}

export interface OrderReminder {
  type: ReminderType;
  fireAt: number;
  /** Several when reminders were merged, earliest first. */
  orders: [ReminderOrder, ...ReminderOrder[]];
}

/** Asks the owner to open the app, so that the reminders that did not fit get scheduled. */
interface RefillReminder {
  type: 'refill';
  fireAt: number;
}

export type Reminder = OrderReminder | RefillReminder;

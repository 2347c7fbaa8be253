import { countDaysBetween } from '../../domain/dates';
import type { NavigationTarget, ScheduledNotification } from '../../domain/notification';
import { formatOrderNumber } from '../../domain/order';
import { REMINDER_ID_PREFIX } from '../../domain/reminders/diffSchedule';
import type { OrderReminder, Reminder, ReminderOrder } from '../../domain/reminders/reminder';
import { joinDetails, type TextContext } from './textContext';

const MAX_LISTED_NUMBERS = 6;

type ReminderText = Pick<ScheduledNotification, 'title' | 'body'>;

export function renderReminder(reminder: Reminder, context: TextContext): ScheduledNotification {
  const { t } = context;
  if (reminder.type === 'refill') {
    return {
      id: `${REMINDER_ID_PREFIX}refill`,
      fireAt: reminder.fireAt,
      channel: 'orders',
      title: t('reminders.notification.refillTitle'),
      body: t('reminders.notification.refillBody'),
      target: { type: 'home' },
    };
  }
  const renderText = reminder.orders.length === 1 ? renderSingleText : renderMergedText;
  return {
    // An order has one reminder of each type, so the first order identifies a merged one too.
    id: `${REMINDER_ID_PREFIX}${reminder.type}:${reminder.orders[0].id}`,
    fireAt: reminder.fireAt,
    channel: reminder.type === 'unpaid' ? 'payments' : 'orders',
    ...renderText(reminder, context),
    target: getTarget(reminder),
  };
}

function getTarget({ type, orders }: OrderReminder): NavigationTarget {
  if (orders.length === 1) return { type: 'order', orderId: orders[0].id };
  return { type: type === 'unpaid' ? 'debts' : 'home' };
}

function renderSingleText(reminder: OrderReminder, context: TextContext): ReminderText {
  const { t, formatters, isPrivate } = context;
  const [order] = reminder.orders;
  const number = formatOrderNumber(order);

  function renderBody(details: (string | null)[]): string {
    return isPrivate ? t('reminders.notification.privateBody') : joinDetails(details);
  }

  switch (reminder.type) {
    case 'before_delivery': {
      const time = formatDueTime(order.dueAt, reminder.fireAt, context);
      const address = order.fulfilment === 'delivery' ? order.address : null;
      return {
        title: t(`reminders.notification.${order.fulfilment}`, { number, time }),
        body: renderBody([order.customerName, order.description, address]),
      };
    }
    case 'late': {
      const time = formatters.formatTime(order.dueAt);
      return {
        title: t('reminders.notification.late', { number }),
        body: renderBody([order.customerName, t('reminders.notification.wasDue', { time })]),
      };
    }
    case 'unpaid':
      return {
        title: t('reminders.notification.unpaid', { number }),
        body: renderBody([order.customerName, formatAmountDue([order], context)]),
      };
  }
}

function renderMergedText(reminder: OrderReminder, context: TextContext): ReminderText {
  const { t, isPrivate } = context;
  const { orders } = reminder;
  const count = orders.length;
  const body = formatOrderNumbers(orders, context);

  switch (reminder.type) {
    case 'before_delivery':
      return { title: formatDueRange(reminder, context), body };
    case 'late':
      return { title: t('reminders.notification.lateMany', { count }), body };
    case 'unpaid':
      return {
        title: t('reminders.notification.unpaidMany', { count }),
        body: isPrivate ? body : joinDetails([formatAmountDue(orders, context), body]),
      };
  }
}

function formatDueRange({ orders, fireAt }: OrderReminder, context: TextContext): string {
  const { t, formatters } = context;
  const count = orders.length;
  const firstDueAt = orders[0].dueAt;
  const lastDueAt = orders[count - 1]?.dueAt ?? firstDueAt;
  const endTime = formatDueTime(lastDueAt, fireAt, context);
  if (firstDueAt === lastDueAt) return t('reminders.notification.dueAt', { count, time: endTime });
  const time = formatters.formatTime(firstDueAt);
  return t('reminders.notification.dueBetween', { count, time, endTime });
}

/** The text is read at `fireAt`, so "tomorrow" counts from then. */
function formatDueTime(dueAt: number, fireAt: number, { t, formatters }: TextContext): string {
  const time = formatters.formatTime(dueAt);
  const dayOffset = countDaysBetween(fireAt, dueAt);
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return t('reminders.notification.timeTomorrow', { time });
  return `${time}, ${formatters.formatDay(dueAt)}`;
}

function formatAmountDue(orders: readonly ReminderOrder[], { t, formatters }: TextContext): string {
  const dueAmount = orders.reduce((sum, order) => sum + order.dueAmount, 0);
  return t('reminders.notification.amountDue', { amount: formatters.formatMoney(dueAmount) });
}

function formatOrderNumbers(orders: readonly ReminderOrder[], { t }: TextContext): string {
  const numbers = orders
    .slice(0, MAX_LISTED_NUMBERS)
    .map((order) => `#${formatOrderNumber(order)}`)
    .join(', ');
  const count = orders.length - MAX_LISTED_NUMBERS;
  return count > 0 ? t('reminders.notification.moreOrders', { numbers, count }) : numbers;
}

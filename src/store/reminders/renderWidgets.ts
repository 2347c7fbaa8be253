import { formatOrderNumber } from '../../domain/order';
import type { WidgetEntry } from '../../domain/reminders/computeWidgetTimeline';
import type { ReminderOrder } from '../../domain/reminders/reminder';
import { createOrderLink, HOME_LINK } from '../../domain/reminders/widgetLink';
import { getLocalDayNumber } from '../../domain/utcOffsets';
import type { DeliveryContent, WidgetContent } from '../../services/widgetPublisher';
import { joinDetails, type TextContext } from './textContext';

type NextOrderContent = Pick<WidgetContent, Extract<keyof WidgetContent, `next${string}`>>;

export function renderWidgetContent(entry: WidgetEntry, context: TextContext): WidgetContent {
  const { t } = context;
  const title = t('common.today');
  if (!entry.summary) {
    const message = t('reminders.widget.outdated');
    return { title, count: '', countLabel: message, lateLabel: '', ...renderNoOrder(message) };
  }
  const { todayCount, lateCount, nextOrder } = entry.summary;
  return {
    title,
    count: todayCount > 0 ? String(todayCount) : '',
    countLabel:
      todayCount > 0
        ? t('reminders.widget.count', { count: todayCount })
        : t('reminders.widget.nothingToday'),
    lateLabel: lateCount > 0 ? t('reminders.widget.late', { count: lateCount }) : '',
    ...(nextOrder
      ? renderNextOrder(nextOrder, entry.startsAt, context)
      : renderNoOrder(t('reminders.widget.nothingNext'))),
  };
}

export function renderDelivery(order: ReminderOrder, context: TextContext): DeliveryContent {
  const { t, formatters, isPrivate } = context;
  const number = formatOrderNumber(order);
  return {
    orderId: order.id,
    number: `#${number}`,
    statusLabel: formatters.formatStatus(order.status, order.fulfilment),
    dueTime: formatters.formatTime(order.dueAt),
    recipient: isPrivate
      ? t('reminders.widget.order', { number })
      : (order.recipientName ?? order.customerName),
    address: isPrivate ? '' : (order.address ?? ''),
  };
}

function renderNextOrder(
  order: ReminderOrder,
  shownAt: number,
  { t, formatters, isPrivate }: TextContext,
): NextOrderContent {
  const number = formatOrderNumber(order);
  const time = formatters.formatTime(order.dueAt);
  const isDueToday = getLocalDayNumber(order.dueAt) === getLocalDayNumber(shownAt);
  return {
    nextTime: isDueToday
      ? t('reminders.widget.next', { time })
      : `${formatters.formatRelativeDay(order.dueAt, shownAt)} ${time}`,
    nextOrder: isPrivate
      ? t('reminders.widget.order', { number })
      : joinDetails([`#${number}`, order.customerName]),
    nextAddress: isPrivate || order.fulfilment === 'pickup' ? '' : (order.address ?? ''),
    nextStatus: order.status,
    nextStatusLabel: formatters.formatStatus(order.status, order.fulfilment),
    nextLink: createOrderLink(order.id),
  };
}

function renderNoOrder(message: string): NextOrderContent {
  return {
    nextTime: '',
    nextOrder: message,
    nextAddress: '',
    nextStatus: 'new',
    nextStatusLabel: '',
    nextLink: HOME_LINK,
  };
}

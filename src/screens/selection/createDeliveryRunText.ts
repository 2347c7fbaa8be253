import type { TFunction } from 'i18next';

import { groupByDueDay } from '../../domain/calendar';
import type { DeliveryStop } from '../../domain/deliveryRun';
import { formatPhone } from '../../domain/phone';
import type { Formatters } from '../../i18n/formatters';

export function createDeliveryRunText(
  stops: readonly DeliveryStop[],
  shopName: string,
  t: TFunction,
  { formatDay, formatMoney, formatTime }: Formatters,
): string {
  function describeStop(stop: DeliveryStop, index: number): string {
    const phone = stop.recipientPhone && formatPhone(stop.recipientPhone);
    const lines = [
      `${index + 1}. ${formatTime(stop.dueAt)} · #${stop.displayNumber} · ${stop.description}`,
      [stop.recipientName, phone].filter(Boolean).join(' · '),
      stop.address ?? t('orderDetail.noAddress'),
      stop.amountToCollect > 0
        ? t('peakDay.run.collect', { amount: formatMoney(stop.amountToCollect) })
        : t('peakDay.run.collectNothing'),
    ];
    return lines.filter(Boolean).join('\n');
  }

  const paragraphs = groupByDueDay(stops).flatMap(({ dayStart, rows }) => [
    t('peakDay.run.heading', { shop: shopName, day: formatDay(dayStart) }),
    ...rows.map(describeStop),
  ]);
  const totalAmount = stops.reduce((sum, stop) => sum + stop.amountToCollect, 0);
  if (totalAmount > 0)
    paragraphs.push(t('peakDay.run.total', { amount: formatMoney(totalAmount) }));
  return paragraphs.join('\n\n');
}

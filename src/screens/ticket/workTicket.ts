import type { TFunction } from 'i18next';

import { formatFlowerName } from '../../domain/flowers';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import type { Formatters } from '../../i18n/formatters';

/** The texts of the ticket for the work table, on screen and on paper. It holds no price. */
export interface WorkTicket {
  title: string;
  reference: string;
  details: { label: string; value: string }[];
  lines: { heading: string; flowers: string[] }[];
  samplePhotoId: string | null;
}

export function createWorkTicket(
  { order, customer, photos }: OrderDetail,
  t: TFunction,
  formatters: Formatters,
): WorkTicket {
  const details = [
    { label: t(`common.${order.fulfilment}`), value: formatters.formatDateTime(order.dueAt) },
    { label: t('orderDetail.field.customerName'), value: customer?.name },
    { label: t('orderDetail.field.recipientName'), value: order.recipientName },
    { label: t('orderDetail.field.address'), value: order.address },
    { label: t('orderDetail.field.cardMessage'), value: order.cardMessage },
    { label: t('orderDetail.field.note'), value: order.note },
  ];
  return {
    title: t('peakDay.ticket.ticket'),
    reference: `#${formatOrderNumber(order)}`,
    details: details.flatMap(({ label, value }) => (value ? { label, value } : [])),
    lines: order.pricing.lines.map((line) => ({
      heading: `${line.qty} × ${line.description}`,
      flowers: line.flowers.map(
        (flower) => `${flower.stems} ${formatFlowerName(flower.name, formatters.language)}`,
      ),
    })),
    samplePhotoId: photos.filter((photo) => photo.kind === 'sample').at(-1)?.id ?? null,
  };
}

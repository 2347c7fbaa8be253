import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { isLate, isOpenStatus } from '../domain/status';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../store/hooks';
import { StatusPill } from './StatusPill';
import { StatusStepper } from './StatusStepper';

interface OrderProgressProps {
  order: Pick<OrderSummary, 'status' | 'fulfilment' | 'dueAt'>;
  /** When the order was delivered or cancelled, if known. */
  closedAt: number | null;
  onAdvance?: () => void;
  onStepBack?: () => void;
}

/** The due time, status and stepper at the top of an order or a job. */
export function OrderProgress({
  order,
  closedAt,
  onAdvance,
  onStepBack,
}: OrderProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatTime } = useFormatters();
  const now = useNow();
  const { status, fulfilment, dueAt } = order;
  const isOrderLate = isLate(order, now);

  function describeTiming(): string {
    const duration = formatDuration(Math.abs(dueAt - now));
    if (isOrderLate) return t('common.late', { duration });
    if (isOpenStatus(status)) {
      return t(fulfilment === 'pickup' ? 'orderDetail.pickupIn' : 'orderDetail.deliveryIn', {
        duration,
      });
    }
    if (closedAt === null) return t(`common.${fulfilment}`);
    return t(status === 'cancelled' ? 'orderDetail.cancelledAt' : 'orderDetail.deliveredAt', {
      day: formatRelativeDay(closedAt, now),
      time: formatTime(closedAt),
    });
  }

  return (
    <>
      <View>
        <View className="flex-row items-center gap-2">
          <Text maxFontSizeMultiplier={1.4} className="flex-1 text-lg font-bold text-ink">
            {formatRelativeDay(dueAt, now)} · {formatTime(dueAt)}
          </Text>
          <StatusPill status={status} fulfilment={fulfilment} />
        </View>
        <Text
          maxFontSizeMultiplier={1.4}
          className={`text-sm ${isOrderLate ? 'font-semibold text-danger' : 'text-muted'}`}
        >
          {describeTiming()}
        </Text>
      </View>
      {status !== 'cancelled' && (
        <StatusStepper
          status={status}
          fulfilment={fulfilment}
          onAdvance={onAdvance}
          onStepBack={onStepBack}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { getNextStatus } from '../domain/status';
import { useFormatters } from '../hooks/useFormatters';
import { Icon } from './Icon';

interface AdvanceButtonProps {
  order: Pick<OrderSummary, 'displayNumber' | 'status' | 'fulfilment'>;
  /** Shows a lock and ignores taps. */
  isLocked?: boolean;
  onPress: () => void;
}

/** The arrow on a card. It renders nothing when the order has no next status. */
export function AdvanceButton({ order, isLocked = false, onPress }: AdvanceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatStatus } = useFormatters();
  const nextStatus = getNextStatus(order.status);
  if (!nextStatus) return null;

  const status = formatStatus(nextStatus, order.fulfilment);
  const nextIcon = nextStatus === 'delivered' ? 'checkmark' : 'arrow-forward';
  return (
    <Pressable
      role="button"
      aria-label={t('status.advanceOrder', { number: order.displayNumber, status })}
      disabled={isLocked}
      onPress={() => onPress()}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={`h-9 w-14 items-center justify-center rounded-full ${isLocked ? 'bg-fill' : 'bg-ink'}`}
      >
        <Icon
          name={isLocked ? 'lock-closed' : nextIcon}
          size={18}
          color={isLocked ? 'muted' : 'surface'}
        />
      </View>
    </Pressable>
  );
}

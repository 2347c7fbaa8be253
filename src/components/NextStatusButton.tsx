import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../domain/order';
import { Button } from './Button';

interface NextStatusButtonProps extends Pick<OrderSummary, 'status' | 'fulfilment'> {
  isDisabled?: boolean;
  onPress: () => void;
}

/** The main action of an open order. It renders nothing for a delivered or cancelled one. */
export function NextStatusButton({
  status,
  fulfilment,
  ...buttonProps
}: NextStatusButtonProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'delivered' || status === 'cancelled') return null;
  const hasPickupLabel =
    fulfilment === 'pickup' && (status === 'awaiting_approval' || status === 'delivering');
  const label = hasPickupLabel
    ? t(`status.advancePickup.${status}`)
    : t(`status.advance.${status}`);
  return <Button label={label} variant="dark" className="flex-1" {...buttonProps} />;
}

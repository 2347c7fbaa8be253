import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pricing } from '../domain/order';
import { AmountRow } from './AmountRow';

/** The lines, delivery fee and adjustment, which add up to the order's total. */
export function PricingRows({ pricing }: { pricing: Pricing }): ReactNode {
  const { t } = useTranslation();
  const { lines, deliveryFee, adjustmentAmount } = pricing;
  return (
    <>
      {lines.map((line, index) => (
        <AmountRow
          key={index}
          label={`${line.qty} × ${line.description}`}
          amount={line.qty * line.unitPrice}
        />
      ))}
      {deliveryFee !== 0 && <AmountRow label={t('payments.deliveryFee')} amount={deliveryFee} />}
      {adjustmentAmount !== 0 && (
        <AmountRow
          label={t(adjustmentAmount < 0 ? 'payments.discount' : 'payments.extra')}
          amount={adjustmentAmount}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../theme/colors';
import { AmountRow } from './AmountRow';

/** The closing row of an order's figures. A negative `dueAmount` reads as overpaid. */
export function BalanceRow({
  dueAmount,
  dueColor = 'due',
}: {
  dueAmount: number;
  dueColor?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  if (dueAmount < 0) {
    return (
      <AmountRow label={t('payments.overpaid')} amount={-dueAmount} color="approval" isEmphasized />
    );
  }
  return (
    <AmountRow
      label={t('payments.due')}
      amount={dueAmount}
      color={dueAmount === 0 ? 'paid' : dueColor}
      isEmphasized
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/payment';

interface PaymentMethodControlProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodControl(props: PaymentMethodControlProps): ReactNode {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.method.${value}`) }));
  return <SegmentedControl options={options} isProportional {...props} />;
}

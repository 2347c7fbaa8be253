import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { PricingRows } from '../../components/PricingRows';
import { Section } from '../../components/Section';
import type { OrderDetail } from '../../domain/orderDetail';

export function PaymentSection({ detail }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('payments.section')}>
      <Card className="gap-2">
        <PricingRows pricing={detail.order.pricing} />
        <AmountRow label={t('payments.due')} amount={detail.dueAmount} color="due" isEmphasized />
      </Card>
    </Section>
  );
}

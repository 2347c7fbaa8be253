import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createInvoice } from '../../domain/invoice';
import { useShop } from '../../hooks/useShop';
import type { ScreenProps } from '../../navigation/types';
import { useLogInvoicesSentMutation } from '../../store/payments';
import { OrderBoundary } from '../orderDetail/OrderBoundary';
import { InvoiceView } from './InvoiceView';

export function InvoiceScreen({ navigation, route }: ScreenProps<'Invoice'>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [logInvoicesSent] = useLogInvoicesSentMutation();
  const { orderId } = route.params;
  return (
    <OrderBoundary orderId={orderId} title={t('invoice.title')}>
      {(detail) => (
        <InvoiceView
          invoice={createInvoice(shop, detail)}
          onShared={() => logInvoicesSent([orderId]).unwrap()}
          onOpenBankDetails={() => navigation.navigate('BankDetails')}
        />
      )}
    </OrderBoundary>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useGetStatementQuery, useSettleDebtsMutation } from '../../store/payments';
import { PaymentSheet, type PaymentSheetRequest } from '../payments/PaymentSheet';
import { StatementView } from './StatementView';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const statementQuery = useGetStatementQuery(customerId);
  const [settleDebts] = useSettleDebtsMutation();
  const [sheetRequest, setSheetRequest] = useState<PaymentSheetRequest | null>(null);
  const statement = statementQuery.isError ? null : statementQuery.data;

  function openPaymentSheet(outstandingAmount: number): void {
    setSheetRequest({
      kind: 'payment',
      expectedAmount: outstandingAmount,
      defaultMethod: 'transfer',
      hint: t('invoice.statement.settleHint'),
      saveEntry: (entry) => settleDebts({ ...entry, customerId }).unwrap(),
    });
  }

  return (
    <>
      {statement && statement.orderCount > 0 ? (
        <StatementView
          statement={statement}
          onRecordPayment={() => openPaymentSheet(statement.customer.outstandingAmount)}
        />
      ) : (
        <Screen layout="fill" header={<StackHeader title={t('invoice.statement.title')} />}>
          <QueryBoundary query={statementQuery}>
            {() => (
              <EmptyState
                icon="checkmark-done"
                tone="paid"
                title={t('invoice.statement.settledTitle')}
                message={t('invoice.statement.settledMessage')}
              />
            )}
          </QueryBoundary>
        </Screen>
      )}
      {sheetRequest && <PaymentSheet {...sheetRequest} onHidden={() => setSheetRequest(null)} />}
    </>
  );
}

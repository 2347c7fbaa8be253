import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../components/AmountRow';
import { BalanceRow } from '../../components/BalanceRow';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Statement } from '../../domain/debts';
import { createTransferNote, createTransferRequest } from '../../domain/transferRequest';
import { useFormatters } from '../../hooks/useFormatters';
import { useShop } from '../../hooks/useShop';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useTodayStart } from '../../store/hooks';
import { useLogInvoicesSentMutation } from '../../store/payments';
import { PaperCard, PaperTextRow } from '../invoice/PaperCard';
import { QrErrorBanner } from '../invoice/QrErrorBanner';
import { TransferQrBlock } from '../invoice/TransferQrBlock';
import { useImageSharing } from '../invoice/useImageSharing';
import { createReminderText } from './createReminderText';

interface StatementViewProps {
  statement: Statement;
  onRecordPayment: () => void;
}

export function StatementView({ statement, onRecordPayment }: StatementViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSharer } = useServices();
  const formatters = useFormatters();
  const toast = useToast();
  const shop = useShop();
  const todayStart = useTodayStart();
  const [logInvoicesSent] = useLogInvoicesSentMutation();

  const { customer, orders, orderCount } = statement;
  const title = t('invoice.statement.title');
  const note = createTransferNote(orders.map((order) => order.displayNumber));
  const request = createTransferRequest(shop, customer.outstandingAmount, note);
  const listedAmount = orders.reduce((sum, order) => sum + order.dueAmount, 0);
  const { viewRef, isSharing, shareImage } = useImageSharing(title, () =>
    logInvoicesSent(orders.map((order) => order.id)).unwrap(),
  );

  function shareReminder(): void {
    const text = createReminderText(statement, shop, note, t, formatters);
    void toast.runOrShowError(() => fileSharer.shareText(text), t('common.shareFailed'));
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          actions={
            <IconButton
              icon="person-circle-outline"
              label={customer.name}
              onPress={() =>
                navigation.navigate('CustomerDetail', { customerId: customer.id }, { pop: true })
              }
            />
          }
        />
      }
      footer={
        <>
          <Button
            label={t('payments.record')}
            variant="secondary"
            className="shrink grow"
            onPress={onRecordPayment}
          />
          <Button
            label={t('invoice.statement.share')}
            className="shrink grow"
            isBusy={isSharing}
            onPress={shareImage}
          />
        </>
      }
    >
      <Button
        label={t('invoice.statement.remind')}
        icon="chatbubble-ellipses-outline"
        variant="tinted"
        size="medium"
        onPress={shareReminder}
      />
      {'errorCode' in request && (
        <QrErrorBanner
          errorCode={request.errorCode}
          onOpenBankDetails={() => navigation.navigate('BankDetails')}
        />
      )}
      <PaperCard ref={viewRef} shop={shop} title={title}>
        <PaperTextRow label={t('invoice.customer')} value={customer.name} />
        <PaperTextRow
          label={t('invoice.statement.date')}
          value={formatters.formatDate(todayStart)}
        />
        <Divider />
        {orders.map((order) => (
          <AmountRow
            key={order.id}
            label={`#${order.displayNumber} · ${formatters.formatDate(order.dueAt)}`}
            detail={order.description}
            amount={order.dueAmount}
          />
        ))}
        {orderCount > orders.length && (
          <AmountRow
            label={t('invoice.statement.moreOrders', { count: orderCount - orders.length })}
            amount={customer.outstandingAmount - listedAmount}
          />
        )}
        <Divider />
        <BalanceRow dueAmount={customer.outstandingAmount} dueColor="accent" />
        {'qr' in request && (
          <TransferQrBlock
            qr={request.qr}
            caption={t('invoice.scanToPay', { amount: formatters.formatMoney(request.qr.amount) })}
          />
        )}
      </PaperCard>
    </Screen>
  );
}

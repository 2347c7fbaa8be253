import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { BalanceRow } from '../../components/BalanceRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { PricingRows } from '../../components/PricingRows';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import {
  computeInvoiceDue,
  computeUnpaidDeposit,
  createInvoiceTransfer,
  getInitialInvoiceMode,
  type Invoice,
  type InvoiceMode,
} from '../../domain/invoice';
import { computeTotal } from '../../domain/order';
import { useFormatters } from '../../hooks/useFormatters';
import { PaperCard, PaperTextRow } from './PaperCard';
import { QrErrorBanner } from './QrErrorBanner';
import { TransferQrBlock } from './TransferQrBlock';
import { useImageSharing } from './useImageSharing';

const MODES: InvoiceMode[] = ['deposit', 'remaining'];

interface InvoiceViewProps {
  invoice: Invoice;
  onShared: () => Promise<unknown>;
  onOpenBankDetails?: () => void;
}

/** The invoice screen of the owner and of staff. */
export function InvoiceView({ invoice, onShared, onOpenBankDetails }: InvoiceViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const [mode, setMode] = useState(getInitialInvoiceMode(invoice));
  const reference = `#${invoice.displayNumber}`;
  const { viewRef, isSharing, shareImage } = useImageSharing(
    `${t('invoice.title')} ${reference}`,
    onShared,
  );

  const request = createInvoiceTransfer(invoice, mode);
  const isDepositReceived =
    mode === 'deposit' && 'qr' in request && computeUnpaidDeposit(invoice) === 0;

  return (
    <Screen
      header={
        <StackHeader title={t('invoice.title')}>
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`invoice.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </StackHeader>
      }
      footer={
        <Button
          label={t('invoice.share')}
          icon="share-outline"
          className="flex-1"
          isBusy={isSharing}
          onPress={shareImage}
        />
      }
    >
      {'errorCode' in request && (
        <QrErrorBanner errorCode={request.errorCode} onOpenBankDetails={onOpenBankDetails} />
      )}
      {isDepositReceived && (
        <Banner icon="checkmark-circle-outline" message={t('invoice.depositReceived')} />
      )}
      <PaperCard ref={viewRef} shop={invoice.shop} title={t('invoice.title')} reference={reference}>
        <PaperTextRow label={t('invoice.customer')} value={invoice.customerName} />
        <PaperTextRow
          label={t(`common.${invoice.fulfilment}`)}
          value={formatDateTime(invoice.dueAt)}
        />
        <Divider />
        <PricingRows pricing={invoice.pricing} />
        <Divider />
        <AmountRow label={t('payments.total')} amount={computeTotal(invoice.pricing)} />
        <AmountRow label={t('invoice.paid')} amount={invoice.paidAmount} color="paid" />
        <Divider />
        <BalanceRow dueAmount={computeInvoiceDue(invoice)} dueColor="accent" />
        {'qr' in request ? (
          <TransferQrBlock
            qr={request.qr}
            caption={t(mode === 'deposit' ? 'invoice.scanToPayDeposit' : 'invoice.scanToPay', {
              amount: formatMoney(request.qr.amount),
            })}
          />
        ) : (
          <Text className="pt-2 text-center text-sm text-muted">{t('invoice.thanks')}</Text>
        )}
      </PaperCard>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { BalanceRow } from '../../components/BalanceRow';
import { Card } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import { MoneyField } from '../../components/MoneyField';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDraftAmount } from '../../domain/orderDraft/draft';
import { canEditDepositPayment, computeOtherPaidAmount } from '../../domain/orderDraft/fromOrder';
import { isCollectionOn } from '../../domain/orderDraft/recipient';
import {
  computeDraftDueAmount,
  computeDraftTotals,
  listDepositShares,
} from '../../domain/orderDraft/totals';
import { useInputContext } from '../../hooks/useInputContext';
import { PaymentMethodControl } from '../payments/PaymentMethodControl';
import { DraftField } from './DraftField';
import { useDraftForm, useMoneyFormat } from './DraftFormContext';

export function DepositCard(): ReactNode {
  const { t } = useTranslation();
  const { draft, setFields, editedOrder } = useDraftForm();
  const { currency, region } = useInputContext();
  const { total, depositAmount } = computeDraftTotals(draft, currency);
  const otherPaidAmount = editedOrder ? computeOtherPaidAmount(editedOrder) : 0;
  const dueAmount = computeDraftDueAmount(draft, currency, otherPaidAmount);
  const hasReceivedSwitch =
    depositAmount > 0 && (!editedOrder || canEditDepositPayment(editedOrder));
  const isCollected = isCollectionOn(draft, region);

  return (
    <Card isPadded={false}>
      <View className="gap-3 p-4">
        <DraftField
          path="deposit"
          component={MoneyField}
          label={t('payments.kind.deposit')}
          value={draft.deposit}
          onChangeText={(deposit) => setFields({ deposit })}
        />
        {total > 0 && <DepositChips total={total} depositAmount={depositAmount} />}
      </View>
      {hasReceivedSwitch && (
        <SwitchRow
          title={t('wizard.depositReceived')}
          subtitle={t(
            draft.isDepositReceived ? 'wizard.depositReceivedOn' : 'wizard.depositReceivedOff',
          )}
          isOn={draft.isDepositReceived}
          onChange={(isDepositReceived) => setFields({ isDepositReceived })}
        />
      )}
      {hasReceivedSwitch && draft.isDepositReceived && (
        <View className="px-4 pb-4">
          <PaymentMethodControl
            value={draft.paymentMethod}
            onChange={(paymentMethod) => setFields({ paymentMethod })}
          />
        </View>
      )}
      <View className="gap-2 border-t border-fill px-4 py-3">
        {otherPaidAmount !== 0 && (
          <AmountRow label={t('wizard.otherPayments')} amount={-otherPaidAmount} color="paid" />
        )}
        <BalanceRow dueAmount={dueAmount} />
      </View>
      {dueAmount > 0 && (
        <SwitchRow
          title={t(
            draft.fulfilment === 'pickup' ? 'wizard.collectAtPickup' : 'payments.collectOnDelivery',
          )}
          subtitle={t(isCollected ? 'wizard.collectOn' : 'wizard.collectOff')}
          isOn={isCollected}
          onChange={(isCollectedOnDelivery) => setFields({ isCollectedOnDelivery })}
        />
      )}
    </Card>
  );
}

function DepositChips({
  total,
  depositAmount,
}: {
  total: number;
  depositAmount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useDraftForm();
  const format = useMoneyFormat();
  return (
    <ChipScroller>
      {listDepositShares(total, format.currency).map(({ percent, amount }) => (
        <Chip
          key={percent}
          label={amount === total ? t('wizard.fullAmount') : `${percent}%`}
          isSelected={amount === depositAmount}
          onPress={() =>
            setFields({ deposit: formatDraftAmount(amount === depositAmount ? 0 : amount, format) })
          }
        />
      ))}
    </ChipScroller>
  );
}

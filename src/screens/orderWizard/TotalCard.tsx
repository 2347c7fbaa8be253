import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { MoneyField } from '../../components/MoneyField';
import { TextButton } from '../../components/TextButton';
import { formatMoneyInput } from '../../domain/money';
import { computeLinesTotal } from '../../domain/order';
import { formatDraftAmount } from '../../domain/orderDraft/draft';
import { computeDraftTotals, recalculateTotal } from '../../domain/orderDraft/totals';
import { DraftField } from './DraftField';
import { useDraftForm, useMoneyFormat } from './DraftFormContext';
import { DraftSummary } from './DraftSummary';

/** From this many minor units on, the total needs a row of its own. */
const LONG_TOTAL = 10_000_000;

export function TotalCard(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, setFields } = useDraftForm();
  const format = useMoneyFormat();
  const { pricing, total, subtotal } = computeDraftTotals(draft, format.currency);
  const { adjustmentAmount } = pricing;
  return (
    <Card className="gap-3">
      <DraftSummary draft={draft} />
      <View className="border-t border-fill pt-3">
        <AmountRow label={t('wizard.productsTotal')} amount={computeLinesTotal(pricing.lines)} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {draft.fulfilment === 'delivery' && (
          <DraftField
            path="deliveryFee"
            component={MoneyField}
            label={t('payments.deliveryFee')}
            className="min-w-36 flex-[4]"
            value={draft.deliveryFee}
            onChangeText={(deliveryFee) => setFields({ deliveryFee })}
          />
        )}
        <DraftField
          path="enteredTotal"
          component={MoneyField}
          label={t('payments.total')}
          placeholder={formatMoneyInput(total, format.currency, format.language)}
          className={total >= LONG_TOTAL ? 'w-full' : 'min-w-40 flex-[5]'}
          value={draft.enteredTotal ?? formatDraftAmount(total, format)}
          onChangeText={(enteredTotal) => setFields({ enteredTotal })}
        />
      </View>
      {adjustmentAmount !== 0 && (
        <AmountRow
          label={t(adjustmentAmount < 0 ? 'payments.discount' : 'payments.extra')}
          amount={adjustmentAmount}
          color={adjustmentAmount < 0 ? 'paid' : 'ink'}
        />
      )}
      {(draft.enteredTotal !== null || total !== subtotal) && (
        <TextButton
          icon="refresh"
          label={t('wizard.recalculate')}
          className="-my-2.5 self-end"
          onPress={() => updateDraft(recalculateTotal)}
        />
      )}
    </Card>
  );
}

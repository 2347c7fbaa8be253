import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { isDraftEdited } from '../../domain/orderDraft/edits';
import { createEditDraft, findDepositPayment } from '../../domain/orderDraft/fromOrder';
import { createOrderInput, type OrderInput } from '../../domain/orderDraft/orderInput';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInputContext } from '../../hooks/useInputContext';
import { useGetOrderDetailQuery } from '../../store/orders';
import { useUpdateOrderMutation } from '../../store/orderWizard';
import { useMoneyFormat } from './DraftFormContext';
import { WizardForm } from './WizardForm';

export function EditOrderWizard({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetOrderDetailQuery(orderId);
  if (query.data) return <EditForm detail={query.data} />;
  return (
    <Screen layout="fill" header={<StackHeader title={t('common.edit')} backIcon="close" />}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('wizard.missingTitle')}
            message={t('wizard.missingMessage')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** Holds its draft in component state, so an unfinished new order stays as it is. */
function EditForm({ detail }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const context = useInputContext();
  const format = useMoneyFormat();
  const [updateOrder] = useUpdateOrderMutation();
  // Changes that arrive while the form is open must not count as the user's.
  const [originalDetail] = useState(detail);
  const [originalDraft] = useState(() => createEditDraft(detail, format));
  const [draft, setDraft] = useState(originalDraft);
  const leaveScreen = useDiscardGuard(isDraftEdited(originalDraft, draft));

  async function saveChanges(edited: OrderInput): Promise<void> {
    await updateOrder({
      original: createOrderInput(originalDraft, context),
      edited,
      depositPaymentId: findDepositPayment(originalDetail)?.id ?? null,
    }).unwrap();
    leaveScreen();
  }

  return (
    <WizardForm
      title={t('wizard.editTitle', { number: formatOrderNumber(detail.order) })}
      draft={draft}
      updateDraft={setDraft}
      editedOrder={originalDetail}
      onSave={saveChanges}
    />
  );
}

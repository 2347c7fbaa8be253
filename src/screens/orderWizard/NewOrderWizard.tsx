import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadDraft, type DraftOpening, type DraftOrigin } from '../../store/orderDraft';
import { orderDraftSlice } from '../../store/orderDraftSlice';
import { useMoneyFormat } from './DraftFormContext';
import { NewOrderForm } from './NewOrderForm';
import { UnfinishedDraftChoice } from './UnfinishedDraftChoice';

/** Opens the draft, and asks first when `origin` would replace an unfinished one. */
export function NewOrderWizard({ origin }: { origin: DraftOrigin }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useMoneyFormat();
  const draft = useAppSelector(orderDraftSlice.selectors.selectDraft);
  const [request, setRequest] = useState({ origin, format });
  const [opening, setOpening] = useState<DraftOpening | 'loading' | 'failed'>('loading');

  useEffect(() => {
    dispatch(loadDraft(request.origin, request.format)).then(setOpening, () =>
      setOpening('failed'),
    );
  }, [dispatch, request]);

  if (typeof opening === 'string' || !draft) {
    const query = { isError: opening === 'failed', refetch: () => setRequest({ origin, format }) };
    return (
      <Screen layout="fill" header={<StackHeader title={t('common.newOrder')} backIcon="close" />}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  if (opening.requestedDraft) {
    return (
      <UnfinishedDraftChoice
        draft={draft}
        requestedDraft={opening.requestedDraft}
        onChosen={() => setOpening({ resumedOrderId: null, requestedDraft: null })}
      />
    );
  }
  return (
    <NewOrderForm
      key={draft.orderId}
      draft={draft}
      isResumed={draft.orderId === opening.resumedOrderId}
      dayStart={origin.dayStart}
    />
  );
}

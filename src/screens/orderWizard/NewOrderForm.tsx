import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Banner } from '../../components/Banner';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { hasDraftContent, type DraftUpdate, type OrderDraft } from '../../domain/orderDraft/draft';
import type { OrderInput } from '../../domain/orderDraft/orderInput';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeDraft, discardDraft, replaceSubmittedDraft } from '../../store/orderDraft';
import { orderDraftSlice } from '../../store/orderDraftSlice';
import { useSaveDraftAsOrderMutation } from '../../store/orderWizard';
import { WizardForm } from './WizardForm';

interface NewOrderFormProps {
  draft: OrderDraft;
  isResumed: boolean;
  /** The day that the wizard was opened for. "Save and add another" keeps it. */
  dayStart?: number;
}

export function NewOrderForm({ draft, isResumed, dayStart }: NewOrderFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const { haptics } = useServices();
  const status = useAppSelector(orderDraftSlice.selectors.selectStatus);
  const [saveDraftAsOrder] = useSaveDraftAsOrderMutation();
  const [firstStep] = useState(draft.step);
  const hasContent = hasDraftContent(draft);
  const updateDraft = useCallback(
    (update: DraftUpdate) => dispatch(changeDraft(update)),
    [dispatch],
  );

  // A notification can open an order above this screen, and "Order again" there shares the draft.
  useFocusEffect(useCallback(() => dispatch(replaceSubmittedDraft()), [dispatch]));

  async function createOrder(input: OrderInput): Promise<string> {
    const displayNumber = await saveDraftAsOrder(input).unwrap();
    dispatch(orderDraftSlice.actions.setStatus('submitted'));
    haptics.playTick();
    return displayNumber;
  }

  async function saveAndShowOrder(input: OrderInput): Promise<void> {
    await createOrder(input);
    navigation.dispatch(StackActions.replace('OrderDetail', { orderId: input.orderId }));
  }

  async function saveAndAddAnother(input: OrderInput): Promise<void> {
    toast.showMessage(t('wizard.orderSaved', { number: await createOrder(input) }));
    dispatch(replaceSubmittedDraft(dayStart));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('wizard.draft.discardTitle'),
      message: t('wizard.draft.discardMessage'),
      confirmLabel: t('wizard.draft.confirmDiscard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) await toast.runOrShowError(() => dispatch(discardDraft()));
  }

  function renderBanner(): ReactNode {
    if (status === 'store_failed') {
      return (
        <Banner tone="danger" icon="alert-circle-outline" message={t('wizard.draft.storeFailed')} />
      );
    }
    if (!isResumed || !hasContent || draft.step !== firstStep) return null;
    return (
      <Banner
        tone="info"
        icon="document-text-outline"
        message={t('wizard.draft.resumed')}
        action={{ label: t('wizard.draft.startOver'), onPress: confirmDiscard }}
      />
    );
  }

  const headerActions = hasContent && (
    <>
      {status === 'stored' && (
        <Text maxFontSizeMultiplier={1.2} className="text-sm text-muted">
          {t('wizard.draft.stored')}
        </Text>
      )}
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('wizard.draft.discard')}
        onPress={confirmDiscard}
      />
    </>
  );

  return (
    <WizardForm
      title={t('common.newOrder')}
      headerActions={headerActions}
      banner={renderBanner()}
      draft={draft}
      updateDraft={updateDraft}
      editedOrder={null}
      onSave={saveAndShowOrder}
      onSaveAndAddAnother={saveAndAddAnother}
    />
  );
}

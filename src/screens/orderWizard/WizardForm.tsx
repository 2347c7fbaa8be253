import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepBar } from '../../components/StepBar';
import { TextButton } from '../../components/TextButton';
import { WIZARD_STEPS, type WizardStep } from '../../domain/orderDraft/draft';
import { CustomerStep } from './CustomerStep';
import { DeliveryStep } from './DeliveryStep';
import { DraftFormContext, type DraftForm } from './DraftFormContext';
import { PaymentStep } from './PaymentStep';
import { ProductStep } from './ProductStep';
import { useWizardFlow, type SaveOrder } from './useWizardFlow';

const STEP_COMPONENTS: Record<WizardStep, ComponentType> = {
  customer: CustomerStep,
  product: ProductStep,
  delivery: DeliveryStep,
  payment: PaymentStep,
};

interface WizardFormProps extends Pick<DraftForm, 'draft' | 'updateDraft' | 'editedOrder'> {
  title: string;
  headerActions?: ReactNode;
  /** Shown above the step's fields. */
  banner?: ReactNode;
  onSave: SaveOrder;
  onSaveAndAddAnother?: SaveOrder;
}

/** The four steps, for a new order and for an edit. An edit can be saved from any step. */
export function WizardForm({
  draft,
  updateDraft,
  editedOrder,
  title,
  headerActions,
  banner,
  onSave,
  onSaveAndAddAnother,
}: WizardFormProps): ReactNode {
  const { t } = useTranslation();
  const flow = useWizardFlow(draft, updateDraft);
  const stepIndex = WIZARD_STEPS.indexOf(draft.step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  const nextStep = WIZARD_STEPS[stepIndex + 1];
  const Step = STEP_COMPONENTS[draft.step];
  const form: DraftForm = {
    draft,
    updateDraft,
    setFields: (fields) => updateDraft((current) => ({ ...current, ...fields })),
    editedOrder,
    getError: flow.getError,
    focusRequest: flow.focusRequest,
  };

  const header = (
    <StackHeader title={title} backIcon="close" actions={headerActions}>
      <StepBar
        labels={WIZARD_STEPS.map((step) => t(`wizard.steps.${step}`))}
        currentIndex={stepIndex}
        onSelect={(index) => flow.showStep(WIZARD_STEPS[index] ?? draft.step)}
      />
    </StackHeader>
  );

  const footer = (
    <View className="flex-1">
      {!nextStep && onSaveAndAddAnother && (
        <TextButton
          icon="add-circle-outline"
          label={t('wizard.saveAndAddAnother')}
          className="-mt-2.5"
          onPress={() => flow.submitDraft(onSaveAndAddAnother)}
        />
      )}
      <View className="flex-row gap-3">
        {previousStep && !(editedOrder && nextStep) && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => flow.showStep(previousStep)}
          />
        )}
        {nextStep && (
          <Button
            variant={editedOrder ? 'secondary' : 'primary'}
            label={
              editedOrder
                ? t('wizard.next')
                : t('wizard.nextStep', { step: t(`wizard.steps.${nextStep}`) })
            }
            icon={editedOrder ? 'arrow-forward' : undefined}
            className={editedOrder ? '' : 'flex-1'}
            onPress={() => flow.advanceTo(nextStep)}
          />
        )}
        {(editedOrder || !nextStep) && (
          <Button
            label={t(editedOrder ? 'wizard.saveChanges' : 'wizard.saveOrder')}
            isBusy={flow.isSaving}
            className="flex-1"
            onPress={() => flow.submitDraft(onSave)}
          />
        )}
      </View>
    </View>
  );

  return (
    <DraftFormContext value={form}>
      {/* The key starts each step scrolled to its top. */}
      <Screen key={draft.step} header={header} footer={footer}>
        {banner}
        <Step />
      </Screen>
    </DraftFormContext>
  );
}

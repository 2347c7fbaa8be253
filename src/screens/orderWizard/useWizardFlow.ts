import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  WIZARD_STEPS,
  type DraftUpdate,
  type OrderDraft,
  type WizardStep,
} from '../../domain/orderDraft/draft';
import { removeBlankLines } from '../../domain/orderDraft/lines';
import { createOrderInput, type OrderInput } from '../../domain/orderDraft/orderInput';
import { validateDraft, type DraftError } from '../../domain/orderDraft/validation';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useInputContext } from '../../hooks/useInputContext';
import { useToast } from '../../hooks/useToast';
import type { DraftForm } from './DraftFormContext';
import { useCustomerCheck } from './useCustomerCheck';

export type SaveOrder = (input: OrderInput) => Promise<void>;

interface WizardFlow extends Pick<DraftForm, 'getError' | 'focusRequest'> {
  isSaving: boolean;
  showStep(step: WizardStep): void;
  /** Shows `nextStep` if the current step is valid. */
  advanceTo(nextStep: WizardStep): Promise<void>;
  /** Calls `saveOrder` if every step is valid, and otherwise shows the first error. */
  submitDraft(saveOrder: SaveOrder): Promise<void>;
}

/** Moves between steps and validates. A field shows its error only once it has been refused. */
export function useWizardFlow(
  draft: OrderDraft,
  updateDraft: (update: DraftUpdate) => void,
): WizardFlow {
  const { t } = useTranslation();
  const toast = useToast();
  const settleCustomer = useCustomerCheck();
  const context = { ...useInputContext(), depositExceedsTotalMessage: t('wizard.depositTooLarge') };
  const [refusedPaths, setRefusedPaths] = useState<string[]>([]);
  const [focusRequest, setFocusRequest] = useState<DraftForm['focusRequest']>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isRunningRef = useRef(false);
  const hasFailedRef = useRef(false);
  const errors = refusedPaths.length > 0 ? validateDraft(draft, context) : [];

  function showStep(step: WizardStep): void {
    setFocusRequest(null);
    updateDraft((current) => ({ ...current, step }));
  }

  const previousStep = WIZARD_STEPS[WIZARD_STEPS.indexOf(draft.step) - 1];
  useAndroidBack(previousStep ? () => showStep(previousStep) : null);

  /** Returns the tidied draft if `steps` are valid, and otherwise null. */
  async function checkSteps(steps: readonly WizardStep[]): Promise<OrderDraft | null> {
    const settledDraft = steps.includes('customer') ? await settleCustomer(draft) : draft;
    if (!settledDraft) return null;
    const checkedDraft = removeBlankLines(settledDraft);
    const stepErrors = validateDraft(checkedDraft, context).filter(({ step }) =>
      steps.includes(step),
    );
    const firstError: DraftError | undefined = stepErrors[0];
    updateDraft(() => ({ ...checkedDraft, step: firstError?.step ?? checkedDraft.step }));
    setRefusedPaths(stepErrors.map(({ path }) => path));
    setFocusRequest(firstError ? { path: firstError.path } : null);
    return firstError ? null : checkedDraft;
  }

  /** Ignores a second tap while `action` runs. */
  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    hasFailedRef.current = !(await toast.runOrShowError(action));
    isRunningRef.current = false;
    setIsSaving(false);
  }

  return {
    isSaving,
    focusRequest,
    showStep,
    getError: (path) =>
      refusedPaths.includes(path)
        ? errors.find((error) => error.path === path)?.message
        : undefined,
    advanceTo: (nextStep) =>
      runExclusively(async () => {
        if (await checkSteps([draft.step])) showStep(nextStep);
      }),
    submitDraft: (saveOrder) =>
      runExclusively(async () => {
        const validDraft = await checkSteps(WIZARD_STEPS);
        if (!validDraft) return;
        setIsSaving(true);
        await saveOrder(createOrderInput(validDraft, context));
        // An error toast stays until another toast replaces it.
        if (hasFailedRef.current) toast.showMessage(t('common.saved'));
      }),
  };
}

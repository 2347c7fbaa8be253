import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../components/DialogProvider';

/**
 * Asks before a back button or gesture leaves a form with unsaved changes.
 * Returns the function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await dialog.askConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigation.goBack();
  };
}

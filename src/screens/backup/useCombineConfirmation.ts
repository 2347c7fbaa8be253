import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';

/** Returns the function that asks whether to combine this device's shop with the named one. */
export function useCombineConfirmation(): (name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const dialog = useDialog();
  return (name) =>
    dialog.askConfirmation({
      title: t('backup.otherShop.confirmTitle', { name }),
      message: `${t('backup.otherShop.message', { name })} ${t('backup.otherShop.irreversible')}`,
      confirmLabel: t('backup.otherShop.combine'),
      isDestructive: true,
    });
}

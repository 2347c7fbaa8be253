import { useTranslation } from 'react-i18next';

import type { ImageSource } from '../../services/imagePicker';
import { useServices } from '../../services/useServices';
import { useDialog } from '../DialogProvider';

/** Returns a function that explains a denied permission and links to the system settings. */
export function useDeniedAccessDialog(): (source: ImageSource) => Promise<void> {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const dialog = useDialog();
  return async (source) => {
    const isConfirmed = await dialog.askConfirmation({
      title: t(`photos.deniedTitle.${source}`),
      message: t('photos.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('photos.notNow'),
    });
    if (isConfirmed) await linkOpener.openAppSettings();
  };
}

import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';

/** Returns a function that opens the system share sheet for a photo. */
export function useSharePhoto(): (photoId: string, title: string) => Promise<void> {
  const { t } = useTranslation();
  const { fileSharer, photoStorage } = useServices();
  const toast = useToast();
  return async (photoId, title) => {
    const uri = photoStorage.getUri(photoId, 'full');
    if (uri === null) return toast.showMessage(t('photos.missing'));
    await toast.runOrShowError(
      () => fileSharer.shareFile({ uri, mimeType: 'image/jpeg', title }),
      t('common.shareFailed'),
    );
  };
}

import { useEffect, useSyncExternalStore } from 'react';

import type { PhotoSize } from '../../services/photoStorage';
import { useServices } from '../../services/useServices';

/** Returns null while the file is missing. It then requests the photo and follows its arrival. */
export function usePhotoUri(photoId: string, size: PhotoSize): string | null {
  const { photoStorage } = useServices();
  const uri = useSyncExternalStore(photoStorage.subscribe, () =>
    photoStorage.getUri(photoId, size),
  );
  useEffect(() => {
    if (uri === null) photoStorage.requestPhoto(photoId);
  }, [photoId, photoStorage, uri]);
  return uri;
}

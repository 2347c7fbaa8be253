import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { listRecognizedFlowers } from '../../domain/flowerLabels';
import { DRAFT_OWNER_KEY, type CapturedPhoto } from '../../domain/photoCapture';
import { useToast } from '../../hooks/useToast';
import { getLanguage } from '../../i18n/createI18n';
import { useServices } from '../../services/useServices';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

interface SamplePhotoFieldProps {
  photoId: string | null;
  onChangePhoto: (photoId: string | null) => void;
  /** Called once for each new photo. `flowerNames` is empty when no flower was identified. */
  onRecognize: (flowerNames: string[]) => void;
  /** Shown beside the photo, such as chips for its flowers. */
  children?: ReactNode;
}

/** The draft's sample photo. `startPhotoMaintenance` deletes the files that it leaves unused. */
export function SamplePhotoField({
  photoId,
  onChangePhoto,
  onRecognize,
  children,
}: SamplePhotoFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { flowerRecognizer, photoStorage } = useServices();
  const toast = useToast();
  const [isViewing, setIsViewing] = useState(false);
  const addedPhotoIdRef = useRef<string | null>(null);

  async function addPhoto(photo: CapturedPhoto): Promise<void> {
    addedPhotoIdRef.current = photo.photoId;
    onChangePhoto(photo.photoId);
    const uri = photoStorage.getUri(photo.photoId, 'full');
    // A recogniser failure has the same outcome as a photo without flowers.
    const labels = uri === null ? [] : await flowerRecognizer.recognizeLabels(uri).catch(() => []);
    const flowerNames = listRecognizedFlowers(labels, getLanguage(i18n));
    if (flowerNames.length === 0) toast.showMessage(t('photos.noFlowers'));
    onRecognize(flowerNames);
  }

  /** A replacement adds the new photo first, which this must not clear. */
  async function removePhoto(removedId: string): Promise<void> {
    if ((addedPhotoIdRef.current ?? removedId) !== removedId) return;
    addedPhotoIdRef.current = null;
    onChangePhoto(null);
  }

  const owner = { ownerKey: DRAFT_OWNER_KEY, onAddPhoto: addPhoto };
  const { pickPhoto, busyKind } = usePhotoPicker(owner);
  const title = t('photos.title.sample');
  const hasChildren = photoId !== null && Boolean(children);

  return (
    <View className="flex-row items-start gap-3">
      <Pressable
        role="button"
        aria-label={photoId === null ? title : t('photos.view.sample')}
        aria-busy={busyKind !== null}
        onPress={() => (photoId === null ? pickPhoto('sample') : setIsViewing(true))}
        className={`flex-row items-center gap-3 active:opacity-70 ${hasChildren ? '' : 'flex-1'}`}
      >
        <View className="w-16">
          <PhotoTile photoId={photoId} emptyIcon="camera-outline" isBusy={busyKind !== null} />
        </View>
        {!hasChildren && (
          <View className="flex-1">
            <Text className="text-sm font-semibold text-accent">{title}</Text>
            {photoId === null && (
              <Text className="text-sm text-muted">{t('photos.sampleHint')}</Text>
            )}
          </View>
        )}
      </Pressable>
      {hasChildren && <View className="flex-1 gap-1.5">{children}</View>}
      {isViewing && (
        <PhotoViewer
          {...owner}
          photos={photoId === null ? [] : [{ id: photoId, kind: 'sample' }]}
          initialPhotoId={photoId ?? ''}
          shareTitle={title}
          onRemovePhoto={removePhoto}
          onClose={() => setIsViewing(false)}
        />
      )}
    </View>
  );
}

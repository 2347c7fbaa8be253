import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { PHOTO_KINDS, type PhotoKind } from '../../domain/photo';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer, type PhotoCollection } from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

/** The sample, finished and delivery slots. Each shows its latest photo. */
export function PhotoSlots(collection: PhotoCollection): ReactNode {
  const { t } = useTranslation();
  const { photos, editableKinds = PHOTO_KINDS } = collection;
  const { pickPhoto, busyKind } = usePhotoPicker(collection);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);

  function renderSlot(kind: PhotoKind): ReactNode {
    const slotPhotos = photos.filter((photo) => photo.kind === kind);
    const photoId = slotPhotos.at(-1)?.id ?? null;
    const isEditable = editableKinds.includes(kind);
    const emptyLabel = isEditable
      ? t(`photos.add.${kind}`)
      : `${t(`photos.title.${kind}`)}: ${t('photos.none')}`;
    return (
      <Pressable
        key={kind}
        role="button"
        aria-label={photoId === null ? emptyLabel : t(`photos.view.${kind}`)}
        aria-busy={busyKind === kind}
        disabled={photoId === null && !isEditable}
        onPress={() => (photoId === null ? pickPhoto(kind) : setViewedPhotoId(photoId))}
        className="flex-1 gap-1.5 active:opacity-70"
      >
        <PhotoTile
          photoId={photoId}
          emptyIcon={isEditable ? 'camera-outline' : 'image-outline'}
          isBusy={busyKind === kind}
        />
        <Text maxFontSizeMultiplier={1.5} className="text-center text-xs font-medium text-ink-soft">
          {t(`photos.kind.${kind}`)}
          {slotPhotos.length > 1 ? ` · ${slotPhotos.length}` : ''}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View className="flex-row gap-3">{PHOTO_KINDS.map(renderSlot)}</View>
      {viewedPhotoId !== null && (
        <PhotoViewer
          {...collection}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}

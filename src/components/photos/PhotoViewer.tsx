import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PHOTO_KINDS, type Photo, type PhotoKind } from '../../domain/photo';
import { useToast } from '../../hooks/useToast';
import { DialogProvider, useDialog } from '../DialogProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LockCover } from '../LockCover';
import { ToastProvider } from '../ToastProvider';
import { PhotoImage } from './PhotoImage';
import { usePhotoPicker, type PhotoOwner } from './usePhotoPicker';
import { useSharePhoto } from './useSharePhoto';
import { ViewerButton } from './ViewerButton';
import { ZoomableView } from './ZoomableView';

export type SlotPhoto = Pick<Photo, 'id' | 'kind'>;

export interface PhotoCollection extends PhotoOwner {
  /** Oldest first. */
  photos: readonly SlotPhoto[];
  /** Without it photos cannot be removed, and a replaced photo stays beside the new one. */
  onRemovePhoto?: (photoId: string) => Promise<unknown>;
  /** Every kind by default. */
  editableKinds?: readonly PhotoKind[];
  shareTitle: string;
}

interface PhotoViewerProps extends PhotoCollection {
  initialPhotoId: string;
  onClose: () => void;
}

/** A full-screen modal. It has its own toasts and dialogs, since it covers those of the app. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  return (
    <Modal
      aria-label={props.shareTitle}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <LockCover>
          <ToastProvider>
            <DialogProvider>
              <ViewerContent {...props} />
            </DialogProvider>
          </ToastProvider>
        </LockCover>
      </GestureHandlerRootView>
    </Modal>
  );
}

function ViewerContent({ initialPhotoId, ...props }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photos = PHOTO_KINDS.flatMap((kind) => props.photos.filter((item) => item.kind === kind));
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos.at(index);
  const title = photo ? t(`photos.title.${photo.kind}`) : '';
  const showPhotoAt = (position: number): void =>
    setPhotoId(photos[position % photos.length]?.id ?? photoId);

  return (
    <View
      className="flex-1 bg-ink"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-1 px-2 py-2">
        <IconButton
          icon="close"
          color="surface"
          label={t('common.close')}
          onPress={props.onClose}
        />
        <View className="flex-1">
          <Text
            role="heading"
            maxFontSizeMultiplier={1.5}
            className="text-base font-bold text-surface"
          >
            {title}
          </Text>
          {photos.length > 1 && (
            <Text maxFontSizeMultiplier={1.5} className="text-xs text-outline">
              {t('photos.position', { position: index + 1, total: photos.length })}
            </Text>
          )}
        </View>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              color="surface"
              label={t('photos.previous')}
              onPress={() => showPhotoAt(index + photos.length - 1)}
            />
            <IconButton
              icon="chevron-forward"
              color="surface"
              label={t('photos.next')}
              onPress={() => showPhotoAt(index + 1)}
            />
          </>
        )}
      </View>
      {photo && (
        <>
          <View className="flex-1 overflow-hidden">
            <ZoomableView key={photo.id}>
              <PhotoImage
                photoId={photo.id}
                size="full"
                label={title}
                fallback={<MissingPhoto />}
              />
            </ZoomableView>
          </View>
          <ViewerActions {...props} photo={photo} />
        </>
      )}
    </View>
  );
}

function MissingPhoto(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      <Icon name="image-outline" size={48} color="outline" />
      <Text className="text-center text-base text-outline">{t('photos.missing')}</Text>
    </View>
  );
}

function ViewerActions({
  photo,
  editableKinds = PHOTO_KINDS,
  onRemovePhoto,
  shareTitle,
  onClose,
  ...owner
}: PhotoCollection & { photo: SlotPhoto; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const sharePhoto = useSharePhoto();
  const { pickPhoto, busyKind } = usePhotoPicker(owner);
  const isEditable = editableKinds.includes(photo.kind);

  async function removeAndClose(): Promise<void> {
    if (await toast.runOrShowError(async () => onRemovePhoto?.(photo.id))) onClose();
  }

  async function replacePhoto(): Promise<void> {
    if (await pickPhoto(photo.kind)) await removeAndClose();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('photos.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeAndClose();
  }

  return (
    <View className="flex-row gap-3 p-4">
      <ViewerButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => sharePhoto(photo.id, shareTitle)}
      />
      {isEditable && (
        <ViewerButton
          icon="camera-outline"
          label={t('photos.replace')}
          isBusy={busyKind !== null}
          onPress={replacePhoto}
        />
      )}
      {isEditable && onRemovePhoto && (
        <ViewerButton icon="trash-outline" label={t('photos.remove')} onPress={confirmRemoval} />
      )}
    </View>
  );
}

import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoKind } from '../../domain/photo';
import { RECOVERED_PHOTO_SETTING, type CapturedPhoto } from '../../domain/photoCapture';
import { useToast } from '../../hooks/useToast';
import type { ImageSource } from '../../services/imagePicker';
import { useServices } from '../../services/useServices';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useCapturePhotoMutation, useClaimRecoveredPhotoMutation } from '../../store/photos';
import { useDialog } from '../DialogProvider';
import { useDeniedAccessDialog } from './useDeniedAccessDialog';

export interface PhotoOwner {
  /** Identifies the order, job or draft, to return a photo after Android has ended the app. */
  ownerKey: string;
  /** The photo's files are already stored. They are deleted again if this rejects. */
  onAddPhoto: (photo: CapturedPhoto) => Promise<unknown>;
}

interface PhotoPicker {
  /** Asks for camera or library, reports every failure, and returns whether a photo was added. */
  pickPhoto(kind: PhotoKind): Promise<boolean>;
  busyKind: PhotoKind | null;
}

export function usePhotoPicker({ ownerKey, onAddPhoto }: PhotoOwner): PhotoPicker {
  const { t } = useTranslation();
  const { photoStorage } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const showDeniedAccess = useDeniedAccessDialog();
  const [capturePhoto] = useCapturePhotoMutation();
  const [busyKind, setBusyKind] = useState<PhotoKind | null>(null);

  async function addPhoto(photo: CapturedPhoto): Promise<boolean> {
    const isAdded = await toast.runOrShowError(() => onAddPhoto(photo));
    if (!isAdded) await photoStorage.deletePhoto(photo.photoId);
    return isAdded;
  }
  useRecoveredPhoto(ownerKey, addPhoto);

  function describeError({ code }: SerializedError): string {
    if (code === 'unreadable_image') return t('photos.unreadable');
    return t(code === 'storage_full' ? 'photos.storageFull' : 'photos.captureFailed');
  }

  async function pickPhoto(kind: PhotoKind): Promise<boolean> {
    if (busyKind !== null) return false;
    const source = await dialog.askChoice<ImageSource>({
      title: t(`photos.title.${kind}`),
      options: [
        { value: 'camera', title: t('photos.takePhoto'), icon: 'camera-outline' },
        { value: 'library', title: t('photos.chooseFromLibrary'), icon: 'images-outline' },
      ],
    });
    if (source === undefined) return false;

    setBusyKind(kind);
    try {
      const result = await capturePhoto({ source, ownerKey, kind }).unwrap();
      if (result.status === 'denied') {
        setBusyKind(null);
        await showDeniedAccess(source);
      }
      return result.status === 'stored' && (await addPhoto({ photoId: result.photoId, kind }));
    } catch (error) {
      toast.showError(describeError(error as SerializedError));
      return false;
    } finally {
      setBusyKind(null);
    }
  }

  return { pickPhoto, busyKind };
}

function useRecoveredPhoto(ownerKey: string, addPhoto: (photo: CapturedPhoto) => unknown): void {
  const [recoveredPhoto] = useDeviceSetting(RECOVERED_PHOTO_SETTING);
  const [claimRecoveredPhoto] = useClaimRecoveredPhotoMutation();
  const claimPhoto = useEffectEvent(async () => {
    const { data: photo } = await claimRecoveredPhoto(ownerKey);
    if (photo) addPhoto(photo);
  });
  const isWaiting = recoveredPhoto?.ownerKey === ownerKey;
  useEffect(() => {
    if (isWaiting) void claimPhoto();
  }, [isWaiting]);
}

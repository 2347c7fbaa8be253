import { getSettingTopic, readSetting, writeSetting } from '../db/deviceSettings';
import {
  markPhotoDeleted,
  queryDeletedPhotoIds,
  queryReleasedDraftPhotos,
  trackDraftPhoto,
  untrackDraftPhotos,
} from '../db/photos';
import { DAY_MS } from '../domain/dates';
import { ORDER_DRAFT_SETTING } from '../domain/orderDraft/draft';
import {
  DRAFT_OWNER_KEY,
  OPEN_PICKER_SETTING,
  RECOVERED_PHOTO_SETTING,
  type PhotoTarget,
} from '../domain/photoCapture';
import type { Unsubscribe } from '../services/device';
import type { ImageSource, PickResult } from '../services/imagePicker';
import type { AppContext } from './appContext';

type CaptureResult =
  { status: 'stored'; photoId: string } | Exclude<PickResult, { status: 'picked' }>;

/** How far back a launch looks for photos that another device removed. */
const DELETED_PHOTO_WINDOW_MS = 60 * DAY_MS;

/** Opens the camera or the library and stores the image's files. It writes no photo record. */
export async function capturePhoto(
  context: AppContext,
  { source, ...target }: PhotoTarget & { source: ImageSource },
): Promise<CaptureResult> {
  await setOpenPicker(context, target);
  const result = await context.services.imagePicker
    .pickImage(source)
    .finally(() => setOpenPicker(context, null));
  if (result.status !== 'picked') return result;
  return { status: 'stored', photoId: await importPickedImage(context, target, result.uri) };
}

export async function removePhoto(context: AppContext, photoId: string): Promise<void> {
  await context.database.write((transaction) => markPhotoDeleted(transaction, photoId));
  await context.services.photoStorage.deletePhoto(photoId);
}

/** Recovers an interrupted pick, and deletes the files of removed photos and abandoned drafts. */
export function startPhotoMaintenance(context: AppContext): Unsubscribe {
  // A failed step leaves its settings and records in place, so the next launch repeats it.
  const ignoreFailure = (): void => undefined;
  runLaunchMaintenance(context).catch(ignoreFailure);
  return context.database.subscribe((topics) => {
    if (!topics.has(getSettingTopic(ORDER_DRAFT_SETTING))) return;
    deletePhotosOfClosedDraft(context).catch(ignoreFailure);
  });
}

export async function runLaunchMaintenance(context: AppContext): Promise<void> {
  const { database, services } = context;
  await deleteAbandonedDraftPhotos(context);
  await recoverPendingImage(context);
  const sinceTime = services.clock.getTime() - DELETED_PHOTO_WINDOW_MS;
  const deletedIds = await database.read((reader) => queryDeletedPhotoIds(reader, sinceTime));
  for (const photoId of deletedIds) await services.photoStorage.deletePhoto(photoId);
}

function setOpenPicker({ database }: AppContext, target: PhotoTarget | null): Promise<void> {
  return database.write((transaction) => writeSetting(transaction, OPEN_PICKER_SETTING, target));
}

async function importPickedImage(
  { database, services }: AppContext,
  target: PhotoTarget,
  imageUri: string,
): Promise<string> {
  const photoId = services.idGenerator.createId();
  try {
    if (target.ownerKey === DRAFT_OWNER_KEY) {
      await database.write((transaction) => trackDraftPhoto(transaction, photoId));
    }
    await services.photoStorage.importImage(photoId, imageUri);
    return photoId;
  } finally {
    services.imagePicker.discardImage(imageUri);
  }
}

async function recoverPendingImage(context: AppContext): Promise<void> {
  const { database, services } = context;
  const target = await database.read((reader) => readSetting(reader, OPEN_PICKER_SETTING));
  if (!target) return;
  await setOpenPicker(context, null);
  const imageUri = await services.imagePicker.getPendingImageUri();
  if (imageUri === null) return;
  const photoId = await importPickedImage(context, target, imageUri);
  await database.write((transaction) =>
    writeSetting(transaction, RECOVERED_PHOTO_SETTING, { ...target, photoId }),
  );
}

/** An open draft is left alone: it may be about to take a photo that has just been imported. */
async function deletePhotosOfClosedDraft(context: AppContext): Promise<void> {
  const draft = await context.database.read((reader) => readSetting(reader, ORDER_DRAFT_SETTING));
  if (draft === null) await deleteAbandonedDraftPhotos(context);
}

async function deleteAbandonedDraftPhotos({ database, services }: AppContext): Promise<void> {
  const photos = await database.read(queryReleasedDraftPhotos);
  if (photos.length === 0) return;
  for (const { photoId, hasRecord } of photos) {
    if (!hasRecord) await services.photoStorage.deletePhoto(photoId);
  }
  const photoIds = photos.map(({ photoId }) => photoId);
  await database.write((transaction) => untrackDraftPhotos(transaction, photoIds));
}

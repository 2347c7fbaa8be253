import { ApiError } from '../../api/client';
import { getPhoto, postPhoto } from '../../api/photos/photos.api';
import type { PhotoFields, PhotoUpload } from '../../api/photos/photos.types';
import { markPending } from '../../db/pendingChanges';
import type { OutboxRejection } from '../../db/staffOutbox';
import { deletePhotoDownload, queryPhotoDownloads } from '../../db/staffPhotoDownloads';
import { PhotoError } from '../../services/photoStorage';
import { isPermanentError, type StaffLink } from './staffLink';

/** Rejects only with an error that is worth a retry. */
export async function uploadPhoto(
  { client, services: { photoStorage, serverConnection } }: StaffLink,
  fields: Required<PhotoFields>,
): Promise<PhotoUpload | { rejection: OutboxRejection }> {
  const uri = photoStorage.getUri(fields.photoId, 'full');
  if (uri === null) return { rejection: 'photo_refused' };
  const file = await serverConnection.createFilePart({
    uri,
    readBytes: () => photoStorage.readBytes(fields.photoId),
  });
  try {
    return await postPhoto(client, fields, file);
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return { rejection: error.code === 'job_not_found' ? 'job_not_found' : 'photo_refused' };
  }
}

/** Photos are fetched ahead of need, so they are there when the signal is not. */
export async function downloadPhotos(link: StaffLink): Promise<void> {
  const { photoStorage } = link.services;
  for (const { id, remoteKey } of await link.database.read(queryPhotoDownloads)) {
    try {
      if (photoStorage.getUri(id, 'full') === null) {
        await photoStorage.writeBytes(id, await getPhoto(link.client, remoteKey));
      }
    } catch (error) {
      if (!isPhotoUnavailable(error)) throw error;
    }
    await link.write(async (transaction) => {
      await deletePhotoDownload(transaction, id);
      // iCloud sync may have exported the record while this device still lacked its file.
      await markPending(transaction, 'photo', [{ id }], 'staff');
    });
  }
}

function isPhotoUnavailable(error: unknown): boolean {
  if (error instanceof PhotoError) return error.code === 'unreadable_image';
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

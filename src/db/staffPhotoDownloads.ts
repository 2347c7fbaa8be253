import type { JobPhoto } from '../api/photos/photos.types';
import type { Reader, Transaction } from './database';
import { insertRows } from './sql';

type PhotoDownload = Pick<JobPhoto, 'id' | 'remoteKey'>;

export function queryPhotoDownloads(reader: Reader): Promise<PhotoDownload[]> {
  return reader.query<PhotoDownload>(
    'SELECT photo_id AS id, remote_key AS remoteKey FROM staff_photo_downloads ORDER BY rowid',
  );
}

export async function queuePhotoDownloads(
  transaction: Transaction,
  photos: readonly PhotoDownload[],
): Promise<void> {
  if (photos.length === 0) return;
  const rows = photos.map((photo) => [photo.id, photo.remoteKey]);
  await insertRows(
    transaction,
    'staff_photo_downloads',
    ['photo_id', 'remote_key'],
    rows,
    'ON CONFLICT DO NOTHING',
  );
  transaction.markChanged('staff');
}

export async function deletePhotoDownload(
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  await transaction.run('DELETE FROM staff_photo_downloads WHERE photo_id = ?', [photoId]);
}

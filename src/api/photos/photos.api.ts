import type { ApiClient } from '../client';
import { photoUploadSchema, type PhotoFields, type PhotoUpload } from './photos.types';

/** XHR's timeout covers the whole transfer, which takes over 15 s on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;

export async function postPhoto(
  client: ApiClient,
  fields: Required<PhotoFields>,
  file: Blob,
): Promise<PhotoUpload> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', file);
  const { data } = await client.post('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return photoUploadSchema.parse(data);
}

export async function getPhoto(client: ApiClient, remoteKey: string): Promise<Uint8Array> {
  const { data } = await client.get<ArrayBuffer>(`/photos/${remoteKey}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}

import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_JOB } from '../../src/api/photos/photos.types';
import { createPhotoForm, JPEG_BYTES, seedMember } from './fixtures';
import {
  countPhotoFiles,
  createShop,
  fetchEvents,
  fetchJobs,
  JOB_ID,
  pool,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
} from './harness';

setUpServer();

function createJpeg(byteCount: number) {
  return Buffer.concat([JPEG_BYTES], byteCount);
}

it('returns the uploaded bytes to the owner', async () => {
  const { owner, member } = await createShop();
  const { remoteKey } = (await uploadPhoto(member)).body;
  expect((await sendRequest(owner, `GET /photos/${remoteKey}`)).body).toEqual(JPEG_BYTES);
});

it('writes one event and one file for a repeated upload', async () => {
  const { owner, member } = await createShop();
  const fileCountBefore = await countPhotoFiles();
  const { remoteKey } = (await uploadPhoto(member, { photoId: 'photo-1' })).body;
  expect((await uploadPhoto(member, { photoId: 'photo-1' })).body).toEqual({ remoteKey });
  expect((await fetchEvents(owner)).events).toMatchObject([
    { id: 'photo-1', activity: { action: 'photo_added', photo: { kind: 'finished', remoteKey } } },
  ]);
  expect(await countPhotoFiles()).toBe(fileCountBefore + 1);
});

it('keeps a photo that arrives after cancellation', async () => {
  const { owner, member, publishJob } = await createShop();
  await publishJob({ isCancelled: true });
  await uploadPhoto(member);
  expect((await fetchEvents(owner)).events).toHaveLength(1);
});

it('keeps a photo that arrives after reassignment', async () => {
  const { owner, member, publishJob } = await createShop();
  await publishJob({ assigneeId: (await seedMember(pool, owner.shopId)).memberId });
  await uploadPhoto(member);
  expect((await fetchEvents(owner)).events).toHaveLength(1);
});

it('stops serving photos to a former assignee', async () => {
  const { owner, member, publishJob } = await createShop();
  const { remoteKey } = (await uploadPhoto(member)).body;
  await publishJob({ assigneeId: (await seedMember(pool, owner.shopId)).memberId });
  expect((await sendRequest(member, `GET /photos/${remoteKey}`)).status).toBe(404);
});

it('drops a photo that the owner deleted', async () => {
  const { owner, member, publishJob } = await createShop();
  await uploadPhoto(owner, { kind: 'sample', photoId: 'deleted' });
  await uploadPhoto(owner, { kind: 'sample', photoId: 'kept' });
  await publishJob({ deletedPhotoIds: ['deleted'] });
  expect((await fetchJobs(member))[0].photos).toMatchObject([{ id: 'kept' }]);
});

it('accepts a photo of exactly the size limit', async () => {
  const { member } = await createShop();
  expect((await uploadPhoto(member, {}, createJpeg(MAX_PHOTO_BYTES))).status).toBe(201);
});

it('refuses a photo beyond the limit of one job', async () => {
  const { member } = await createShop();
  await Promise.all(Array.from({ length: MAX_PHOTOS_PER_JOB }, () => uploadPhoto(member)));
  expect((await uploadPhoto(member)).body.code).toBe('photo_limit_reached');
});

it.each([
  ['one byte too large', {}, createJpeg(MAX_PHOTO_BYTES + 1), 413, 'file'],
  ['far too large', {}, createJpeg(MAX_PHOTO_BYTES * 3), 413, 'file'],
  ['not an image', {}, Buffer.alloc(4_000_000, 'text'), 415, 'file'],
  ['empty', {}, Buffer.alloc(0), 415, 'file'],
  ['of an unknown kind', { kind: 'selfie' }, JPEG_BYTES, 400, 'kind'],
  ["a member's sample", { kind: 'sample' }, JPEG_BYTES, 403, 'kind'],
])(
  'refuses an upload that is %s and leaves no file',
  async (_name, fields, bytes, status, field) => {
    const { member } = await createShop();
    const fileCountBefore = await countPhotoFiles();
    expect(await uploadPhoto(member, fields, bytes)).toMatchObject({ status, body: { field } });
    expect(await countPhotoFiles()).toBe(fileCountBefore);
  },
);

it('refuses an oversized upload that declares no length', async () => {
  const { member } = await createShop();
  const form = createPhotoForm(
    { orderId: JOB_ID, kind: 'finished' },
    createJpeg(MAX_PHOTO_BYTES * 2),
  );
  const encodedForm = new Response(form);
  const response = await fetch(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': String(encodedForm.headers.get('content-type')),
    },
    body: encodedForm.body,
    duplex: 'half',
  } as RequestInit);
  expect(response.status).toBe(413);
});

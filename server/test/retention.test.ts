import { existsSync } from 'node:fs';
import path from 'node:path';

import { DAY_MS } from '../src/time';
import type { TestUser } from './fixtures';
import {
  changeStatus,
  createShop,
  fetchEvents,
  fetchJobs,
  sendRequest,
  server,
  setUpServer,
  uploadPhoto,
} from './harness';

setUpServer();

async function createDeliveredJob() {
  const shop = await createShop('delivering');
  const remoteKey = String((await uploadPhoto(shop.member)).body.remoteKey);
  await changeStatus(shop.member, 'delivering', 'delivered');
  const downloadPhoto = () => sendRequest(shop.owner, `GET /photos/${remoteKey}`);
  return { ...shop, downloadPhoto, photoPath: path.join(server.photoDirectory, remoteKey) };
}

async function acknowledgeEvents(owner: TestUser): Promise<void> {
  await fetchEvents(owner, (await fetchEvents(owner)).cursor);
}

async function runRetentionForDays(dayCount: number): Promise<void> {
  await server.runRetention();
  await server.advanceClock(dayCount * DAY_MS);
  await server.runRetention();
}

it.each([
  [6, true],
  [7, false],
])(
  '%i days after the owner fetched a closed job, it and its photo exist: %s',
  async (dayCount, isKept) => {
    const { owner, member, downloadPhoto, photoPath } = await createDeliveredJob();
    await acknowledgeEvents(owner);
    await downloadPhoto();
    await runRetentionForDays(dayCount);
    expect(await fetchJobs(member)).toHaveLength(isKept ? 1 : 0);
    expect(existsSync(photoPath)).toBe(isKept);
  },
);

it('deletes a cancelled job', async () => {
  const { member, publishJob } = await createShop();
  await publishJob({ isCancelled: true });
  await runRetentionForDays(7);
  expect(await fetchJobs(member)).toEqual([]);
});

it('keeps a closed job whose events the owner has not acknowledged', async () => {
  const { owner, member, downloadPhoto } = await createDeliveredJob();
  await fetchEvents(owner);
  await downloadPhoto();
  await runRetentionForDays(8);
  expect(await fetchJobs(member)).toHaveLength(1);
});

it('keeps a closed job whose photo the owner has not downloaded', async () => {
  const { owner, photoPath } = await createDeliveredJob();
  await acknowledgeEvents(owner);
  await runRetentionForDays(8);
  expect(existsSync(photoPath)).toBe(true);
});

it('keeps an open job', async () => {
  const { member } = await createShop();
  await runRetentionForDays(8);
  expect(await fetchJobs(member)).toHaveLength(1);
});

it('keeps a job that is reopened during its seven days', async () => {
  const { member, publishJob } = await createShop();
  await publishJob({ isCancelled: true });
  await runRetentionForDays(3);
  await publishJob({ isCancelled: false });
  await runRetentionForDays(8);
  expect(await fetchJobs(member)).toHaveLength(1);
});

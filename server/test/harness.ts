import { readdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool } from 'pg';

import { getDatabaseAddress } from '../../dev/server/databases';
import type { EventPage, JobList } from '../../src/api/jobs/jobs.types';
import type { NotificationPage } from '../../src/api/notifications/notifications.types';
import type { PermissionsUpdate } from '../../src/api/staff/staff.types';
import type { ProgressStatus } from '../../src/domain/status';
import { startStaffServer, type StaffServer } from '../../test/helpers/staffServer';
import { createPool } from '../src/database/pool';
import { callApi } from './apiClient';
import {
  createPhotoForm,
  createPublication,
  createStatusCommand,
  seedMember,
  seedOwner,
  type TestUser,
} from './fixtures';

export const JOB_ID = 'order-1';

/** The test file's server and a connection pool on its database, set by `setUpServer`. */
export let server: StaffServer;
export let pool: Pool;

export function setUpServer(): void {
  beforeAll(async () => {
    server = await startStaffServer();
    pool = createPool(getDatabaseAddress(server.databaseName), () => {});
  });
  afterAll(async () => {
    await pool?.end();
    await server?.stop();
  });
}

export function sendRequest<Body = Record<string, unknown>>(
  user: Pick<TestUser, 'token'> | null,
  route: string,
  body?: unknown,
) {
  return callApi<Body>(server.url, user?.token ?? null, route, body);
}

/** A shop with one member, who holds the job JOB_ID. */
export async function createShop(status: ProgressStatus = 'new', permissions?: PermissionsUpdate) {
  const owner = await seedOwner(pool);
  const member = await seedMember(pool, owner.shopId, permissions);
  const publishJob = (overrides: Parameters<typeof createPublication>[1] = {}) =>
    sendRequest(owner, `PUT /jobs/${JOB_ID}`, createPublication(member.memberId, overrides));
  await publishJob({ status });
  return { owner, member, publishJob };
}

export async function changeStatus(user: TestUser, from: ProgressStatus, to: ProgressStatus) {
  const command = createStatusCommand(from, to);
  return (await sendRequest(user, `POST /jobs/${JOB_ID}/events`, command)).body;
}

export function uploadPhoto(user: TestUser, fields = {}, bytes?: Buffer<ArrayBuffer>) {
  const form = createPhotoForm({ orderId: JOB_ID, kind: 'finished', ...fields }, bytes);
  return sendRequest(user, 'POST /photos', form);
}

export async function fetchJobs(member: TestUser) {
  return (await sendRequest<JobList>(member, 'GET /jobs')).body.jobs;
}

export async function fetchEvents(owner: TestUser, after = 0) {
  return (await sendRequest<EventPage>(owner, `GET /events?after=${after}`)).body;
}

export async function countPhotoFiles(): Promise<number> {
  return (await readdir(server.photoDirectory)).length;
}

/** Returns all of the user's notification texts, once there are at least `minCount`. */
export async function waitForNotifications(user: TestUser, minCount: number): Promise<string[]> {
  let texts: string[] = [];
  await waitUntil(async () => {
    const { body } = await sendRequest<NotificationPage>(user, 'GET /notifications');
    texts = body.notifications.map((notification) => notification.text);
    return texts.length >= minCount;
  });
  return texts;
}

export async function waitUntil(isDone: () => Promise<boolean> | boolean): Promise<void> {
  const timeoutMs = 90_000;
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`The condition was false for ${timeoutMs} ms.`);
    await delay(50);
  }
}

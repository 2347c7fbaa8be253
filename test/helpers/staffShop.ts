import { randomUUID } from 'node:crypto';

import type { PermissionsUpdate } from '../../src/api/staff/staff.types';
import { assignOrders } from '../../src/db/assignments';
import { queryOrderDetail } from '../../src/db/orderDetail';
import { changeStatuses } from '../../src/db/orderLifecycle';
import type { Language } from '../../src/domain/language';
import type { PhotoKind } from '../../src/domain/photo';
import type { Change } from '../../src/domain/records';
import type { ProgressStatus } from '../../src/domain/status';
import {
  requestSignInCode,
  startOwnerSession,
  startStaffSession,
  verifySignInCode,
} from '../../src/sync/staff/account';
import { queryJobBoard, queuePhoto, queueStatusChange } from '../../src/sync/staff/jobBoard';
import { createInvite, fetchStaffList, updatePermissions } from '../../src/sync/staff/roster';
import { runWithLink } from '../../src/sync/staff/staffLink';
import { syncStaffOnce } from '../../src/sync/staff/staffSync';
import { createJpegBytes } from '../fakes/photos';
import { openTestDatabase } from './database';
import { grantPro } from './pro';
import { buildCustomer, buildOrder, buildShop } from './records';
import { startStaffServer, type StaffServer } from './staffServer';

/** One phone: its database and its fake services. */
export type Device = Awaited<ReturnType<typeof openTestDatabase>>;

export const ORDER_ID = 'order-1';

/** The real server, which runs for the tests of each file that imports this module. */
export let server: StaffServer;

beforeAll(async () => {
  server = await startStaffServer();
});
afterAll(() => server.stop());

/** An account belongs to one shop, so each test needs addresses of its own. */
export function createEmail(): string {
  return `${randomUUID()}@posybook.test`;
}

export function openDevice(changes: Change[] = [], language?: Language): Promise<Device> {
  return openTestDatabase(changes, { serverUrl: server.url, language });
}

export async function verifyEmail(device: Device, email = createEmail()): Promise<void> {
  await requestSignInCode(device, email);
  await verifySignInCode(device, { email, code: await server.readSignInCode(email) });
}

export async function signInOwner(owner: Device): Promise<void> {
  await grantPro(owner);
  await verifyEmail(owner);
  await startOwnerSession(owner);
  await syncStaffOnce(owner);
}

export function listShopRecords(order: Parameters<typeof buildOrder>[0] = {}): Change[] {
  return [buildShop(), buildCustomer(), buildOrder(order)];
}

/** A signed-in Pro owner with order 1. */
export async function openOwner(
  order?: Parameters<typeof buildOrder>[0],
  language?: Language,
): Promise<Device> {
  const owner = await openDevice(listShopRecords(order), language);
  await signInOwner(owner);
  return owner;
}

export interface MemberOptions extends PermissionsUpdate {
  displayName?: string;
}

/** Returns the new member's id. */
export async function joinShop(
  owner: Device,
  staff: Device,
  { displayName = 'Linh', ...update }: MemberOptions = {},
): Promise<string> {
  const { code } = await runWithLink(owner, createInvite);
  await verifyEmail(staff);
  await startStaffSession(staff, { code, displayName });
  await syncStaffOnce(staff);
  const memberId = String((await staff.database.read(queryJobBoard))?.member.id);
  await runWithLink(owner, fetchStaffList);
  await runWithLink(owner, (link) => updatePermissions(link, { memberId, update }));
  return memberId;
}

export async function assignOrder(owner: Device, memberId: string | null): Promise<void> {
  const assignee = memberId === null ? null : { id: memberId, displayName: 'Linh' };
  await owner.database.write((transaction) =>
    assignOrders(transaction, { orderIds: [ORDER_ID], assignee }),
  );
}

/** Makes `staff` a member who holds order 1, with both phones up to date. Returns the member's id. */
export async function giveJob(
  owner: Device,
  staff: Device,
  options?: MemberOptions,
): Promise<string> {
  const memberId = await joinShop(owner, staff, options);
  await assignOrder(owner, memberId);
  await syncDevices(owner, staff);
  return memberId;
}

export async function openTeam(order?: Parameters<typeof buildOrder>[0], options?: MemberOptions) {
  const owner = await openOwner(order);
  const staff = await openDevice();
  return { owner, staff, memberId: await giveJob(owner, staff, options) };
}

export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) await syncStaffOnce(device);
}

export async function readJob(staff: Device) {
  return (await staff.database.read(queryJobBoard))?.jobs[0];
}

export async function readOrderDetail(owner: Device) {
  const detail = await owner.database.read((reader) => queryOrderDetail(reader, ORDER_ID));
  if (!detail) throw new Error(`No order has id ${ORDER_ID}.`);
  return detail;
}

export async function moveOrder(
  owner: Device,
  fromStatus: ProgressStatus,
  toStatus: ProgressStatus,
): Promise<void> {
  await owner.database.write((transaction) =>
    changeStatuses(transaction, [{ orderId: ORDER_ID, fromStatus, toStatus }]),
  );
}

export function moveJob(
  staff: Device,
  fromStatus: ProgressStatus,
  toStatus: ProgressStatus,
): Promise<boolean> {
  return staff.database.write((transaction) =>
    queueStatusChange(transaction, { orderId: ORDER_ID, fromStatus, toStatus }),
  );
}

/** Returns the photo's id. */
export async function addJobPhoto(
  staff: Device,
  kind: PhotoKind = 'finished',
  bytes?: Uint8Array,
): Promise<string> {
  const photoId = randomUUID();
  await staff.services.photoStorage.writeBytes(photoId, bytes ?? createJpegBytes(photoId));
  await staff.database.write((transaction) =>
    queuePhoto(transaction, { jobId: ORDER_ID, displayNumber: '1', photoId, kind }),
  );
  return photoId;
}

export function listNotificationTexts(device: Device): string[] {
  return device.services.notificationScheduler.presented.map((notification) => notification.body);
}

/** Repeats `assertion` until it passes, for what the server or a running sync does on its own. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + 20_000;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

import { randomUUID } from 'node:crypto';

import type { JobCommand, JobInvoice, JobPublication } from '../../src/api/jobs/jobs.types';
import type { PermissionsUpdate, ShopRegistration } from '../../src/api/staff/staff.types';
import type { ProgressStatus } from '../../src/domain/status';
import { ensureUser } from '../src/auth/accounts';
import { createSession } from '../src/auth/sessions';
import { queryRow, type Queryable } from '../src/database/pool';
import { saveShop } from '../src/staff/shops';

export interface TestUser {
  userId: string;
  email: string;
  token: string;
}

export interface TestOwner extends TestUser {
  shopId: string;
}

export interface TestMember extends TestOwner {
  memberId: string;
}

export const SHOP: ShopRegistration = {
  name: 'Tiệm Hoa Mây',
  phone: '0281234567',
  currency: 'VND',
  planExpiresAt: null,
};

export const INVOICE: JobInvoice = {
  unitPrices: [450_000],
  deliveryFee: 30_000,
  adjustmentAmount: 0,
  depositAmount: 0,
  paidAmount: 180_000,
  bankAccount: { bankBin: '970436', accountNo: '0123456789', accountName: 'NGUYEN THI MAY' },
};

export const JPEG_BYTES = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(256, 7)]);

export function createEmail(): string {
  return `${randomUUID()}@posybook.test`;
}

/** Inserts a signed-in user directly, which avoids the slow hash and limits of sign-in codes. */
export async function seedUser(database: Queryable): Promise<TestUser> {
  const email = createEmail();
  const userId = await ensureUser(database, email, 'en');
  return { userId, email, token: await createSession(database, userId, Date.now()) };
}

export async function seedOwner(database: Queryable): Promise<TestOwner> {
  const user = await seedUser(database);
  return { ...user, shopId: (await saveShop(database, user.userId, SHOP)).id };
}

export async function seedMember(
  database: Queryable,
  shopId: string,
  { canStartDelivery = true, canSendInvoice = false }: PermissionsUpdate = {},
): Promise<TestMember> {
  const user = await seedUser(database);
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO staff_members (shop_id, user_id, display_name, can_start_delivery, can_send_invoice)
     VALUES ($1, $2, 'Lan', $3, $4) RETURNING id`,
    [shopId, user.userId, canStartDelivery, canSendInvoice],
  );
  return { ...user, shopId, memberId: id };
}

export function createPublication(
  assigneeId: string,
  overrides: Partial<Omit<JobPublication, 'details'>> & {
    details?: Partial<JobPublication['details']>;
  } = {},
): JobPublication {
  return {
    assigneeId,
    status: 'new',
    isCancelled: false,
    invoice: null,
    deletedPhotoIds: [],
    ...overrides,
    details: {
      displayNumber: '128',
      fulfilment: 'delivery',
      dueAt: Date.UTC(2027, 9, 20, 3),
      customerName: 'Trần Minh Anh',
      customerPhone: null,
      recipientName: 'Lê Thu Hà',
      recipientPhone: '0907654321',
      address: '12 Nguyễn Huệ, Quận 1',
      cardMessage: null,
      note: null,
      lines: [{ description: 'Bó hồng đỏ', qty: 1, flowers: [{ name: 'Hồng đỏ', stems: 20 }] }],
      amountToCollect: 300_000,
      ...overrides.details,
    },
  };
}

export function createStatusCommand(
  expectedStatus: ProgressStatus,
  toStatus: ProgressStatus,
): JobCommand {
  const occurredAt = Date.now();
  return { eventId: randomUUID(), action: 'status_changed', expectedStatus, toStatus, occurredAt };
}

export function createPhotoForm(fields: Record<string, string>, bytes = JPEG_BYTES): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

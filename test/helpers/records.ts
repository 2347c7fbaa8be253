import { randomUUID } from 'node:crypto';

import type { FieldsOf, LocalChange, RecordType } from '../../src/domain/records';
import { HOUR_MS } from '../../src/domain/dates';
import type { Pricing } from '../../src/domain/order';
import { TEST_TIME } from '../fakes/createFakeServices';

// Each builder returns a complete new record, as a change for `applyChanges`.
type Overrides<Type extends RecordType> = Partial<FieldsOf<Type>> & { id?: string };

export const CUSTOMER_ID = 'customer-1';
export const BANK_ACCOUNT = {
  bankBin: '970436',
  accountNo: '001100001234',
  accountName: 'DANG MOC LAN',
};

export function buildShop({ id = 'shop-1', ...overrides }: Overrides<'shop'> = {}): LocalChange {
  const fields = {
    name: 'Tiệm Hoa Mộc Lan',
    phone: null,
    currency: 'VND',
    bankAccount: BANK_ACCOUNT,
    reminderLeadMin: 60,
    createdAt: TEST_TIME,
  };
  return { type: 'shop', id, fields: { ...fields, ...overrides } };
}

export function buildCustomer({
  id = CUSTOMER_ID,
  ...overrides
}: Overrides<'customer'> = {}): LocalChange {
  const fields = {
    name: 'Nguyễn Thu Hà',
    phone: '0901234567',
    note: null,
    createdAt: TEST_TIME,
    deletedAt: null,
    mergedIntoId: null,
  };
  return { type: 'customer', id, fields: { ...fields, ...overrides } };
}

export function buildPricing(
  unitPrice = 500_000,
  flowers = [{ name: 'red rose', stems: 20 }],
): Pricing {
  return {
    lines: [{ description: '20 red roses', qty: 1, unitPrice, flowers }],
    deliveryFee: 0,
    adjustmentAmount: 0,
  };
}

/** Order 1 has the id `order-1`, costs 500,000 and is due two hours after `TEST_TIME`. */
export function buildOrder({
  number = 1,
  id = `order-${number}`,
  ...overrides
}: Overrides<'order'> = {}): LocalChange {
  const fields: FieldsOf<'order'> = {
    number,
    numberSuffix: '',
    customerId: CUSTOMER_ID,
    status: 'new',
    fulfilment: 'delivery',
    dueAt: TEST_TIME + 2 * HOUR_MS,
    recipientName: null,
    recipientPhone: null,
    address: '45 Lê Lợi, Bến Thành',
    cardMessage: null,
    note: null,
    pricing: buildPricing(),
    depositAmount: 0,
    isCollectedOnDelivery: false,
    assigneeId: null,
    rating: null,
    feedback: null,
    createdAt: TEST_TIME,
    deliveredAt: null,
    cancelledAt: null,
    deletedAt: null,
  };
  return { type: 'order', id, fields: { ...fields, ...overrides } };
}

export function buildPayment({
  id = randomUUID(),
  ...overrides
}: Overrides<'payment'> = {}): LocalChange {
  const fields: FieldsOf<'payment'> = {
    orderId: 'order-1',
    amount: 200_000,
    kind: 'deposit',
    method: 'transfer',
    paidAt: TEST_TIME,
    voidedAt: null,
  };
  return { type: 'payment', id, fields: { ...fields, ...overrides } };
}

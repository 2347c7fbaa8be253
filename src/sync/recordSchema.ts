import { z } from 'zod';

import type { Activity } from '../domain/activity';
import { computeTotal, FULFILMENTS } from '../domain/order';
import { PAYMENT_METHODS, type PaymentKind } from '../domain/payment';
import { PHOTO_ID_PATTERN, PHOTO_KINDS } from '../domain/photo';
import type { FieldsOf, RecordType, VersionedRecord } from '../domain/records';
import { PROGRESS_STATUSES } from '../domain/status';
import { isTombstoneRecord } from '../domain/tombstone';

// These schemas check what storage and the screens rely on. They set no length limits, so a
// later release can raise those of its forms without a new format version.

/** Leaves room for "highest version plus one" below the largest safe integer. */
const MAX_VERSION = 2 ** 52;
const MAX_DATE_MS = 8.64e15;
const FIELD_NAME_PATTERN = /^[a-z][A-Za-z0-9]*$/;

const PAYMENT_KINDS = {
  deposit: 'deposit',
  balance: 'balance',
  other: 'other',
  refund: 'refund',
} as const satisfies Record<PaymentKind, PaymentKind>;

const id = z.string().min(1);
const integer = z.int();
const time = z.int().min(-MAX_DATE_MS).max(MAX_DATE_MS);
const text = z.string();
const optionalText = text.nullable();
const optionalTime = time.nullable();
const orderStatus = z.enum([...PROGRESS_STATUSES, 'cancelled']);

const pricing = z
  .object({
    lines: z.array(
      z.object({
        description: text,
        qty: integer,
        unitPrice: integer,
        flowers: z.array(z.object({ name: text, stems: integer })),
      }),
    ),
    deliveryFee: integer,
    adjustmentAmount: integer,
  })
  .refine((value) => Number.isSafeInteger(computeTotal(value)));

const noDetails = z.object({});
const paymentDetails = z.object({ amount: integer, method: z.enum(PAYMENT_METHODS) });
const editedValue = z.union([text, z.number(), z.boolean(), z.null()]);

const ACTIVITY_DETAILS: Record<Activity['action'], z.ZodType> = {
  created: noDetails,
  invoice_sent: noDetails,
  deleted: noDetails,
  restored: noDetails,
  status_changed: z.object({ fromStatus: orderStatus, toStatus: orderStatus }),
  photo_added: z.object({ photoKind: z.enum(PHOTO_KINDS) }),
  payment_recorded: paymentDetails,
  refund_recorded: paymentDetails,
  payment_voided: paymentDetails,
  edited: z.object({
    edits: z.array(z.object({ field: text, oldValue: editedValue, newValue: editedValue })),
  }),
  assigned: z.object({ assigneeName: optionalText }),
};

const activity = z
  .looseObject({ action: z.enum(Object.keys(ACTIVITY_DETAILS) as Activity['action'][]) })
  .refine((value) => ACTIVITY_DETAILS[value.action].safeParse(value).success);

function defineFields<Type extends RecordType>(
  shape: Record<keyof FieldsOf<Type>, z.ZodType>,
): z.ZodType {
  return z.object(shape);
}

const FIELD_SCHEMAS: Record<RecordType, z.ZodType> = {
  shop: defineFields<'shop'>({
    name: text,
    phone: optionalText,
    currency: text.regex(/^[A-Z]{3}$/),
    bankAccount: z.object({ bankBin: text, accountNo: text, accountName: text }).nullable(),
    reminderLeadMin: integer,
    createdAt: time,
  }),
  customer: defineFields<'customer'>({
    name: text,
    phone: optionalText,
    note: optionalText,
    createdAt: time,
    deletedAt: optionalTime,
    mergedIntoId: id.nullable(),
  }),
  order: defineFields<'order'>({
    number: integer,
    numberSuffix: text,
    customerId: id,
    status: z.enum(PROGRESS_STATUSES),
    fulfilment: z.enum(FULFILMENTS),
    dueAt: time,
    recipientName: optionalText,
    recipientPhone: optionalText,
    address: optionalText,
    cardMessage: optionalText,
    note: optionalText,
    pricing,
    depositAmount: integer,
    isCollectedOnDelivery: z.boolean(),
    assigneeId: id.nullable(),
    rating: integer.nullable(),
    feedback: optionalText,
    createdAt: time,
    deliveredAt: optionalTime,
    cancelledAt: optionalTime,
    deletedAt: optionalTime,
  }),
  payment: defineFields<'payment'>({
    orderId: id,
    amount: integer,
    kind: z.enum(PAYMENT_KINDS),
    method: z.enum(PAYMENT_METHODS),
    paidAt: time,
    voidedAt: optionalTime,
  }),
  photo: defineFields<'photo'>({
    orderId: id,
    kind: z.enum(PHOTO_KINDS),
    remoteKey: optionalText,
    takenBy: id.nullable(),
    createdAt: time,
    deletedAt: optionalTime,
  }),
  activityEvent: defineFields<'activityEvent'>({
    orderId: id,
    actorId: id.nullable(),
    actorName: optionalText,
    activity,
    at: time,
  }),
  shoppingCheck: defineFields<'shoppingCheck'>({
    orderId: id,
    flowerKey: text,
    boughtStems: integer,
  }),
};

const tombstoneFields = z.strictObject({ number: integer, deletedAt: time });

/** `fields` passes through unchanged, which keeps the fields of a later release. */
export const recordSchema: z.ZodType<VersionedRecord> = z
  .object({
    type: z.enum(Object.keys(FIELD_SCHEMAS) as RecordType[]),
    id,
    fields: z.custom<VersionedRecord['fields']>(isObject),
    versions: z.custom<VersionedRecord['versions']>(isObject),
  })
  .refine(hasValidVersions, 'Every field needs a valid name and version.')
  .refine(hasValidFields, 'A field is missing or has the wrong type.');

export const shopRecordSchema = recordSchema.refine((record) => record.type === 'shop');

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasValidVersions({ fields, versions }: VersionedRecord): boolean {
  const names = Object.keys(fields);
  return (
    names.length === Object.keys(versions).length &&
    names.every((name) => isValidFieldName(name) && isValidVersion(versions[name]))
  );
}

/** Fields are spread over an object that has an `id`, and are looked up by name. */
function isValidFieldName(name: string): boolean {
  return name !== 'id' && !(name in Object.prototype) && FIELD_NAME_PATTERN.test(name);
}

function isValidVersion(version: number | undefined): boolean {
  return Number.isInteger(version) && Number(version) >= 0 && Number(version) <= MAX_VERSION;
}

function hasValidFields(record: VersionedRecord): boolean {
  if (record.type === 'photo' && !PHOTO_ID_PATTERN.test(record.id)) return false;
  const schema = isTombstoneRecord(record) ? tombstoneFields : FIELD_SCHEMAS[record.type];
  return schema.safeParse(record.fields).success;
}

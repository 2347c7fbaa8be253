import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_FLOWERS_PER_LINE,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_STEMS,
} from '../../domain/limits';
import { FULFILMENTS } from '../../domain/order';
import { PROGRESS_STATUSES } from '../../domain/status';
import { createTextSchema, idSchema, phoneSchema, timeSchema } from '../common/common.types';
import { jobPhotoSchema } from '../photos/photos.types';
import { serverShopSchema, staffMemberSchema } from '../staff/staff.types';

/** The server deletes a delivered or cancelled job this long after the owner has fetched it. */
export const CLOSED_JOB_RETENTION_DAYS = 7;

const statusSchema = z.enum(PROGRESS_STATUSES);

const jobLineSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  qty: z.int().min(0).max(MAX_QUANTITY),
  flowers: z
    .array(
      z.object({
        name: createTextSchema(MAX_DESCRIPTION_LENGTH),
        stems: z.int().min(0).max(MAX_STEMS),
      }),
    )
    .max(MAX_FLOWERS_PER_LINE),
});

/** All that the server holds of an order, apart from its status, photos and invoice part. */
const jobDetailsSchema = z.object({
  /** With its device letter, as `formatOrderNumber` writes it. */
  displayNumber: z.string().regex(/^\d{1,12}[A-Z]{0,4}$/),
  fulfilment: z.enum(FULFILMENTS),
  dueAt: timeSchema,
  customerName: createTextSchema(MAX_NAME_LENGTH),
  /** Null unless `canShareCustomerPhone` holds. */
  customerPhone: phoneSchema.nullable(),
  recipientName: createTextSchema(MAX_NAME_LENGTH).nullable(),
  recipientPhone: phoneSchema.nullable(),
  address: createTextSchema(MAX_ADDRESS_LENGTH).nullable(),
  cardMessage: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  lines: z.array(jobLineSchema).max(MAX_LINE_COUNT),
  /** Minor units. 0 unless the order is collected on delivery. */
  amountToCollect: z.int().min(0),
});

/** Amounts are in minor units. The server keeps this only while the assignee has canSendInvoice. */
const jobInvoiceSchema = z.object({
  /** One price for each of `details.lines`, in the same order. */
  unitPrices: z.array(z.int()).max(MAX_LINE_COUNT),
  deliveryFee: z.int(),
  adjustmentAmount: z.int(),
  depositAmount: z.int(),
  /** Payments net of refunds. */
  paidAmount: z.int(),
  bankAccount: z
    .object({
      bankBin: z.string().max(20),
      accountNo: z.string().max(40),
      accountName: createTextSchema(MAX_NAME_LENGTH),
    })
    .nullable(),
});

/** `PUT /jobs/:id`, where `:id` is the order's id. Answered with a `PublicationResult`. */
export const jobPublicationSchema = z.object({
  assigneeId: idSchema,
  /** Read only on the first publication, and on the first one after a withdrawal. */
  status: statusSchema,
  isCancelled: z.boolean(),
  details: jobDetailsSchema,
  invoice: jobInvoiceSchema.nullable(),
  /** Photos that the owner deleted. Unknown ids are ignored. */
  deletedPhotoIds: z.array(idSchema).max(1000).default([]),
});

export const publicationResultSchema = z.object({
  status: statusSchema,
  /** The photos that the server holds, so the owner's app uploads only the others. */
  photoIds: z.array(idSchema),
});

const jobSchema = z.object({
  id: idSchema,
  status: statusSchema,
  isCancelled: z.boolean(),
  /** True while the job's last status change is a forward step of this member. */
  canUndo: z.boolean(),
  details: jobDetailsSchema,
  invoice: jobInvoiceSchema.nullable(),
  photos: z.array(jobPhotoSchema),
});

/** `GET /jobs`: the member's whole current list. `cursor` is the next request's `after`. */
export const jobListSchema = z.object({
  shop: serverShopSchema,
  member: staffMemberSchema,
  jobs: z.array(jobSchema),
  cursor: z.int(),
});

const statusChangeSchema = z.object({
  eventId: idSchema,
  action: z.literal('status_changed'),
  expectedStatus: statusSchema,
  toStatus: statusSchema,
  occurredAt: timeSchema,
});

const invoiceSentSchema = z.object({
  eventId: idSchema,
  action: z.literal('invoice_sent'),
  occurredAt: timeSchema,
});

/** `POST /jobs/:id/events`. A photo needs no command: its upload writes the event. */
export const jobCommandSchema = z.discriminatedUnion('action', [
  statusChangeSchema,
  invoiceSentSchema,
]);

const rejectionReasonSchema = z.enum([
  'job_cancelled',
  'job_reassigned',
  'status_conflict',
  'permission_denied',
  'invalid_transition',
]);

/** Sent with HTTP 200. A rejection is permanent. `status` is the job's status after the command. */
export const commandOutcomeSchema = z.discriminatedUnion('result', [
  z.object({ result: z.literal('applied'), status: statusSchema }),
  z.object({ result: z.literal('rejected'), status: statusSchema, reason: rejectionReasonSchema }),
]);

const jobActivitySchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('status_changed'),
    fromStatus: statusSchema,
    toStatus: statusSchema,
  }),
  z.object({ action: z.literal('invoice_sent') }),
  z.object({ action: z.literal('photo_added'), photo: jobPhotoSchema }),
]);

const jobEventSchema = z.object({
  /** The command's `eventId`, or the photo's id. */
  id: idSchema,
  orderId: idSchema,
  /** The staff member's id and name. Both are null for the owner's own commands. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  activity: jobActivitySchema,
  occurredAt: timeSchema,
});

/** `GET /events`: applied events in commit order. `after` acknowledges all events up to it. */
export const eventPageSchema = z.object({
  events: z.array(jobEventSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
});

export type JobDetails = z.infer<typeof jobDetailsSchema>;
export type JobInvoice = z.infer<typeof jobInvoiceSchema>;
export type JobPublication = z.infer<typeof jobPublicationSchema>;
export type PublicationResult = z.infer<typeof publicationResultSchema>;
export type Job = z.infer<typeof jobSchema>;
export type JobList = z.infer<typeof jobListSchema>;
export type JobCommand = z.infer<typeof jobCommandSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
export type CommandOutcome = z.infer<typeof commandOutcomeSchema>;
export type JobActivity = z.infer<typeof jobActivitySchema>;
export type JobEvent = z.infer<typeof jobEventSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;

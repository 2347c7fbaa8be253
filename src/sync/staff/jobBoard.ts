import type { Job, JobCommand } from '../../api/jobs/jobs.types';
import type { JobPhoto } from '../../api/photos/photos.types';
import type { ServerShop, StaffMember } from '../../api/staff/staff.types';
import type { Reader, Transaction } from '../../db/database';
import { readSetting } from '../../db/deviceSettings';
import {
  insertOutboxEntry,
  queryOutbox,
  type OutboxChange,
  type OutboxEntry,
} from '../../db/staffOutbox';
import { JOB_LIST_SETTING } from '../../db/staffState';
import type { PhotoKind } from '../../domain/photo';
import { findStaffDenial } from '../../domain/staffPermissions';
import { getNextStatus, type StatusChange } from '../../domain/status';

/** A job as the server last sent it, with the member's unsent changes on top. */
export interface BoardJob extends Omit<Job, 'photos'> {
  photos: Pick<JobPhoto, 'id' | 'kind'>[];
  hasPendingChanges: boolean;
}

export interface JobBoard {
  shop: ServerShop;
  member: StaffMember;
  /** By due time. */
  jobs: BoardJob[];
}

interface OutboxSummary {
  pendingCount: number;
  rejectedEntries: OutboxEntry[];
}

/** Returns null until the first job list has arrived. */
export async function queryJobBoard(reader: Reader): Promise<JobBoard | null> {
  const jobList = await readSetting(reader, JOB_LIST_SETTING);
  if (!jobList) return null;
  const pendingEntries = (await queryOutbox(reader)).filter((entry) => entry.rejection === null);
  const jobs = jobList.jobs.map((job) =>
    pendingEntries
      .filter((entry) => entry.jobId === job.id)
      .reduce<BoardJob>((boardJob, entry) => overlayChange(boardJob, entry.change), {
        ...job,
        hasPendingChanges: false,
      }),
  );
  jobs.sort((first, second) => first.details.dueAt - second.details.dueAt);
  return { shop: jobList.shop, member: jobList.member, jobs };
}

export async function queryOutboxSummary(reader: Reader): Promise<OutboxSummary> {
  const entries = await queryOutbox(reader);
  const rejectedEntries = entries.filter((entry) => entry.rejection !== null);
  return { pendingCount: entries.length - rejectedEntries.length, rejectedEntries };
}

/** Returns false, and queues nothing, when the job has moved on or the member may not do this. */
export async function queueStatusChange(
  transaction: Transaction,
  { orderId, fromStatus, toStatus }: StatusChange,
): Promise<boolean> {
  const board = await queryJobBoard(transaction);
  const job = board?.jobs.find(({ id }) => id === orderId);
  if (!board || job?.status !== fromStatus) return false;
  if (findStaffDenial(board.member, job, { action: 'status_changed', toStatus })) return false;

  await queueChange(transaction, toJobReference(job), {
    eventId: transaction.createId(),
    action: 'status_changed',
    expectedStatus: fromStatus,
    toStatus,
    occurredAt: transaction.now,
  });
  return true;
}

type JobReference = Pick<OutboxEntry, 'jobId' | 'displayNumber'>;

export function toJobReference(job: BoardJob): JobReference {
  return { jobId: job.id, displayNumber: job.details.displayNumber };
}

/** The photo's file must be stored already. It is sent even if the job has just left the list. */
export function queuePhoto(
  transaction: Transaction,
  { photoId, kind, ...job }: JobReference & { photoId: string; kind: PhotoKind },
): Promise<void> {
  return queueChange(transaction, job, {
    action: 'photo_added',
    photoId,
    kind,
    occurredAt: transaction.now,
  });
}

export function queueInvoiceSent(transaction: Transaction, job: JobReference): Promise<void> {
  return queueChange(transaction, job, {
    eventId: transaction.createId(),
    action: 'invoice_sent',
    occurredAt: transaction.now,
  });
}

function queueChange(
  transaction: Transaction,
  job: JobReference,
  change: OutboxChange,
): Promise<void> {
  return insertOutboxEntry(transaction, { ...job, change });
}

/** A change that the server state already includes, or has overtaken, is left out. */
function overlayChange(job: BoardJob, change: OutboxChange): BoardJob {
  const pendingJob = { ...job, hasPendingChanges: true };
  if (change.action === 'photo_added' && !job.photos.some(({ id }) => id === change.photoId)) {
    return { ...pendingJob, photos: [...job.photos, { id: change.photoId, kind: change.kind }] };
  }
  if (change.action === 'photo_added' || job.isCancelled) return pendingJob;
  return applyJobCommand(pendingJob, change);
}

/** Returns `job` as `command` leaves it, which is unchanged when it expects another status. */
export function applyJobCommand<JobType extends Pick<Job, 'status' | 'canUndo'>>(
  job: JobType,
  command: JobCommand,
): JobType {
  if (command.action !== 'status_changed' || job.status !== command.expectedStatus) return job;
  const { toStatus } = command;
  return { ...job, status: toStatus, canUndo: toStatus === getNextStatus(job.status) };
}

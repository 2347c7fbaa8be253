import { getDayStart } from '../../domain/dates';
import type { Invoice } from '../../domain/invoice';
import { findStaffDenial, type StaffPermissions } from '../../domain/staffPermissions';
import {
  getNextStatus,
  getPreviousStatus,
  isOpenStatus,
  type OrderStatus,
  type ProgressStatus,
} from '../../domain/status';
import type { BoardJob, JobBoard } from './jobBoard';

export interface JobSection {
  /** `late` holds open jobs of earlier days, `closed` the delivered and cancelled ones. */
  key: 'late' | 'closed' | number;
  jobs: BoardJob[];
}

export function getJobStatus(job: BoardJob): OrderStatus {
  return job.isCancelled ? 'cancelled' : job.status;
}

/** Groups open jobs by the local midnight of their due day. Closed jobs follow, latest first. */
export function groupJobs(jobs: readonly BoardJob[], todayStart: number): JobSection[] {
  const jobsByKey = new Map<JobSection['key'], BoardJob[]>();
  for (const job of jobs.filter(isOpenJob)) {
    const { dueAt } = job.details;
    const key = dueAt < todayStart ? 'late' : getDayStart(dueAt);
    jobsByKey.set(key, [...(jobsByKey.get(key) ?? []), job]);
  }
  const closedJobs = jobs.filter((job) => !isOpenJob(job)).reverse();
  if (closedJobs.length > 0) jobsByKey.set('closed', closedJobs);
  return Array.from(jobsByKey, ([key, sectionJobs]) => ({ key, jobs: sectionJobs }));
}

export function isOpenJob(job: BoardJob): boolean {
  return isOpenStatus(getJobStatus(job));
}

export function canAdvanceJob(permissions: StaffPermissions, job: BoardJob): boolean {
  return canMoveJob(permissions, job, getNextStatus(job.status));
}

export function canUndoStep(permissions: StaffPermissions, job: BoardJob): boolean {
  return canMoveJob(permissions, job, getPreviousStatus(job.status));
}

/** Returns null when the member may not send it, or the owner has not published its prices yet. */
export function createJobInvoice({ shop, member }: JobBoard, job: BoardJob): Invoice | null {
  if (!job.invoice || findStaffDenial(member, job, { action: 'invoice_sent' })) return null;
  const { unitPrices, deliveryFee, adjustmentAmount, depositAmount, paidAmount, bankAccount } =
    job.invoice;
  const { displayNumber, customerName, fulfilment, dueAt } = job.details;
  const lines = job.details.lines.map((line, index) => ({
    ...line,
    unitPrice: unitPrices[index] ?? 0,
  }));
  return {
    shop: { name: shop.name, phone: shop.phone, currency: shop.currency, bankAccount },
    displayNumber,
    customerName,
    fulfilment,
    dueAt,
    pricing: { lines, deliveryFee, adjustmentAmount },
    depositAmount,
    paidAmount,
  };
}

function canMoveJob(
  permissions: StaffPermissions,
  job: BoardJob,
  toStatus: ProgressStatus | null,
): boolean {
  return (
    toStatus !== null && !findStaffDenial(permissions, job, { action: 'status_changed', toStatus })
  );
}

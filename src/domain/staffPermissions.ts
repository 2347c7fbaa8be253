import { hasRecipient, type Order } from './order';
import { getNextStatus, getPreviousStatus, type ProgressStatus } from './status';

export interface StaffPermissions {
  canStartDelivery: boolean;
  canSendInvoice: boolean;
}

interface JobState {
  status: ProgressStatus;
  isCancelled: boolean;
  /** True while the job's last status change is a forward step of the acting member. */
  canUndo: boolean;
}

type StaffAction =
  { action: 'status_changed'; toStatus: ProgressStatus } | { action: 'invoice_sent' };

type StaffDenial = 'job_cancelled' | 'permission_denied' | 'invalid_transition';

/**
 * Returns why a staff member may not perform `request` on an assigned job, or null if they may.
 * The app's buttons and the server's check both call it.
 */
export function findStaffDenial(
  permissions: StaffPermissions,
  job: JobState,
  request: StaffAction,
): StaffDenial | null {
  if (job.isCancelled) return 'job_cancelled';
  if (request.action === 'invoice_sent') {
    return permissions.canSendInvoice ? null : 'permission_denied';
  }
  if (request.toStatus === getPreviousStatus(job.status)) {
    return job.canUndo ? null : 'permission_denied';
  }
  if (request.toStatus !== getNextStatus(job.status)) return 'invalid_transition';
  if (request.toStatus === 'delivering' && !permissions.canStartDelivery) {
    return 'permission_denied';
  }
  return null;
}

/** Staff get the customer's phone only when the customer is the person to meet. */
export function canShareCustomerPhone(
  order: Pick<Order, 'fulfilment' | 'recipientName' | 'recipientPhone'>,
): boolean {
  return order.fulfilment === 'pickup' || !hasRecipient(order);
}

/** The stored statuses, in order. Cancellation is the separate `cancelledAt` field. */
export const PROGRESS_STATUSES = [
  'new',
  'in_progress',
  'awaiting_approval',
  'delivering',
  'delivered',
] as const;

export type ProgressStatus = (typeof PROGRESS_STATUSES)[number];
export type OrderStatus = ProgressStatus | 'cancelled';

export const OPEN_STATUSES = PROGRESS_STATUSES.filter((status) => status !== 'delivered');

export function getOrderStatus(order: {
  status: ProgressStatus;
  cancelledAt: number | null;
}): OrderStatus {
  return order.cancelledAt === null ? order.status : 'cancelled';
}

export function isOpenStatus(status: OrderStatus): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}

export function getNextStatus(status: OrderStatus): ProgressStatus | null {
  return getAdjacentStatus(status, 1);
}

export function getPreviousStatus(status: OrderStatus): ProgressStatus | null {
  return getAdjacentStatus(status, -1);
}

function getAdjacentStatus(status: OrderStatus, offset: 1 | -1): ProgressStatus | null {
  if (status === 'cancelled') return null;
  return PROGRESS_STATUSES[PROGRESS_STATUSES.indexOf(status) + offset] ?? null;
}

export function isLate(order: { status: OrderStatus; dueAt: number }, now: number): boolean {
  return isOpenStatus(order.status) && order.dueAt < now;
}

export interface StatusChange {
  orderId: string;
  fromStatus: ProgressStatus;
  toStatus: ProgressStatus;
}

/** Leaves out the orders that have no status to move to. */
export function planStatusChanges(
  orders: readonly { id: string; status: OrderStatus }[],
  getTargetStatus: (status: OrderStatus) => ProgressStatus | null,
): StatusChange[] {
  return orders.flatMap(({ id, status }) => {
    const toStatus = getTargetStatus(status);
    return toStatus && status !== 'cancelled' ? { orderId: id, fromStatus: status, toStatus } : [];
  });
}

export function reverseStatusChange({ orderId, fromStatus, toStatus }: StatusChange): StatusChange {
  return { orderId, fromStatus: toStatus, toStatus: fromStatus };
}

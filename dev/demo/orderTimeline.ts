import type { Activity } from '../../src/domain/activity';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { computeTotal, type Order } from '../../src/domain/order';
import type { PaymentKind, PaymentMethod } from '../../src/domain/payment';
import { createTimeOrderedUuid } from '../../src/domain/recordId';
import type { FieldsOf, LocalChange } from '../../src/domain/records';
import { PROGRESS_STATUSES, type ProgressStatus } from '../../src/domain/status';
import type { OrderPlan } from './orderPlan';
import type { Random } from './random';

/** How long before its due time an order reaches each status. */
const STATUS_LEAD_MS: Record<ProgressStatus, number> = {
  new: 0,
  in_progress: 5 * HOUR_MS,
  awaiting_approval: 2 * HOUR_MS,
  delivering: HOUR_MS,
  delivered: 5 * MINUTE_MS,
};
const BALANCE_METHODS = ['transfer', 'transfer', 'transfer', 'cash', 'cash', 'card'] as const;

/** Returns when the order of `plan` reached `status`. The result is always before `now`. */
export function getStatusTime(plan: OrderPlan, status: ProgressStatus, now: number): number {
  const latestTime =
    now - (PROGRESS_STATUSES.length - PROGRESS_STATUSES.indexOf(status)) * MINUTE_MS;
  return Math.min(plan.dueAt - STATUS_LEAD_MS[status], latestTime);
}

/** Returns the payments and activity events that led to the current state of `order`. */
export function createTimelineChanges(
  random: Random,
  order: Order,
  plan: OrderPlan,
  now: number,
): LocalChange[] {
  const changes: LocalChange[] = [];
  const orderId = order.id;
  let paidAmount = 0;

  function addEvent(at: number, activity: Activity): void {
    const fields: FieldsOf<'activityEvent'> = {
      orderId,
      actorId: null,
      actorName: null,
      activity,
      at,
    };
    changes.push({
      type: 'activityEvent',
      id: createTimeOrderedUuid(at, random.nextUuid()),
      fields,
    });
  }

  function addPayment(
    paidAt: number,
    amount: number,
    kind: PaymentKind,
    method: PaymentMethod,
  ): void {
    const fields: FieldsOf<'payment'> = { orderId, amount, kind, method, paidAt, voidedAt: null };
    changes.push({ type: 'payment', id: createTimeOrderedUuid(paidAt, random.nextUuid()), fields });
    const action = kind === 'refund' ? 'refund_recorded' : 'payment_recorded';
    addEvent(paidAt, { action, amount: Math.abs(amount), method });
    paidAmount += amount;
  }

  const total = computeTotal(order.pricing);
  const firstPaymentTime = order.createdAt + 5 * MINUTE_MS;
  addEvent(order.createdAt, { action: 'created' });
  if (plan.payment === 'prepaid') addPayment(firstPaymentTime, total, 'balance', 'transfer');
  if (order.depositAmount > 0) {
    addPayment(firstPaymentTime, order.depositAmount, 'deposit', 'transfer');
  }

  let fromStatus: ProgressStatus = 'new';
  for (const toStatus of PROGRESS_STATUSES.slice(1, PROGRESS_STATUSES.indexOf(order.status) + 1)) {
    addEvent(getStatusTime(plan, toStatus, now), {
      action: 'status_changed',
      fromStatus,
      toStatus,
    });
    fromStatus = toStatus;
  }

  if (order.deliveredAt !== null && (plan.payment === 'deposit' || plan.payment === 'onDelivery')) {
    const method = random.pickItem(BALANCE_METHODS);
    addPayment(order.deliveredAt + MINUTE_MS, total - paidAmount, 'balance', method);
  }
  if (order.cancelledAt !== null) {
    addEvent(order.cancelledAt, { action: 'status_changed', fromStatus, toStatus: 'cancelled' });
    if (plan.ending === 'refunded' && paidAmount > 0) {
      addPayment(order.cancelledAt + MINUTE_MS, -paidAmount, 'refund', 'transfer');
    }
  }
  if (order.deletedAt !== null) addEvent(order.deletedAt, { action: 'deleted' });
  return changes;
}

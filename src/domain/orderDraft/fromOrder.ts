import { computeLinesTotal } from '../order';
import type { OrderDetail } from '../orderDetail';
import { canVoidPayment, type Payment } from '../payment';
import { selectCustomer } from './customer';
import { createBlankDraft, formatDraftAmount, type MoneyFormat, type OrderDraft } from './draft';
import { createDraftLine } from './lines';
import { formatRecipient } from './recipient';

/**
 * Copies the customer, products and recipient of an order into `blankDraft`. The time, card, note
 * and deposit belong to one occasion and are left out.
 */
export function createRepeatDraft(
  blankDraft: OrderDraft,
  { order, customer, total }: OrderDetail,
  format: MoneyFormat,
): OrderDraft {
  // Without line prices the adjustment is the agreed total, and prices added later must not add to it.
  const hasOnlyTotal =
    computeLinesTotal(order.pricing.lines) === 0 && order.pricing.adjustmentAmount > 0;
  return {
    ...(customer ? selectCustomer(blankDraft, customer) : blankDraft),
    ...formatRecipient(order),
    step: 'delivery',
    lines: order.pricing.lines.map((line) => createDraftLine(line, format)),
    fulfilment: order.fulfilment,
    deliveryFee: formatDraftAmount(order.pricing.deliveryFee, format),
    carriedAdjustment: hasOnlyTotal ? 0 : order.pricing.adjustmentAmount,
    enteredTotal: hasOnlyTotal ? formatDraftAmount(total, format) : null,
  };
}

export function createEditDraft(detail: OrderDetail, format: MoneyFormat): OrderDraft {
  const { order } = detail;
  const depositPayment = findDepositPayment(detail);
  const draft = createRepeatDraft(createBlankDraft(order.id, order.createdAt), detail, format);
  return {
    ...draft,
    step: 'customer',
    dueAt: order.dueAt,
    isDueTimeChosen: true,
    cardMessage: order.cardMessage ?? '',
    note: order.note ?? '',
    deposit: formatDraftAmount(order.depositAmount, format),
    paidDepositAmount: detail.paidAmount >= order.depositAmount ? order.depositAmount : 0,
    isDepositReceived:
      depositPayment !== null || (order.depositAmount === 0 && canEditDepositPayment(detail)),
    paymentMethod: depositPayment?.method ?? draft.paymentMethod,
    isCollectedOnDelivery: order.isCollectedOnDelivery,
  };
}

/** Returns the payment that is exactly the agreed deposit, unless it has been refunded. */
export function findDepositPayment({ order, payments, paidAmount }: OrderDetail): Payment | null {
  const payment = payments.find(
    ({ kind, amount, voidedAt }) =>
      kind === 'deposit' && amount === order.depositAmount && voidedAt === null,
  );
  return payment && canVoidPayment(payment, paidAmount) ? payment : null;
}

/** False when other payments may already cover the deposit, so "Received" would count it twice. */
export function canEditDepositPayment(detail: OrderDetail): boolean {
  const hasPayments = detail.payments.some((payment) => payment.voidedAt === null);
  return !hasPayments || findDepositPayment(detail) !== null;
}

/** Returns the amount paid apart from the deposit that the form shows. */
export function computeOtherPaidAmount(detail: OrderDetail): number {
  return detail.paidAmount - (findDepositPayment(detail)?.amount ?? 0);
}

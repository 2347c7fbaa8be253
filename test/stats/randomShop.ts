import type { Random } from '../../dev/demo/random';
import { MINUTE_MS } from '../../src/domain/dates';
import type { Order, OrderLine } from '../../src/domain/order';
import { PAYMENT_METHODS, type Payment } from '../../src/domain/payment';
import type { LocalChange } from '../../src/domain/records';
import { PROGRESS_STATUSES } from '../../src/domain/status';
import { buildOrder, buildPayment } from '../helpers/records';

export interface RandomShop {
  orders: Order[];
  payments: Payment[];
  changes: LocalChange[];
}

const ORDER_COUNT = 400;
const CUSTOMER_COUNT = 300;
const DESCRIPTIONS = ['Basket', 'Bouquet', 'Box', 'Stand', 'Vase', 'Wreath', 'Corsage'];

/** Returns a time in 2026 or 2027. Half of them lie at a local midnight or just before one. */
export function pickTime(random: Random): number {
  const day = random.nextBoolean(0.3) ? 1 : random.nextInteger(1, 31);
  const midnight = new Date(2026, random.nextInteger(0, 23), day).getTime();
  if (random.nextBoolean(0.5)) return midnight - random.nextInteger(0, 1);
  return midnight + random.nextInteger(0, 24 * 60) * MINUTE_MS;
}

/** Has cancelled, deleted and overpaid orders, refunds and voided payments. */
export function createRandomShop(random: Random): RandomShop {
  function pickOptionalTime(probability: number): number | null {
    return random.nextBoolean(probability) ? pickTime(random) : null;
  }

  const orderChanges = Array.from({ length: ORDER_COUNT }, (_, number) =>
    buildOrder({
      number,
      customerId: `customer-${random.nextInteger(1, CUSTOMER_COUNT)}`,
      status: random.pickItem(PROGRESS_STATUSES),
      dueAt: pickTime(random),
      cancelledAt: pickOptionalTime(0.1),
      deletedAt: pickOptionalTime(0.1),
      pricing: {
        lines: Array.from({ length: random.nextInteger(1, 3) }, () => createLine(random)),
        deliveryFee: random.pickItem([0, 30_000]),
        adjustmentAmount: random.pickItem([0, -20_000, 50_000]),
      },
    }),
  );
  const paymentChanges = Array.from({ length: 2 * ORDER_COUNT }, () => {
    const isRefund = random.nextBoolean(0.15);
    return buildPayment({
      orderId: random.pickItem(orderChanges).id,
      amount: (isRefund ? -1 : 1) * random.nextInteger(1, 20) * 100_000,
      kind: isRefund ? 'refund' : 'other',
      method: random.pickItem(PAYMENT_METHODS),
      paidAt: pickTime(random),
      voidedAt: pickOptionalTime(0.1),
    });
  });
  return {
    orders: orderChanges.map(({ id, fields }) => ({ id, ...fields }) as Order),
    payments: paymentChanges.map(({ id, fields }) => ({ id, ...fields }) as Payment),
    changes: [...orderChanges, ...paymentChanges],
  };
}

function createLine(random: Random): OrderLine {
  return {
    description: random.pickItem(DESCRIPTIONS),
    qty: random.nextInteger(1, 4),
    unitPrice: random.nextInteger(1, 9) * 100_000,
    flowers: [],
  };
}

import { HOUR_MS } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import { computeTotal, type Order, type Pricing } from '../../src/domain/order';
import { createTimeOrderedUuid } from '../../src/domain/recordId';
import type { OrderPlan } from './orderPlan';
import { getStatusTime } from './orderTimeline';
import { createOrderLine, PRODUCTS, type Product } from './products';
import type { Random } from './random';
import {
  CARD_MESSAGES,
  createAddress,
  createPhone,
  createRecipientName,
  FEEDBACK_TEXTS,
  ORDER_NOTES,
} from './sampleText';

const LINE_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 3];
const DELIVERY_FEES = [0, 0, 30_000, 50_000];
const DEPOSIT_STEP = 100_000;

export function createOrder(
  random: Random,
  plan: OrderPlan,
  context: { number: number; customerId: string; language: Language; now: number },
): Order {
  const { number, customerId, language, now } = context;
  const fulfilment = plan.fields?.fulfilment ?? (random.nextBoolean(0.8) ? 'delivery' : 'pickup');
  const isDelivery = fulfilment === 'delivery';
  const isGift = isDelivery && plan.payment !== 'onDelivery' && random.nextBoolean(0.7);
  const pricing = plan.fields?.pricing ?? createPricing(random, isDelivery, language);
  const hasDeposit = plan.payment === 'deposit' || plan.payment === 'depositOnly';
  const isDelivered = plan.status === 'delivered';
  const isRated = isDelivered && random.nextBoolean(0.2);
  const endedAt = plan.createdAt + HOUR_MS;

  return {
    id: createTimeOrderedUuid(plan.createdAt, random.nextUuid()),
    number,
    numberSuffix: '',
    customerId,
    status: plan.status,
    fulfilment,
    dueAt: plan.dueAt,
    recipientName: isGift ? createRecipientName(random) : null,
    recipientPhone: isGift ? createPhone(random, 1_000_000 + number) : null,
    address: isDelivery ? createAddress(random) : null,
    cardMessage: isGift ? random.pickItem(CARD_MESSAGES) : null,
    note: random.nextBoolean(0.15) ? random.pickItem(ORDER_NOTES)[language] : null,
    pricing,
    depositAmount: hasDeposit ? computeDeposit(pricing) : 0,
    isCollectedOnDelivery: !isGift,
    assigneeId: null,
    rating: isRated ? random.pickItem([5, 5, 5, 4]) : null,
    feedback: isRated && random.nextBoolean(0.4) ? random.pickItem(FEEDBACK_TEXTS) : null,
    createdAt: plan.createdAt,
    deliveredAt: isDelivered ? getStatusTime(plan, 'delivered', now) : null,
    cancelledAt: plan.ending === 'cancelled' || plan.ending === 'refunded' ? endedAt : null,
    deletedAt: plan.ending === 'deleted' ? endedAt : null,
    ...plan.fields,
  };
}

function createPricing(random: Random, isDelivery: boolean, language: Language): Pricing {
  const products = new Set<Product>();
  const lineCount = random.pickItem(LINE_COUNTS);
  while (products.size < lineCount) products.add(random.pickItem(PRODUCTS, 1.6));
  return {
    lines: [...products].map((product) =>
      createOrderLine(product, random.nextBoolean(0.08) ? random.nextInteger(2, 4) : 1, language),
    ),
    deliveryFee: isDelivery ? random.pickItem(DELIVERY_FEES) : 0,
    adjustmentAmount: random.nextBoolean(0.08) ? -50_000 : 0,
  };
}

/** Returns about 40% of the total, as a round amount. */
function computeDeposit(pricing: Pricing): number {
  return Math.round((computeTotal(pricing) * 0.4) / DEPOSIT_STEP) * DEPOSIT_STEP;
}

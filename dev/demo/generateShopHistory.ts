import type { LocalChange } from '../../src/domain/records';
import { generateShop } from './generateShop';
import { planPeriod, type OrderPlan } from './orderPlan';
import { Random } from './random';

interface ShopHistoryOptions {
  seed: number;
  orderCount: number;
  now: number;
}

const HISTORY_DAY_COUNT = 3 * 365;
const UPCOMING_DAY_COUNT = 7;

/** Yields, in batches, a shop with exactly `orderCount` orders from three years ago to next week. */
export function* generateShopHistory({
  seed,
  orderCount,
  now,
}: ShopHistoryOptions): Generator<LocalChange[]> {
  const random = new Random(seed);
  const plans = planPeriod(random, {
    orderCount,
    firstDayOffset: -HISTORY_DAY_COUNT,
    lastDayOffset: UPCOMING_DAY_COUNT,
    now,
  }).map((plan) => applyRandomException(random, plan));
  yield* generateShop(random, plans, { language: 'vi', now, newCustomerRate: 0.25 });
}

/** Leaves 2% of orders with a debt, cancels 1.5% and deletes 0.5%. */
function applyRandomException(random: Random, plan: OrderPlan): OrderPlan {
  const percentile = random.nextFraction() * 100;
  if (percentile < 1) return { ...plan, payment: 'unpaid' };
  if (percentile < 2) return { ...plan, payment: 'depositOnly' };
  if (percentile < 3) return { ...plan, status: 'new', ending: 'refunded' };
  if (percentile < 3.5) return { ...plan, status: 'new', ending: 'cancelled' };
  if (percentile < 4) return { ...plan, status: 'new', ending: 'deleted' };
  return plan;
}

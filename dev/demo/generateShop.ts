import { DAY_MS } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import { createTimeOrderedUuid } from '../../src/domain/recordId';
import type { FieldsOf, LocalChange } from '../../src/domain/records';
import { DEFAULT_CURRENCY, DEFAULT_REMINDER_LEAD_MINUTES } from '../../src/domain/shop';
import { createOrder } from './createOrder';
import type { CustomerProfile, OrderPlan } from './orderPlan';
import { createTimelineChanges } from './orderTimeline';
import type { Random } from './random';
import { createCustomerName, createPhone } from './sampleText';

interface ShopOptions {
  language: Language;
  now: number;
  /** The probability that an order comes from a first-time customer. */
  newCustomerRate: number;
}

const ORDERS_PER_BATCH = 250;

/**
 * Yields the records of a shop with one order for each of `plans`, numbered by creation time.
 * A record always follows the records that it refers to.
 */
export function* generateShop(
  random: Random,
  plans: readonly OrderPlan[],
  { language, now, newCustomerRate }: ShopOptions,
): Generator<LocalChange[]> {
  const sortedPlans = [...plans].sort((first, second) => first.createdAt - second.createdAt);
  const generatedCustomerIds: string[] = [];
  const plannedCustomerIds = new Map<CustomerProfile, string>();
  let batch = [createShopChange(random, (sortedPlans[0]?.createdAt ?? now) - DAY_MS)];

  function addCustomer(profile: CustomerProfile, createdAt: number): string {
    const id = createTimeOrderedUuid(createdAt, random.nextUuid());
    const fields: FieldsOf<'customer'> = {
      ...profile,
      createdAt,
      deletedAt: null,
      mergedIntoId: null,
    };
    batch.push({ type: 'customer', id, fields });
    return id;
  }

  function resolveCustomerId({ customer, createdAt }: OrderPlan): string {
    if (customer) {
      const id = plannedCustomerIds.get(customer) ?? addCustomer(customer, createdAt);
      plannedCustomerIds.set(customer, id);
      return id;
    }
    if (generatedCustomerIds.length > 0 && !random.nextBoolean(newCustomerRate)) {
      return random.pickItem(generatedCustomerIds);
    }
    const phone = random.nextBoolean(0.96)
      ? createPhone(random, generatedCustomerIds.length)
      : null;
    const id = addCustomer({ name: createCustomerName(random), phone, note: null }, createdAt);
    generatedCustomerIds.push(id);
    return id;
  }

  for (const [index, plan] of sortedPlans.entries()) {
    const number = index + 1;
    const customerId = resolveCustomerId(plan);
    const order = createOrder(random, plan, { number, customerId, language, now });
    const { id, ...fields } = order;
    batch.push({ type: 'order', id, fields }, ...createTimelineChanges(random, order, plan, now));
    if (number % ORDERS_PER_BATCH === 0) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

function createShopChange(random: Random, createdAt: number): LocalChange {
  const fields: FieldsOf<'shop'> = {
    name: 'Tiệm Hoa Mộc Lan',
    phone: '02835550199',
    currency: DEFAULT_CURRENCY,
    bankAccount: { bankBin: '970436', accountNo: '001100001234', accountName: 'DANG MOC LAN' },
    reminderLeadMin: DEFAULT_REMINDER_LEAD_MINUTES,
    createdAt,
  };
  return { type: 'shop', id: createTimeOrderedUuid(createdAt, random.nextUuid()), fields };
}

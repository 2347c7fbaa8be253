import { HOUR_MS } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import type { Pricing } from '../../src/domain/order';
import type { LocalChange } from '../../src/domain/records';
import { generateShop } from './generateShop';
import {
  CLOSING_HOUR,
  getMidnight,
  OPENING_HOUR,
  pickDueTime,
  planOrder,
  planPeriod,
  SLOT_MS,
  type CustomerProfile,
  type OrderPlan,
} from './orderPlan';
import { createOrderLine, OPENING_STAND, RED_ROSES, type Product } from './products';
import { Random } from './random';

export type DemoScenario = 'normalDay' | 'peakDay';

export interface DemoShopOptions {
  now: number;
  scenario: DemoScenario;
  language: Language;
}

const SEED = 2010;
const TODAY_ORDER_COUNTS: Record<DemoScenario, number> = { normalDay: 15, peakDay: 150 };
/** Orders on each day, from tomorrow on. */
const UPCOMING_ORDER_COUNTS = [9, 6, 7, 4, 3, 4, 2, 1, 2, 0, 1, 1];
const COMPANY_ORDER_COUNT = 10;
const REGULAR_CUSTOMER: CustomerProfile = {
  name: 'Nguyễn Thu Hà',
  phone: '0901234567',
  note: null,
};
const COMPANY_NOTE: Record<Language, string> = {
  en: 'Pays by transfer every two months',
  vi: 'Chuyển khoản hai tháng một lần',
};

/** Returns every record of a sample shop that has traded for 14 months up to `now`. */
export function createDemoShop(options: DemoShopOptions): LocalChange[] {
  const { now, language } = options;
  const random = new Random(SEED);
  const plans = [
    ...planPeriod(random, { orderCount: 400, firstDayOffset: -425, lastDayOffset: -61, now }),
    ...planPeriod(random, { orderCount: 150, firstDayOffset: -60, lastDayOffset: -1, now }),
    ...planExceptions(random, now),
    ...planCompanyOrders(random, options),
    ...planRegularCustomerOrders(random, options),
    planLateOrder(random, now),
  ];

  const [today, tomorrow] = [getMidnight(now, 0), getMidnight(now, 1)];
  const plannedCount = plans.filter(({ dueAt }) => dueAt >= today && dueAt < tomorrow).length;
  const orderCounts = [
    TODAY_ORDER_COUNTS[options.scenario] - plannedCount,
    ...UPCOMING_ORDER_COUNTS,
  ];
  for (const [dayOffset, orderCount] of orderCounts.entries()) {
    plans.push(...Array.from({ length: orderCount }, () => planOrderOnDay(random, dayOffset, now)));
  }
  return [...generateShop(random, plans, { language, now, newCustomerRate: 0.55 })].flat();
}

function planOrderOnDay(random: Random, dayOffset: number, now: number): OrderPlan {
  return planOrder(random, pickDueTime(random, getMidnight(now, dayOffset)), now);
}

/** Three debts, a refund, a cancellation and a deleted order. */
function planExceptions(random: Random, now: number): OrderPlan[] {
  const planOnDay = (dayOffset: number): OrderPlan => planOrderOnDay(random, dayOffset, now);
  return [
    { ...planOnDay(-1), payment: 'depositOnly' },
    { ...planOnDay(-4), payment: 'unpaid' },
    { ...planOnDay(-12), payment: 'depositOnly' },
    { ...planOnDay(-3), status: 'new', payment: 'deposit', ending: 'refunded' },
    { ...planOnDay(-9), status: 'new', payment: 'unpaid', ending: 'cancelled' },
    { ...planOnDay(-2), status: 'new', payment: 'unpaid', ending: 'deleted' },
  ];
}

function planCompanyOrders(random: Random, { now, language }: DemoShopOptions): OrderPlan[] {
  const customer = { name: 'Công ty An Phú', phone: '02838472916', note: COMPANY_NOTE[language] };
  return Array.from({ length: COMPANY_ORDER_COUNT }, (_, index) => ({
    ...planOrderOnDay(random, -5 * (index + 1), now),
    payment: 'unpaid',
    customer,
    fields: {
      fulfilment: 'delivery',
      isCollectedOnDelivery: false,
      ...(index % 3 === 0 && { pricing: createProductPricing(OPENING_STAND, language) }),
    },
  }));
}

/** Six paid orders, and a gift in progress with a deposit of 200,000 ₫ out of 500,000 ₫. */
function planRegularCustomerOrders(
  random: Random,
  { now, language }: DemoShopOptions,
): OrderPlan[] {
  const pastPlans = [-380, -290, -205, -130, -75, -24].map((dayOffset) => ({
    ...planOrderOnDay(random, dayOffset, now),
    customer: REGULAR_CUSTOMER,
  }));
  const openPlan: OrderPlan = {
    ...planOrder(random, findNextSlot(now + SLOT_MS), now),
    status: 'in_progress',
    payment: 'deposit',
    customer: REGULAR_CUSTOMER,
    fields: {
      fulfilment: 'delivery',
      recipientName: 'Cô Lan',
      recipientPhone: '0915550142',
      address: '45 Lê Lợi, Bến Thành',
      cardMessage: 'Chúc mẹ một ngày thật vui. Con yêu mẹ!',
      pricing: createProductPricing(RED_ROSES, language),
      isCollectedOnDelivery: false,
    },
  };
  return [...pastPlans, openPlan];
}

function planLateOrder(random: Random, now: number): OrderPlan {
  return {
    ...planOrder(random, findPreviousSlot(now - SLOT_MS), now),
    status: 'delivering',
    payment: 'prepaid',
    fields: { fulfilment: 'delivery' },
  };
}

function createProductPricing(product: Product, language: Language): Pricing {
  return { lines: [createOrderLine(product, 1, language)], deliveryFee: 0, adjustmentAmount: 0 };
}

/** Returns the first half hour within opening hours that is not before `time`. */
function findNextSlot(time: number): number {
  const slot = Math.ceil(time / SLOT_MS) * SLOT_MS;
  const isAfterClosing = slot > getMidnight(time, 0) + CLOSING_HOUR * HOUR_MS;
  return Math.max(slot, getMidnight(time, isAfterClosing ? 1 : 0) + OPENING_HOUR * HOUR_MS);
}

/** Returns the last half hour within opening hours that is not after `time`. */
function findPreviousSlot(time: number): number {
  const slot = Math.floor(time / SLOT_MS) * SLOT_MS;
  const isBeforeOpening = slot < getMidnight(time, 0) + OPENING_HOUR * HOUR_MS;
  return Math.min(slot, getMidnight(time, isBeforeOpening ? -1 : 0) + CLOSING_HOUR * HOUR_MS);
}

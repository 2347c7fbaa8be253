import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import { buildOrder, buildPayment, buildPricing } from '../../test/helpers/records';
import { DAY_MS } from '../domain/dates';
import { getPeriod } from '../domain/period';
import type { LocalChange } from '../domain/records';
import { queryStats } from './stats';

async function readMonth(changes: LocalChange[]) {
  const { database } = await openTestDatabase(changes);
  return database.read((reader) => queryStats(reader, getPeriod('month', TEST_TIME)));
}

function buildProductOrder(number: number, description: string) {
  const lines = [{ description, qty: 1, unitPrice: 100_000, flowers: [] }];
  return buildOrder({ number, dueAt: TEST_TIME + number, pricing: { ...buildPricing(), lines } });
}

it('counts the kept deposit of a cancelled order as collected, without revenue or debt', async () => {
  const { totals } = await readMonth([buildOrder({ cancelledAt: TEST_TIME }), buildPayment()]);
  expect(totals).toMatchObject({ revenue: 0, orderCount: 0, collected: 200_000, outstanding: 0 });
});

it('subtracts a refund from its own method', async () => {
  const refund = buildPayment({ kind: 'refund', method: 'cash', amount: -50_000 });
  const { totals } = await readMonth([buildOrder(), buildPayment(), refund]);
  expect(totals.collectedByMethod).toEqual({ transfer: 200_000, cash: -50_000, card: 0 });
});

it('ranks spellings of one product together, under the latest', async () => {
  const { bestSellers } = await readMonth([
    buildProductOrder(1, 'bo hong'),
    buildProductOrder(2, 'Bó hồng'),
  ]);
  expect(bestSellers).toEqual([{ description: 'Bó hồng', quantity: 2 }]);
});

it('counts a customer as returning through an order of another period', async () => {
  const stats = await readMonth([
    buildOrder(),
    buildOrder({ number: 2, dueAt: TEST_TIME - 90 * DAY_MS }),
  ]);
  expect(stats).toMatchObject({ customerCount: 1, returningCount: 1 });
});

import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildOrder, buildPricing } from '../../test/helpers/records';
import { DAY_MS, getDayStart } from '../domain/dates';
import type { FieldsOf, LocalChange } from '../domain/records';
import { getShoppingRange, type ShoppingWindow } from '../domain/shopping';
import type { Database } from './database';
import { queryShoppingList, queryShoppingOrders, setRowBought } from './shopping';

const TOMORROW = TEST_TIME + DAY_MS;

function buildFlowerOrder(
  number: number,
  name: string,
  stems: number,
  fields: Partial<FieldsOf<'order'>> = {},
) {
  return buildOrder({ number, pricing: buildPricing(500_000, [{ name, stems }]), ...fields });
}

function readList(database: Database, window: ShoppingWindow = 'today') {
  return database.read((reader) => queryShoppingList(reader, getShoppingRange(window, TEST_TIME)));
}

async function listStems(changes: LocalChange[], window?: ShoppingWindow) {
  const { database } = await openTestDatabase(changes);
  return (await readList(database, window)).rows.map((row) => row.stems);
}

async function markFirstRow(database: Database, isBought: boolean) {
  const row = (await readList(database)).rows[0]!;
  await database.write((transaction) => setRowBought(transaction, { row, isBought }));
}

/** Ten roses for today, already ticked. */
async function openTickedShop() {
  const { database } = await openTestDatabase([buildFlowerOrder(1, 'red rose', 10)]);
  await markFirstRow(database, true);
  return database;
}

describe('rows', () => {
  it('sums the spellings of one catalogue flower and colour', async () => {
    const orders = [buildFlowerOrder(1, 'hồng đỏ', 10), buildFlowerOrder(2, 'Red Roses', 5)];
    expect(await listStems(orders)).toEqual([15]);
  });

  it('keeps colours apart, most stems first', async () => {
    const orders = [buildFlowerOrder(1, 'red rose', 5), buildFlowerOrder(2, 'white rose', 10)];
    expect(await listStems(orders)).toEqual([10, 5]);
  });

  it('groups an unknown name regardless of case and Unicode form', async () => {
    const orders = [
      buildFlowerOrder(1, 'Nơ đỏ', 1),
      buildFlowerOrder(2, 'nơ đỏ'.normalize('NFD'), 2),
    ];
    expect(await listStems(orders)).toEqual([3]);
  });

  it('keeps unknown names with different diacritics apart', async () => {
    expect(await listStems([buildFlowerOrder(1, 'nơ', 2), buildFlowerOrder(2, 'no', 1)])).toEqual([
      2, 1,
    ]);
  });

  it('multiplies stems by the quantity of each line', async () => {
    const line = buildPricing().lines[0]!;
    const pricing = { ...buildPricing(), lines: [{ ...line, qty: 3 }, line] };
    expect(await listStems([buildOrder({ pricing })])).toEqual([80]);
  });

  it.each([
    ['in progress', { status: 'in_progress' }, [10]],
    ['awaiting approval', { status: 'awaiting_approval' }, []],
    ['delivering', { status: 'delivering' }, []],
    ['delivered', { status: 'delivered' }, []],
    ['cancelled', { cancelledAt: TEST_TIME }, []],
    ['deleted', { deletedAt: TEST_TIME }, []],
  ] as const)('counts an order that is %s as expected', async (_title, fields, expected) => {
    expect(await listStems([buildFlowerOrder(1, 'red rose', 10, fields)])).toEqual(expected);
  });

  it.each([
    ['today', 2],
    ['tomorrow', 4],
    ['week', 14],
  ] as const)('bounds the %s window at local midnights', async (window, expectedStems) => {
    const dueTimes = [
      getDayStart(TEST_TIME) - 1,
      getDayStart(TEST_TIME),
      getDayStart(TEST_TIME, 1),
      getDayStart(TEST_TIME, 7) - 1,
      getDayStart(TEST_TIME, 7),
    ];
    const orders = dueTimes.map((dueAt, index) =>
      buildFlowerOrder(index, 'rose', 2 ** index, { dueAt }),
    );
    expect(await listStems(orders, window)).toEqual([expectedStems]);
  });

  it('reports the orders that list no flowers', async () => {
    const flowerlessOrder = buildOrder({ number: 2, pricing: buildPricing(500_000, []) });
    const { database } = await openTestDatabase([buildOrder(), flowerlessOrder]);
    expect(await readList(database)).toMatchObject({
      orderCount: 2,
      flowerlessOrderIds: ['order-2'],
    });
  });

  it('pages the orders behind a row in time order', async () => {
    const orders = [1, 2, 3].map((number) => buildOrder({ number, dueAt: TEST_TIME - number }));
    const { database } = await openTestDatabase(orders);
    const query = { orderIds: ['order-1', 'order-2', 'order-3'], limit: 2, offset: 0 };
    const page = await database.read((reader) => queryShoppingOrders(reader, query));
    expect(page.map((order) => order.id)).toEqual(['order-3', 'order-2']);
  });
});

describe('ticks', () => {
  it('shares a tick between windows', async () => {
    const database = await openTickedShop();
    expect((await readList(database, 'week')).rows).toMatchObject([{ stems: 10, boughtStems: 10 }]);
  });

  it('clears a tick', async () => {
    const database = await openTickedShop();
    await markFirstRow(database, false);
    expect((await readList(database)).rows).toMatchObject([{ boughtStems: 0 }]);
  });

  it('moves a tick with a rescheduled order', async () => {
    const database = await openTickedShop();
    await writeChanges(database, [{ type: 'order', id: 'order-1', fields: { dueAt: TOMORROW } }]);
    expect((await readList(database, 'tomorrow')).rows).toMatchObject([{ boughtStems: 10 }]);
  });

  it('leaves a shortfall when a new order adds stems', async () => {
    const database = await openTickedShop();
    await writeChanges(database, [buildFlowerOrder(2, 'hồng đỏ', 5)]);
    expect((await readList(database)).rows).toMatchObject([{ stems: 15, boughtStems: 10 }]);
  });

  it('leaves a shortfall when a ticked order is edited to need more', async () => {
    const database = await openTickedShop();
    await writeChanges(database, [buildFlowerOrder(1, 'red rose', 12)]);
    expect((await readList(database)).rows).toMatchObject([{ stems: 12, boughtStems: 10 }]);
  });

  it('stays bought when a ticked order is edited to need fewer', async () => {
    const database = await openTickedShop();
    await writeChanges(database, [buildFlowerOrder(1, 'red rose', 4)]);
    expect((await readList(database)).rows).toMatchObject([{ stems: 4, boughtStems: 4 }]);
  });

  it('does not cover stems that arrived after the row was read', async () => {
    const { database } = await openTestDatabase([buildFlowerOrder(1, 'red rose', 10)]);
    const row = (await readList(database)).rows[0]!;
    await writeChanges(database, [buildFlowerOrder(2, 'red rose', 5)]);
    await database.write((transaction) => setRowBought(transaction, { row, isBought: true }));
    expect((await readList(database)).rows).toMatchObject([{ stems: 15, boughtStems: 10 }]);
  });
});

import { openTestDatabase, writeChanges } from '../../test/helpers/database';
import { buildLine, buildOrderInput, VND_CONTEXT } from '../../test/helpers/orderDrafts';
import { readAllRows } from '../../test/helpers/readAllRows';
import {
  buildCustomer,
  buildOrder,
  buildPayment,
  buildPricing,
  CUSTOMER_ID,
} from '../../test/helpers/records';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../domain/deviceSetting';
import type { OrderDetail } from '../domain/orderDetail';
import type { OrderDraft } from '../domain/orderDraft/draft';
import { createEditDraft, findDepositPayment } from '../domain/orderDraft/fromOrder';
import { createOrderInput, type OrderEdit } from '../domain/orderDraft/orderInput';
import type { Database } from './database';
import { writeSetting } from './deviceSettings';
import { queryOrderDetail } from './orderDetail';
import { createOrder, updateOrder } from './orderWrites';
import { queryRecords } from './records';

const SELECTED_CUSTOMER = { id: CUSTOMER_ID, phone: '0901234567' };

function saveOrder(database: Database, overrides: Partial<OrderDraft> = {}): Promise<string> {
  return database.write((transaction) => createOrder(transaction, buildOrderInput(overrides)));
}

async function readDetail(database: Database, orderId = 'new-order'): Promise<OrderDetail> {
  return (await database.read((reader) => queryOrderDetail(reader, orderId)))!;
}

describe('creating an order', () => {
  test('records a received deposit as a payment', async () => {
    const { database } = await openTestDatabase();
    await saveOrder(database, { deposit: '200k', paymentMethod: 'cash' });
    expect(await readDetail(database)).toMatchObject({
      status: 'new',
      dueAmount: 300_000,
      payments: [{ kind: 'deposit', amount: 200_000, method: 'cash' }],
    });
  });

  test('records no payment for a deposit that is only requested', async () => {
    const { database } = await openTestDatabase();
    await saveOrder(database, { deposit: '200k', isDepositReceived: false });
    expect(await readDetail(database)).toMatchObject({
      order: { depositAmount: 200_000 },
      payments: [],
    });
  });

  test('stores the sample photo as a record', async () => {
    const { database } = await openTestDatabase();
    await saveOrder(database, { samplePhotoId: 'photo-1' });
    expect((await readDetail(database)).photos).toMatchObject([{ id: 'photo-1', kind: 'sample' }]);
  });

  test('writes nothing for a repeated submission', async () => {
    const { database } = await openTestDatabase();
    await saveOrder(database, { deposit: '200k' });
    const rowsAfterFirstSave = await readAllRows(database);
    await saveOrder(database, { deposit: '200k' });
    expect(await readAllRows(database)).toEqual(rowsAfterFirstSave);
  });

  test('continues after the highest number, deleted orders included', async () => {
    const { database } = await openTestDatabase([buildOrder({ number: 41, deletedAt: 1 })]);
    expect(await saveOrder(database)).toBe('42');
  });

  test('does not reuse the number of a purged order', async () => {
    const { database } = await openTestDatabase([buildOrder({ number: 41 })]);
    await database.write((transaction) =>
      transaction.run(
        "INSERT INTO order_tombstones (id, number, deleted_at, deleted_at_version) VALUES ('purged', 57, 1, 1)",
      ),
    );
    expect(await saveOrder(database)).toBe('58');
  });

  test('adds the letter of this device to the number', async () => {
    const { database } = await openTestDatabase();
    await database.write((transaction) =>
      writeSetting(transaction, ORDER_NUMBER_SUFFIX_SETTING, 'B'),
    );
    expect(await saveOrder(database)).toBe('1B');
  });

  test('never renames the selected customer', async () => {
    const { database } = await openTestDatabase([buildCustomer()]);
    await saveOrder(database, { selectedCustomer: SELECTED_CUSTOMER, customerName: 'Hà' });
    expect((await readDetail(database)).customer).toMatchObject({
      name: 'Nguyễn Thu Hà',
      phone: '0901234567',
    });
  });

  test('gives a phone to a selected customer who had none', async () => {
    const { database } = await openTestDatabase([buildCustomer({ phone: null })]);
    await saveOrder(database, {
      selectedCustomer: { id: CUSTOMER_ID, phone: null },
      customerPhone: '+84 98 765 4321',
    });
    expect((await readDetail(database)).customer).toMatchObject({
      id: CUSTOMER_ID,
      phone: '0987654321',
    });
  });

  test('follows a customer who was merged after the draft was started', async () => {
    const { database } = await openTestDatabase([
      buildCustomer({ mergedIntoId: 'kept' }),
      buildCustomer({ id: 'kept' }),
    ]);
    await saveOrder(database, { selectedCustomer: SELECTED_CUSTOMER });
    expect((await readDetail(database)).order.customerId).toBe('kept');
  });

  test('creates the customer again when the selected one was deleted', async () => {
    const { database } = await openTestDatabase([buildCustomer({ deletedAt: 1 })]);
    await saveOrder(database, { selectedCustomer: SELECTED_CUSTOMER });
    expect((await readDetail(database)).order.customerId).not.toBe(CUSTOMER_ID);
  });
});

describe('editing an order of 500,000 with a deposit of 200,000', () => {
  function openOrderDatabase(payments = [buildPayment({ id: 'deposit', paidAt: 1000 })]) {
    return openTestDatabase([buildCustomer(), buildOrder({ depositAmount: 200_000 }), ...payments]);
  }

  async function prepareEdit(
    database: Database,
    overrides: Partial<OrderDraft>,
  ): Promise<OrderEdit> {
    const detail = await readDetail(database, 'order-1');
    const draft = createEditDraft(detail, VND_CONTEXT);
    return {
      original: createOrderInput(draft, VND_CONTEXT),
      edited: createOrderInput({ ...draft, ...overrides }, VND_CONTEXT),
      depositPaymentId: findDepositPayment(detail)?.id ?? null,
    };
  }

  async function saveEdit(database: Database, edit: OrderEdit): Promise<OrderDetail> {
    await database.write((transaction) => updateOrder(transaction, edit));
    return readDetail(database, 'order-1');
  }

  async function editOrder(
    database: Database,
    overrides: Partial<OrderDraft>,
  ): Promise<OrderDetail> {
    return saveEdit(database, await prepareEdit(database, overrides));
  }

  test('writes nothing when nothing changed', async () => {
    const { database } = await openOrderDatabase();
    const rowsBefore = await readAllRows(database);
    await editOrder(database, {});
    expect(await readAllRows(database)).toEqual(rowsBefore);
  });

  test('keeps the one deposit payment and 300,000 due', async () => {
    const { database } = await openOrderDatabase();
    expect(await editOrder(database, { note: 'Call first' })).toMatchObject({
      dueAmount: 300_000,
      payments: [{ id: 'deposit', voidedAt: null }],
    });
  });

  test('raises the version of the changed field only', async () => {
    const { database } = await openOrderDatabase();
    const readVersions = async () =>
      (await database.read((reader) => queryRecords(reader, 'order', '')))[0]!.versions;
    const versionsBefore = await readVersions();
    await editOrder(database, { note: 'Call first' });
    expect(await readVersions()).toEqual({ ...versionsBefore, note: versionsBefore.note! + 1 });
  });

  test('keeps a change that arrived while the form was open', async () => {
    const { database } = await openOrderDatabase();
    const edit = await prepareEdit(database, { note: 'Call first' });
    await writeChanges(database, [
      { type: 'order', id: 'order-1', fields: { address: '18 Pasteur' } },
    ]);
    expect((await saveEdit(database, edit)).order).toMatchObject({
      address: '18 Pasteur',
      note: 'Call first',
    });
  });

  test('logs the old and new values', async () => {
    const { database } = await openOrderDatabase();
    const { events } = await editOrder(database, { address: '18 Pasteur', enteredTotal: '450k' });
    expect(events.map((event) => event.activity)).toEqual([
      {
        action: 'edited',
        edits: [
          { field: 'address', oldValue: '45 Lê Lợi, Bến Thành', newValue: '18 Pasteur' },
          { field: 'total', oldValue: 500_000, newValue: 450_000 },
        ],
      },
    ]);
  });

  test('keeps a stored discount when a line changes', async () => {
    const { database } = await openOrderDatabase();
    const pricing = { ...buildPricing(), adjustmentAmount: -50_000 };
    await writeChanges(database, [{ type: 'order', id: 'order-1', fields: { pricing } }]);
    expect((await editOrder(database, { lines: [buildLine({ qty: '2' })] })).total).toBe(950_000);
  });

  test('voids a corrected deposit and enters it again on its date', async () => {
    const { database } = await openOrderDatabase();
    expect((await editOrder(database, { deposit: '250k' })).payments).toMatchObject([
      { id: 'deposit', voidedAt: expect.any(Number) },
      { amount: 250_000, paidAt: 1000, voidedAt: null },
    ]);
  });

  test('voids the deposit when Received is switched off', async () => {
    const { database } = await openOrderDatabase();
    expect((await editOrder(database, { isDepositReceived: false })).paidAmount).toBe(0);
  });

  test('records a requested deposit when Received is switched on', async () => {
    const { database } = await openOrderDatabase([]);
    expect((await editOrder(database, { isDepositReceived: true })).paidAmount).toBe(200_000);
  });

  test('leaves the payments alone when the deposit was refunded', async () => {
    const refund = buildPayment({ kind: 'refund', amount: -200_000 });
    const { database } = await openOrderDatabase([buildPayment(), refund]);
    expect((await editOrder(database, { deposit: '300k' })).paidAmount).toBe(0);
  });

  test('adds no payment when the deposit was paid in parts', async () => {
    const { database } = await openOrderDatabase([
      buildPayment({ amount: 100_000 }),
      buildPayment({ amount: 100_000 }),
    ]);
    expect((await editOrder(database, { deposit: '300k' })).paidAmount).toBe(200_000);
  });

  test('writes nothing for a repeated submission', async () => {
    const { database } = await openOrderDatabase();
    const edit = await prepareEdit(database, {
      deposit: '250k',
      selectedCustomer: null,
      customerName: 'Chị Yến',
    });
    await saveEdit(database, edit);
    const rowsAfterFirstSave = await readAllRows(database);
    await saveEdit(database, edit);
    expect(await readAllRows(database)).toEqual(rowsAfterFirstSave);
  });
});

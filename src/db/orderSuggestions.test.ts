import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import {
  buildCustomer,
  buildOrder,
  buildPayment,
  buildPricing,
  CUSTOMER_ID,
} from '../../test/helpers/records';
import { parseCustomerQuery } from '../domain/customerSearch';
import { HOUR_MS } from '../domain/dates';
import type { Pricing } from '../domain/order';
import type { LocalChange } from '../domain/records';
import type { Reader } from './database';
import {
  countOtherOrdersDue,
  queryPastProducts,
  queryPastRecipients,
  suggestCustomers,
} from './orderSuggestions';

async function queryWith<Result>(
  changes: LocalChange[],
  read: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const { database } = await openTestDatabase(changes);
  return database.read(read);
}

function suggestFor(query: string, changes: LocalChange[]) {
  return queryWith(changes, (reader) => suggestCustomers(reader, parseCustomerQuery(query, 'VN')));
}

function buildProductPricing(description: string): Pricing {
  return { ...buildPricing(), lines: [{ description, qty: 1, unitPrice: 100_000, flowers: [] }] };
}

describe('customer suggestions', () => {
  test.each(['090', '+8490', 'ha', 'thu ng'])('find the customer by "%s"', async (query) => {
    expect(await suggestFor(query, [buildCustomer()])).toMatchObject([{ id: CUSTOMER_ID }]);
  });

  test('carry the debt', async () => {
    const changes = [buildCustomer(), buildOrder(), buildPayment()];
    expect(await suggestFor('090', changes)).toMatchObject([{ outstandingAmount: 300_000 }]);
  });

  test('list a customer without orders after one with orders', async () => {
    const changes = [
      buildCustomer({ id: 'a' }),
      buildCustomer({ id: 'b' }),
      buildOrder({ customerId: 'b' }),
    ];
    expect(await suggestFor('ng', changes)).toMatchObject([{ id: 'b' }, { id: 'a' }]);
  });

  test('are the four latest buyers when all have one order', async () => {
    const changes = [1, 2, 3, 4, 5, 6].flatMap((number) => [
      buildCustomer({ id: `customer-${number}` }),
      buildOrder({ number, customerId: `customer-${number}`, dueAt: number }),
    ]);
    const ids = (await suggestFor('09', changes)).map((customer) => customer.id);
    expect(ids).toEqual(['customer-6', 'customer-5', 'customer-4', 'customer-3']);
  });

  test('put a frequent buyer before more recent ones', async () => {
    const changes = [1, 2, 3, 4, 5, 6].flatMap((number) => [
      buildCustomer({ id: `customer-${number}` }),
      buildOrder({ number, customerId: `customer-${number}`, dueAt: number }),
    ]);
    const secondOrder = buildOrder({ number: 7, customerId: 'customer-1', dueAt: 0 });
    expect((await suggestFor('09', [...changes, secondOrder]))[0]?.id).toBe('customer-1');
  });

  test('leave out deleted customers', async () => {
    expect(await suggestFor('090', [buildCustomer({ deletedAt: 1 })])).toEqual([]);
  });
});

describe('past products', () => {
  test('list the products of the customer before the best sellers', async () => {
    const changes = [
      buildOrder({ number: 1, pricing: buildProductPricing('Lily vase') }),
      buildOrder({ number: 2, customerId: 'other', pricing: buildProductPricing('Tulip box') }),
      buildOrder({ number: 3, customerId: 'other' }),
      buildOrder({ number: 4, customerId: 'other' }),
    ];
    const products = await queryWith(changes, (reader) => queryPastProducts(reader, CUSTOMER_ID));
    expect(products.map((product) => product.description)).toEqual([
      'Lily vase',
      '20 red roses',
      'Tulip box',
    ]);
  });

  test('have the price of their latest sale', async () => {
    const changes = [
      buildOrder({ number: 1, dueAt: 2, pricing: buildPricing(550_000) }),
      buildOrder({ number: 2, dueAt: 1, pricing: buildPricing(450_000) }),
    ];
    expect(await queryWith(changes, (reader) => queryPastProducts(reader, null))).toMatchObject([
      { unitPrice: 550_000 },
    ]);
  });
});

test('past recipients are distinct and latest first', async () => {
  const changes = [
    buildOrder({ number: 1, dueAt: 1, recipientName: 'Cô Lan' }),
    buildOrder({ number: 2, dueAt: 2, recipientName: 'Cô Lan' }),
    buildOrder({ number: 3, dueAt: 3, recipientName: 'Anh Dũng' }),
    buildOrder({ number: 4, dueAt: 4, address: null }),
  ];
  const recipients = await queryWith(changes, (reader) => queryPastRecipients(reader, CUSTOMER_ID));
  expect(recipients.map((recipient) => recipient.recipientName)).toEqual(['Anh Dũng', 'Cô Lan']);
});

test('the count for an hour leaves out the edited order, cancelled orders and the next hour', async () => {
  const range = { start: TEST_TIME, end: TEST_TIME + HOUR_MS };
  const changes = [
    buildOrder({ number: 1, dueAt: range.start }),
    buildOrder({ number: 2, dueAt: range.start }),
    buildOrder({ number: 3, dueAt: range.start, cancelledAt: 1 }),
    buildOrder({ number: 4, dueAt: range.end }),
  ];
  expect(
    await queryWith(changes, (reader) =>
      countOtherOrdersDue(reader, { range, orderId: 'order-1' }),
    ),
  ).toBe(1);
});

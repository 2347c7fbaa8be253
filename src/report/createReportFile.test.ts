import { Workbook, type Worksheet } from 'exceljs';

import { createDemoShop } from '../../dev/demo';
import { TEST_TIME } from '../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../test/helpers/database';
import {
  buildCustomer,
  buildOrder,
  buildPayment,
  buildPricing,
  buildShop,
} from '../../test/helpers/records';
import { queryStats } from '../db/stats';
import { DAY_MS } from '../domain/dates';
import type { Language } from '../domain/language';
import { getPeriod, PERIOD_UNITS, type Period } from '../domain/period';
import type { Change } from '../domain/records';
import type { AppContext } from '../store/appContext';
import { createReportFile } from './createReportFile';

const OCTOBER = getPeriod('month', TEST_TIME);
const ONE_ORDER = [buildShop(), buildCustomer(), buildOrder()];

async function readWorkbook(context: AppContext, period: Period): Promise<Workbook> {
  const { bytes } = await createReportFile(context, period);
  return new Workbook().xlsx.load(bytes.slice().buffer);
}

async function exportOctober(changes: Change[], language: Language = 'en'): Promise<Workbook> {
  return readWorkbook(await openTestDatabase(changes, { language }), OCTOBER);
}

function getSheet(workbook: Workbook, name: string): Worksheet {
  return workbook.getWorksheet(name)!;
}

function getColumnValues(workbook: Workbook, sheetName: string, header: string): unknown[] {
  const sheet = getSheet(workbook, sheetName);
  const columnIndex = (sheet.getRow(1).values as unknown[]).indexOf(header);
  return sheet.getColumn(columnIndex).values.slice(2);
}

function sumColumn(workbook: Workbook, sheetName: string, header: string): number {
  return getColumnValues(workbook, sheetName, header).reduce<number>(
    (sum, value) => sum + (value as number),
    0,
  );
}

function getSummaryValue(workbook: Workbook, label: string): unknown {
  const sheet = getSheet(workbook, 'Summary');
  return sheet.getCell(sheet.getColumn(1).values.indexOf(label), 2).value;
}

describe.each(PERIOD_UNITS)('a %s of the demo shop', (unit) => {
  const period = getPeriod(unit, TEST_TIME);
  let workbook: Workbook;
  let expected: Record<'revenue' | 'orderCount' | 'collected' | 'outstanding', number>;

  beforeAll(async () => {
    const context = await openTestDatabase(
      createDemoShop({ scenario: 'normalDay', now: TEST_TIME, language: 'en' }),
    );
    const { totals } = await context.database.read((reader) => queryStats(reader, period));
    const { collectedByMethod, ...figures } = totals;
    expected = figures;
    workbook = await readWorkbook(context, period);
  }, 60_000);

  test('has the totals of Stats in its summary', () => {
    expect({
      revenue: getSummaryValue(workbook, 'Revenue'),
      orderCount: getSummaryValue(workbook, 'Orders'),
      collected: getSummaryValue(workbook, 'Collected'),
      outstanding: getSummaryValue(workbook, 'Outstanding'),
    }).toEqual(expected);
  });

  test('has order and payment rows that add up to Stats', () => {
    expect({
      revenue: sumColumn(workbook, 'Orders', 'Total'),
      orderCount: getColumnValues(workbook, 'Orders', 'Order').length,
      collected: sumColumn(workbook, 'Payments', 'Amount'),
      outstanding: sumColumn(workbook, 'Orders', 'Outstanding'),
    }).toEqual(expected);
  });

  test('has lines, fees and adjustments that add up to the revenue', () => {
    const extras =
      sumColumn(workbook, 'Orders', 'Delivery fee') +
      sumColumn(workbook, 'Orders', 'Extra or discount');
    expect(sumColumn(workbook, 'Order lines', 'Amount') + extras).toBe(expected.revenue);
  });

  test('has customers who add up to the revenue', () => {
    expect(sumColumn(workbook, 'Customers', 'Revenue')).toBe(expected.revenue);
  });
});

test('names its sheets in the app language', async () => {
  const workbook = await exportOctober(ONE_ORDER, 'vi');
  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual([
    'Tổng hợp',
    'Đơn hàng',
    'Sản phẩm',
    'Thu tiền',
    'Khách hàng',
  ]);
});

test('keeps the leading zero of a phone', async () => {
  expect(getColumnValues(await exportOctober(ONE_ORDER), 'Customers', 'Phone')).toEqual([
    '0901234567',
  ]);
});

test.each(['=1+1', '+84 hoa', '@SUM(A1)', '<b>Hà & "Lan"</b>', 'Cô Đào 🌷'])(
  'keeps the name %s as text',
  async (name) => {
    const workbook = await exportOctober([buildShop(), buildCustomer({ name }), buildOrder()]);
    expect(getColumnValues(workbook, 'Orders', 'Customer')).toEqual([name]);
  },
);

test('writes the due time as a date cell in local time', async () => {
  const dueAt = new Date(2027, 9, 20, 7, 30).getTime();
  const workbook = await exportOctober([buildShop(), buildCustomer(), buildOrder({ dueAt })]);
  expect(getColumnValues(workbook, 'Orders', 'Due')).toEqual([new Date('2027-10-20T07:30:00Z')]);
});

test('writes amounts in major units', async () => {
  const workbook = await exportOctober([
    buildShop({ currency: 'USD' }),
    buildCustomer(),
    buildOrder({ pricing: buildPricing(4550) }),
  ]);
  expect(getColumnValues(workbook, 'Orders', 'Total')).toEqual([45.5]);
});

test('makes each column wider than its header', async () => {
  const workbook = await exportOctober(ONE_ORDER, 'vi');
  const columns = workbook.worksheets.slice(1).flatMap((sheet) => sheet.columns);
  expect(columns.filter(({ width = 0, values = [] }) => width <= String(values[1]).length)).toEqual(
    [],
  );
});

test('lists an order on a page boundary once', async () => {
  const dueTimes = [OCTOBER.start - 1, OCTOBER.start, OCTOBER.start + 7 * DAY_MS, OCTOBER.end];
  const orders = dueTimes.map((dueAt, index) => buildOrder({ number: index + 1, dueAt }));
  const workbook = await exportOctober([buildShop(), buildCustomer(), ...orders]);
  expect(getColumnValues(workbook, 'Orders', 'Order')).toEqual(['2', '3']);
});

test('lists the kept payment of a cancelled order, but none that is voided or deleted', async () => {
  const workbook = await exportOctober([
    ...ONE_ORDER,
    buildOrder({ number: 2, cancelledAt: TEST_TIME }),
    buildOrder({ number: 3, deletedAt: TEST_TIME }),
    buildPayment({ orderId: 'order-1', voidedAt: TEST_TIME }),
    buildPayment({ orderId: 'order-2' }),
    buildPayment({ orderId: 'order-3' }),
  ]);
  expect(getColumnValues(workbook, 'Payments', 'Order')).toEqual(['2']);
});

test('lets another query run before it has finished', async () => {
  const context = await openTestDatabase(ONE_ORDER);
  const fractions: number[] = [];
  await createReportFile(context, OCTOBER, (fraction) =>
    context.database.read(async () => void fractions.push(fraction)),
  );
  expect(fractions.filter((fraction) => fraction < 1).length).toBeGreaterThan(1);
});

import type { TFunction } from 'i18next';

import { getDayStart } from '../domain/dates';
import { describeFlowers } from '../domain/order';
import { PAYMENT_METHODS } from '../domain/payment';
import type { Period } from '../domain/period';
import {
  computeOutstanding,
  summarizeCustomers,
  type ReportLine,
  type ReportOrder,
  type ReportPayment,
  type ReportRows,
} from '../domain/report';
import type { Shop } from '../domain/shop';
import type { PeriodTotals } from '../domain/stats';
import type { Formatters } from '../i18n/formatters';
import type { report } from '../i18n/messages/report';
import {
  createCountCell,
  createDateCell,
  createMoneyCell,
  createTextCell,
  type Cell,
  type Sheet,
} from './cells';

interface Report extends ReportRows {
  shop: Shop;
  period: Period;
  totals: PeriodTotals;
}

interface SheetContext {
  t: TFunction;
  formatters: Formatters;
  currency: string;
}

type Messages = typeof report.en;
type Column<Row> = [
  header: keyof Messages['columns'],
  width: number,
  createCell: (row: Row) => Cell,
];

const AMOUNT_WIDTH = 16;
const NAME_WIDTH = 26;
const PHONE_WIDTH = 16;
const SHORT_WIDTH = 14;
const TIME_WIDTH = 18;
const TEXT_WIDTH = 42;

export function buildSheets(content: Report, t: TFunction, formatters: Formatters): Sheet[] {
  const context = { t, formatters, currency: content.shop.currency };
  return [
    buildSummarySheet(content, context),
    buildOrderSheet(content.orders, context),
    buildLineSheet(content.lines, context),
    buildPaymentSheet(content.payments, context),
    buildCustomerSheet(content.orders, context),
  ];
}

function createTimeCell(time: number): Cell {
  return createDateCell(time, 'dd/mm/yyyy hh:mm');
}

function buildTable<Row>(
  t: TFunction,
  name: keyof Messages['sheets'],
  rows: readonly Row[],
  columns: Column<Row>[],
): Sheet {
  return {
    name: t(`report.sheets.${name}`),
    hasHeaderRow: true,
    columnWidths: columns.map(([, width]) => width),
    rows: [
      columns.map(([header]) => createTextCell(t(`report.columns.${header}`))),
      ...rows.map((row) => columns.map(([, , createCell]) => createCell(row))),
    ],
  };
}

function buildSummarySheet({ shop, period, totals }: Report, { t, currency }: SheetContext): Sheet {
  const entries: [label: string, value: Cell][] = [
    [t('report.shop'), createTextCell(shop.name)],
    [t('report.from'), createDateCell(period.start, 'dd/mm/yyyy')],
    [t('report.to'), createDateCell(getDayStart(period.end, -1), 'dd/mm/yyyy')],
    [t('report.currency'), createTextCell(currency)],
    [t('stats.revenue'), createMoneyCell(totals.revenue, currency)],
    [t('stats.orders'), createCountCell(totals.orderCount)],
    [t('stats.outstanding'), createMoneyCell(totals.outstanding, currency)],
    [t('stats.collected'), createMoneyCell(totals.collected, currency)],
    ...PAYMENT_METHODS.map((method): [string, Cell] => [
      `${t('stats.collected')}: ${t(`payments.method.${method}`)}`,
      createMoneyCell(totals.collectedByMethod[method], currency),
    ]),
  ];
  return {
    name: t('report.sheets.summary'),
    hasHeaderRow: false,
    columnWidths: [NAME_WIDTH, NAME_WIDTH],
    rows: [
      ...entries.map(([label, value]) => [createTextCell(label), value]),
      [],
      [createTextCell(t('report.countingRule'))],
    ],
  };
}

function buildOrderSheet(orders: ReportOrder[], { t, formatters, currency }: SheetContext): Sheet {
  // A translation lookup costs more than the rest of a row, and there are few distinct labels.
  const statusLabels = new Map<string, string>();
  function getStatusLabel({ status, fulfilment }: ReportOrder): string {
    const key = `${status}:${fulfilment}`;
    const label = statusLabels.get(key) ?? formatters.formatStatus(status, fulfilment);
    statusLabels.set(key, label);
    return label;
  }
  const fulfilmentLabels = { delivery: t('common.delivery'), pickup: t('common.pickup') };

  return buildTable(t, 'orders', orders, [
    ['orderNumber', SHORT_WIDTH, (order) => createTextCell(order.displayNumber)],
    ['dueAt', TIME_WIDTH, (order) => createTimeCell(order.dueAt)],
    ['status', TIME_WIDTH, (order) => createTextCell(getStatusLabel(order))],
    ['customer', NAME_WIDTH, (order) => createTextCell(order.customerName)],
    ['phone', PHONE_WIDTH, (order) => createTextCell(order.customerPhone)],
    ['product', TEXT_WIDTH, (order) => createTextCell(order.description)],
    ['deliveryFee', AMOUNT_WIDTH, (order) => createMoneyCell(order.deliveryFee, currency)],
    ['adjustment', TIME_WIDTH, (order) => createMoneyCell(order.adjustmentAmount, currency)],
    ['total', AMOUNT_WIDTH, (order) => createMoneyCell(order.total, currency)],
    ['paid', AMOUNT_WIDTH, (order) => createMoneyCell(order.paidAmount, currency)],
    ['outstanding', AMOUNT_WIDTH, (order) => createMoneyCell(computeOutstanding(order), currency)],
    ['fulfilment', TIME_WIDTH, (order) => createTextCell(fulfilmentLabels[order.fulfilment])],
    ['recipient', NAME_WIDTH, (order) => createTextCell(order.recipientName)],
    ['recipientPhone', TIME_WIDTH, (order) => createTextCell(order.recipientPhone)],
    ['address', TEXT_WIDTH, (order) => createTextCell(order.address)],
    ['note', TEXT_WIDTH, (order) => createTextCell(order.note)],
  ]);
}

function buildLineSheet(lines: ReportLine[], { t, currency }: SheetContext): Sheet {
  return buildTable(t, 'lines', lines, [
    ['orderNumber', SHORT_WIDTH, (line) => createTextCell(line.displayNumber)],
    ['dueAt', TIME_WIDTH, (line) => createTimeCell(line.dueAt)],
    ['product', TEXT_WIDTH, (line) => createTextCell(line.description)],
    ['quantity', SHORT_WIDTH, (line) => createCountCell(line.qty)],
    ['unitPrice', AMOUNT_WIDTH, (line) => createMoneyCell(line.unitPrice, currency)],
    ['lineAmount', AMOUNT_WIDTH, (line) => createMoneyCell(line.qty * line.unitPrice, currency)],
    ['flowers', TEXT_WIDTH, (line) => createTextCell(describeFlowers([line]))],
  ]);
}

function buildPaymentSheet(payments: ReportPayment[], { t, currency }: SheetContext): Sheet {
  const kindLabels = t('payments.kind', { returnObjects: true });
  const methodLabels = t('payments.method', { returnObjects: true });
  return buildTable(t, 'payments', payments, [
    ['paidAt', TIME_WIDTH, (payment) => createTimeCell(payment.paidAt)],
    ['orderNumber', SHORT_WIDTH, (payment) => createTextCell(payment.displayNumber)],
    ['customer', NAME_WIDTH, (payment) => createTextCell(payment.customerName)],
    ['kind', SHORT_WIDTH, (payment) => createTextCell(kindLabels[payment.kind])],
    ['method', AMOUNT_WIDTH, (payment) => createTextCell(methodLabels[payment.method])],
    ['amount', AMOUNT_WIDTH, (payment) => createMoneyCell(payment.amount, currency)],
  ]);
}

function buildCustomerSheet(orders: ReportOrder[], { t, currency }: SheetContext): Sheet {
  return buildTable(t, 'customers', summarizeCustomers(orders), [
    ['customer', NAME_WIDTH, (customer) => createTextCell(customer.name)],
    ['phone', PHONE_WIDTH, (customer) => createTextCell(customer.phone)],
    ['orderCount', SHORT_WIDTH, (customer) => createCountCell(customer.orderCount)],
    ['revenue', AMOUNT_WIDTH, (customer) => createMoneyCell(customer.revenue, currency)],
    ['outstanding', AMOUNT_WIDTH, (customer) => createMoneyCell(customer.outstanding, currency)],
    ['lastOrder', TIME_WIDTH, (customer) => createDateCell(customer.lastDueAt, 'dd/mm/yyyy')],
  ]);
}

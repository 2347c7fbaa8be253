import { openTestDatabase } from '../../../test/helpers/database';
import { VND_CONTEXT } from '../../../test/helpers/orderDrafts';
import { buildCustomer, buildOrder, buildPayment } from '../../../test/helpers/records';
import { queryOrderDetail } from '../../db/orderDetail';
import type { OrderDraft } from './draft';
import { createEditDraft } from './fromOrder';
import { computeDraftDueAmount, computeDraftTotals } from './totals';
import { validateDraft } from './validation';

async function createDiscountedDraft(payments = [buildPayment({ amount: 500_000 })]) {
  const order = buildOrder({ depositAmount: 500_000 });
  const { database } = await openTestDatabase([buildCustomer(), order, ...payments]);
  const detail = await database.read((reader) => queryOrderDetail(reader, 'order-1'));
  return { ...createEditDraft(detail!, VND_CONTEXT), enteredTotal: '400k' };
}

function listErrorPaths(draft: OrderDraft): string[] {
  const context = { ...VND_CONTEXT, describeError: () => '', depositExceedsTotalMessage: '' };
  return validateDraft(draft, context).map((error) => error.path);
}

describe('lowering the total to 400,000 below a deposit of 500,000', () => {
  test('is accepted once the deposit has been received', async () => {
    expect(listErrorPaths(await createDiscountedDraft())).toEqual([]);
  });

  test('shows the received excess as overpaid', async () => {
    expect(computeDraftDueAmount(await createDiscountedDraft(), 'VND', 0)).toBe(-100_000);
  });

  test('is refused while the deposit is only requested', async () => {
    expect(listErrorPaths(await createDiscountedDraft([]))).toEqual(['deposit']);
  });

  test('is refused when the deposit changes to another amount above the total', async () => {
    const draft = await createDiscountedDraft();
    expect(listErrorPaths({ ...draft, deposit: '450k' })).toEqual(['deposit']);
  });
});

test('pricing the lines of an order that had only a total keeps that total', async () => {
  const lines = ['Bó hồng', 'Giỏ lan'].map((description) => ({
    description,
    qty: 1,
    unitPrice: 0,
    flowers: [],
  }));
  const order = buildOrder({ pricing: { lines, deliveryFee: 0, adjustmentAmount: 500_000 } });
  const { database } = await openTestDatabase([buildCustomer(), order]);
  const detail = await database.read((reader) => queryOrderDetail(reader, 'order-1'));
  const draft = createEditDraft(detail!, VND_CONTEXT);

  const pricedLines = draft.lines.map((line) => ({ ...line, unitPrice: '250k' }));

  expect(computeDraftTotals({ ...draft, lines: pricedLines }, 'VND').total).toBe(500_000);
});

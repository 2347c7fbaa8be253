import fc from 'fast-check';

import { buildDraft, buildLine } from '../../../test/helpers/orderDrafts';
import { computeTotal } from '../order';
import type { OrderDraft } from './draft';
import { addLine } from './lines';
import {
  computeDraftDueAmount,
  computeDraftTotals,
  listDepositShares,
  recalculateTotal,
} from './totals';

const RUN_OPTIONS = { seed: 803, numRuns: 500 };

const amounts = fc.oneof(fc.constant(0), fc.integer({ min: 10_000, max: 50_000_000 }));
const lines = fc
  .record({ qty: fc.integer({ min: 1, max: 40 }), unitPrice: amounts })
  .map(({ qty, unitPrice }) => buildLine({ qty: String(qty), unitPrice: String(unitPrice) }));
const drafts = fc
  .record({
    lines: fc.array(lines, { minLength: 1, maxLength: 4 }),
    fulfilment: fc.constantFrom('delivery' as const, 'pickup' as const),
    deliveryFee: amounts.map(String),
    enteredTotal: fc.option(amounts.map(String)),
    carriedAdjustment: fc.integer({ min: -60_000_000, max: 1_000_000 }),
  })
  .map(buildDraft);

function computeTotals(draft: OrderDraft) {
  return computeDraftTotals(draft, 'VND');
}

describe('for any draft', () => {
  test('the lines, fee and adjustment add up to the total', () => {
    const property = fc.property(drafts, (draft) => {
      const { pricing, total } = computeTotals(draft);
      return computeTotal(pricing) === total;
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('the total and every unit price are whole and not negative', () => {
    const property = fc.property(drafts, (draft) => {
      const { pricing, total } = computeTotals(draft);
      const values = [total, ...pricing.lines.map((line) => line.unitPrice)];
      return values.every((value) => Number.isInteger(value) && value >= 0);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('an entered total stays when a line is added', () => {
    const property = fc.property(drafts, amounts, lines, (draft, total, line) => {
      return (
        computeTotals(addLine({ ...draft, enteredTotal: String(total) }, line)).total === total
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('recalculating leaves no adjustment', () => {
    const property = fc.property(drafts, (draft) => {
      return computeTotals(recalculateTotal(draft)).pricing.adjustmentAmount === 0;
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test('a total below the lines becomes a discount', () => {
  expect(computeTotals(buildDraft({ enteredTotal: '450k' })).pricing.adjustmentAmount).toBe(
    -50_000,
  );
});

test('a single line with no price takes the total less the delivery fee', () => {
  const draft = buildDraft({
    lines: [buildLine({ unitPrice: '' })],
    deliveryFee: '30k',
    enteredTotal: '530k',
  });
  expect(computeTotals(draft).pricing).toMatchObject({
    lines: [{ unitPrice: 500_000 }],
    adjustmentAmount: 0,
  });
});

test('what the quantity does not divide stays an adjustment', () => {
  const draft = buildDraft({
    lines: [buildLine({ qty: '3', unitPrice: '' })],
    enteredTotal: '500k',
  });
  expect(computeTotals(draft).pricing).toMatchObject({
    lines: [{ unitPrice: 166_666 }],
    adjustmentAmount: 2,
  });
});

test('a pickup has no delivery fee', () => {
  expect(computeTotals(buildDraft({ fulfilment: 'pickup', deliveryFee: '30k' })).total).toBe(
    500_000,
  );
});

test('an emptied total is calculated again', () => {
  expect(computeTotals(buildDraft({ enteredTotal: '' })).total).toBe(500_000);
});

test('a deposit that is only requested leaves the whole total due', () => {
  const draft = buildDraft({ deposit: '200k', isDepositReceived: false });
  expect(computeDraftDueAmount(draft, 'VND', 0)).toBe(500_000);
});

test('deposit shares are rounded down to thousands of dong', () => {
  expect(listDepositShares(455_500, 'VND').map((share) => share.amount)).toEqual([
    136_000, 227_000, 455_500,
  ]);
});

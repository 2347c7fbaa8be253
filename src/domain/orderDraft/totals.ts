import { getMinorDigits } from '../currency';
import { computeLinesTotal, type OrderLine, type Pricing } from '../order';
import { parseDraftAmount, parseDraftCount, type OrderDraft } from './draft';

const DEPOSIT_PERCENTS = [30, 50];

interface DraftTotals {
  pricing: Pricing;
  total: number;
  /** The lines and the delivery fee as entered, before any adjustment. */
  subtotal: number;
  depositAmount: number;
}

/** Prices the draft as it would be saved. Text that does not parse counts as 0. */
export function computeDraftTotals(draft: OrderDraft, currency: string): DraftTotals {
  const readAmount = (text: string): number => parseDraftAmount(text, currency) ?? 0;
  const lines = draft.lines.map((line): OrderLine => ({
    description: line.description,
    qty: parseDraftCount(line.qty),
    unitPrice: readAmount(line.unitPrice),
    flowers: line.flowers.map(({ name, stems }) => ({ name, stems: parseDraftCount(stems) })),
  }));
  const deliveryFee = draft.fulfilment === 'delivery' ? readAmount(draft.deliveryFee) : 0;
  const subtotal = computeLinesTotal(lines) + deliveryFee;
  const enteredTotal = parseDraftAmount(draft.enteredTotal ?? '', currency);
  const total = enteredTotal ?? Math.max(0, subtotal + draft.carriedAdjustment);
  const pricedLines = enteredTotal === null ? lines : priceSingleLine(lines, total - deliveryFee);
  const adjustmentAmount = total - computeLinesTotal(pricedLines) - deliveryFee;
  return {
    pricing: { lines: pricedLines, deliveryFee, adjustmentAmount },
    total,
    subtotal,
    depositAmount: readAmount(draft.deposit),
  };
}

/** A single line without a price takes `amount`. What `qty` does not divide stays an adjustment. */
function priceSingleLine(lines: OrderLine[], amount: number): OrderLine[] {
  const [line] = lines;
  if (!line || lines.length > 1 || line.unitPrice > 0 || line.qty === 0 || amount < 0) return lines;
  return [{ ...line, unitPrice: Math.floor(amount / line.qty) }];
}

export function recalculateTotal(draft: OrderDraft): OrderDraft {
  return { ...draft, enteredTotal: null, carriedAdjustment: 0 };
}

/** Negative for an overpaid order. `otherPaidAmount` was paid apart from the deposit. */
export function computeDraftDueAmount(
  draft: OrderDraft,
  currency: string,
  otherPaidAmount: number,
): number {
  const { total, depositAmount } = computeDraftTotals(draft, currency);
  const validDeposit = isDepositTooLarge(draft, currency) ? total : depositAmount;
  return total - (draft.isDepositReceived ? validDeposit : 0) - otherPaidAmount;
}

/**
 * A deposit that is already paid may exceed a lowered total. The order is then overpaid, whereas
 * lowering the deposit would void money that the shop still holds.
 */
export function isDepositTooLarge(draft: OrderDraft, currency: string): boolean {
  const { total, depositAmount } = computeDraftTotals(draft, currency);
  return depositAmount > total && depositAmount !== draft.paidDepositAmount;
}

/** Returns the usual deposits. A part is rounded down to 1,000 minor units or to a whole unit. */
export function listDepositShares(
  total: number,
  currency: string,
): { percent: number; amount: number }[] {
  const minorDigits = getMinorDigits(currency);
  const roundingUnit = minorDigits === 0 ? 1000 : 10 ** minorDigits;
  const parts = DEPOSIT_PERCENTS.map((percent) => ({
    percent,
    amount: Math.floor((total * percent) / 100 / roundingUnit) * roundingUnit,
  }));
  return [...parts, { percent: 100, amount: total }].filter((share) => share.amount > 0);
}

import {
  createBlankDraft,
  type DraftLine,
  type OrderDraft,
} from '../../src/domain/orderDraft/draft';
import { createOrderInput, type OrderInput } from '../../src/domain/orderDraft/orderInput';
import { TEST_TIME } from '../fakes/createFakeServices';

export const VND_CONTEXT = { currency: 'VND', region: 'VN', language: 'en' } as const;

export function buildLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return { description: '20 red roses', qty: '1', unitPrice: '500k', flowers: [], ...overrides };
}

/** A valid draft of 500,000 for a new customer. */
export function buildDraft(overrides: Partial<OrderDraft> = {}): OrderDraft {
  return {
    ...createBlankDraft('new-order', TEST_TIME),
    customerName: 'Lê Quốc Anh',
    lines: [buildLine()],
    ...overrides,
  };
}

export function buildOrderInput(overrides: Partial<OrderDraft> = {}): OrderInput {
  return createOrderInput(buildDraft(overrides), VND_CONTEXT);
}

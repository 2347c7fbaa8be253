import { buildDraft, buildLine, VND_CONTEXT } from '../../../test/helpers/orderDrafts';
import { MAX_NOTE_LENGTH } from '../limits';
import type { OrderDraft } from './draft';
import { validateDraft, type ValidationContext } from './validation';

const context: ValidationContext = {
  ...VND_CONTEXT,
  describeError: (error) => error.kind,
  depositExceedsTotalMessage: 'deposit',
};

function listErrorPaths(overrides: Partial<OrderDraft>): string[] {
  return validateDraft(buildDraft(overrides), context).map((error) => error.path);
}

test.each<[string, Partial<OrderDraft>]>([
  ['a customer without a phone', { customerPhone: '' }],
  ['a phone with an unknown prefix', { customerPhone: '0111234567' }],
  ['a free product', { lines: [buildLine({ unitPrice: '0' })] }],
  ['a time in the past', { dueAt: 0 }],
  ['a deposit equal to the total', { deposit: '500k' }],
  ['an invalid delivery fee that a pickup hides', { fulfilment: 'pickup', deliveryFee: 'abc' }],
])('accepts %s', (_title, overrides) => {
  expect(listErrorPaths(overrides)).toEqual([]);
});

test.each<[string, Partial<OrderDraft>, string]>([
  ['a blank name', { customerName: ' \u200b ' }, 'customerName'],
  ['a short phone', { customerPhone: '09012' }, 'customerPhone'],
  ['a blank description', { lines: [buildLine({ description: '' })] }, 'lines.0.description'],
  ['a quantity of 0', { lines: [buildLine(), buildLine({ qty: '0' })] }, 'lines.1.qty'],
  ['a fractional quantity', { lines: [buildLine({ qty: '1.5' })] }, 'lines.0.qty'],
  ['a negative price', { lines: [buildLine({ unitPrice: '-50000' })] }, 'lines.0.unitPrice'],
  [
    'a flower without stems',
    { lines: [buildLine({ flowers: [{ name: 'rose', stems: '' }] })] },
    'lines.0.flowers.0.stems',
  ],
  ['an invalid recipient phone', { recipientPhone: 'call me' }, 'recipientPhone'],
  ['a negative total', { enteredTotal: '-1k' }, 'enteredTotal'],
  [
    'lines that add up past the largest amount',
    { lines: [buildLine({ qty: '9999', unitPrice: '99000000000' })] },
    'enteredTotal',
  ],
  ['a deposit above the total', { deposit: '501k' }, 'deposit'],
  ['a note past the limit', { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }, 'note'],
])('refuses %s', (_title, overrides, expectedPath) => {
  expect(listErrorPaths(overrides)).toEqual([expectedPath]);
});

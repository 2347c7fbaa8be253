import { buildDraft, buildOrderInput } from '../../../test/helpers/orderDrafts';
import { checkCustomer, selectCustomer, setCustomerName } from './customer';

const PHONE = '0901234567';
const STORED = { id: 'customer-1', name: 'Nguyễn Thu Hà', phone: PHONE };

test('a stored phone with the same name, typed without tone marks, is that customer', () => {
  const draft = buildDraft({ customerName: 'nguyen thu ha' });
  expect(checkCustomer(draft, PHONE, [STORED])).toEqual({ kind: 'match', customer: STORED });
});

test('a stored phone with no name typed is that customer', () => {
  expect(checkCustomer(buildDraft({ customerName: '' }), PHONE, [STORED]).kind).toBe('match');
});

test('a stored phone with another name needs an answer', () => {
  expect(checkCustomer(buildDraft(), PHONE, [STORED]).kind).toBe('shared_phone');
});

test('an answered phone is not asked about again', () => {
  expect(checkCustomer(buildDraft({ confirmedPhone: PHONE }), PHONE, [STORED]).kind).toBe(
    'settled',
  );
});

test('replacing the phone of the selected customer needs an answer', () => {
  const draft = selectCustomer(buildDraft(), STORED);
  expect(checkCustomer(draft, '0987654321', []).kind).toBe('changed_phone');
});

test('typing another name deselects the customer', () => {
  const draft = setCustomerName(selectCustomer(buildDraft(), STORED), 'Chị Lan');
  expect(draft.selectedCustomer).toBeNull();
});

test.each([
  ['no recipient', {}, true],
  ['the customer as recipient', { recipientName: 'le quoc anh' }, true],
  ['another recipient', { recipientName: 'Cô Lan' }, false],
  ['another recipient phone', { recipientPhone: '0915550142' }, false],
  [
    'another recipient and the switch on',
    { recipientName: 'Cô Lan', isCollectedOnDelivery: true },
    true,
  ],
])('collection on delivery with %s', (_title, overrides, expected) => {
  expect(buildOrderInput(overrides).fields.isCollectedOnDelivery).toBe(expected);
});

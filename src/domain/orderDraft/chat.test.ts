import { buildDraft, VND_CONTEXT } from '../../../test/helpers/orderDrafts';
import type { OrderDetails } from '../chat/orderDetails';
import { fillEmptyFields, listChatSuggestions, selectPhoneOwner } from './chat';
import type { OrderDraft } from './draft';

const DETAILS: OrderDetails = {
  names: ['Thu Hà', 'Lan'],
  phones: ['0915550142', '0901234567'],
  recipientPhone: '0915550142',
  address: '45 Lê Lợi',
  dueAt: '2027-10-19T10:30:00+07:00',
  amount: 500_000,
  cardMessage: 'Chúc mẹ vui',
};
const STORED = { id: 'customer-1', name: 'Nguyễn Thu Hà', phone: '0901234567' };

function fillFromChat(draft: OrderDraft, details = DETAILS): OrderDraft {
  return fillEmptyFields(draft, listChatSuggestions(details), VND_CONTEXT);
}

test('every empty field takes its most likely value', () => {
  expect(fillFromChat(buildDraft({ customerName: '' }))).toMatchObject({
    customerName: 'Thu Hà',
    customerPhone: '090 123 4567',
    recipientPhone: '091 555 0142',
    address: '45 Lê Lợi',
    dueAt: Date.parse('2027-10-19T10:30:00+07:00'),
    enteredTotal: '500,000',
    cardMessage: 'Chúc mẹ vui',
  });
});

test('nothing that the user entered is overwritten', () => {
  const draft = buildDraft({
    customerName: 'Chị Yến',
    customerPhone: '098',
    recipientPhone: '097',
    address: '18 Pasteur',
    isDueTimeChosen: true,
    enteredTotal: '600k',
    cardMessage: 'Mừng khai trương',
  });
  expect(fillFromChat(draft)).toEqual(draft);
});

test('a day without a time keeps the suggested clock time', () => {
  const details = { names: [], phones: [], dueDate: '2027-10-20' };
  expect(fillFromChat(buildDraft(), details).dueAt).toBe(Date.parse('2027-10-20T12:00:00+07:00'));
});

test('a known phone selects its customer', () => {
  const draft = selectPhoneOwner(buildDraft({ customerName: '' }), STORED.phone, [STORED]);
  expect(draft).toMatchObject({ selectedCustomer: { id: STORED.id }, customerName: STORED.name });
});

test('a known phone leaves a typed name as it is', () => {
  const draft = buildDraft({ customerName: 'Chị Yến' });
  expect(selectPhoneOwner(draft, STORED.phone, [STORED])).toEqual(draft);
});

test('a phone that two customers share selects neither', () => {
  const draft = buildDraft({ customerName: '' });
  expect(selectPhoneOwner(draft, STORED.phone, [STORED, { ...STORED, id: 'customer-2' }])).toEqual(
    draft,
  );
});

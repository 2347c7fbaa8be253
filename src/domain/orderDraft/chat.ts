import moment from 'moment';

import type { OrderDetails } from '../chat/orderDetails';
import { getDayStart } from '../dates';
import { formatPhone } from '../phone';
import { checkCustomer, selectCustomer, setCustomerName, type CustomerContact } from './customer';
import {
  formatDraftAmount,
  isBlank,
  parseDraftAmount,
  type MoneyFormat,
  type OrderDraft,
} from './draft';
import { moveToDay } from './dueTime';

type TextField = 'customerName' | 'customerPhone' | 'recipientPhone' | 'address' | 'cardMessage';

/** One value that a chat offers for one field. Times are epoch milliseconds. */
export type ChatSuggestion =
  | { field: TextField; text: string }
  | { field: 'dueAt' | 'dueDay'; time: number }
  | { field: 'total'; amount: number };

/** Returns the suggestions in display order, the most likely first for each field. */
export function listChatSuggestions(details: OrderDetails): ChatSuggestion[] {
  const { names, phones, recipientPhone, dueAt, dueDate, amount, address, cardMessage } = details;
  const suggestions: ChatSuggestion[] = names.map((text) => ({ field: 'customerName', text }));
  for (const phone of phones.filter((candidate) => candidate !== recipientPhone)) {
    suggestions.push({ field: 'customerPhone', text: formatPhone(phone) });
  }
  if (dueAt) suggestions.push({ field: 'dueAt', time: moment(dueAt).valueOf() });
  else if (dueDate) suggestions.push({ field: 'dueDay', time: moment(dueDate).valueOf() });
  if (amount) suggestions.push({ field: 'total', amount });
  if (recipientPhone)
    suggestions.push({ field: 'recipientPhone', text: formatPhone(recipientPhone) });
  if (address) suggestions.push({ field: 'address', text: address });
  if (cardMessage) suggestions.push({ field: 'cardMessage', text: cardMessage });
  return suggestions;
}

export function isSuggestionApplied(
  draft: OrderDraft,
  suggestion: ChatSuggestion,
  currency: string,
): boolean {
  switch (suggestion.field) {
    case 'dueAt':
      return draft.isDueTimeChosen && draft.dueAt === suggestion.time;
    case 'dueDay':
      return draft.isDueTimeChosen && getDayStart(draft.dueAt) === suggestion.time;
    case 'total':
      return parseDraftAmount(draft.enteredTotal ?? '', currency) === suggestion.amount;
    default:
      return draft[suggestion.field] === suggestion.text;
  }
}

export function applySuggestion(
  draft: OrderDraft,
  suggestion: ChatSuggestion,
  format: MoneyFormat,
): OrderDraft {
  switch (suggestion.field) {
    case 'customerName':
      return setCustomerName(draft, suggestion.text);
    case 'dueAt':
      return { ...draft, dueAt: suggestion.time, isDueTimeChosen: true };
    case 'dueDay':
      return { ...draft, dueAt: moveToDay(draft.dueAt, suggestion.time), isDueTimeChosen: true };
    case 'total':
      return { ...draft, enteredTotal: formatDraftAmount(suggestion.amount, format) };
    default:
      return { ...draft, [suggestion.field]: suggestion.text };
  }
}

/** Applies the first of `suggestions` for each field that is empty. */
export function fillEmptyFields(
  draft: OrderDraft,
  suggestions: readonly ChatSuggestion[],
  format: MoneyFormat,
): OrderDraft {
  return suggestions.reduce(
    (current, suggestion) =>
      isFieldEmpty(current, suggestion.field)
        ? applySuggestion(current, suggestion, format)
        : current,
    draft,
  );
}

function isFieldEmpty(draft: OrderDraft, field: ChatSuggestion['field']): boolean {
  if (field === 'dueAt' || field === 'dueDay') return !draft.isDueTimeChosen;
  return isBlank(field === 'total' ? (draft.enteredTotal ?? '') : draft[field]);
}

/** Selects the one customer stored with `phone`, unless that would replace a typed name. */
export function selectPhoneOwner(
  draft: OrderDraft,
  phone: string | null,
  phoneOwners: CustomerContact[],
): OrderDraft {
  // The name of a selected customer was filled in, not typed.
  const customerName = draft.selectedCustomer ? '' : draft.customerName;
  const check = checkCustomer(
    { ...draft, customerName, selectedCustomer: null },
    phone,
    phoneOwners,
  );
  return check.kind === 'match' ? selectCustomer(draft, check.customer) : draft;
}

import type { Customer } from '../customer';
import { formatPhone, normalizePhone } from '../phone';
import { foldText } from '../text';
import { isBlank, type OrderDraft } from './draft';

export type CustomerContact = Pick<Customer, 'id' | 'name' | 'phone'>;

/** What must happen before the draft's customer can be saved. */
type CustomerCheck =
  | { kind: 'settled' }
  | { kind: 'match'; customer: CustomerContact }
  | { kind: 'shared_phone'; customers: CustomerContact[] }
  | { kind: 'changed_phone'; storedPhone: string };

export function selectCustomer(draft: OrderDraft, customer: CustomerContact): OrderDraft {
  return {
    ...draft,
    selectedCustomer: { id: customer.id, phone: customer.phone },
    customerName: customer.name,
    customerPhone: customer.phone === null ? '' : formatPhone(customer.phone),
    confirmedPhone: null,
  };
}

export function clearCustomer(draft: OrderDraft): OrderDraft {
  return { ...setCustomerName(draft, ''), customerPhone: '', confirmedPhone: null };
}

/** Another name means another customer, since the wizard never renames one. */
export function setCustomerName(draft: OrderDraft, customerName: string): OrderDraft {
  const isSameName = foldText(customerName) === foldText(draft.customerName);
  if (isSameName || !draft.selectedCustomer) return { ...draft, customerName };
  return { ...draft, customerName, selectedCustomer: null, confirmedPhone: null };
}

/** Returns null for blank or invalid `text`. */
export function parseDraftPhone(text: string, region: string): string | null {
  const result = normalizePhone(text, region);
  return 'phone' in result ? result.phone : null;
}

/** `phone` is the draft's normalised phone, and `phoneOwners` the customers stored with it. */
export function checkCustomer(
  draft: OrderDraft,
  phone: string | null,
  phoneOwners: CustomerContact[],
): CustomerCheck {
  const { selectedCustomer } = draft;
  if (phone === null || phone === draft.confirmedPhone) return { kind: 'settled' };
  if (selectedCustomer) {
    const storedPhone = selectedCustomer.phone;
    const isReplacement = storedPhone !== null && storedPhone !== phone;
    return isReplacement ? { kind: 'changed_phone', storedPhone } : { kind: 'settled' };
  }

  const matches = isBlank(draft.customerName)
    ? phoneOwners
    : phoneOwners.filter((owner) => foldText(owner.name) === foldText(draft.customerName));
  const [customer] = matches;
  if (customer && matches.length === 1) return { kind: 'match', customer };
  if (phoneOwners.length === 0) return { kind: 'settled' };
  return { kind: 'shared_phone', customers: phoneOwners };
}

import type { Order } from '../order';
import { formatPhone } from '../phone';
import { foldText } from '../text';
import { parseDraftPhone } from './customer';
import { isBlank, type OrderDraft } from './draft';

export type Recipient = Pick<Order, 'recipientName' | 'recipientPhone' | 'address'>;

type RecipientTexts = Pick<OrderDraft, keyof Recipient>;

export const NO_RECIPIENT: Recipient = { recipientName: null, recipientPhone: null, address: null };

export function formatRecipient({
  recipientName,
  recipientPhone,
  address,
}: Recipient): RecipientTexts {
  return {
    recipientName: recipientName ?? '',
    recipientPhone: recipientPhone === null ? '' : formatPhone(recipientPhone),
    address: address ?? '',
  };
}

export function isRecipientSelected(draft: OrderDraft, recipient: Recipient): boolean {
  const texts = formatRecipient(recipient);
  return (
    texts.recipientName === draft.recipientName &&
    texts.recipientPhone === draft.recipientPhone &&
    texts.address === draft.address
  );
}

/** An order that names no recipient goes to the customer. */
function isCustomerTheRecipient(draft: OrderDraft, region: string): boolean {
  const isSameName =
    isBlank(draft.recipientName) || foldText(draft.recipientName) === foldText(draft.customerName);
  const isSamePhone =
    isBlank(draft.recipientPhone) ||
    parseDraftPhone(draft.recipientPhone, region) === parseDraftPhone(draft.customerPhone, region);
  return isSameName && isSamePhone;
}

/** Flowers for someone else are usually a gift, so by default nobody asks the recipient to pay. */
export function isCollectionOn(draft: OrderDraft, region: string): boolean {
  return draft.isCollectedOnDelivery ?? isCustomerTheRecipient(draft, region);
}

import type { InputContext } from '../inputSchemas';
import type { Order } from '../order';
import type { PaymentMethod } from '../payment';
import { normalizeMultilineText, normalizeText } from '../text';
import { parseDraftPhone } from './customer';
import type { OrderDraft } from './draft';
import { isCollectionOn } from './recipient';
import { computeDraftTotals } from './totals';

export interface CustomerInput {
  /** Null creates a customer. */
  id: string | null;
  name: string;
  phone: string | null;
  /** True when `phone` is to be stored on the existing customer. Its name never changes. */
  isPhoneChanged: boolean;
}

export type OrderFormFields = Pick<
  Order,
  | 'fulfilment'
  | 'dueAt'
  | 'recipientName'
  | 'recipientPhone'
  | 'address'
  | 'cardMessage'
  | 'note'
  | 'pricing'
  | 'depositAmount'
  | 'isCollectedOnDelivery'
>;

/** The wizard's form as stored values. */
export interface OrderInput {
  orderId: string;
  customer: CustomerInput;
  fields: OrderFormFields;
  /** How the deposit was received. Null when there is none or it is only requested. */
  depositMethod: PaymentMethod | null;
  samplePhotoId: string | null;
}

export interface OrderEdit {
  /** The form as it opened. Only values that differ from it are written. */
  original: OrderInput;
  edited: OrderInput;
  /** The payment that the form showed as the received deposit. */
  depositPaymentId: string | null;
}

/** Converts a draft that `validateDraft` accepts. */
export function createOrderInput(
  draft: OrderDraft,
  { currency, region }: Pick<InputContext, 'currency' | 'region'>,
): OrderInput {
  const { pricing, depositAmount } = computeDraftTotals(draft, currency);
  const phone = parseDraftPhone(draft.customerPhone, region);
  const lines = pricing.lines.map((line) => ({
    ...line,
    description: normalizeText(line.description),
    flowers: line.flowers.map(({ name, stems }) => ({ name: normalizeText(name), stems })),
  }));
  return {
    orderId: draft.orderId,
    customer: {
      id: draft.selectedCustomer?.id ?? null,
      name: normalizeText(draft.customerName),
      phone,
      isPhoneChanged: phone !== null && phone !== draft.selectedCustomer?.phone,
    },
    fields: {
      fulfilment: draft.fulfilment,
      dueAt: draft.dueAt,
      recipientName: normalizeText(draft.recipientName) || null,
      recipientPhone: parseDraftPhone(draft.recipientPhone, region),
      address: draft.fulfilment === 'pickup' ? null : normalizeText(draft.address) || null,
      cardMessage: normalizeMultilineText(draft.cardMessage) || null,
      note: normalizeMultilineText(draft.note) || null,
      pricing: { ...pricing, lines },
      depositAmount,
      isCollectedOnDelivery: isCollectionOn(draft, region),
    },
    depositMethod: draft.isDepositReceived && depositAmount > 0 ? draft.paymentMethod : null,
    samplePhotoId: draft.samplePhotoId,
  };
}

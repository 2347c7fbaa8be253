import type { OrderDetails } from '../chat/orderDetails';
import type { Customer } from '../customer';
import type { DeviceSetting } from '../deviceSetting';
import type { Language } from '../language';
import { formatMoneyInput, parseMoney } from '../money';
import type { Fulfilment } from '../order';
import type { PaymentMethod } from '../payment';
import { suggestDueTime } from './dueTime';

export const WIZARD_STEPS = ['customer', 'product', 'delivery', 'payment'] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

export interface DraftFlower {
  name: string;
  stems: string;
}

export interface DraftLine {
  description: string;
  qty: string;
  unitPrice: string;
  flowers: DraftFlower[];
}

/** The wizard's form. Text is kept as typed, valid or not, until the order is saved. */
export interface OrderDraft {
  /** Chosen with the draft, so a repeated submission writes one order. */
  orderId: string;
  step: WizardStep;
  /** What the last scanned or pasted chat says. */
  chatDetails: OrderDetails | null;

  /** The stored customer whom the name and phone belong to, or null for a new customer. */
  selectedCustomer: Pick<Customer, 'id' | 'phone'> | null;
  customerName: string;
  customerPhone: string;
  /** The normalised phone for which "Same person?" has been answered. */
  confirmedPhone: string | null;

  lines: DraftLine[];
  samplePhotoId: string | null;
  /** The flower names recognised in the sample photo. Null until recognition has finished. */
  recognizedFlowers: string[] | null;

  fulfilment: Fulfilment;
  dueAt: number;
  /** False while `dueAt` is the wizard's own suggestion. */
  isDueTimeChosen: boolean;
  recipientName: string;
  recipientPhone: string;
  address: string;
  cardMessage: string;

  deliveryFee: string;
  /** A typed or scanned total. Null or blank text leaves the total to be calculated. */
  enteredTotal: string | null;
  /** The discount or extra of the order being edited or repeated. */
  carriedAdjustment: number;
  deposit: string;
  /** The deposit of the order being edited, once it has been paid in full. Otherwise 0. */
  paidDepositAmount: number;
  isDepositReceived: boolean;
  paymentMethod: PaymentMethod;
  /** Null until the user sets the switch. */
  isCollectedOnDelivery: boolean | null;
  note: string;
}

export type DraftUpdate = (draft: OrderDraft) => OrderDraft;

/** How amounts are written into the draft's text fields. */
export interface MoneyFormat {
  currency: string;
  language: Language;
}

export const ORDER_DRAFT_SETTING: DeviceSetting<OrderDraft | null> = {
  key: 'orderDraft',
  defaultValue: null,
};

export const BLANK_LINE: DraftLine = { description: '', qty: '1', unitPrice: '', flowers: [] };

export function createBlankDraft(orderId: string, now: number): OrderDraft {
  return {
    orderId,
    step: 'customer',
    chatDetails: null,
    selectedCustomer: null,
    customerName: '',
    customerPhone: '',
    confirmedPhone: null,
    lines: [BLANK_LINE],
    samplePhotoId: null,
    recognizedFlowers: null,
    fulfilment: 'delivery',
    dueAt: suggestDueTime(now),
    isDueTimeChosen: false,
    recipientName: '',
    recipientPhone: '',
    address: '',
    cardMessage: '',
    deliveryFee: '',
    enteredTotal: null,
    carriedAdjustment: 0,
    deposit: '',
    paidDepositAmount: 0,
    isDepositReceived: true,
    paymentMethod: 'transfer',
    isCollectedOnDelivery: null,
    note: '',
  };
}

/** Renews a suggested time that the user has not reached yet. One that they have seen stays. */
export function resumeDraft(draft: OrderDraft, now: number): OrderDraft {
  const isBeforeDeliveryStep = draft.step === 'customer' || draft.step === 'product';
  if (draft.isDueTimeChosen || !isBeforeDeliveryStep) return draft;
  return { ...draft, dueAt: suggestDueTime(now) };
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function isBlankLine(line: DraftLine): boolean {
  return isBlank(line.description) && isBlank(line.unitPrice) && line.flowers.length === 0;
}

/** Returns whether `draft` holds anything that the user would have to enter again. */
export function hasDraftContent(draft: OrderDraft): boolean {
  const texts = [
    draft.customerName,
    draft.customerPhone,
    draft.recipientName,
    draft.recipientPhone,
    draft.address,
    draft.cardMessage,
    draft.deliveryFee,
    draft.enteredTotal ?? '',
    draft.deposit,
    draft.note,
  ];
  const hasCapture = draft.chatDetails !== null || draft.samplePhotoId !== null;
  return hasCapture || !texts.every(isBlank) || !draft.lines.every(isBlankLine);
}

/** Returns the text of a money field. Zero is blank, so the user types without deleting first. */
export function formatDraftAmount(amount: number, { currency, language }: MoneyFormat): string {
  return amount === 0 ? '' : formatMoneyInput(amount, currency, language);
}

/** Returns null for blank or invalid `text`. */
export function parseDraftAmount(text: string, currency: string): number | null {
  const result = parseMoney(text, currency);
  return 'minorUnits' in result ? result.minorUnits : null;
}

/** Returns 0 for `text` that is not a whole number. */
export function parseDraftCount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : 0;
}

import { computeTotal, formatOrderNumber, type Order } from './order';
import type { OrderDetail } from './orderDetail';
import {
  createTransferNote,
  createTransferRequest,
  type Payee,
  type TransferRequest,
} from './transferRequest';

export interface Invoice extends Pick<Order, 'fulfilment' | 'dueAt' | 'pricing' | 'depositAmount'> {
  shop: Payee;
  displayNumber: string;
  customerName: string;
  paidAmount: number;
}

/** What the invoice's QR code asks for. */
export type InvoiceMode = 'deposit' | 'remaining';

export function createInvoice(shop: Payee, { order, customer, paidAmount }: OrderDetail): Invoice {
  return {
    shop,
    displayNumber: formatOrderNumber(order),
    customerName: customer?.name ?? '',
    fulfilment: order.fulfilment,
    dueAt: order.dueAt,
    pricing: order.pricing,
    depositAmount: order.depositAmount,
    paidAmount,
  };
}

export function computeInvoiceDue(invoice: Invoice): number {
  return computeTotal(invoice.pricing) - invoice.paidAmount;
}

export function computeUnpaidDeposit({
  depositAmount,
  paidAmount,
}: Pick<Invoice, 'depositAmount' | 'paidAmount'>): number {
  return Math.max(0, depositAmount - paidAmount);
}

export function getInitialInvoiceMode(invoice: Invoice): InvoiceMode {
  return computeUnpaidDeposit(invoice) > 0 ? 'deposit' : 'remaining';
}

/** The request never exceeds the amount due. */
export function createInvoiceTransfer(invoice: Invoice, mode: InvoiceMode): TransferRequest {
  const dueAmount = computeInvoiceDue(invoice);
  const note = createTransferNote([invoice.displayNumber]);
  if (mode === 'remaining' || dueAmount <= 0)
    return createTransferRequest(invoice.shop, dueAmount, note);
  if (invoice.depositAmount === 0) return { errorCode: 'no_deposit' };

  const unpaidDeposit = computeUnpaidDeposit(invoice);
  const depositAmount = unpaidDeposit > 0 ? unpaidDeposit : invoice.depositAmount;
  return createTransferRequest(invoice.shop, Math.min(depositAmount, dueAmount), note);
}

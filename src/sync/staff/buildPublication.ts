import type { JobDetails, JobInvoice, JobPublication } from '../../api/jobs/jobs.types';
import type { StaffMember } from '../../api/staff/staff.types';
import { computeAmountToCollect, formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import type { BankAccount } from '../../domain/shop';
import { canShareCustomerPhone } from '../../domain/staffPermissions';

interface PublicationSource {
  detail: OrderDetail;
  assignee: Pick<StaffMember, 'id' | 'canSendInvoice'>;
  bankAccount: BankAccount | null;
  deletedPhotoIds: string[];
}

/** The only way that order content leaves the owner's phone for the server. */
export function buildPublication(source: PublicationSource): JobPublication {
  const { detail, assignee } = source;
  return {
    assigneeId: assignee.id,
    status: detail.order.status,
    isCancelled: detail.status === 'cancelled',
    details: buildDetails(detail),
    invoice: assignee.canSendInvoice ? buildInvoice(source) : null,
    deletedPhotoIds: source.deletedPhotoIds,
  };
}

function buildDetails({ order, customer, dueAmount }: OrderDetail): JobDetails {
  return {
    displayNumber: formatOrderNumber(order),
    fulfilment: order.fulfilment,
    dueAt: order.dueAt,
    customerName: customer?.name ?? '',
    customerPhone: canShareCustomerPhone(order) ? (customer?.phone ?? null) : null,
    recipientName: order.recipientName,
    recipientPhone: order.recipientPhone,
    address: order.address,
    cardMessage: order.cardMessage,
    note: order.note,
    lines: order.pricing.lines.map(({ description, qty, flowers }) => ({
      description,
      qty,
      flowers,
    })),
    amountToCollect: computeAmountToCollect(order, dueAmount),
  };
}

function buildInvoice({
  detail: { order, paidAmount },
  bankAccount,
}: PublicationSource): JobInvoice {
  return {
    unitPrices: order.pricing.lines.map((line) => line.unitPrice),
    deliveryFee: order.pricing.deliveryFee,
    adjustmentAmount: order.pricing.adjustmentAmount,
    depositAmount: order.depositAmount,
    paidAmount,
    bankAccount,
  };
}

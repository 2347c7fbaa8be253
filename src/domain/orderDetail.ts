import type { ActivityEvent } from './activity';
import type { CustomerSummary } from './customer';
import type { Order } from './order';
import type { Payment } from './payment';
import type { Photo } from './photo';
import type { OrderStatus } from './status';

export interface OrderDetail {
  order: Order;
  /** Null while sync has delivered the order but not yet its customer. */
  customer: CustomerSummary | null;
  status: OrderStatus;
  total: number;
  paidAmount: number;
  dueAmount: number;
  /** Oldest first, voided ones included. */
  payments: Payment[];
  /** Oldest first, without deleted ones. */
  photos: Photo[];
  /** Newest first. */
  events: ActivityEvent[];
}

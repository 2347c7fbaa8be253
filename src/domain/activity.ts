import type { Order } from './order';
import type { PaymentMethod } from './payment';
import type { PhotoKind } from './photo';
import type { OrderStatus } from './status';

export interface EditableValues extends Pick<
  Order,
  | 'fulfilment'
  | 'dueAt'
  | 'recipientName'
  | 'recipientPhone'
  | 'address'
  | 'cardMessage'
  | 'note'
  | 'depositAmount'
  | 'isCollectedOnDelivery'
> {
  customerName: string;
  /** The lines as `describeLines` joins them. */
  products: string;
  flowers: string;
  total: number;
}

export type FieldEdit = {
  [Field in keyof EditableValues]: {
    field: Field;
    oldValue: EditableValues[Field];
    newValue: EditableValues[Field];
  };
}[keyof EditableValues];

export type Activity =
  | { action: 'created' | 'invoice_sent' | 'deleted' | 'restored' }
  | { action: 'status_changed'; fromStatus: OrderStatus; toStatus: OrderStatus }
  | { action: 'photo_added'; photoKind: PhotoKind }
  | {
      action: 'payment_recorded' | 'refund_recorded' | 'payment_voided';
      amount: number;
      method: PaymentMethod;
    }
  | { action: 'edited'; edits: FieldEdit[] }
  | { action: 'assigned'; assigneeName: string | null };

export interface ActivityEvent {
  id: string;
  orderId: string;
  /** The staff member's id and name at that time. Both are null for the owner. */
  actorId: string | null;
  actorName: string | null;
  activity: Activity;
  at: number;
}

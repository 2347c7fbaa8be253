import type { ActivityEvent } from './activity';
import type { Customer } from './customer';
import type { Order } from './order';
import type { Payment } from './payment';
import type { Photo } from './photo';
import type { Shop } from './shop';

/** The stems bought for one shopping-list row of one order. The id is `<orderId>:<flowerKey>`. */
interface ShoppingCheck {
  id: string;
  orderId: string;
  flowerKey: string;
  boughtStems: number;
}

/** Every entity that backup and sync replicate. */
export interface Entities {
  shop: Shop;
  customer: Customer;
  order: Order;
  payment: Payment;
  photo: Photo;
  activityEvent: ActivityEvent;
  shoppingCheck: ShoppingCheck;
}

export type RecordType = keyof Entities;
export type FieldsOf<Type extends RecordType> = Omit<Entities[Type], 'id'>;

/** An edit made on this device: every field of a new record, or the changed fields of a stored one. */
export type LocalChange = {
  [Type in RecordType]: { type: Type; id: string; fields: Partial<FieldsOf<Type>> };
}[RecordType];

/** A whole record with one version per field. It may hold fields that a later release added. */
export interface VersionedRecord {
  type: RecordType;
  id: string;
  fields: Record<string, unknown>;
  versions: Record<string, number>;
}

export type Change = LocalChange | VersionedRecord;

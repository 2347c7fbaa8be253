import { computeTotal, describeLines, findFirstFlowerName } from '../domain/order';
import type { FieldsOf, RecordType } from '../domain/records';
import { foldText } from '../domain/text';
import type { SqlValue } from '../services/sqlDriver';

export type Encoding = 'plain' | 'boolean' | 'json';

export interface Table<Type extends RecordType> {
  name: string;
  /** Each field is stored in the column with its name in snake case. */
  fields: Record<keyof FieldsOf<Type>, Encoding>;
  /** Unsynced columns that are computed from the record's own fields. */
  derivedColumns?: Record<string, (fields: FieldsOf<Type>) => SqlValue>;
}

export const TABLES: { [Type in RecordType]: Table<Type> } = {
  shop: {
    name: 'shops',
    fields: {
      name: 'plain',
      phone: 'plain',
      currency: 'plain',
      bankAccount: 'json',
      reminderLeadMin: 'plain',
      createdAt: 'plain',
    },
  },
  customer: {
    name: 'customers',
    fields: {
      name: 'plain',
      phone: 'plain',
      note: 'plain',
      createdAt: 'plain',
      deletedAt: 'plain',
      mergedIntoId: 'plain',
    },
    derivedColumns: { search_key: (customer) => foldText(customer.name) },
  },
  order: {
    name: 'orders',
    fields: {
      number: 'plain',
      numberSuffix: 'plain',
      customerId: 'plain',
      status: 'plain',
      fulfilment: 'plain',
      dueAt: 'plain',
      recipientName: 'plain',
      recipientPhone: 'plain',
      address: 'plain',
      cardMessage: 'plain',
      note: 'plain',
      pricing: 'json',
      depositAmount: 'plain',
      isCollectedOnDelivery: 'boolean',
      assigneeId: 'plain',
      rating: 'plain',
      feedback: 'plain',
      createdAt: 'plain',
      deliveredAt: 'plain',
      cancelledAt: 'plain',
      deletedAt: 'plain',
    },
    derivedColumns: {
      total: (order) => computeTotal(order.pricing),
      description: (order) => describeLines(order.pricing.lines),
      first_flower_name: (order) => findFirstFlowerName(order.pricing.lines),
    },
  },
  payment: {
    name: 'payments',
    fields: {
      orderId: 'plain',
      amount: 'plain',
      kind: 'plain',
      method: 'plain',
      paidAt: 'plain',
      voidedAt: 'plain',
    },
  },
  photo: {
    name: 'photos',
    fields: {
      orderId: 'plain',
      kind: 'plain',
      remoteKey: 'plain',
      takenBy: 'plain',
      createdAt: 'plain',
      deletedAt: 'plain',
    },
  },
  activityEvent: {
    name: 'activity_events',
    fields: {
      orderId: 'plain',
      actorId: 'plain',
      actorName: 'plain',
      activity: 'json',
      at: 'plain',
    },
  },
  shoppingCheck: {
    name: 'shopping_checks',
    fields: { orderId: 'plain', flowerKey: 'plain', boughtStems: 'plain' },
  },
};

export const RECORD_TYPES = Object.keys(TABLES) as RecordType[];

/** The types whose records have an `orderId` and are purged with that order. */
export const ORDER_CHILD_TYPES = RECORD_TYPES.filter((type) => 'orderId' in TABLES[type].fields);

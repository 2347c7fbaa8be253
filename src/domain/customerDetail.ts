import { z } from 'zod';

import type { Customer } from './customer';
import {
  createOptionalPhoneSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  type InputContext,
} from './inputSchemas';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

export type CustomerProfile = Pick<Customer, 'name' | 'phone' | 'note'>;
type CustomerFormValues = Record<keyof CustomerProfile, string>;

export interface CustomerDetail {
  customer: Customer;
  /** Orders that are neither cancelled nor deleted, as are those behind the two amounts. */
  orderCount: number;
  lifetimeSpend: number;
  outstandingAmount: number;
  /** The orders in the history, cancelled ones included. Any of them prevents deletion. */
  historyCount: number;
}

export function createCustomerSchema(
  context: InputContext,
): z.ZodType<CustomerProfile, CustomerFormValues> {
  return z.object({
    name: createRequiredTextSchema(context, MAX_NAME_LENGTH),
    phone: createOptionalPhoneSchema(context),
    note: createOptionalTextSchema(context, MAX_NOTE_LENGTH, { isMultiline: true }),
  });
}

/** Keeps the name and phone of `target`, fills a missing phone, and keeps both notes. */
export function mergeProfiles(source: CustomerProfile, target: CustomerProfile): CustomerProfile {
  const notes = [...new Set([target.note, source.note])].filter((note) => note !== null);
  return { name: target.name, phone: target.phone ?? source.phone, note: notes.join('\n') || null };
}

/** Returns the phone of `source` when a merge into `target` does not keep it. */
export function findDiscardedPhone(
  source: Pick<Customer, 'phone'>,
  target: Pick<Customer, 'phone'>,
): string | null {
  return target.phone === null || target.phone === source.phone ? null : source.phone;
}

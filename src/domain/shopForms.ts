import { z } from 'zod';

import {
  createOptionalPhoneSchema,
  createRequiredTextSchema,
  type FieldSchema,
  type InputContext,
} from './inputSchemas';
import { MAX_NAME_LENGTH } from './limits';
import type { BankAccount, Shop } from './shop';
import { foldText } from './text';
import { isValidAccountNo, isValidBankBin, normalizeAccountNo } from './bankAccount';

export type ShopProfile = Pick<Shop, 'name' | 'phone' | 'currency'>;
export type ShopProfileValues = Record<keyof ShopProfile, string>;

export const EMPTY_BANK_ACCOUNT: BankAccount = { bankBin: '', accountNo: '', accountName: '' };

export function createShopProfileSchema(
  context: InputContext,
): z.ZodType<ShopProfile, ShopProfileValues> {
  return z.object({
    name: createRequiredTextSchema(context, MAX_NAME_LENGTH),
    phone: createOptionalPhoneSchema(context),
    currency: z.string(),
  });
}

export function createBankAccountSchema(
  context: InputContext,
): z.ZodType<BankAccount, BankAccount> {
  return z.object({
    bankBin: z.string().refine(isValidBankBin, context.describeError({ kind: 'bank' })),
    accountNo: z
      .string()
      // Bank cards and signs also group the digits with dots or hyphens.
      .transform((text) => normalizeAccountNo(text).replace(/(\d)[.-](?=\d)/g, '$1'))
      .refine(isValidAccountNo, context.describeError({ kind: 'account_number' })),
    accountName: createAccountNameSchema(context),
  });
}

/** Banking apps show the holder in capitals without diacritics, and payers compare the two. */
function createAccountNameSchema(context: InputContext): FieldSchema<string> {
  return createRequiredTextSchema(context, MAX_NAME_LENGTH).transform((name) =>
    foldText(name).toUpperCase(),
  );
}

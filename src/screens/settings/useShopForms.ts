import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { BankAccount } from '../../domain/shop';
import {
  createBankAccountSchema,
  createShopProfileSchema,
  EMPTY_BANK_ACCOUNT,
  type ShopProfile,
  type ShopProfileValues,
} from '../../domain/shopForms';
import { useInputContext } from '../../hooks/useInputContext';

export type ShopProfileForm = UseFormReturn<ShopProfileValues, unknown, ShopProfile>;
export type BankAccountForm = UseFormReturn<BankAccount, unknown, BankAccount>;

export function useShopProfileForm(defaultValues: ShopProfileValues): ShopProfileForm {
  const schema = createShopProfileSchema(useInputContext());
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}

export function useBankAccountForm(bankAccount: BankAccount | null): BankAccountForm {
  const schema = createBankAccountSchema(useInputContext());
  return useForm({
    defaultValues: bankAccount ?? EMPTY_BANK_ACCOUNT,
    resolver: zodResolver(schema),
  });
}

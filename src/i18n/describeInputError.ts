import type { TFunction } from 'i18next';

import type { InputError } from '../domain/inputSchemas';
import { MAX_AMOUNT } from '../domain/money';
import type { Formatters } from './formatters';

export function describeInputError(
  error: InputError,
  t: TFunction,
  formatters: Formatters,
): string {
  switch (error.kind) {
    case 'required':
      return t('validation.required');
    case 'bank':
      return t('settings.bank.bankRequired');
    case 'account_number':
      return t('settings.bank.accountNoInvalid');
    case 'zero_amount':
      return t('payments.amountZero');
    case 'refund_too_large':
      return t('payments.refundTooLarge', { amount: formatters.formatMoney(error.maximumAmount) });
    case 'text_too_long':
      return t('validation.textTooLong', { maxLength: error.maxLength });
    case 'integer':
      return t('validation.integer', { minimum: error.minimum, maximum: error.maximum });
    case 'phone':
      return t(`validation.phone.${error.code}`);
    case 'money':
      return t(`validation.money.${error.code}`, { maximum: formatters.formatMoney(MAX_AMOUNT) });
  }
}

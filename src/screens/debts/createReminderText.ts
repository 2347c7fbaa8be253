import type { TFunction } from 'i18next';

import { describeBankAccount } from '../../domain/bankAccount';
import type { Statement } from '../../domain/debts';
import type { Payee } from '../../domain/transferRequest';
import type { Formatters } from '../../i18n/formatters';

export function createReminderText(
  { customer, orders, orderCount }: Statement,
  shop: Payee,
  transferNote: string,
  t: TFunction,
  formatters: Formatters,
): string {
  const numbers = orders.map((order) => `#${order.displayNumber}`).join(', ');
  const greeting = t('invoice.statement.reminder', {
    name: customer.name,
    shop: shop.name,
    count: orderCount,
    numbers: orderCount > orders.length ? `${numbers}…` : numbers,
    amount: formatters.formatMoney(customer.outstandingAmount),
  });
  if (!shop.bankAccount) return greeting;
  return [
    greeting,
    '',
    describeBankAccount(shop.bankAccount),
    shop.bankAccount.accountName,
    t('invoice.note', { note: transferNote }),
  ].join('\n');
}

import { findBank } from './banks';
import type { BankAccount } from './shop';
import { convertFullWidthCharacters, normalizeText } from './text';

export function isValidBankBin(bankBin: string): boolean {
  return /^\d{6}$/.test(bankBin);
}

/** Removes the spaces that group the characters. Letters and leading zeros are significant. */
export function normalizeAccountNo(input: string): string {
  return convertFullWidthCharacters(normalizeText(input)).replace(/\s/g, '');
}

export function isValidAccountNo(accountNo: string): boolean {
  return /^[A-Za-z0-9]{6,19}$/.test(accountNo);
}

/** Groups an all-digit number in fours, as "0011 0000 1234". */
function formatAccountNo(accountNo: string): string {
  return /^\d+$/.test(accountNo) ? accountNo.replace(/\d{4}(?=\d)/g, '$& ') : accountNo;
}

/** "Vietcombank · 0011 0000 1234" */
export function describeBankAccount({ bankBin, accountNo }: BankAccount): string {
  return `${findBank(bankBin)?.shortName ?? bankBin} · ${formatAccountNo(accountNo)}`;
}

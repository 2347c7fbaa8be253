import { QRPay } from 'vietnam-qr-pay';

import { isValidAccountNo, isValidBankBin, normalizeAccountNo } from './bankAccount';
import { convertFullWidthCharacters, removeDiacritics } from './text';

export const VIETQR_CURRENCY = 'VND';
/** One NAPAS 247 transfer must be below this many dong. */
export const TRANSFER_LIMIT = 500_000_000;
export const MAX_PURPOSE_LENGTH = 25;

export interface Transfer {
  bankBin: string;
  accountNo: string;
  amount: number;
  purpose: string;
  currency?: string;
}

export type TransferErrorCode =
  'unsupported_currency' | 'invalid_bin' | 'invalid_account' | 'invalid_amount';

class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    message: string,
  ) {
    super(`${code}: ${message}`);
    this.name = 'TransferError';
  }
}

/** Throws a `TransferError` for an invalid transfer, which vietnam-qr-pay would encode as it is. */
export function buildVietQrPayload(transfer: Transfer): string {
  const error = findTransferError(transfer);
  if (error) throw error;
  return QRPay.initVietQR({
    bankBin: transfer.bankBin,
    bankNumber: normalizeAccountNo(transfer.accountNo),
    amount: String(transfer.amount),
    purpose: sanitizePurpose(transfer.purpose),
  }).build();
}

export function findTransferError({
  bankBin,
  accountNo,
  amount,
  currency = VIETQR_CURRENCY,
}: Transfer): TransferError | null {
  if (currency !== VIETQR_CURRENCY) {
    return new TransferError('unsupported_currency', `currency must be VND, but is ${currency}.`);
  }
  if (!isValidBankBin(bankBin)) {
    return new TransferError('invalid_bin', 'bankBin must have 6 digits.');
  }
  if (!isValidAccountNo(normalizeAccountNo(accountNo))) {
    return new TransferError('invalid_account', 'accountNo must have 6 to 19 letters or digits.');
  }
  if (!Number.isInteger(amount) || amount <= 0 || amount >= TRANSFER_LIMIT) {
    return new TransferError(
      'invalid_amount',
      `amount must be a positive integer below the transfer limit of ${TRANSFER_LIMIT}, but is ${amount}.`,
    );
  }
  return null;
}

/** Banks accept only ASCII letters, digits and spaces in a transfer note. */
function sanitizePurpose(purpose: string): string {
  return removeDiacritics(convertFullWidthCharacters(purpose))
    .replace(/[^A-Za-z0-9\s]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_PURPOSE_LENGTH)
    .trimEnd();
}

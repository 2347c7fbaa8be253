import type { BankAccount, Shop } from './shop';
import {
  buildVietQrPayload,
  findTransferError,
  MAX_PURPOSE_LENGTH,
  VIETQR_CURRENCY,
  type TransferErrorCode,
} from './vietqr';

export type Payee = Pick<Shop, 'name' | 'phone' | 'currency' | 'bankAccount'>;

export interface TransferQr {
  payload: string;
  amount: number;
  note: string;
  bankAccount: BankAccount;
}

export type QrErrorCode = TransferErrorCode | 'nothing_due' | 'no_bank_account' | 'no_deposit';

/** A QR code to show, or the reason why there is none. */
export type TransferRequest = { qr: TransferQr } | { errorCode: QrErrorCode };

export function createTransferRequest(
  { currency, bankAccount }: Pick<Payee, 'currency' | 'bankAccount'>,
  amount: number,
  note: string,
): TransferRequest {
  if (amount <= 0) return { errorCode: 'nothing_due' };
  if (currency !== VIETQR_CURRENCY) return { errorCode: 'unsupported_currency' };
  if (!bankAccount) return { errorCode: 'no_bank_account' };

  const transfer = { ...bankAccount, amount, purpose: note };
  const error = findTransferError(transfer);
  if (error) return { errorCode: error.code };
  return { qr: { payload: buildVietQrPayload(transfer), amount, note, bankAccount } };
}

/** "DH1042", or "DH1042 1043" with as many whole order numbers as a transfer note holds. */
export function createTransferNote(displayNumbers: readonly string[]): string {
  const note = `DH${displayNumbers.join(' ')}`;
  if (note.length <= MAX_PURPOSE_LENGTH) return note;
  return note.slice(0, note.lastIndexOf(' ', MAX_PURPOSE_LENGTH));
}

import { BANK_ACCOUNT, buildPricing } from '../../test/helpers/records';
import { createInvoiceTransfer, getInitialInvoiceMode } from './invoice';
import { createTransferNote } from './transferRequest';

function buildInvoice({ total = 500_000, shop = {}, ...fields } = {}) {
  return {
    shop: { name: 'Mộc Lan', phone: null, currency: 'VND', bankAccount: BANK_ACCOUNT, ...shop },
    displayNumber: '1042',
    pricing: buildPricing(total),
    depositAmount: 200_000,
    paidAmount: 0,
    ...fields,
  };
}

test.each([
  [0, 'deposit'],
  [150_000, 'deposit'],
  [200_000, 'remaining'],
])('with %i of a 200,000 deposit paid, the invoice opens on %s', (paidAmount, expectedMode) => {
  expect(getInitialInvoiceMode(buildInvoice({ paidAmount }))).toBe(expectedMode);
});

test.each([
  ['the unpaid part of a deposit', 150_000, 50_000],
  ['a received deposit again', 200_000, 200_000],
  ['no more than is due', 450_000, 50_000],
])('the deposit QR asks for %s', (_description, paidAmount, expectedAmount) => {
  expect(createInvoiceTransfer(buildInvoice({ paidAmount }), 'deposit').qr.amount).toBe(
    expectedAmount,
  );
});

test.each([
  ['nothing_due', { paidAmount: 500_000 }],
  ['nothing_due', { paidAmount: 600_000 }],
  ['unsupported_currency', { shop: { currency: 'USD' } }],
  ['no_bank_account', { shop: { bankAccount: null } }],
  ['invalid_bin', { shop: { bankAccount: { ...BANK_ACCOUNT, bankBin: '97' } } }],
  ['invalid_account', { shop: { bankAccount: { ...BANK_ACCOUNT, accountNo: '12' } } }],
  ['invalid_amount', { total: 500_000_000 }],
])('the QR is withheld as %s for %j', (errorCode, fields) => {
  expect(createInvoiceTransfer(buildInvoice(fields), 'remaining')).toEqual({ errorCode });
});

test('a transfer note holds only whole order numbers', () => {
  expect(createTransferNote(['1042', '1043', '1044', '1045', '1046', '1047'])).toBe(
    'DH1042 1043 1044 1045',
  );
});

import fc from 'fast-check';
import { parse } from 'promptparse';

import vectors from '../../test/fixtures/vietqr-vectors.json';
import { buildVietQrPayload, TRANSFER_LIMIT } from './vietqr';

const TRANSFER = { bankBin: '970436', accountNo: '1029384756', amount: 300_000, purpose: 'DH12' };

function decodePayload(payload) {
  const code = parse(payload, true);
  const beneficiary = parse(code.getTagValue('38', '01'), false, false);
  return {
    bankBin: beneficiary.getTagValue('00'),
    accountNo: beneficiary.getTagValue('01'),
    amount: Number(code.getTagValue('54')),
    purpose: code.getTagValue('62', '08') ?? '',
  };
}

test.each(vectors.cases)('$id matches its vector', (vector) => {
  const purpose = vector.rawPurpose ?? vector.purpose;
  expect(buildVietQrPayload({ ...vector, purpose })).toBe(vector.expectedPayload);
});

test.each(vectors.invalidCases)('$id is refused as $expectedError', (vector) => {
  expect(() => buildVietQrPayload(vector)).toThrow(
    expect.objectContaining({ code: vector.expectedError }),
  );
});

test('an amount at the transfer limit is refused with the limit', () => {
  expect(() => buildVietQrPayload({ ...TRANSFER, amount: TRANSFER_LIMIT })).toThrow(
    'transfer limit of 500000000',
  );
});

test('an account number loses its spaces and keeps its leading zeros', () => {
  const payload = buildVietQrPayload({ ...TRANSFER, accountNo: ' 0011 0000\u00a01234' });
  expect(decodePayload(payload).accountNo).toBe('001100001234');
});

test('an independent parser reads random transfers back', () => {
  const transfers = fc.record({
    bankBin: fc.stringMatching(/^\d{6}$/),
    accountNo: fc.stringMatching(/^[0-9A-Z]{6,19}$/),
    amount: fc.integer({ min: 1, max: TRANSFER_LIMIT - 1 }),
    purpose: fc.stringMatching(/^DH\d{1,6}( [a-z]{1,7}){0,2}$/),
  });
  fc.assert(
    fc.property(transfers, (transfer) => {
      expect(decodePayload(buildVietQrPayload(transfer))).toEqual({ ...transfer });
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('any text becomes a transfer note that banks accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (text) => {
      const { purpose } = decodePayload(
        buildVietQrPayload({ ...TRANSFER, purpose: `DH12 ${text}` }),
      );
      expect(purpose).toMatch(/^DH12[A-Za-z0-9 ]{0,21}$/);
    }),
    { seed: 4 },
  );
});

test('a purpose keeps its full-width letters as ASCII', () => {
  const payload = buildVietQrPayload({ ...TRANSFER, purpose: 'ＤＨ１２' });
  expect(decodePayload(payload).purpose).toBe('DH12');
});

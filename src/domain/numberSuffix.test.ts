import { addClaim, resolveSuffix } from './numberSuffix';

const JOINING = { deviceId: 'm', suffix: '', isAnnounced: false };
const JOINED = { deviceId: 'm', suffix: 'B', isAnnounced: true };

test('a device that is alone keeps plain numbers', () => {
  expect(resolveSuffix(JOINING, {})).toBe('');
});

test('a joining device takes the first unused letter, whatever its id', () => {
  expect(resolveSuffix(JOINING, { '': 'z', B: 'y', D: 'x' })).toBe('C');
});

test('after a clash the larger device id takes the next letter', () => {
  expect(resolveSuffix(JOINED, { B: 'a' })).toBe('C');
});

test('after a clash the smaller device id keeps its letter', () => {
  expect(resolveSuffix(JOINED, { B: 'z' })).toBe('B');
});

test('letters double after Z', () => {
  const claims = Object.fromEntries(
    [...'BCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => [letter, 'a']),
  );

  expect(resolveSuffix(JOINING, claims)).toBe('AA');
});

test('a suffix is recorded for its smallest claimant', () => {
  expect(addClaim(addClaim({ B: 'k' }, 'B', 'a'), 'B', 'z')).toEqual({ B: 'a' });
});

import fc from 'fast-check';

import cases from '../../test/fixtures/typed-input-cases.json';
import { isSuggestionQuery, listCustomerTerms, parseCustomerQuery } from './customerSearch';

function isMatch(query, customer) {
  const terms = listCustomerTerms(customer);
  const prefixes = parseCustomerQuery(query, 'VN');
  return prefixes.every((prefix) => terms.some((term) => term.startsWith(prefix)));
}

test.each(cases.suggestions)(
  'suggesting $customer.name for $query is $expected.isMatch',
  ({ query, customer, expected }) => {
    expect(isSuggestionQuery(query) && isMatch(query, customer)).toBe(expected.isMatch);
  },
);

test.each([
  ['q7', 'Chị Lan (Q7)', null],
  ['hlim', "H'Lim Kbuôr", null],
  ['🌸', '🌸🌸', null],
  ['lan 090', 'Chị Lan', '0901234567'],
  ['84901', 'Chị Lan', '0901234567'],
  ['+1 714', 'Anna', '+17145550142'],
])('%s finds %s', (query, name, phone) => {
  expect(isMatch(query, { name, phone })).toBe(true);
});

test('a blank query has no prefixes', () => {
  expect(parseCustomerQuery(' \n', 'VN')).toEqual([]);
});

test('any other query has prefixes, none of them empty', () => {
  const property = fc.property(fc.string({ minLength: 1 }), (query) => {
    fc.pre(query.trim() !== '');
    const prefixes = parseCustomerQuery(query, 'VN');
    return prefixes.length > 0 && !prefixes.includes('');
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

import { removeCallingCode } from './phone';
import { convertFullWidthCharacters, countCharacters, foldText, splitSearchTerms } from './text';

const MIN_SUGGESTION_LENGTH = 2;

/** Bound the cost of a pasted paragraph, since each prefix is one index lookup. */
const MAX_QUERY_LENGTH = 200;
const MAX_PREFIX_COUNT = 12;
const PHONE_QUERY = /^\(?\+?[ (]*\d[\d ().-]*$/;

/** Returns the distinct terms under which the prefix index stores `customer`. */
export function listCustomerTerms(customer: { name: string; phone: string | null }): string[] {
  const { name, phone } = customer;
  const nameTerms = listTerms(name);
  // "H'Lim" is also found by "hlim", and a foreign number without its plus sign.
  const joinedTerms = /['’]/.test(name) ? listTerms(name.replace(/['’]/g, '')) : [];
  const phoneTerms = phone ? [phone, phone.replace('+', '')] : [];
  return [...new Set([...nameTerms, ...joinedTerms, ...phoneTerms])];
}

/**
 * Returns the prefixes of `query`. A customer matches when each prefix starts one of its terms.
 * The list is empty only for a blank `query`.
 */
export function parseCustomerQuery(query: string, region: string): string[] {
  const text = foldText(convertFullWidthCharacters(truncateQuery(query)));
  if (!PHONE_QUERY.test(text)) return listTerms(text).slice(0, MAX_PREFIX_COUNT);

  const number = text.replace(/[^\d+]/g, '');
  const lacksPlusSign = region === 'VN' && /^84\d{2}/.test(number);
  return [removeCallingCode(lacksPlusSign ? `+${number}` : number, region) || number];
}

/** Returns whether `query` is long enough to suggest customers for. */
export function isSuggestionQuery(query: string): boolean {
  return countCharacters(foldText(truncateQuery(query))) >= MIN_SUGGESTION_LENGTH;
}

function truncateQuery(query: string): string {
  return query.trim().slice(0, MAX_QUERY_LENGTH);
}

/** Text without a letter or digit, such as "🌸" or "%%", is a single literal term. */
function listTerms(text: string): string[] {
  const words = splitSearchTerms(text);
  return words.length > 0 ? words : [foldText(text)].filter((term) => term !== '');
}

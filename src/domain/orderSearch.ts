import { parseCustomerQuery } from './customerSearch';
import type { OrderStatus } from './status';
import { foldText, WORD } from './text';

export interface OrderSearch {
  text: string;
  /** The phone region, which decides what `+84` stands for. */
  region: string;
  status: OrderStatus | null;
  isUnpaidOnly: boolean;
}

export interface ParsedOrderQuery {
  /** Each must occur in an order's search text. */
  substrings: string[];
  /** The order with this number comes first. */
  orderNumber: number | null;
  /** After "#" or "DH", no order with another number matches. */
  isOrderNumberOnly: boolean;
  /** Orders that have the words side by side come first. Null for fewer than two words. */
  phrase: string | null;
}

/** Long enough to be the last digits of a phone. */
const DIGIT_RUN = /^\d{3,}$/;
/** "1042", "#1042B", or "DH1042" as a bank transfer's note has it. */
const ORDER_NUMBER = /^(#|dh)? ?(\d{1,9})([a-z]?)$/;

/** Folds `values` into one text in which the start of each word is marked. */
export function createSearchText(values: readonly (string | null)[]): string {
  return foldText(values.join(' ')).replace(WORD, markWordStart);
}

/** A word matches the start of a word. A run of digits or of symbols matches anywhere. */
export function parseOrderQuery({
  text,
  region,
}: Pick<OrderSearch, 'text' | 'region'>): ParsedOrderQuery {
  const [, marker, digits, letter] = ORDER_NUMBER.exec(foldText(text.slice(0, 20))) ?? [];
  const orderNumber = digits ? Number(digits) : null;
  if (marker) {
    const substrings = [markWordStart(`${digits}${letter}`)];
    return { substrings, orderNumber, isOrderNumberOnly: true, phrase: null };
  }

  const substrings = parseCustomerQuery(text, region).map((term) =>
    DIGIT_RUN.test(term) ? term : term.replace(WORD, markWordStart),
  );
  return {
    substrings,
    orderNumber,
    isOrderNumberOnly: false,
    phrase: substrings.length > 1 ? createSearchText([text]) : null,
  };
}

/**
 * A capital marks a word and "#" marks a number. SQLite scans for a substring by its first
 * character, so these rare ones make a search twice as fast as a leading space would.
 */
function markWordStart(word: string): string {
  return /^\d/.test(word) ? `#${word}` : word.charAt(0).toUpperCase() + word.slice(1);
}

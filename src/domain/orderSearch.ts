import { parseCustomerQuery } from './customerSearch';
import type { OrderStatus } from './status';
import { foldText } from './text';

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
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const WORD_START = /^[\p{L}\p{N}]/u;
/** Long enough to be the last digits of a phone. */
const DIGIT_RUN = /^\d{3,}$/;
/** "1042", "#1042B", or "DH1042" as a bank transfer's note has it. */
const ORDER_NUMBER = /^(#|dh)? ?(\d{1,9})([a-z]?)$/;

/** Folds `values` into one text in which a space precedes each word. */
export function createSearchText(values: readonly (string | null)[]): string {
  return foldText(values.join(' ')).replace(WORD, ' $&').replace(/ +/g, ' ');
}

/** A word matches the start of a word. A run of digits or of symbols matches anywhere. */
export function parseOrderQuery({
  text,
  region,
}: Pick<OrderSearch, 'text' | 'region'>): ParsedOrderQuery {
  const [, marker, digits, letter] = ORDER_NUMBER.exec(foldText(text.slice(0, 20))) ?? [];
  const terms = marker ? [`${digits}${letter}`] : parseCustomerQuery(text, region);
  return {
    substrings: terms.map((term) =>
      marker || (WORD_START.test(term) && !DIGIT_RUN.test(term)) ? ` ${term}` : term,
    ),
    orderNumber: digits ? Number(digits) : null,
  };
}

import type { CustomerSummary } from '../customer';

/** How many of the latest matching buyers are ranked. */
export const SUGGESTION_CANDIDATE_COUNT = 20;

const SUGGESTION_COUNT = 4;
const FREQUENT_BUYER_COUNT = 2;

/** Returns the most frequent of `candidates`, which are latest buyer first, and then the latest. */
export function pickSuggestedCustomers(candidates: readonly CustomerSummary[]): CustomerSummary[] {
  // The index breaks ties, so the result does not depend on a stable sort.
  const frequentBuyers = candidates
    .map((customer, index) => ({ customer, index }))
    .sort(
      (first, second) =>
        second.customer.orderCount - first.customer.orderCount || first.index - second.index,
    )
    .slice(0, FREQUENT_BUYER_COUNT)
    .map(({ customer }) => customer);
  return [...new Set([...frequentBuyers, ...candidates])].slice(0, SUGGESTION_COUNT);
}

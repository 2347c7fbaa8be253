import directory from './data/banks.json';
import { splitSearchTerms } from './text';

export interface Bank {
  /** The six-digit identifier in a VietQR code. Store this, since `code` differs between lists. */
  bin: string;
  code: string;
  shortName: string;
  name: string;
  /** Abbreviations and former names. */
  aliases: readonly string[];
}

interface SearchEntry {
  bank: Bank;
  /** The BIN, code, short name and aliases, each folded and without separators. */
  keys: string[];
  terms: string[];
}

const MAX_QUERY_LENGTH = 200;
/** Ordered by how common each bank is. */
const BANKS: readonly Bank[] = directory.banks;

let searchEntries: SearchEntry[] | undefined;

export function findBank(bin: string): Bank | null {
  return BANKS.find((bank) => bank.bin === bin) ?? null;
}

/** Returns exact matches of a short name or code, then its prefixes, then word matches. */
export function searchBanks(query: string): Bank[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  if (query.trim() === '') return [...BANKS];
  const prefixes = splitSearchTerms(query);
  if (prefixes.length === 0) return [];

  searchEntries ??= BANKS.map(createSearchEntry);
  const queryKey = prefixes.join('');
  const matches = [
    ...searchEntries.filter(({ keys }) => keys.includes(queryKey)),
    ...searchEntries.filter(({ keys }) => keys.some((key) => key.startsWith(queryKey))),
    ...searchEntries.filter(({ terms }) =>
      prefixes.every((prefix) => terms.some((term) => term.startsWith(prefix))),
    ),
  ];
  return [...new Set(matches)].map(({ bank }) => bank);
}

function createSearchEntry(bank: Bank): SearchEntry {
  const shortNames = [bank.bin, bank.code, bank.shortName, ...bank.aliases];
  return {
    bank,
    keys: shortNames.map((name) => splitSearchTerms(name).join('')),
    terms: splitSearchTerms([...shortNames, bank.name].join(' ')),
  };
}

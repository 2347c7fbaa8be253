import { formatFlowerName, getFlowerKey, suggestFlowerNames } from '../flowers';
import type { Language } from '../language';
import type { OrderLine } from '../order';
import { foldText } from '../text';
import { isBlank, type OrderDraft } from './draft';

const MAX_PRODUCT_CHIP_COUNT = 12;

/** A product as it was last sold. */
export interface PastProduct extends Omit<OrderLine, 'qty'> {
  saleCount: number;
  isFromCustomer: boolean;
}

/** Returns whether each word of `query` starts a word of `text`, ignoring case and diacritics. */
export function matchesWords(text: string, query: string): boolean {
  const foldedText = ` ${foldText(text)}`;
  return foldText(query)
    .split(' ')
    .every((word) => foldedText.includes(` ${word}`));
}

/** Narrows `products` to the description being typed. With no match it offers the first ones. */
export function listProductChips(products: PastProduct[], draft: OrderDraft): PastProduct[] {
  const query = draft.lines.find((line) => isBlank(line.unitPrice))?.description ?? '';
  const matches = isBlank(query)
    ? []
    : products.filter((product) => matchesWords(product.description, query));
  return (matches.length > 0 ? matches : products).slice(0, MAX_PRODUCT_CHIP_COUNT);
}

/** Returns the flower names in `products`, most used first. */
export function listUsedFlowers(products: PastProduct[], language: Language): string[] {
  const usesByName = new Map<string, number>();
  for (const { flowers, saleCount } of products) {
    for (const flower of flowers) {
      const name = formatFlowerName(flower.name, language);
      usesByName.set(name, (usesByName.get(name) ?? 0) + saleCount);
    }
  }
  return [...usesByName].sort((first, second) => second[1] - first[1]).map(([name]) => name);
}

/** Completes `query` from the shop's own flowers first, then from the catalogue. */
export function completeFlowerName(
  query: string,
  usedFlowers: string[],
  language: Language,
  limit: number,
): string[] {
  const names = [
    ...usedFlowers.filter((name) => matchesWords(name, query)),
    ...suggestFlowerNames(query, language, limit),
  ];
  const namesByKey = new Map(names.map((name) => [getFlowerKey(name), name]));
  return [...namesByKey.values()].slice(0, limit);
}

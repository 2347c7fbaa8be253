import { FLOWERS } from './flowerCatalog';
import { formatFlowerName } from './flowers';
import type { Language } from './language';

export interface ImageLabel {
  label: string;
  /** From 0 to 1. */
  confidence: number;
}

const MIN_CONFIDENCE = 0.5;

/** Classifier labels that differ from the catalogue's English name. */
const CATALOG_NAMES_BY_LABEL = new Map([
  ['daffodil', 'narcissus'],
  ['eucalyptus tree', 'eucalyptus'],
  ['ferns', 'leatherleaf fern'],
]);

/** Returns the names of the confidently recognised flowers, most confident first. */
export function listRecognizedFlowers(labels: readonly ImageLabel[], language: Language): string[] {
  const names = labels
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .flatMap(({ label }) => findCatalogName(label) ?? [])
    .map((name) => formatFlowerName(name, language));
  return [...new Set(names)];
}

/** Aliases are not searched: the labels "baby" and "rum" are also trade names of flowers. */
function findCatalogName(label: string): string | undefined {
  const words = label.toLowerCase().replace(/_/g, ' ');
  const name = CATALOG_NAMES_BY_LABEL.get(words) ?? words;
  return FLOWERS.find((flower) => flower.en.toLowerCase() === name)?.en;
}

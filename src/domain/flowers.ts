import { FLOWER_COLOR_IDS, type FlowerColorId } from './flowerCatalog';
import { findFlowerMatch, type FlowerMatch } from './flowerMatch';
import { listFlowerSuggestions } from './flowerSuggestions';
import type { Language } from './language';
import { normalizeText } from './text';

export type { FlowerColorId } from './flowerCatalog';

/** Identifies a name that is in full a catalogue flower, with or without a colour. */
export function matchFlowerName(input: string): {
  flowerId: string | null;
  colorId: string | null;
} {
  const match = findFlowerMatch(input);
  return { flowerId: match?.flower.id ?? null, colorId: match?.color?.id ?? null };
}

/** Returns the key of the shopping-list row for `name`. Stored ticks depend on its format. */
export function getFlowerKey(name: string): string {
  const match = findFlowerMatch(name);
  if (!match) return `name/${normalizeText(name).toLowerCase()}`;
  return `flower/${match.flower.id}${match.color ? `/${match.color.id}` : ''}`;
}

/** Returns the lower-case catalogue name in `language`, or `name` itself if it has no match. */
export function formatFlowerName(name: string, language: Language): string {
  const match = findFlowerMatch(name);
  return match ? formatMatch(match, language) : normalizeText(name);
}

/** Returns the colour in `name`, else the flower's typical colour, else `mixed`. */
export function getFlowerColorId(name: string): FlowerColorId {
  const match = findFlowerMatch(name);
  const colorId = match?.color?.id ?? match?.flower.typicalColorId;
  return FLOWER_COLOR_IDS.find((candidate) => candidate === colorId) ?? 'mixed';
}

/** Completes `query`, typed in either language, to at most `limit` names in `language`. */
export function suggestFlowerNames(query: string, language: Language, limit: number): string[] {
  const names = new Set<string>();
  for (const match of listFlowerSuggestions(query)) {
    if (names.size >= limit) break;
    names.add(formatMatch(match, language));
  }
  return [...names];
}

function formatMatch({ flower, color }: FlowerMatch, language: Language): string {
  if (!color) return flower[language].toLowerCase();
  if (language === 'en') return `${color.en} ${flower.en}`.toLowerCase();
  if (flower.id === 'rose' && color.vi.startsWith('hồng')) {
    return color.id === 'pink' ? 'hồng màu hồng' : color.vi;
  }

  const flowerName = flower.vi.replace(/^hoa /, '').toLowerCase();
  const name = `${flowerName} ${color.vi}`;
  // "huệ trắng" and "mai vàng" are names of the plain flower, so the colour needs "màu".
  return findFlowerMatch(name)?.color === color ? name : `${flowerName} màu ${color.vi}`;
}

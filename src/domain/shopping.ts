import { getDayRange, getDayStart, type TimeRange } from './dates';
import { getFlowerKey } from './flowers';
import type { OrderLine } from './order';

export const SHOPPING_WINDOWS = ['today', 'tomorrow', 'week'] as const;

export type ShoppingWindow = (typeof SHOPPING_WINDOWS)[number];

/** Order lines with the same quantity and flowers. An order is listed once for each such line. */
export interface LineGroup extends Pick<OrderLine, 'qty' | 'flowers'> {
  orderIds: string[];
}

/** Bought stems by flower key, then by order id. */
export type BoughtStems = Record<string, Record<string, number>>;

export interface ShoppingRow {
  flowerKey: string;
  /** One of the spellings that share `flowerKey`. */
  name: string;
  stems: number;
  /** At most `stems`: a surplus bought for one order does not cover another. */
  boughtStems: number;
  stemsByOrderId: Record<string, number>;
}

export interface ShoppingList {
  range: TimeRange;
  orderCount: number;
  /** Most stems first. */
  rows: ShoppingRow[];
  flowerlessOrderIds: string[];
}

export function getShoppingRange(window: ShoppingWindow, now: number): TimeRange {
  if (window === 'tomorrow') return getDayRange(getDayStart(now, 1));
  return getDayRange(now, window === 'week' ? 7 : 1);
}

export function isRowBought(row: ShoppingRow): boolean {
  return row.boughtStems === row.stems;
}

export function countMissingStems(row: ShoppingRow): number {
  return row.stems - row.boughtStems;
}

export function buildShoppingRows(
  lineGroups: readonly LineGroup[],
  boughtStems: BoughtStems,
): ShoppingRow[] {
  const rowsByKey = new Map<string, ShoppingRow>();
  // Matching a name against the catalogue is slow, so each spelling is matched once.
  const rowsByName = new Map<string, ShoppingRow>();

  function resolveRow(name: string): ShoppingRow {
    const flowerKey = getFlowerKey(name);
    const emptyRow = { flowerKey, name, stems: 0, boughtStems: 0, stemsByOrderId: {} };
    const row = rowsByKey.get(flowerKey) ?? emptyRow;
    rowsByKey.set(flowerKey, row);
    rowsByName.set(name, row);
    if (name < row.name) row.name = name;
    return row;
  }

  for (const { qty, flowers, orderIds } of lineGroups) {
    for (const flower of flowers) {
      const row = rowsByName.get(flower.name) ?? resolveRow(flower.name);
      const { stemsByOrderId } = row;
      const stems = qty * flower.stems;
      row.stems += stems * orderIds.length;
      for (const id of orderIds) stemsByOrderId[id] = (stemsByOrderId[id] ?? 0) + stems;
    }
  }
  for (const row of rowsByKey.values()) {
    const boughtByOrderId = boughtStems[row.flowerKey] ?? {};
    for (const id of Object.keys(boughtByOrderId)) {
      row.boughtStems += Math.min(boughtByOrderId[id] ?? 0, row.stemsByOrderId[id] ?? 0);
    }
  }
  return [...rowsByKey.values()].sort(
    (first, second) => second.stems - first.stems || (first.flowerKey < second.flowerKey ? -1 : 1),
  );
}

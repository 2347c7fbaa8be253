import type { CellObject } from 'xlsx';

import { getMinorDigits } from '../domain/currency';
import { DAY_MS } from '../domain/dates';
import { getUtcOffsetMs } from '../domain/utcOffsets';

/** Undefined is an empty cell. */
export type Cell = CellObject | undefined;

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Cell[][];
  /** Whether the first row holds headers, which get filter buttons. */
  hasHeaderRow: boolean;
}

/** Excel counts days from 30 December 1899. */
const UNIX_EPOCH_SERIAL = 25_569;

/** The text format keeps a leading zero or `=` as typed, also after the cell is edited. */
export function createTextCell(text: string | null): Cell {
  return text ? { t: 's', v: text, z: '@' } : undefined;
}

export function createCountCell(count: number): Cell {
  return { t: 'n', v: count, z: '#,##0' };
}

export function createMoneyCell(minorUnits: number, currency: string): Cell {
  const minorDigits = getMinorDigits(currency);
  const format = minorDigits === 0 ? '#,##0' : `#,##0.${'0'.repeat(minorDigits)}`;
  return { t: 'n', v: minorUnits / 10 ** minorDigits, z: format };
}

/**
 * Holds the device's local time, since Excel has no time zones. The conversion in xlsx uses the
 * zone's offset of 1899, which puts Vietnamese times off by 30 seconds.
 */
export function createDateCell(time: number, format: 'dd/mm/yyyy' | 'dd/mm/yyyy hh:mm'): Cell {
  const localTime = time + getUtcOffsetMs(time);
  return { t: 'n', v: localTime / DAY_MS + UNIX_EPOCH_SERIAL, z: format };
}

import type { AOA2SheetOpts } from 'xlsx';

import type { Sheet } from './cells';

/** Stores cells in row arrays, not under one key each. The library's types omit this option. */
const DENSE_SHEET: AOA2SheetOpts & { dense: boolean } = { dense: true };

/** Loads xlsx on the first call, which keeps it out of the app's launch. */
export async function writeWorkbook(sheets: readonly Sheet[]): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const { name, rows, columnWidths, hasHeaderRow } of sheets) {
    const worksheet = utils.aoa_to_sheet(rows, DENSE_SHEET);
    worksheet['!cols'] = columnWidths.map((wch) => ({ wch }));
    if (hasHeaderRow && worksheet['!ref']) worksheet['!autofilter'] = { ref: worksheet['!ref'] };
    utils.book_append_sheet(workbook, worksheet, name);
  }
  // Apple's Numbers and Quick Look show text only from a shared string table.
  // `buffer` needs no Node Buffer, and skips the binary string that makes `array` twice as slow.
  return new Uint8Array(write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true }));
}

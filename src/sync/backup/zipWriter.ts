import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { BackupError, MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_COUNT } from '../../domain/backup';
import type { WriteChunk } from '../../services/documentStorage';

export const DEFLATE_METHOD = 8;

/** Deflating runs on the JavaScript thread, and higher levels gain little on these records. */
const COMPRESSION_LEVEL = 1;

export interface ZipWriter {
  addEntry(path: string, content: Uint8Array, options: { isCompressed: boolean }): void;
  finishArchive(): void;
}

/** `Zip` retains each entry until the end, and a `ZipDeflate` would retain its buffers with it. */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(content: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(content, { level: COMPRESSION_LEVEL }), isFinal);
  }
}

/** Writes each entry as it is added. Throws rather than exceed what `readZipDirectory` accepts. */
export function createZipWriter(writeChunk: WriteChunk): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });
  let entryCount = 0;
  let unpackedByteCount = 0;

  return {
    addEntry(path, content, { isCompressed }) {
      entryCount += 1;
      unpackedByteCount += content.length;
      if (entryCount > MAX_BACKUP_ENTRY_COUNT || unpackedByteCount > MAX_BACKUP_BYTES) {
        throw new BackupError(
          'too_large',
          `${entryCount} entries hold ${unpackedByteCount} bytes.`,
        );
      }
      const entry = isCompressed ? new DeflatedEntry(path) : new ZipPassThrough(path);
      zip.add(entry);
      entry.push(content, true);
    },
    finishArchive: () => zip.end(),
  };
}

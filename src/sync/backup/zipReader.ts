// fflate's streaming reader scans for signatures, skips checksums and cannot tell that a file was
// cut short. So this module reads the central directory (APPNOTE.TXT 4.3) and fflate inflates.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError, MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_COUNT } from '../../domain/backup';
import type { DocumentReader } from '../../services/documentStorage';
import { DEFLATE_METHOD } from './zipWriter';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;

/** An entry and the central directory are each held in memory whole. */
const MAX_ENTRY_BYTES = 64_000_000;
/** Deflate expands about a thousandfold at most, which bounds the output of one step. */
const INFLATE_STEP_BYTES = 16_384;

export interface ZipEntry {
  path: string;
  method: number;
  checksum: number;
  packedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

/** Rejects with a `BackupError` unless the archive is whole, within the limits and has safe paths. */
export async function readZipDirectory(document: DocumentReader): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(document);
  const entryCount = endRecord.getUint16(10, true);
  if (entryCount > MAX_BACKUP_ENTRY_COUNT) {
    throw new BackupError('too_large', `The archive has ${entryCount} entries.`);
  }
  const directory = await readRange(
    document,
    endRecord.getUint32(16, true),
    endRecord.getUint32(12, true),
  );
  const entries = parseDirectory(directory, entryCount);

  const unsafeEntry = entries.find(({ path }) => /^\/|[\\:]|(^|\/)\.\.(\/|$)/.test(path));
  if (unsafeEntry) {
    throw new BackupError('unsafe_path', `Path ${unsafeEntry.path} leaves the archive.`);
  }
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (byteCount > MAX_BACKUP_BYTES || entries.some((entry) => entry.byteCount > MAX_ENTRY_BYTES)) {
    throw new BackupError('too_large', `The archive unpacks to ${byteCount} bytes.`);
  }
  return entries;
}

/** Rejects with a `BackupError` unless the content has the declared size and checksum. */
export async function readZipEntry(document: DocumentReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await readRange(document, entry.headerOffset, LOCAL_HEADER.length));
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraLength;
  const packed = await readRange(document, contentOffset, entry.packedByteCount);
  const content = entry.method === DEFLATE_METHOD ? inflateEntry(packed, entry) : packed;
  if (content.length !== entry.byteCount || computeChecksum(content) !== entry.checksum) {
    throw new BackupError('corrupt', `Entry ${entry.path} does not match its checksum.`);
  }
  return content;
}

async function readEndRecord(document: DocumentReader): Promise<DataView> {
  const tailLength = Math.min(document.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readRange(document, document.byteCount - tailLength, tailLength);
  const view = createView(tail);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return createView(tail.subarray(offset));
    }
  }
  const head = createView(await readRange(document, 0, Math.min(4, document.byteCount)));
  const isZip = head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupError(isZip ? 'truncated' : 'not_a_backup', 'The file has no zip end record.');
}

function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let remainder = directory;
  while (entries.length < entryCount) {
    const header = createView(remainder);
    if (
      header.byteLength < DIRECTORY_HEADER.length ||
      header.getUint32(0, true) !== DIRECTORY_HEADER.signature
    ) {
      throw new BackupError('corrupt', `Directory header ${entries.length} is invalid.`);
    }
    const nameEnd = DIRECTORY_HEADER.length + header.getUint16(28, true);
    entries.push({
      // Latin-1 decodes any bytes, and a backup's own paths are ASCII.
      path: strFromU8(remainder.subarray(DIRECTORY_HEADER.length, nameEnd), true),
      method: header.getUint16(10, true),
      checksum: header.getUint32(16, true),
      packedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraAndCommentLength = header.getUint16(30, true) + header.getUint16(32, true);
    remainder = remainder.subarray(nameEnd + extraAndCommentLength);
  }
  return entries;
}

function inflateEntry(packed: Uint8Array, entry: ZipEntry): Uint8Array {
  const content = new Uint8Array(entry.byteCount);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws once the output exceeds the declared size.
    content.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let offset = 0; offset < packed.length; offset += INFLATE_STEP_BYTES) {
      const end = offset + INFLATE_STEP_BYTES;
      inflater.push(packed.subarray(offset, end), end >= packed.length);
    }
  } catch (error) {
    throw new BackupError('corrupt', `Entry ${entry.path} does not inflate: ${String(error)}`);
  }
  return content.subarray(0, length);
}

/** fflate offers CRC-32 only as a property of an entry that it has processed. */
function computeChecksum(content: Uint8Array): number {
  const entry = new ZipPassThrough('checksum');
  entry.ondata = () => undefined;
  entry.push(content, true);
  return entry.crc >>> 0;
}

async function readRange(
  document: DocumentReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > document.byteCount || length > MAX_ENTRY_BYTES) {
    throw new BackupError('corrupt', `${length} bytes at offset ${offset} are out of range.`);
  }
  return length === 0 ? new Uint8Array() : document.readBytes(offset, length);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

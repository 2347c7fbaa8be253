import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { createJpegBytes } from '../../../test/fakes/photos';
import { openTestDatabase } from '../../../test/helpers/database';
import { buildBook, PHOTO_ID, pickBytes, readBackupBytes } from '../../../test/helpers/sync';
import { readAllRecords } from '../../../test/simulation/syncDevice';
import { BackupError, type BackupErrorCode } from '../../domain/backup';
import { inspectBackup, restoreBackup } from './restoreBackup';

const PAYMENTS_PATH = 'records/00003.json';
const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');
const UNPACKED_SIZE_OFFSET = 24;

let backup: Uint8Array;

beforeAll(async () => {
  const source = await openTestDatabase(buildBook());
  await source.services.photoStorage.writeBytes(PHOTO_ID, createJpegBytes('bouquet'));
  backup = await readBackupBytes(source);
});

function addEntries(entries: Unzipped): Uint8Array {
  return zipSync({ ...unzipSync(backup), ...entries });
}

function removeEntry(path: string): Uint8Array {
  const { [path]: removedEntry, ...entries } = unzipSync(backup);
  return zipSync(entries);
}

function replaceText(path: string, text: string, replacement: string): Uint8Array {
  const content = strFromU8(unzipSync(backup)[path]!).replace(text, replacement);
  return addEntries({ [path]: strToU8(content) });
}

function flipByte(offset: number): Uint8Array {
  return backup.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

/** Overwrites the unpacked size that the central directory declares for every entry. */
function declareSizes(archive: Uint8Array, byteCount: number): Uint8Array {
  const bytes = Buffer.from(archive);
  let offset = bytes.indexOf(DIRECTORY_SIGNATURE);
  while (offset !== -1) {
    bytes.writeUInt32LE(byteCount, offset + UNPACKED_SIZE_OFFSET);
    offset = bytes.indexOf(DIRECTORY_SIGNATURE, offset + 1);
  }
  return Uint8Array.from(bytes);
}

function addEmptyEntries(count: number): Uint8Array {
  const entries = Array.from({ length: count }, (_, index) => [`extra/${index}`, new Uint8Array()]);
  return addEntries(Object.fromEntries(entries));
}

describe.each<[string, BackupErrorCode, () => Uint8Array]>([
  ['an empty file', 'not_a_backup', () => new Uint8Array()],
  ['a photo', 'not_a_backup', () => createJpegBytes('bouquet')],
  ['an unrelated zip file', 'not_a_backup', () => zipSync({ 'book.xml': strToU8('<book/>') })],
  ["another app's manifest", 'not_a_backup', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['half a backup', 'truncated', () => backup.slice(0, backup.length / 2)],
  ['a backup without its last byte', 'truncated', () => backup.slice(0, -1)],
  ['a damaged photo', 'corrupt', () => flipByte(Buffer.from(backup).indexOf('bouquet'))],
  ['damaged records', 'corrupt', () => flipByte(80)],
  ['a missing record file', 'corrupt', () => removeEntry(PAYMENTS_PATH)],
  ['a missing photo', 'corrupt', () => removeEntry(`photos/${PHOTO_ID}.jpg`)],
  ['an invalid record', 'corrupt', () => replaceText(PAYMENTS_PATH, '200000', '"many"')],
  ['an entry larger than it declares', 'corrupt', () => declareSizes(backup, 10)],
  [
    'a newer format',
    'newer_format',
    () => replaceText('manifest.json', 'Version":1', 'Version":2'),
  ],
  ['one huge entry', 'too_large', () => declareSizes(backup, 100_000_000)],
  ['a huge total', 'too_large', () => declareSizes(addEmptyEntries(60), 60_000_000)],
  ['a parent path', 'unsafe_path', () => addEntries({ 'photos/../../a.jpg': strToU8('a') })],
  ['an absolute path', 'unsafe_path', () => addEntries({ '/a.jpg': strToU8('a') })],
  ['a backslash path', 'unsafe_path', () => addEntries({ '..\\a.jpg': strToU8('a') })],
])('%s', (_title, code, createBytes) => {
  test(`is refused as ${code} before the preview`, async () => {
    const device = await openTestDatabase();
    const uri = await pickBytes(device, createBytes());

    await expect(inspectBackup(device, { uri })).rejects.toMatchObject({ code });
  });

  test('changes nothing when restored', async () => {
    const device = await openTestDatabase();
    const uri = await pickBytes(device, createBytes());

    await expect(restoreBackup(device, { uri })).rejects.toThrow(BackupError);
    expect(await readAllRecords(device.database)).toEqual([]);
  });
});

test('damage to any one byte is refused with a cause or has no effect', async () => {
  const device = await openTestDatabase();
  const expected = await inspectBackup(device, { uri: await pickBytes(device, backup) });

  await fc.assert(
    fc.asyncProperty(fc.nat(backup.length - 1), async (offset) => {
      const uri = await pickBytes(device, flipByte(offset));
      const result = await inspectBackup(device, { uri }).catch((error: unknown) => error);
      if (!(result instanceof BackupError)) expect(result).toEqual(expected);
    }),
    { seed: 20271018, numRuns: 500 },
  );
});

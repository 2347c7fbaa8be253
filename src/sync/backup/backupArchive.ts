import type { z } from 'zod';

import { BackupError, type ProgressListener } from '../../domain/backup';
import type { VersionedRecord } from '../../domain/records';
import type { DocumentReader } from '../../services/documentStorage';
import { createProgressCounter } from '../progress';
import { decodeFile, parseJson, recordFileSchema } from '../recordFile';
import {
  backupKindSchema,
  getRecordFilePath,
  MANIFEST_PATH,
  manifestSchema,
  parsePhotoEntryPath,
  type Manifest,
} from './backupFormat';
import { readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';

interface BackupArchive {
  document: DocumentReader;
  manifest: Manifest;
  recordEntries: ZipEntry[];
  photoEntries: (ZipEntry & { photoId: string })[];
}

interface ArchiveVisitor {
  visitRecords?(records: VersionedRecord[]): Promise<unknown>;
  visitPhoto?(photoId: string, bytes: Uint8Array): Promise<unknown>;
  onProgress?: ProgressListener;
}

/** Reads the directory and the manifest. Rejects with a `BackupError` that names the cause. */
export async function openBackupArchive(document: DocumentReader): Promise<BackupArchive> {
  const entries = await readZipDirectory(document);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const manifest = await readManifest(document, entriesByPath.get(MANIFEST_PATH));

  const recordEntries: ZipEntry[] = [];
  while (recordEntries.length < manifest.recordFileCount) {
    const path = getRecordFilePath(recordEntries.length);
    const entry = entriesByPath.get(path);
    if (!entry) throw new BackupError('corrupt', `Entry ${path} is missing.`);
    recordEntries.push(entry);
  }
  const photoEntries = entries.flatMap((entry) => {
    const photoId = parsePhotoEntryPath(entry.path);
    return photoId ? [{ ...entry, photoId }] : [];
  });
  if (photoEntries.length !== manifest.counts.photoCount) {
    throw new BackupError('corrupt', `${photoEntries.length} photos differ from photoCount.`);
  }
  return { document, manifest, recordEntries, photoEntries };
}

/** Reads and validates one entry at a time: all records first, then the photos. */
export async function visitBackupArchive(
  { document, recordEntries, photoEntries }: BackupArchive,
  { visitRecords, visitPhoto, onProgress }: ArchiveVisitor,
): Promise<void> {
  const advanceProgress = createProgressCounter(
    recordEntries.length + photoEntries.length,
    onProgress,
  );
  for (const entry of recordEntries) {
    const { records } = decodeEntry(entry, await readZipEntry(document, entry), recordFileSchema);
    await visitRecords?.(records);
    await advanceProgress(1);
  }
  for (const entry of photoEntries) {
    const bytes = await readZipEntry(document, entry);
    await visitPhoto?.(entry.photoId, bytes);
    await advanceProgress(1);
  }
}

async function readManifest(
  document: DocumentReader,
  entry: ZipEntry | undefined,
): Promise<Manifest> {
  const bytes = entry && (await readZipEntry(document, entry));
  if (!bytes || !backupKindSchema.safeParse(parseJson(bytes)).success) {
    throw new BackupError('not_a_backup', `The archive has no Posybook ${MANIFEST_PATH}.`);
  }
  return decodeEntry(entry, bytes, manifestSchema);
}

function decodeEntry<Content>(
  entry: ZipEntry,
  bytes: Uint8Array,
  schema: z.ZodType<Content>,
): Content {
  const result = decodeFile(bytes, schema);
  if ('error' in result) throw new BackupError(result.error, `Entry ${entry.path} is invalid.`);
  return result.content;
}

import { openDatabase, type Database, type DatabaseServices } from '../../src/db/database';
import { saveEntitlement } from '../../src/db/entitlement';
import { visitRecordPages } from '../../src/db/recordPages';
import type { VersionedRecord } from '../../src/domain/records';
import type { CloudStorage } from '../../src/services/cloudStorage';
import { MAX_RECORDS_PER_FILE } from '../../src/sync/recordFile';
import type { SyncContext } from '../../src/sync/syncContext';
import { createFakeSecureStorage } from '../fakes/device';
import { createFakeDocumentStorage, type FakeDocumentStorage } from '../fakes/documentStorage';
import { createFakePhotoStorage } from '../fakes/photos';

export interface SyncDevice extends SyncContext {
  services: SyncContext['services'] & { documentStorage: FakeDocumentStorage };
}

/** Opens a device with Pro and only the services that backup and sync use. It needs no Jest. */
export async function openSyncDevice(
  databaseServices: DatabaseServices,
  cloudStorage: CloudStorage,
): Promise<SyncDevice> {
  const database = await openDatabase(databaseServices);
  await database.write((transaction) =>
    saveEntitlement(transaction, { planId: 'lifetime', expiresAt: null }),
  );
  const services = {
    ...databaseServices,
    cloudStorage,
    documentStorage: createFakeDocumentStorage(),
    photoStorage: createFakePhotoStorage(),
    secureStorage: createFakeSecureStorage(),
  };
  return { database, services };
}

/** Returns every record and tombstone with its versions, in an order that devices share. */
export async function readAllRecords(database: Database): Promise<VersionedRecord[]> {
  const records: VersionedRecord[] = [];
  await database.read((reader) =>
    visitRecordPages(reader, MAX_RECORDS_PER_FILE, async (page) => void records.push(...page)),
  );
  return records.sort((a, b) => (`${a.type} ${a.id}` < `${b.type} ${b.id}` ? -1 : 1));
}

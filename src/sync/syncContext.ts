import type { Database } from '../db/database';
import type { Services } from '../services/services';

/** The part of the app's context that backup and iCloud sync use. */
export interface SyncContext {
  database: Database;
  services: Pick<
    Services,
    'clock' | 'cloudStorage' | 'documentStorage' | 'idGenerator' | 'photoStorage' | 'secureStorage'
  >;
}

import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';

import type { Mailer } from './auth/mailer';
import type { ChangeListener } from './database/changeListener';
import type { PushGateway } from './notifications/pushGateway';
import type { PhotoStorage } from './photos/photoStorage';
import type { Clock } from './time';

/** What a route may use. It holds connections only, so any replica can answer any request. */
export interface ServerContext {
  pool: Pool;
  taskQueue: PgBoss;
  changeListener: ChangeListener;
  clock: Clock;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  pushGateway: PushGateway;
}

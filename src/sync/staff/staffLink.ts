import type { Mutex } from 'async-mutex';
import type { i18n } from 'i18next';

import { ApiError, createApiClient, hasErrorCode, type ApiClient } from '../../api/client';
import { createMutexLookup } from '../../db/createMutexLookup';
import type { Database, Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { queryShop } from '../../db/shop';
import { clearStaffState } from '../../db/staffState';
import type { DeviceSetting } from '../../domain/deviceSetting';
import {
  isSignedIn,
  STAFF_SESSION_SETTING,
  type SessionStatus,
  type StaffSession,
} from '../../domain/staffSession';
import type { Services } from '../../services/services';

export const SESSION_TOKEN_KEY = 'staffSessionToken';

export interface StaffContext {
  services: Services;
  database: Database;
  i18n: i18n;
}

/** One sign-in's access to the server and to the database. */
export interface StaffLink extends StaffContext {
  session: StaffSession;
  client: ApiClient;
  /** Keeps the owner's status commands and the server's events from interleaving. */
  statusMutex: Mutex;
  readSetting<Value>(setting: DeviceSetting<Value>): Promise<Value>;
  /** Like `database.write`, but rejects once this sign-in has ended. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

const getStatusMutex = createMutexLookup();

export function readSession({ database }: StaffContext): Promise<StaffSession | null> {
  return database.read((reader) => readSetting(reader, STAFF_SESSION_SETTING));
}

/**
 * Runs `operation` as the signed-in user, and records a refusal that ends or pauses the session.
 * Without a sign-in it rejects with `unauthorized` and makes no request.
 */
export async function runWithLink<Result>(
  context: StaffContext,
  operation: (link: StaffLink) => Promise<Result>,
): Promise<Result> {
  const session = await readSession(context);
  if (!session || !isSignedIn(session)) throw new ApiError('unauthorized', null);
  const token = await context.services.secureStorage.getItem(SESSION_TOKEN_KEY);
  const link = createLink(context, session, token ?? undefined);
  try {
    // A device transfer copies the database but not the token.
    if (token === null) throw new ApiError('unauthorized', null);
    return await operation(link);
  } catch (error) {
    await recordRefusal(link, error);
    throw error;
  }
}

export async function setSessionStatus(
  transaction: Transaction,
  status: SessionStatus,
): Promise<void> {
  const session = await readSetting(transaction, STAFF_SESSION_SETTING);
  if (!session || session.status === status) return;
  await writeSetting(transaction, STAFF_SESSION_SETTING, { ...session, status });
}

/** Clears the jobs of a staff member who no longer belongs to the shop. */
export async function recordRemoval(context: StaffContext): Promise<void> {
  await context.database.write(async (transaction) => {
    await clearStaffState(transaction);
    await setSessionStatus(transaction, 'removed');
  });
  await deleteJobPhotos(context);
}

/** On a phone without a shop of its own, every photo belongs to a job. */
export async function deleteJobPhotos({
  database,
  services: { photoStorage },
}: StaffContext): Promise<void> {
  if (await database.read(queryShop)) return;
  for (const photoId of await photoStorage.listPhotoIds()) await photoStorage.deletePhoto(photoId);
}

/** Tells whether repeating the same request would fail again, whatever happens to the session. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null || error.status >= 500) return false;
  const sessionCodes = ['unauthorized', 'staff_removed', 'plan_expired'];
  return ![...sessionCodes, 'rate_limited', 'unexpected_reply'].includes(error.code);
}

function createLink(context: StaffContext, session: StaffSession, token?: string): StaffLink {
  const { database, services } = context;
  return {
    ...context,
    session,
    client: createApiClient(services.serverConnection, token),
    statusMutex: getStatusMutex(database),
    readSetting: (setting) => database.read((reader) => readSetting(reader, setting)),
    write: (operation) =>
      database.write(async (transaction) => {
        const currentSession = await readSetting(transaction, STAFF_SESSION_SETTING);
        if (!isSameSignIn(currentSession, session)) throw new ApiError('unauthorized', null);
        return operation(transaction);
      }),
  };
}

function isSameSignIn(currentSession: StaffSession | null, session: StaffSession): boolean {
  return isSignedIn(currentSession) && currentSession?.signInId === session.signInId;
}

async function recordRefusal(link: StaffLink, error: unknown): Promise<void> {
  if (!isSameSignIn(await readSession(link), link.session)) return;
  const isStaff = link.session.role === 'staff';
  if (hasErrorCode(error, 'unauthorized')) {
    await link.write((transaction) => setSessionStatus(transaction, 'expired'));
  } else if (isStaff && hasErrorCode(error, 'plan_expired')) {
    await link.write((transaction) => setSessionStatus(transaction, 'paused'));
  } else if (isStaff && hasErrorCode(error, 'staff_removed')) {
    await recordRemoval(link);
  }
}

import {
  deleteAccount,
  getAccount,
  postCodeRequest,
  postSignOut,
  postVerification,
} from '../../api/auth/auth.api';
import type { Account } from '../../api/auth/auth.types';
import { ApiError, createApiClient, type ApiClient } from '../../api/client';
import { postRedemption, putShop } from '../../api/staff/staff.api';
import type { RedeemRequest } from '../../api/staff/staff.types';
import { assignOrders, queryOpenJobs } from '../../db/assignments';
import type { Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { enableTransport } from '../../db/pendingChanges';
import { markOpenJobsPending } from '../../db/publishedJobs';
import { clearStaffState } from '../../db/staffState';
import { STAFF_SESSION_SETTING } from '../../domain/staffSession';
import { getLanguage } from '../../i18n/createI18n';
import { readShopRegistration } from './registration';
import {
  deleteJobPhotos,
  readSession,
  recordRemoval,
  SESSION_TOKEN_KEY,
  setSessionStatus,
  type StaffContext,
} from './staffLink';

export function requestSignInCode({ services, i18n }: StaffContext, email: string): Promise<void> {
  return postCodeRequest(createApiClient(services.serverConnection), {
    email,
    language: getLanguage(i18n),
  });
}

/**
 * Stores the token. `startOwnerSession` or `startStaffSession` follows, and can be repeated after a
 * failure without another code.
 */
export async function verifySignInCode(
  { services, i18n }: StaffContext,
  request: { email: string; code: string },
): Promise<void> {
  const client = createApiClient(services.serverConnection);
  const { token } = await postVerification(client, { ...request, language: getLanguage(i18n) });
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
}

export async function startOwnerSession(context: StaffContext): Promise<void> {
  const account = await putShop(
    await createTokenClient(context),
    await readShopRegistration(context),
  );
  await context.database.write(async (transaction) => {
    await saveSession(transaction, account);
    await enableTransport(transaction, 'staff');
    await markOpenJobsPending(transaction);
  });
}

/** Redeems `invite`. Without one, the account must already be on a shop's staff. */
export async function startStaffSession(
  context: StaffContext,
  invite: RedeemRequest | null,
): Promise<void> {
  const client = await createTokenClient(context);
  const account = invite ? await postRedemption(client, invite) : await getAccount(client);
  if (account.membership?.role === 'staff') {
    return context.database.write((transaction) => saveSession(transaction, account));
  }
  if (await readSession(context)) return recordRemoval(context);
  throw new ApiError(account.membership ? 'already_in_shop' : 'staff_not_found', null);
}

/** Works offline too. The server then keeps a session whose token no device holds. */
export async function signOut(context: StaffContext): Promise<void> {
  const client = await createTokenClient(context);
  if ((await readSession(context))?.role === 'owner') {
    await context.database.write((transaction) => setSessionStatus(transaction, 'signed_out'));
    await context.services.secureStorage.deleteItem(SESSION_TOKEN_KEY);
  } else {
    await deleteLocalAccount(context);
  }
  postSignOut(client).catch(() => undefined);
}

/** An owner's orders stay on the phone, and the open ones lose their assignee. */
export async function closeAccount(context: StaffContext): Promise<void> {
  await deleteAccount(await createTokenClient(context));
  await deleteLocalAccount(context);
}

async function deleteLocalAccount(context: StaffContext): Promise<void> {
  await deleteJobPhotos(context);
  await context.database.write(async (transaction) => {
    await clearStaffState(transaction);
    await writeSetting(transaction, STAFF_SESSION_SETTING, null);
    const jobs = await queryOpenJobs(transaction);
    await assignOrders(transaction, { orderIds: jobs.map((job) => job.id), assignee: null });
  });
  await context.services.secureStorage.deleteItem(SESSION_TOKEN_KEY);
}

async function createTokenClient({ services }: StaffContext): Promise<ApiClient> {
  const token = await services.secureStorage.getItem(SESSION_TOKEN_KEY);
  return createApiClient(services.serverConnection, token ?? undefined);
}

/** The queue and the cursors are kept only for the same user in the same shop. */
async function saveSession(
  transaction: Transaction,
  { userId, email, membership }: Account,
): Promise<void> {
  if (!membership) throw new Error(`Account ${userId} has no membership after joining a shop.`);
  const { role, shop } = membership;
  const previousSession = await readSetting(transaction, STAFF_SESSION_SETTING);
  if (previousSession?.userId !== userId || previousSession.shopId !== shop.id) {
    await clearStaffState(transaction);
  }
  await writeSetting(transaction, STAFF_SESSION_SETTING, {
    signInId: transaction.createId(),
    role,
    status: 'active',
    userId,
    email,
    shopId: shop.id,
    shopName: shop.name,
  });
}

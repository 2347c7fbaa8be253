import { openTestDatabase } from '../../test/helpers/database';
import { enableAppLock, grantPro, revokePro } from '../../test/helpers/pro';
import { pauseAppLockIfLapsed, readIsAppLockOn } from '../db/appLock';
import { readSetting } from '../db/deviceSettings';
import { readHasPro } from '../db/entitlement';
import { DAY_MS } from '../domain/dates';
import { LAPSE_NOTICE_SETTING, RENEWAL_GRACE_MS } from '../domain/entitlement';
import type { AppContext } from './appContext';
import { refreshEntitlement } from './billing';

const PAST_ONE_MONTH_MS = 32 * DAY_MS;

async function checkHasPro(context: AppContext): Promise<boolean> {
  await refreshEntitlement(context);
  return context.database.read((reader) => readHasPro(reader, context.services.clock.getTime()));
}

test('a shop that bought nothing has no Pro', async () => {
  expect(await checkHasPro(await openTestDatabase())).toBe(false);
});

test('the check for a shop that bought nothing needs no network', async () => {
  const context = await openTestDatabase();
  const getPlans = jest.spyOn(context.services.billing, 'getPlans');
  await checkHasPro(context);
  expect(getPlans).not.toHaveBeenCalled();
});

test('a subscription lapses once the store confirms its end', async () => {
  const context = await openTestDatabase();
  await grantPro(context, 'monthly');
  context.services.clock.advanceTime(PAST_ONE_MONTH_MS);
  expect(await checkHasPro(context)).toBe(false);
});

test('the last known entitlement is kept while the store is unreachable', async () => {
  const context = await openTestDatabase();
  await grantPro(context, 'monthly');
  context.services.billing.isReachable = false;
  context.services.clock.advanceTime(PAST_ONE_MONTH_MS);
  expect(await checkHasPro(context)).toBe(true);
});

test('an unconfirmed subscription ends after the grace period', async () => {
  const context = await openTestDatabase();
  await grantPro(context, 'monthly');
  context.services.billing.isReachable = false;
  context.services.clock.advanceTime(PAST_ONE_MONTH_MS + RENEWAL_GRACE_MS);
  expect(await checkHasPro(context)).toBe(false);
});

test('the lifetime plan outlasts any outage', async () => {
  const context = await openTestDatabase();
  await grantPro(context, 'lifetime');
  jest.spyOn(context.services.billing, 'entitlement').mockRejectedValue(new Error('Unavailable.'));
  context.services.clock.advanceTime(3650 * DAY_MS);
  expect(await checkHasPro(context)).toBe(true);
});

test('a slow check does not undo a purchase that completed meanwhile', async () => {
  const context = await openTestDatabase();
  jest.spyOn(context.services.billing, 'entitlement').mockImplementationOnce(async () => {
    await grantPro(context);
    return null;
  });
  expect(await checkHasPro(context)).toBe(true);
});

test('a shop that never had Pro gets no lapse notice', async () => {
  const context = await openTestDatabase();
  await refreshEntitlement(context);
  expect(await context.database.read((reader) => readSetting(reader, LAPSE_NOTICE_SETTING))).toBe(
    false,
  );
});

test('app lock stays on after a lapse until the next unlock', async () => {
  const context = await openTestDatabase();
  await enableAppLock(context);
  await revokePro(context);
  expect(await context.database.read(readIsAppLockOn)).toBe(true);
});

test('a paused app lock resumes when Pro returns', async () => {
  const context = await openTestDatabase();
  await enableAppLock(context);
  await revokePro(context);
  await context.database.write(pauseAppLockIfLapsed);
  await grantPro(context);
  expect(await context.database.read(readIsAppLockOn)).toBe(true);
});

import { APP_LOCK_TOPIC, pauseAppLockIfLapsed, readIsAppLockOn } from '../db/appLock';
import { writeSetting } from '../db/deviceSettings';
import { readHasPro } from '../db/entitlement';
import { APP_LOCK_SETTING, type AppLockMode } from '../domain/appLock';
import type { AuthenticationResult } from '../services/appLock';
import {
  databaseApi,
  defineQuery,
  defineServiceMutation,
  defineServiceQuery,
  serviceApi,
} from './api';
import type { AppContext } from './appContext';

/** `paused` and `turnedOff` also unlock, after a notice that the lock no longer applies. */
export type UnlockOutcome = 'unlocked' | 'denied' | 'paused' | 'turnedOff';

export const appLockApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({ getIsAppLockOn: defineQuery(build, readIsAppLockOn, [APP_LOCK_TOPIC]) }),
});

export const { useGetIsAppLockOnQuery } = appLockApi;

export const { useGetHasBiometricsQuery, useUnlockAppMutation, useSwitchAppLockMutation } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      getHasBiometrics: defineServiceQuery(build, ({ services }) =>
        services.biometricAuthenticator.hasEnrolledBiometrics(),
      ),
      unlockApp: defineServiceMutation(build, unlockApp),
      switchAppLock: defineServiceMutation(build, switchAppLock),
    }),
  });

function authenticateOwner(
  { services, i18n }: AppContext,
  message: string,
): Promise<AuthenticationResult> {
  return services.systemUiMonitor.track(() =>
    services.biometricAuthenticator.authenticate({ message, cancelLabel: i18n.t('common.cancel') }),
  );
}

function saveMode({ database }: AppContext, mode: AppLockMode): Promise<void> {
  return database.write((transaction) => writeSetting(transaction, APP_LOCK_SETTING, mode));
}

async function unlockApp(context: AppContext): Promise<UnlockOutcome> {
  const result = await authenticateOwner(context, context.i18n.t('appLock.unlockPrompt'));
  if (result === 'failure') return 'denied';
  try {
    if (result === 'success') {
      return (await context.database.write(pauseAppLockIfLapsed)) ? 'paused' : 'unlocked';
    }
    // Removing the phone's passcode needs that passcode, and no prompt can succeed afterwards.
    await saveMode(context, 'off');
    return 'turnedOff';
  } catch {
    // A full disk must not lock the owner out. The next unlock repeats the write.
    return 'unlocked';
  }
}

/** Returns whether the lock was switched. Turning it on needs Pro. */
async function switchAppLock(context: AppContext, isOn: boolean): Promise<boolean> {
  const { database, services, i18n } = context;
  if (isOn && !(await database.read((reader) => readHasPro(reader, services.clock.getTime()))))
    return false;
  const result = await authenticateOwner(
    context,
    i18n.t(isOn ? 'appLock.turnOnPrompt' : 'appLock.turnOffPrompt'),
  );
  const isAllowed = isOn ? result === 'success' : result !== 'failure';
  if (isAllowed) await saveMode(context, isOn ? 'on' : 'off');
  return isAllowed;
}

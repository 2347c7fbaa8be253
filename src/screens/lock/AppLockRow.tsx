import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { APP_LOCK_SETTING } from '../../domain/appLock';
import { useHasPro } from '../../hooks/useHasPro';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useGetHasBiometricsQuery, useSwitchAppLockMutation } from '../../store/appLock';
import { useDeviceSetting } from '../../store/deviceSettings';
import { FEATURE_STYLES } from '../pro/featureStyles';
import { ProBadge } from '../pro/ProBadge';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const hasPro = useHasPro();
  const hasBiometrics = useHasBiometrics();
  const [mode] = useDeviceSetting(APP_LOCK_SETTING);
  const [switchAppLock, { isLoading }] = useSwitchAppLockMutation();
  const isOn = mode === 'on';
  const content = { ...FEATURE_STYLES.appLock, title: t('pro.features.appLock.title') };

  if (hasPro === false && !isOn) {
    return (
      <ListRow
        {...content}
        subtitle={t(mode === 'paused' ? 'appLock.pausedHint' : 'appLock.hint')}
        trailing={<ProBadge />}
        onPress={() => navigation.navigate('Plans')}
      />
    );
  }

  async function changeLock(shouldBeOn: boolean): Promise<void> {
    const isSwitched = await switchAppLock(shouldBeOn).unwrap();
    if (!isSwitched) toast.showMessage(t('appLock.notChanged'));
  }

  // A lock that is on still opens with the passcode, so it can always be turned off.
  const isUnavailable = !isOn && hasBiometrics === false;
  return (
    <SwitchRow
      {...content}
      subtitle={t(isUnavailable ? 'appLock.noBiometrics' : 'appLock.hint')}
      isOn={isOn}
      isDisabled={isUnavailable || isLoading}
      onChange={(shouldBeOn) => toast.runOrShowError(() => changeLock(shouldBeOn))}
    />
  );
}

/** Checks again on each return to the app, since enrolment happens in the phone's settings. */
function useHasBiometrics(): boolean | undefined {
  const { appStateMonitor } = useServices();
  const { data, refetch } = useGetHasBiometricsQuery();
  useEffect(
    () =>
      appStateMonitor.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [appStateMonitor, refetch],
  );
  return data;
}

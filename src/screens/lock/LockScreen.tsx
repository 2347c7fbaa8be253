import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { AppLock } from './useAppLock';

/** While `status` is `unlocked` it shows only the mark, for the app switcher. */
export function LockScreen({
  status,
  isPrompting,
  requestUnlock,
  dismissNotice,
}: Omit<AppLock, 'isObscured'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'paused' || status === 'turnedOff') {
    return (
      <Screen
        footer={<Button label={t('appLock.continue')} onPress={dismissNotice} className="flex-1" />}
      >
        <EmptyState
          icon="lock-open-outline"
          tone="warning"
          title={t(`appLock.${status}.title`)}
          message={t(`appLock.${status}.message`)}
        />
      </Screen>
    );
  }

  const isLocked = status !== 'unlocked';
  const unlockButton = (
    <Button
      label={t('appLock.unlock')}
      icon="lock-open-outline"
      isBusy={isPrompting}
      onPress={requestUnlock}
      className="flex-1"
    />
  );
  return (
    <Screen footer={isLocked && unlockButton}>
      <View className="grow items-center justify-center gap-2 px-6">
        <View className="mb-4 h-24 w-24 items-center justify-center rounded-3xl bg-accent">
          <BrandMark size={66} />
        </View>
        {isLocked && (
          <>
            <Text role="heading" className="text-center text-2xl font-bold text-ink">
              {t('appLock.lockedTitle')}
            </Text>
            <Text aria-live="polite" className="text-center text-base text-ink-soft">
              {t(status === 'denied' ? 'appLock.deniedMessage' : 'appLock.lockedMessage')}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}

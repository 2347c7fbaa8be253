import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { createI18n } from '../../i18n/createI18n';
import { useServices } from '../../services/useServices';
import { getDeviceLanguage } from '../../store/appContext';
import type { StartupFailure } from '../../store/startApp';

interface StartupFailureScreenProps {
  failure: StartupFailure;
  onRetry: () => void;
}

export function StartupFailureScreen({ failure, onRetry }: StartupFailureScreenProps): ReactNode {
  const services = useServices();
  // The language setting is in the database that did not open.
  const [{ t }] = useState(() => createI18n(getDeviceLanguage(services)));
  const isNewer = failure === 'newer_database';
  return (
    <Screen>
      <EmptyState
        icon={isNewer ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
        tone={isNewer ? 'accent' : 'danger'}
        title={t(isNewer ? 'startup.newerTitle' : 'startup.failedTitle')}
        message={t(isNewer ? 'startup.newerMessage' : 'startup.failedMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

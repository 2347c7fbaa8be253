import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../store/hooks';
import { recordCrash } from '../../store/telemetry';

/** Replaces `children` with a recovery screen after a render error. Recovering mounts them anew. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => dispatch(recordCrash(error))}
    >
      {children}
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('about.crash.title')}
        message={t('about.crash.message')}
        action={{ label: t('about.crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../services/useServices';

/** Replaces a screen with an explanation in a build that has no server address. */
export function ServerGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useServices().serverConnection.url !== null) return children;
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('staff.noServer.title')}
        message={t('staff.noServer.message')}
      />
    </Screen>
  );
}

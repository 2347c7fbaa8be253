import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PercentBar } from './PercentBar';
import { StatusCard } from './StatusCard';

export function ProgressCard({ title, fraction }: { title: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard icon="archive-outline" tone="accent" title={title} message={t('backup.keepOpen')}>
      <PercentBar fraction={fraction} label={title} />
    </StatusCard>
  );
}

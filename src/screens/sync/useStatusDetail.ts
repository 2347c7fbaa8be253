import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '../../domain/cloudSync';
import { useFormatters } from '../../hooks/useFormatters';
import { useTodayStart } from '../../store/hooks';

/** Returns the pending count while changes wait, otherwise the time of the last sync. */
export function useStatusDetail(status: SyncStatus | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const todayStart = useTodayStart();
  if (!status || status.state === 'off') return undefined;
  const { pendingCount, lastSyncedAt } = status;
  if (pendingCount > 0) return t('sync.pendingCount', { count: pendingCount });
  if (lastSyncedAt === null) return undefined;
  return t('sync.lastSynced', {
    day: formatRelativeDay(lastSyncedAt, todayStart),
    time: formatTime(lastSyncedAt),
  });
}

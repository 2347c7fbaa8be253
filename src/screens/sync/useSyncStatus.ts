import { skipToken } from '@reduxjs/toolkit/query';

import type { SyncStatus } from '../../domain/cloudSync';
import { useHasPro } from '../../hooks/useHasPro';
import { useGetSyncStatusQuery } from '../../store/cloudSync';

export function useSyncStatus(): { data?: SyncStatus; isError: boolean; refetch: () => unknown } {
  return useGetSyncStatusQuery(useHasPro() ?? skipToken);
}

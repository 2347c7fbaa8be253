import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import {
  isBackupPromptDue,
  LAST_BACKUP_SETTING,
  PROMPT_DISMISSED_SETTING,
  PROMPT_MIN_ORDER_COUNT,
} from '../../domain/backup';
import { isSyncWorking } from '../../domain/cloudSync';
import { useToast } from '../../hooks/useToast';
import { useCountOrdersUpToQuery } from '../../store/backup';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useNow } from '../../store/hooks';
import { useSyncStatus } from '../sync/useSyncStatus';

/** Today's reminder to back up. It renders nothing while none is due. */
export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const orderCount = useCountOrdersUpToQuery(PROMPT_MIN_ORDER_COUNT).data ?? 0;
  const syncState = useSyncStatus().data?.state;
  const [lastBackupAt] = useDeviceSetting(LAST_BACKUP_SETTING);
  const [dismissedAt, setDismissedAt] = useDeviceSetting(PROMPT_DISMISSED_SETTING);
  if (!syncState || lastBackupAt === undefined || dismissedAt === undefined) return null;

  const facts = { orderCount, isSyncWorking: isSyncWorking(syncState), lastBackupAt, dismissedAt };
  if (!isBackupPromptDue(facts, now)) return null;
  return (
    <Banner
      icon="archive-outline"
      tone="info"
      message={t('backup.promptMessage')}
      action={{ label: t('backup.promptAction'), onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => toast.runOrShowError(() => setDismissedAt(now))}
    />
  );
}

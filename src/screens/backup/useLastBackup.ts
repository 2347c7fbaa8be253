import { useTranslation } from 'react-i18next';

import { LAST_BACKUP_SETTING } from '../../domain/backup';
import { countDaysBetween } from '../../domain/dates';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useTodayStart } from '../../store/hooks';

export interface LastBackup {
  /** Null before the first backup. */
  time: number | null;
  ageText: string;
}

/** Undefined until the setting has been read. */
export function useLastBackup(): LastBackup | undefined {
  const { t } = useTranslation();
  const todayStart = useTodayStart();
  const [time] = useDeviceSetting(LAST_BACKUP_SETTING);
  if (time === undefined) return undefined;
  if (time === null) return { time, ageText: t('backup.never') };
  const count = countDaysBetween(time, todayStart);
  return { time, ageText: count > 0 ? t('backup.lastDaysAgo', { count }) : t('backup.lastToday') };
}

import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useShop } from '../../hooks/useShop';

/** "1 h before it is due" */
export function useLeadTimeLabel(): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return t('reminders.leadTime', {
    duration: formatDuration(useShop().reminderLeadMin * MINUTE_MS),
  });
}

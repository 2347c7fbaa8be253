import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SERVER_REACHABILITY_SETTING } from '../../domain/staffSession';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useDismissRejectionMutation, useGetOutboxSummaryQuery } from '../../store/jobs';
import { useGetStaffSessionQuery, useRetryStaffSyncMutation } from '../../store/staffAccount';
import { SessionExpiredBanner } from '../signIn/SessionExpiredBanner';

/** A change that is sent within this time shows no banner, so the list does not jump on each tap. */
const SENDING_BANNER_DELAY_MS = 2000;

/** The pending count, the connection and each rejected change. */
export function OutboxBanners(): ReactNode {
  const { t } = useTranslation();
  const { data: outbox } = useGetOutboxSummaryQuery();
  const [dismissRejection] = useDismissRejectionMutation();
  return (
    <>
      <SessionExpiredBanner />
      <PendingBanner count={outbox?.pendingCount ?? 0} />
      {outbox?.rejectedEntries.map((entry) => (
        <Banner
          key={entry.sequence}
          icon="alert-circle-outline"
          tone="danger"
          title={t(`staff.outbox.rejected.${entry.change.action}`, { number: entry.displayNumber })}
          message={t(`staff.outbox.reason.${entry.rejection ?? 'request_refused'}`)}
          onDismiss={() => dismissRejection(entry)}
        />
      ))}
    </>
  );
}

function PendingBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const [isReachable] = useDeviceSetting(SERVER_REACHABILITY_SETTING);
  const { data: session } = useGetStaffSessionQuery();
  const [retrySync] = useRetryStaffSyncMutation();
  const title = t('staff.outbox.pending', { count });
  const action = { label: t('staff.outbox.retry'), onPress: () => void retrySync() };

  if (session?.status === 'expired')
    return count > 0 && <Banner icon="time-outline" message={title} />;
  if (isReachable === false) {
    return count > 0 ? (
      <Banner
        icon="cloud-offline-outline"
        title={title}
        message={t('staff.outbox.offlineMessage', { count })}
        action={action}
      />
    ) : (
      <Banner icon="cloud-offline-outline" message={t('staff.outbox.offline')} action={action} />
    );
  }
  return (
    count > 0 && (
      <DelayedMount delayMs={SENDING_BANNER_DELAY_MS}>
        <Banner
          icon="cloud-upload-outline"
          tone="info"
          title={title}
          message={t('staff.outbox.sendingMessage')}
          action={action}
        />
      </DelayedMount>
    )
  );
}

function DelayedMount({ delayMs, children }: { delayMs: number; children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isDue && children;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AdvanceButton } from '../../components/AdvanceButton';
import { Icon } from '../../components/Icon';
import { OrderCardLayout } from '../../components/OrderCardLayout';
import { OrderThumbnail } from '../../components/OrderThumbnail';
import { describeLines, findFirstFlowerName } from '../../domain/order';
import { useFormatters } from '../../hooks/useFormatters';
import type { BoardJob } from '../../sync/staff/jobBoard';
import { getJobStatus, isOpenJob } from '../../sync/staff/jobViews';

interface JobCardProps {
  job: BoardJob;
  canAdvance: boolean;
  isDayShown: boolean;
  onOpen: () => void;
  onAdvance: () => void;
}

export function JobCard({
  job,
  canAdvance,
  isDayShown,
  onOpen,
  onAdvance,
}: JobCardProps): ReactNode {
  const { details, photos } = job;
  const order = {
    ...details,
    status: getJobStatus(job),
    description: describeLines(details.lines),
  };
  const photo =
    photos.findLast(({ kind }) => kind === 'finished') ??
    photos.findLast(({ kind }) => kind === 'sample');
  return (
    <OrderCardLayout
      order={order}
      title={details.recipientName ?? details.customerName}
      isDayShown={isDayShown}
      thumbnail={
        <OrderThumbnail
          photoId={photo?.id ?? null}
          firstFlowerName={findFirstFlowerName(details.lines)}
          size={60}
        />
      }
      note={<JobNote job={job} canAdvance={canAdvance} />}
      action={<AdvanceButton order={order} isLocked={!canAdvance} onPress={onAdvance} />}
      onPress={onOpen}
    />
  );
}

function JobNote({ job, canAdvance }: Pick<JobCardProps, 'job' | 'canAdvance'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { amountToCollect } = job.details;
  const isOpen = isOpenJob(job);
  return (
    <>
      {isOpen && !canAdvance && (
        <Text className="text-xs font-semibold text-muted">
          {t('staff.jobs.ownerStartsDelivery')}
        </Text>
      )}
      {isOpen && canAdvance && amountToCollect > 0 && (
        <Text className="text-sm font-semibold text-due">
          {t('staff.jobs.collect', { amount: formatMoney(amountToCollect) })}
        </Text>
      )}
      {job.hasPendingChanges && (
        <View role="img" aria-label={t('staff.jobs.unsent')}>
          <Icon name="cloud-upload-outline" size={16} color="warning" />
        </View>
      )}
    </>
  );
}

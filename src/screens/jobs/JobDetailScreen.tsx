import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LineFlowers } from '../../components/LineFlowers';
import { NextStatusButton } from '../../components/NextStatusButton';
import { OrderProgress } from '../../components/OrderProgress';
import { PhotoSlots } from '../../components/photos/PhotoSlots';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import type { PhotoKind } from '../../domain/photo';
import type { ScreenProps } from '../../navigation/types';
import { useQueuePhotoMutation } from '../../store/jobs';
import { toJobReference, type BoardJob, type JobBoard } from '../../sync/staff/jobBoard';
import {
  canAdvanceJob,
  canUndoStep,
  createJobInvoice,
  getJobStatus,
  isOpenJob,
} from '../../sync/staff/jobViews';
import { JobBoundary } from './JobBoundary';
import { JobContactCard } from './JobContactCard';
import { OutboxBanners } from './OutboxBanners';
import { useJobActions } from './useJobActions';

const STAFF_PHOTO_KINDS: PhotoKind[] = ['finished', 'delivery'];

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  return (
    <JobBoundary jobId={route.params.jobId}>
      {(job, board) => <JobDetailView job={job} board={board} />}
    </JobBoundary>
  );
}

function JobDetailView({ job, board }: { job: BoardJob; board: JobBoard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { advanceJob, undoLastStep } = useJobActions();
  const [queuePhoto] = useQueuePhotoMutation();
  const { details } = job;
  const status = getJobStatus(job);
  const isOpen = isOpenJob(job);
  const canAdvance = canAdvanceJob(board.member, job);
  const hasInvoice = createJobInvoice(board, job) !== null;
  const title = t('orderDetail.title', { number: details.displayNumber });

  const header = (
    <StackHeader title={title}>
      <OrderProgress order={{ ...details, status }} closedAt={null} />
    </StackHeader>
  );
  const footer = (isOpen || hasInvoice) && (
    <>
      {hasInvoice && (
        <Button
          label={t('orderDetail.invoice')}
          icon="qr-code-outline"
          variant="secondary"
          className={isOpen ? '' : 'flex-1'}
          onPress={() => navigation.navigate('JobInvoice', { jobId: job.id })}
        />
      )}
      <NextStatusButton
        status={status}
        fulfilment={details.fulfilment}
        isDisabled={!canAdvance}
        onPress={() => advanceJob(job)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <OutboxBanners />
      {job.isCancelled && (
        <Banner icon="close-circle-outline" tone="danger" message={t('staff.jobs.cancelled')} />
      )}
      {isOpen && !canAdvance && (
        <Banner
          icon="lock-closed-outline"
          tone="info"
          title={t('staff.jobs.ownerStartsDelivery')}
          message={t('staff.jobs.ownerStartsDeliveryMessage')}
        />
      )}
      <JobContactCard job={job} />
      <Section title={t('staff.jobs.productsSection')}>
        <LineFlowers lines={details.lines} />
      </Section>
      <Section title={t('staff.jobs.photosSection')}>
        <PhotoSlots
          photos={job.photos}
          editableKinds={STAFF_PHOTO_KINDS}
          ownerKey={`job:${job.id}`}
          shareTitle={title}
          onAddPhoto={({ photoId, kind }) =>
            queuePhoto({ ...toJobReference(job), photoId, kind }).unwrap()
          }
        />
      </Section>
      {canUndoStep(board.member, job) && (
        <TextButton
          label={t('staff.jobs.undoStep')}
          icon="arrow-undo-outline"
          color="ink-soft"
          onPress={() => undoLastStep(job)}
        />
      )}
    </Screen>
  );
}

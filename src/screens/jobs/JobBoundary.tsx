import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useGetJobBoardQuery } from '../../store/jobs';
import { useGetStaffSessionQuery } from '../../store/staffAccount';
import type { BoardJob, JobBoard } from '../../sync/staff/jobBoard';

interface JobBoundaryProps {
  jobId: string;
  children: (job: BoardJob, board: JobBoard) => ReactNode;
}

/** Renders a job's screen while the member has the job, and otherwise says why not. */
export function JobBoundary({ jobId, children }: JobBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boardQuery = useGetJobBoardQuery();
  const isPaused = useGetStaffSessionQuery().data?.status === 'paused';
  const board = boardQuery.data;
  const job = board?.jobs.find(({ id }) => id === jobId);
  if (board && job && !isPaused) return children(job, board);

  const reason = isPaused ? 'paused' : 'missing';
  return (
    <Screen header={<StackHeader title={t('orderDetail.fallbackTitle')} />}>
      <QueryBoundary query={boardQuery}>
        {() => (
          <EmptyState
            icon={isPaused ? 'pause-circle-outline' : 'swap-horizontal'}
            tone="neutral"
            title={t(`staff.jobs.${reason}Title`)}
            message={t(`staff.jobs.${reason}Message`)}
            action={{
              label: t('staff.jobs.title'),
              onPress: () => navigation.navigate('Jobs', undefined, { pop: true }),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary, Skeleton } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { SERVER_REACHABILITY_SETTING, type StaffSession } from '../../domain/staffSession';
import type { ScreenProps } from '../../navigation/types';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useGetJobBoardQuery } from '../../store/jobs';
import { useGetStaffSessionQuery, useSignOutMutation } from '../../store/staffAccount';
import type { JobBoard } from '../../sync/staff/jobBoard';
import { useRequestToast } from '../signIn/useRequestToast';
import { ActivityButton } from '../staff/ActivityButton';
import { JobList } from './JobList';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { OutboxBanners } from './OutboxBanners';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactNode {
  const { t } = useTranslation();
  const { data: session } = useGetStaffSessionQuery();
  const boardQuery = useGetJobBoardQuery();
  const board = boardQuery.data;
  if (!session) return null;

  const header = (
    <TabHeader
      title={t('staff.jobs.title')}
      subtitle={board ? `${board.member.displayName} · ${board.shop.name}` : session.shopName}
      actions={
        <>
          <ActivityButton />
          <IconButton
            icon="settings-outline"
            variant="outlined"
            label={t('settings.title')}
            onPress={() => navigation.navigate('StaffSettings')}
          />
        </>
      }
    />
  );
  return (
    <Screen layout="fill" header={header}>
      <QueryBoundary query={boardQuery}>
        {(data) => <JobsContent session={session} board={data} />}
      </QueryBoundary>
    </Screen>
  );
}

interface JobsContentProps {
  session: StaffSession;
  board: JobBoard | null;
}

function JobsContent({ session, board }: JobsContentProps): ReactNode {
  const isAvailable = session.status !== 'paused' && session.status !== 'removed';
  const banners = (
    <>
      <OutboxBanners />
      {isAvailable && <NotificationsOffBanner />}
    </>
  );
  if (isAvailable && board && board.jobs.length > 0)
    return <JobList board={board} banners={banners} />;
  return (
    <ScrollView contentContainerClassName="grow gap-2.5 px-4 py-3">
      {banners}
      <NoJobsState session={session} board={board} />
    </ScrollView>
  );
}

function NoJobsState({ session, board }: JobsContentProps): ReactNode {
  const { t } = useTranslation();
  const runRequest = useRequestToast();
  const [isReachable] = useDeviceSetting(SERVER_REACHABILITY_SETTING);
  const [signOut] = useSignOutMutation();

  if (session.status === 'removed') {
    return (
      <EmptyState
        icon="person-remove-outline"
        tone="neutral"
        title={t('staff.jobs.removedTitle', { shop: session.shopName })}
        message={t('staff.jobs.removedMessage')}
        action={{ label: t('staff.jobs.startOver'), onPress: () => runRequest(signOut()) }}
      />
    );
  }
  if (session.status === 'paused') {
    return (
      <EmptyState
        icon="pause-circle-outline"
        tone="warning"
        title={t('staff.jobs.pausedTitle')}
        message={t('staff.jobs.pausedMessage')}
      />
    );
  }
  if (board)
    return <EmptyState title={t('staff.jobs.emptyTitle')} message={t('staff.jobs.emptyMessage')} />;
  if (isReachable !== false && session.status === 'active') return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('staff.jobs.offlineTitle')}
      message={t(
        session.status === 'expired' ? 'staff.error.unauthorized' : 'staff.error.unreachable',
      )}
    />
  );
}

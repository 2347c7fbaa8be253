import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary, Skeleton } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import {
  useFetchStaffListQuery,
  useGetStaffRosterQuery,
  type StaffRoster,
} from '../../store/staffRoster';
import { describeRequestError } from '../signIn/describeRequestError';
import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';

/** Shows the stored staff list at once, and fetches the current one. */
export function StaffRosterView(): ReactNode {
  const { t } = useTranslation();
  const rosterQuery = useGetStaffRosterQuery();
  const { error, refetch } = useFetchStaffListQuery();
  const retryAction = { label: t('common.retry'), onPress: () => void refetch() };

  function renderRoster(roster: StaffRoster | null): ReactNode {
    if (roster) {
      return (
        <>
          {error && (
            <Banner
              icon="cloud-offline-outline"
              message={t('staff.list.outdated')}
              action={retryAction}
            />
          )}
          <RosterSections roster={roster} />
        </>
      );
    }
    if (!error) return <Skeleton />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('staff.list.offlineTitle')}
        message={describeRequestError(error, t)}
        action={retryAction}
      />
    );
  }
  return <QueryBoundary query={rosterQuery}>{renderRoster}</QueryBoundary>;
}

function RosterSections({ roster }: { roster: StaffRoster }): ReactNode {
  const { t } = useTranslation();
  const members = roster.members.filter((member) => member.active);
  if (members.length === 0 && roster.invites.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('staff.list.emptyTitle')}
        message={t('staff.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      {roster.invites.length > 0 && (
        <Section title={t('staff.invite.section')}>
          <View className="gap-2.5">
            {roster.invites.map((invite) => (
              <InviteCard key={invite.code} invite={invite} />
            ))}
          </View>
        </Section>
      )}
      {members.length > 0 && (
        <Section title={t('staff.list.members')}>
          <View className="gap-2.5">
            {members.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                colleagues={members.filter(({ id }) => id !== member.id)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

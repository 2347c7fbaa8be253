import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { isSignedIn } from '../../domain/staffSession';
import { useHasPro } from '../../hooks/useHasPro';
import type { ScreenProps } from '../../navigation/types';
import { useGetStaffSessionQuery } from '../../store/staffAccount';
import { useCreateInviteMutation } from '../../store/staffRoster';
import { ProGate } from '../pro/ProGate';
import { AccountSection } from '../signIn/AccountSection';
import { ServerGate } from '../signIn/ServerGate';
import { SessionExpiredBanner } from '../signIn/SessionExpiredBanner';
import { useRequestToast } from '../signIn/useRequestToast';
import { ActivityButton } from './ActivityButton';
import { StaffIntroduction } from './StaffIntroduction';
import { StaffRosterView } from './StaffRosterView';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const runRequest = useRequestToast();
  const { data: session } = useGetStaffSessionQuery();
  const [createInvite, { isLoading: isInviting }] = useCreateInviteMutation();

  const mainButton = isSignedIn(session) ? (
    <Button
      label={t('staff.invite.action')}
      icon="person-add-outline"
      className="flex-1"
      isBusy={isInviting}
      onPress={() => runRequest(createInvite())}
    />
  ) : (
    <Button
      label={t('staff.signIn.action')}
      className="flex-1"
      onPress={() => navigation.navigate('StaffSignIn', { role: 'owner' })}
    />
  );

  return (
    <ServerGate title={t('staff.title')}>
      <Screen
        header={
          <StackHeader title={t('staff.title')} actions={<ActivityButton variant="plain" />} />
        }
        footer={hasPro && mainButton}
      >
        <ProGate feature="staff">
          <SessionExpiredBanner />
          {isSignedIn(session) ? <StaffRosterView /> : <StaffIntroduction />}
        </ProGate>
        {session && isSignedIn(session) && <AccountSection session={session} />}
      </Screen>
    </ServerGate>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { StaffSession } from '../../domain/staffSession';
import { useGetOutboxSummaryQuery } from '../../store/jobs';
import { useCloseAccountMutation, useSignOutMutation } from '../../store/staffAccount';
import { colors } from '../../theme/colors';
import { useRequestToast } from './useRequestToast';

export function AccountSection({ session }: { session: StaffSession }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const runRequest = useRequestToast();
  const pendingCount = useGetOutboxSummaryQuery().data?.pendingCount ?? 0;
  const [signOut] = useSignOutMutation();
  const [closeAccount, { isLoading: isClosing }] = useCloseAccountMutation();
  const isOwner = session.role === 'owner';

  async function confirmSignOut(): Promise<void> {
    const consequence = t(isOwner ? 'staff.account.signOutOwner' : 'staff.account.signOutStaff');
    const isConfirmed = await dialog.askConfirmation({
      title: t('staff.account.signOutTitle'),
      message:
        pendingCount > 0
          ? `${t('staff.account.signOutPending', { count: pendingCount })} ${consequence}`
          : consequence,
      confirmLabel: t('staff.account.signOut'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await runRequest(signOut());
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('staff.account.deleteTitle'),
      message: t(isOwner ? 'staff.account.deleteOwner' : 'staff.account.deleteStaff'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(closeAccount());
  }

  return (
    <Section title={t('staff.account.section')}>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('staff.account.signOut')}
          subtitle={session.email}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('staff.account.delete')}
          trailing={
            isClosing ? (
              <ActivityIndicator color={colors.danger} aria-label={t('common.loading')} />
            ) : null
          }
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
}

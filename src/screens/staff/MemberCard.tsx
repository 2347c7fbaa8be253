import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { PermissionsUpdate } from '../../api/staff/staff.types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../hooks/useToast';
import {
  useRemoveMemberMutation,
  useUpdatePermissionsMutation,
  type RosterMember,
} from '../../store/staffRoster';
import { useRequestToast } from '../signIn/useRequestToast';
import { listAssigneeOptions } from './assigneeOptions';

interface MemberCardProps {
  member: RosterMember;
  /** Those who can take over the member's open jobs. */
  colleagues: readonly RosterMember[];
}

export function MemberCard({ member, colleagues }: MemberCardProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const runRequest = useRequestToast();
  const [updatePermissions, updateState] = useUpdatePermissionsMutation();
  const [removeMember, { isLoading: isRemoving }] = useRemoveMemberMutation();
  const { id: memberId, displayName: name, openJobCount } = member;
  // A switch shows its new position during the request, and returns if that fails.
  const permissions = { ...member, ...(updateState.isLoading && updateState.originalArgs?.update) };

  function changePermissions(update: PermissionsUpdate): void {
    void runRequest(updatePermissions({ memberId, update }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('staff.remove.title', { name }),
      message: t('staff.remove.message'),
      confirmLabel: t('staff.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successor =
      openJobCount === 0
        ? null
        : await dialog.askChoice({
            title: t('staff.remove.reassignTitle', { count: openJobCount }),
            options: listAssigneeOptions(colleagues, t),
          });
    if (successor === undefined) return;
    if (await runRequest(removeMember({ memberId, successor })))
      toast.showMessage(t('staff.remove.done', { name }));
  }

  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 py-3 pl-4 pr-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text className="text-base font-bold text-ink">{name}</Text>
          <Text className="text-sm text-muted">
            {t('staff.list.openJobs', { count: openJobCount })}
          </Text>
        </View>
        <IconButton
          icon="person-remove-outline"
          variant="outlined"
          color="danger"
          label={t('staff.remove.action', { name })}
          isDisabled={isRemoving}
          onPress={confirmRemoval}
        />
      </View>
      <SwitchRow
        title={t('staff.list.canStartDelivery')}
        isOn={permissions.canStartDelivery === true}
        onChange={(canStartDelivery) => changePermissions({ canStartDelivery })}
      />
      <SwitchRow
        title={t('staff.list.canSendInvoice')}
        subtitle={t('staff.list.invoiceHint')}
        isOn={permissions.canSendInvoice === true}
        onChange={(canSendInvoice) => changePermissions({ canSendInvoice })}
      />
    </Card>
  );
}

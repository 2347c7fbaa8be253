import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { isSignedIn } from '../../domain/staffSession';
import { useHasPro } from '../../hooks/useHasPro';
import { useToast } from '../../hooks/useToast';
import { useGetStaffSessionQuery } from '../../store/staffAccount';
import { useAssignOrdersMutation, useGetStaffRosterQuery } from '../../store/staffRoster';
import { listAssigneeOptions } from './assigneeOptions';

/** Resolves to whether the owner chose an assignee and it was saved. */
type AssignOrders = (
  orderIds: readonly string[],
  currentAssigneeId?: string | null,
) => Promise<boolean>;

/**
 * Returns a function that asks who does the orders and assigns the open ones, also while offline.
 * Without Pro, a sign-in or any staff, it opens the Staff screen instead.
 */
export function useAssignOrders(): AssignOrders {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const hasPro = useHasPro();
  const { data: session } = useGetStaffSessionQuery();
  const { data: roster } = useGetStaffRosterQuery();
  const [assignOrders] = useAssignOrdersMutation();

  return async (orderIds, currentAssigneeId) => {
    const members = roster?.members.filter((member) => member.active) ?? [];
    const hasChoice = members.length > 0 || Boolean(currentAssigneeId);
    if (!hasPro || !isSignedIn(session) || !hasChoice) {
      navigation.navigate('Staff');
      return false;
    }
    const assignee = await dialog.askChoice({
      title: t(orderIds.length === 1 ? 'staff.assign.title' : 'staff.assign.selectionTitle'),
      options: listAssigneeOptions(members, t, currentAssigneeId),
    });
    if (assignee === undefined) return false;

    return toast.runOrShowError(async () => {
      const count = await assignOrders({ orderIds, assignee }).unwrap();
      if (count === 0) return toast.showMessage(t('staff.assign.unchanged'));
      toast.showMessage(
        assignee
          ? t('staff.assign.assigned', { count, name: assignee.displayName })
          : t('staff.assign.unassigned', { count }),
      );
    });
  };
}

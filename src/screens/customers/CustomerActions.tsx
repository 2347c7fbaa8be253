import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import type { CustomerDetail } from '../../domain/customerDetail';
import { useToast } from '../../hooks/useToast';
import { useDeleteCustomerMutation } from '../../store/customers';

/** The header buttons of Customer Detail: edit, and a menu with merge and delete. */
export function CustomerActions({ detail }: { detail: CustomerDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const [deleteCustomer] = useDeleteCustomerMutation();
  const { id: customerId, name } = detail.customer;

  async function offerMergeInstead(): Promise<void> {
    const isMergeChosen = await dialog.askConfirmation({
      title: t('customers.hasOrdersTitle'),
      message: t('customers.hasOrdersMessage'),
      confirmLabel: t('customers.merge'),
    });
    if (isMergeChosen) navigation.navigate('MergeCustomer', { customerId });
  }

  async function confirmDeletion(): Promise<void> {
    if (detail.historyCount > 0) return offerMergeInstead();
    const isConfirmed = await dialog.askConfirmation({
      title: t('customers.deleteTitle', { name }),
      message: t('customers.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Sync can deliver an order while the dialog is open.
    const isDeleted = await deleteCustomer(customerId).unwrap();
    if (!isDeleted) return offerMergeInstead();
    navigation.goBack();
    toast.showMessage(t('customers.deleted', { name }));
  }

  async function openMenu(): Promise<void> {
    const action = await dialog.askChoice({
      title: name,
      options: [
        {
          value: 'merge',
          title: t('customers.merge'),
          subtitle: t('customers.mergeHint'),
          icon: 'git-merge-outline',
        },
        { value: 'delete', title: t('customers.delete'), icon: 'trash-outline', tone: 'danger' },
      ],
    });
    if (action === 'merge') navigation.navigate('MergeCustomer', { customerId });
    if (action === 'delete') await toast.runOrShowError(confirmDeletion);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('customers.edit')}
        onPress={() => navigation.navigate('EditCustomer', { customerId })}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
    </>
  );
}

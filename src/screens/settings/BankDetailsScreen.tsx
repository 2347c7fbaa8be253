import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import type { BankAccount } from '../../domain/shop';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useShop } from '../../hooks/useShop';
import { useToast } from '../../hooks/useToast';
import { useUpdateShopMutation } from '../../store/shop';
import { BankAccountFields } from './BankAccountFields';
import { TestQrSection } from './TestQrSection';
import { useBankAccountForm } from './useShopForms';

export function BankDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const dialog = useDialog();
  const shop = useShop();
  const [updateShop] = useUpdateShopMutation();
  const form = useBankAccountForm(shop.bankAccount);
  const { isDirty } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);

  async function writeBankAccount(bankAccount: BankAccount | null): Promise<void> {
    if (await toast.runOrShowError(() => updateShop({ bankAccount }).unwrap())) closeScreen();
  }

  const saveBankAccount = form.handleSubmit((bankAccount) =>
    isDirty ? writeBankAccount(bankAccount) : closeScreen(),
  );

  async function removeBankAccount(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('settings.bank.removeTitle'),
      message: t('settings.bank.removeMessage'),
      confirmLabel: t('settings.bank.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await writeBankAccount(null);
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.bank.title')} />}
      footer={<Button label={t('common.save')} className="flex-1" onPress={saveBankAccount} />}
    >
      <BankAccountFields form={form} />
      <TestQrSection form={form} />
      {shop.bankAccount && (
        <TextButton label={t('settings.bank.remove')} color="danger" onPress={removeBankAccount} />
      )}
    </Screen>
  );
}

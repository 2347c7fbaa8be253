import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StepBar } from '../../components/StepBar';
import { DEFAULT_CURRENCY, type BankAccount } from '../../domain/shop';
import type { ShopProfile } from '../../domain/shopForms';
import { useToast } from '../../hooks/useToast';
import { useCreateShopMutation } from '../../store/shop';
import { BankAccountFields } from '../settings/BankAccountFields';
import { ShopProfileFields } from '../settings/ShopProfileFields';
import { useBankAccountForm, useShopProfileForm } from '../settings/useShopForms';

export function ShopSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [createShop] = useCreateShopMutation();
  const profileForm = useShopProfileForm({ name: '', phone: '', currency: DEFAULT_CURRENCY });
  const bankForm = useBankAccountForm(null);
  // Set while the bank step is shown.
  const [profile, setProfile] = useState<ShopProfile | null>(null);
  // VietQR carries only dong, so other currencies have no bank step.
  const hasBankStep = useWatch({ control: profileForm.control, name: 'currency' }) === 'VND';

  usePreventRemove(profile !== null, () => setProfile(null));

  function finishSetup(shopProfile: ShopProfile, bankAccount: BankAccount | null): void {
    void toast.runOrShowError(() => createShop({ ...shopProfile, bankAccount }).unwrap());
  }

  const submitProfile = profileForm.handleSubmit((shopProfile) =>
    hasBankStep ? setProfile(shopProfile) : finishSetup(shopProfile, null),
  );

  const header = (
    <StackHeader title={t('onboarding.start')}>
      {hasBankStep && (
        <StepBar
          labels={[t('onboarding.shopStep'), t('onboarding.bankStep')]}
          currentIndex={profile ? 1 : 0}
          onSelect={(index) => (index === 0 ? setProfile(null) : submitProfile())}
        />
      )}
    </StackHeader>
  );

  if (!profile) {
    const label = t(hasBankStep ? 'onboarding.next' : 'onboarding.finish');
    return (
      <Screen
        header={header}
        footer={<Button label={label} className="flex-1" onPress={submitProfile} />}
      >
        <Introduction title={t('onboarding.shopTitle')} message={t('onboarding.shopMessage')} />
        <ShopProfileFields form={profileForm} isCurrencyLocked={false} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t('onboarding.skip')}
            variant="secondary"
            onPress={() => finishSetup(profile, null)}
          />
          <Button
            label={t('onboarding.finish')}
            className="flex-1"
            onPress={bankForm.handleSubmit((bankAccount) => finishSetup(profile, bankAccount))}
          />
        </>
      }
    >
      <Introduction title={t('onboarding.bankTitle')} message={t('onboarding.bankMessage')} />
      <BankAccountFields form={bankForm} />
    </Screen>
  );
}

function Introduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1 px-1 pt-2">
      <Text role="heading" className="text-2xl font-bold text-ink">
        {title}
      </Text>
      <Text className="text-base text-ink-soft">{message}</Text>
    </View>
  );
}

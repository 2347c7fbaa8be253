import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SelectField } from '../../components/SelectField';
import { findBank } from '../../domain/banks';
import { BankPickerSheet } from './BankPickerSheet';
import type { BankAccountForm } from './useShopForms';

export function BankAccountFields({ form }: { form: BankAccountForm }): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field: bankField, fieldState } = useController({
    control: form.control,
    name: 'bankBin',
  });
  return (
    <Card className="gap-4">
      <SelectField
        label={t('settings.bank.bank')}
        value={findBank(bankField.value)?.shortName ?? null}
        placeholder={t('settings.bank.chooseBank')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <FormField
        control={form.control}
        name="accountNo"
        label={t('settings.bank.accountNo')}
        // Some account numbers have letters, so these keyboards lead with digits but have both.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accountName')}
      />
      <FormField
        control={form.control}
        name="accountName"
        label={t('settings.bank.accountName')}
        placeholder={t('settings.bank.accountNamePlaceholder')}
        autoCapitalize="characters"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BankPickerSheet
        isVisible={isPickerVisible}
        selectedBin={bankField.value}
        onSelect={bankField.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

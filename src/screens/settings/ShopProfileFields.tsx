import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import { SelectField } from '../../components/SelectField';
import { CURRENCY_CODES, getCurrencySymbol } from '../../domain/currency';
import type { ShopProfileForm } from './useShopForms';

interface ShopProfileFieldsProps {
  form: ShopProfileForm;
  isCurrencyLocked: boolean;
}

function describeCurrency(currency: string): string {
  return `${currency} · ${getCurrencySymbol(currency)}`;
}

export function ShopProfileFields({ form, isCurrencyLocked }: ShopProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { field: currencyField } = useController({ control: form.control, name: 'currency' });

  async function chooseCurrency(): Promise<void> {
    const currency = await dialog.askChoice({
      title: t('settings.currency'),
      options: CURRENCY_CODES.map((code) => ({
        value: code,
        title: describeCurrency(code),
        isSelected: code === currencyField.value,
      })),
    });
    if (currency) currencyField.onChange(currency);
  }

  return (
    <Card className="gap-4">
      <FormField
        control={form.control}
        name="name"
        label={t('settings.shopName')}
        placeholder={t('settings.shopNamePlaceholder')}
        isRequired
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        component={PhoneField}
        label={t('settings.shopPhone')}
        placeholder={t('common.optional')}
        autoComplete="tel"
      />
      <SelectField
        label={t('settings.currency')}
        value={describeCurrency(currencyField.value)}
        hint={t(isCurrencyLocked ? 'settings.currencyLocked' : 'settings.currencyHint')}
        isDisabled={isCurrencyLocked}
        onPress={chooseCurrency}
      />
    </Card>
  );
}

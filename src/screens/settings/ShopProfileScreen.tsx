import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { pickChangedFields } from '../../domain/merge';
import { formatPhone } from '../../domain/phone';
import type { ShopProfile } from '../../domain/shopForms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useShop } from '../../hooks/useShop';
import { useToast } from '../../hooks/useToast';
import { useGetHasOrdersQuery, useUpdateShopMutation } from '../../store/shop';
import { ShopProfileFields } from './ShopProfileFields';
import { useShopProfileForm } from './useShopForms';

export function ShopProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  // Sync may change the shop while the form is open. Edits are measured against the opening values.
  const [shop] = useState(useShop());
  const { data: hasOrders = true } = useGetHasOrdersQuery();
  const [updateShop] = useUpdateShopMutation();
  const form = useShopProfileForm({
    name: shop.name,
    phone: shop.phone ? formatPhone(shop.phone) : '',
    currency: shop.currency,
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(profile: ShopProfile): Promise<void> {
    const fields = pickChangedFields(shop, profile);
    if (await toast.runOrShowError(() => updateShop(fields).unwrap())) closeScreen();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.shopProfile')} />}
      footer={
        <Button
          label={t('common.save')}
          className="flex-1"
          onPress={form.handleSubmit(saveProfile)}
        />
      }
    >
      <ShopProfileFields form={form} isCurrencyLocked={hasOrders} />
    </Screen>
  );
}

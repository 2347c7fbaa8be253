import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Customer } from '../../domain/customer';
import { createCustomerSchema, type CustomerProfile } from '../../domain/customerDetail';
import { pickChangedFields } from '../../domain/merge';
import { formatPhone } from '../../domain/phone';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInputContext } from '../../hooks/useInputContext';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateCustomerMutation } from '../../store/customers';
import { CustomerBoundary } from './CustomerBoundary';

export function EditCustomerScreen({ route }: ScreenProps<'EditCustomer'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CustomerBoundary customerId={route.params.customerId} title={t('customers.edit')}>
      {({ customer }) => <CustomerForm customer={customer} />}
    </CustomerBoundary>
  );
}

function CustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [updateCustomer] = useUpdateCustomerMutation();
  // Edits are compared with what the form opened with, so a change that syncs in meanwhile stays.
  const [original] = useState(customer);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createCustomerSchema(useInputContext())),
    defaultValues: {
      name: original.name,
      phone: original.phone ? formatPhone(original.phone) : '',
      note: original.note ?? '',
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveCustomer(profile: CustomerProfile): Promise<void> {
    const edit = {
      customerId: original.id,
      fields: pickChangedFields<CustomerProfile>(original, profile),
    };
    if (await toast.runOrShowError(() => updateCustomer(edit).unwrap())) leaveScreen();
  }

  return (
    <Screen
      header={<StackHeader title={t('customers.edit')} />}
      footer={
        <Button
          label={t('common.save')}
          className="flex-1"
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(saveCustomer)}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('customers.name')}
        isRequired
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        component={PhoneField}
        label={t('customers.phone')}
      />
      <FormField
        control={control}
        name="note"
        label={t('customers.note')}
        placeholder={t('customers.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import type { Customer, CustomerSummary } from '../../domain/customer';
import { findDiscardedPhone } from '../../domain/customerDetail';
import { formatPhone } from '../../domain/phone';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useMergeCustomersMutation } from '../../store/customers';
import { CustomerBoundary } from './CustomerBoundary';
import { CustomerList } from './CustomerList';

export function MergeCustomerScreen({ route }: ScreenProps<'MergeCustomer'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CustomerBoundary customerId={route.params.customerId} title={t('customers.mergeTitle')}>
      {({ customer }) => <TargetPicker source={customer} />}
    </CustomerBoundary>
  );
}

function TargetPicker({ source }: { source: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const [searchText, setSearchText] = useState('');
  const [mergeCustomers] = useMergeCustomersMutation();

  function confirmMerge(target: CustomerSummary): Promise<boolean> {
    const sentences: string[] = [
      t('customers.mergeConfirmMessage', {
        source: describeCustomer(source),
        target: describeCustomer(target),
      }),
    ];
    const discardedPhone = findDiscardedPhone(source, target);
    if (discardedPhone)
      sentences.push(t('customers.mergePhoneLost', { phone: formatPhone(discardedPhone) }));
    return dialog.askConfirmation({
      title: t('customers.mergeConfirmTitle', { target: target.name }),
      message: sentences.join(' '),
      confirmLabel: t('customers.mergeConfirm'),
      isDestructive: true,
    });
  }

  async function mergeIntoTarget(target: CustomerSummary): Promise<void> {
    if (!(await confirmMerge(target))) return;
    await mergeCustomers({ sourceId: source.id, targetId: target.id }).unwrap();
    // The source's detail screen is next in the stack, and now shows the target.
    navigation.dispatch(StackActions.popTo('CustomerDetail', { customerId: target.id }));
    toast.showMessage(t('customers.merged', { name: target.name }));
  }

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader title={t('customers.mergeTitle')}>
          <Text maxFontSizeMultiplier={1.4} className="text-sm text-ink-soft">
            {t('customers.mergePrompt', { name: source.name })}
          </Text>
          <SearchField
            label={t('customers.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </StackHeader>
      }
    >
      <CustomerList
        searchText={searchText}
        excludedId={source.id}
        onSelect={(target) => toast.runOrShowError(() => mergeIntoTarget(target))}
        emptyState={
          <EmptyState
            icon="people-outline"
            tone="neutral"
            title={t('customers.mergeEmptyTitle')}
            message={t('customers.mergeEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}

/** Adds the phone, since duplicates often have the same name. */
function describeCustomer({ name, phone }: Pick<Customer, 'name' | 'phone'>): string {
  return phone ? `${name} (${formatPhone(phone)})` : name;
}

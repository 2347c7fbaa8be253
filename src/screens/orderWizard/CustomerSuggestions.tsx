import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ROW_CLASS_NAME } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { CustomerSummary } from '../../domain/customer';
import { isSuggestionQuery, parseCustomerQuery } from '../../domain/customerSearch';
import { clearCustomer, selectCustomer } from '../../domain/orderDraft/customer';
import { formatPhone } from '../../domain/phone';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputContext } from '../../hooks/useInputContext';
import { useGetSelectedCustomerQuery, useSuggestCustomersQuery } from '../../store/orderWizard';
import { useDraftForm } from './DraftFormContext';

export function CustomerSuggestions({ query }: { query: string }): ReactNode {
  const { updateDraft } = useDraftForm();
  const { region } = useInputContext();
  const isSearching = isSuggestionQuery(query);
  const { data: customers = [] } = useSuggestCustomersQuery(
    isSearching ? parseCustomerQuery(query, region) : skipToken,
  );
  if (!isSearching || customers.length === 0) return null;

  return (
    <RowGroup>
      {customers.map((customer) => (
        <Pressable
          key={customer.id}
          role="button"
          className={`${ROW_CLASS_NAME} active:bg-canvas`}
          onPress={() => {
            Keyboard.dismiss();
            updateDraft((draft) => selectCustomer(draft, customer));
          }}
        >
          <CustomerContent customer={customer} />
        </Pressable>
      ))}
    </RowGroup>
  );
}

export function SelectedCustomer({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { updateDraft } = useDraftForm();
  const { currentData: customer } = useGetSelectedCustomerQuery(customerId);
  if (!customer) return null;
  return (
    <Section title={t('wizard.savedCustomer')}>
      <Card isPadded={false} className="flex-row items-center gap-3 py-3 pl-4 pr-1">
        <CustomerContent customer={customer} />
        <IconButton
          icon="close"
          color="muted"
          label={t('wizard.changeCustomer')}
          onPress={() => updateDraft(clearCustomer)}
        />
      </Card>
    </Section>
  );
}

function CustomerContent({ customer }: { customer: CustomerSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const orderCount = t('common.orderCount', { count: customer.orderCount });
  return (
    <>
      <Avatar name={customer.name} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text numberOfLines={2} className="shrink text-base font-semibold text-ink">
            {customer.name}
          </Text>
          {customer.outstandingAmount > 0 && (
            <Text className="text-xs font-bold text-due">
              {t('common.owes', { amount: formatMoney(customer.outstandingAmount) })}
            </Text>
          )}
        </View>
        <Text className="text-sm text-muted">
          {customer.phone ? `${formatPhone(customer.phone)} · ${orderCount}` : orderCount}
        </Text>
      </View>
    </>
  );
}

import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { PhoneField } from '../../components/PhoneField';
import { setCustomerName } from '../../domain/orderDraft/customer';
import { hasDraftContent } from '../../domain/orderDraft/draft';
import { ChatCapture } from './ChatCapture';
import { CustomerSuggestions, SelectedCustomer } from './CustomerSuggestions';
import { DraftField } from './DraftField';
import { useDraftForm } from './DraftFormContext';

export function CustomerStep(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, setFields, editedOrder } = useDraftForm();
  const [searchField, setSearchField] = useState<'phone' | 'name' | null>(null);
  const nameRef = useRef<TextInput>(null);
  const { selectedCustomer } = draft;

  return (
    <>
      {!editedOrder && <ChatCapture />}
      <View className="gap-2">
        <DraftField
          path="customerPhone"
          component={PhoneField}
          label={t('wizard.phone')}
          placeholder={t('wizard.phonePlaceholder')}
          autoFocus={!hasDraftContent(draft)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => nameRef.current?.focus()}
          value={draft.customerPhone}
          onChangeText={(customerPhone) => {
            setSearchField('phone');
            setFields({ customerPhone });
          }}
        />
        {!selectedCustomer && searchField === 'phone' && (
          <CustomerSuggestions query={draft.customerPhone} />
        )}
      </View>
      <View className="gap-2">
        <DraftField
          ref={nameRef}
          path="customerName"
          label={t('wizard.name')}
          placeholder={t('wizard.namePlaceholder')}
          isRequired
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={draft.customerName}
          onChangeText={(name) => {
            setSearchField('name');
            updateDraft((current) => setCustomerName(current, name));
          }}
        />
        {!selectedCustomer && searchField === 'name' && (
          <CustomerSuggestions query={draft.customerName} />
        )}
      </View>
      {selectedCustomer && <SelectedCustomer customerId={selectedCustomer.id} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import {
  applySuggestion,
  fillEmptyFields,
  isSuggestionApplied,
  selectPhoneOwner,
  type ChatSuggestion,
} from '../../domain/orderDraft/chat';
import { parseDraftPhone } from '../../domain/orderDraft/customer';
import type { DraftUpdate } from '../../domain/orderDraft/draft';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputContext } from '../../hooks/useInputContext';
import { useNow } from '../../store/hooks';
import { useDraftForm, useMoneyFormat } from './DraftFormContext';
import { useFindPhoneOwners } from './useCustomerCheck';

const FIELD_ICONS: Record<ChatSuggestion['field'], IconName> = {
  customerName: 'person-outline',
  customerPhone: 'call-outline',
  dueAt: 'time-outline',
  dueDay: 'calendar-outline',
  total: 'cash-outline',
  recipientPhone: 'gift-outline',
  address: 'location-outline',
  cardMessage: 'mail-outline',
};

export function ChatChips({ suggestions }: { suggestions: ChatSuggestion[] }): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraftForm();
  const { region } = useInputContext();
  const { formatMoney, formatRelativeDay, formatTime } = useFormatters();
  const format = useMoneyFormat();
  const findPhoneOwners = useFindPhoneOwners();
  const now = useNow();

  /** Returns an update that applies `setPhone` and selects the customer who has that phone. */
  async function addCustomerLookup(setPhone: DraftUpdate): Promise<DraftUpdate> {
    const phone = parseDraftPhone(setPhone(draft).customerPhone, region);
    // After a failed read the field is still filled, and Next looks the phone up again.
    const phoneOwners = await findPhoneOwners(phone).catch(() => []);
    return (current) => selectPhoneOwner(setPhone(current), phone, phoneOwners);
  }

  async function applyOne(suggestion: ChatSuggestion): Promise<void> {
    const update: DraftUpdate = (current) => applySuggestion(current, suggestion, format);
    updateDraft(suggestion.field === 'customerPhone' ? await addCustomerLookup(update) : update);
  }

  async function applyAll(): Promise<void> {
    const phones = suggestions.filter((suggestion) => suggestion.field === 'customerPhone');
    const fillPhone: DraftUpdate = (current) => fillEmptyFields(current, phones, format);
    // The phone goes first, so a known customer's stored name wins over a chat nickname.
    const fillCustomer = draft.selectedCustomer ? fillPhone : await addCustomerLookup(fillPhone);
    updateDraft((current) => fillEmptyFields(fillCustomer(current), suggestions, format));
  }

  function formatSuggestion(suggestion: ChatSuggestion): string {
    switch (suggestion.field) {
      case 'dueAt':
        return `${formatRelativeDay(suggestion.time, now)} ${formatTime(suggestion.time)}`;
      case 'dueDay':
        return formatRelativeDay(suggestion.time, now);
      case 'total':
        return formatMoney(suggestion.amount);
      case 'recipientPhone':
        return t('chat.recipientPhone', { phone: suggestion.text });
      default:
        return suggestion.text;
    }
  }

  return (
    <Section title={t('chat.found')} action={{ label: t('chat.useAll'), onPress: applyAll }}>
      <ChipGroup>
        {suggestions.map((suggestion, index) => (
          <Chip
            key={index}
            icon={FIELD_ICONS[suggestion.field]}
            label={formatSuggestion(suggestion)}
            isSelected={isSuggestionApplied(draft, suggestion, format.currency)}
            onPress={() => applyOne(suggestion)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

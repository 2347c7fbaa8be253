import { skipToken } from '@reduxjs/toolkit/query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import { PhoneField } from '../../components/PhoneField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FULFILMENTS } from '../../domain/order';
import {
  formatRecipient,
  isRecipientSelected,
  NO_RECIPIENT,
} from '../../domain/orderDraft/recipient';
import { useGetPastRecipientsQuery } from '../../store/orderWizard';
import { DraftField } from './DraftField';
import { useDraftForm } from './DraftFormContext';
import { DueTimeCard } from './DueTimeCard';

export function DeliveryStep(): ReactNode {
  const { t } = useTranslation();
  const { draft, setFields } = useDraftForm();
  const phoneRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  return (
    <>
      <SegmentedControl
        options={FULFILMENTS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={draft.fulfilment}
        onChange={(fulfilment) => setFields({ fulfilment })}
      />
      <DueTimeCard />
      <Section title={t('wizard.recipient')}>
        <Card className="gap-3">
          <PastRecipientChips />
          <DraftField
            path="recipientName"
            label={t('wizard.recipientName')}
            placeholder={t('wizard.sameAsCustomer')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => phoneRef.current?.focus()}
            value={draft.recipientName}
            onChangeText={(recipientName) => setFields({ recipientName })}
          />
          <DraftField
            ref={phoneRef}
            path="recipientPhone"
            component={PhoneField}
            label={t('wizard.recipientPhone')}
            placeholder={t('common.optional')}
            returnKeyType="next"
            onSubmitEditing={() => addressRef.current?.focus()}
            value={draft.recipientPhone}
            onChangeText={(recipientPhone) => setFields({ recipientPhone })}
          />
          {draft.fulfilment === 'delivery' && (
            <DraftField
              ref={addressRef}
              path="address"
              label={t('wizard.address')}
              placeholder={t('wizard.addressPlaceholder')}
              multiline
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              value={draft.address}
              onChangeText={(address) => setFields({ address })}
            />
          )}
          <DraftField
            path="cardMessage"
            label={t('wizard.cardMessage')}
            placeholder={t('wizard.cardMessagePlaceholder')}
            multiline
            value={draft.cardMessage}
            onChangeText={(cardMessage) => setFields({ cardMessage })}
          />
        </Card>
      </Section>
    </>
  );
}

function PastRecipientChips(): ReactNode {
  const { draft, setFields } = useDraftForm();
  const { currentData: recipients = [] } = useGetPastRecipientsQuery(
    draft.selectedCustomer?.id ?? skipToken,
  );
  if (recipients.length === 0) return null;
  return (
    <ChipScroller>
      {recipients.map((recipient, index) => {
        const isSelected = isRecipientSelected(draft, recipient);
        return (
          <Chip
            key={index}
            icon={recipient.address ? 'location-outline' : 'person-outline'}
            label={[recipient.recipientName, recipient.address].filter(Boolean).join(' · ')}
            isSelected={isSelected}
            onPress={() => setFields(formatRecipient(isSelected ? NO_RECIPIENT : recipient))}
          />
        );
      })}
    </ChipScroller>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { OrderDraft } from '../../domain/orderDraft/draft';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { discardDraft } from '../../store/orderDraft';
import { DraftSummary } from './DraftSummary';

interface UnfinishedDraftChoiceProps {
  draft: OrderDraft;
  requestedDraft: OrderDraft;
  onChosen: () => void;
}

export function UnfinishedDraftChoice({
  draft,
  requestedDraft,
  onChosen,
}: UnfinishedDraftChoiceProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();

  async function replaceDraft(): Promise<void> {
    if (await toast.runOrShowError(() => dispatch(discardDraft(requestedDraft)))) onChosen();
  }

  return (
    <Screen
      header={<StackHeader title={t('common.newOrder')} backIcon="close" />}
      footer={
        <View className="flex-1 gap-2">
          <Button label={t('wizard.draft.continue')} onPress={onChosen} />
          <Button variant="secondary" label={t('wizard.draft.replace')} onPress={replaceDraft} />
        </View>
      }
    >
      <View className="gap-1.5 px-1 pt-2">
        <Text role="heading" className="text-xl font-bold text-ink">
          {t('wizard.draft.unfinishedTitle')}
        </Text>
        <Text className="text-base text-ink-soft">{t('wizard.draft.unfinishedMessage')}</Text>
      </View>
      <Card>
        <DraftSummary draft={draft} />
      </Card>
    </Screen>
  );
}

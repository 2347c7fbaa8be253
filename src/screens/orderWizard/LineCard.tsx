import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextInput } from 'react-native';

import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { MoneyField } from '../../components/MoneyField';
import { isBlankLine, type DraftLine } from '../../domain/orderDraft/draft';
import { removeLine, updateLine } from '../../domain/orderDraft/lines';
import { DraftField } from './DraftField';
import { useDraftForm, type LineProps } from './DraftFormContext';
import { FlowerList } from './FlowerList';
import { SamplePhoto } from './SamplePhoto';

export function LineCard({ line, lineIndex }: LineProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { draft, updateDraft, editedOrder } = useDraftForm();
  const priceRef = useRef<TextInput>(null);
  const lineNumber = lineIndex + 1;

  function setLineFields(fields: Partial<DraftLine>): void {
    updateDraft((current) =>
      updateLine(current, lineIndex, (oldLine) => ({ ...oldLine, ...fields })),
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      isBlankLine(line) ||
      (await dialog.askConfirmation({
        title: t('wizard.removeLineTitle', { number: lineNumber }),
        message: line.description,
        confirmLabel: t('wizard.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) updateDraft((current) => removeLine(current, lineIndex));
  }

  return (
    <Card className="gap-3">
      {draft.lines.length > 1 && (
        <View className="-mb-2 -mr-3 -mt-3 flex-row items-center justify-between">
          <Text role="heading" className="text-xs font-bold uppercase tracking-wide text-muted">
            {t('wizard.lineTitle', { number: lineNumber })}
          </Text>
          <IconButton
            icon="close"
            color="muted"
            label={t('wizard.removeLine', { number: lineNumber })}
            onPress={confirmRemoval}
          />
        </View>
      )}
      <DraftField
        path={`lines.${lineIndex}.description`}
        label={t('wizard.description')}
        placeholder={t('wizard.descriptionPlaceholder')}
        isRequired
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => priceRef.current?.focus()}
        value={line.description}
        onChangeText={(description) => setLineFields({ description })}
      />
      <View className="flex-row gap-3">
        <DraftField
          path={`lines.${lineIndex}.qty`}
          label={t('wizard.quantity')}
          inputMode="numeric"
          selectTextOnFocus
          className="w-1/3"
          value={line.qty}
          onChangeText={(qty) => setLineFields({ qty })}
        />
        <DraftField
          ref={priceRef}
          path={`lines.${lineIndex}.unitPrice`}
          component={MoneyField}
          label={t('wizard.unitPrice')}
          className="flex-1"
          value={line.unitPrice}
          onChangeText={(unitPrice) => setLineFields({ unitPrice })}
        />
      </View>
      {lineIndex === 0 && !editedOrder && <SamplePhoto line={line} lineIndex={lineIndex} />}
      <FlowerList line={line} lineIndex={lineIndex} />
    </Card>
  );
}

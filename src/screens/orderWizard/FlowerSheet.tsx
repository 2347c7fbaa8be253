import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow, ROW_CLASS_NAME } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { formatFlowerName, getFlowerKey } from '../../domain/flowers';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { completeFlowerName } from '../../domain/orderDraft/pastProducts';
import { normalizeText } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/capitalizeText';
import { FlowerLabel } from './FlowerLabel';
import { useUsedFlowers } from './usePastProducts';

const SUGGESTION_COUNT = 10;

interface FlowerSheetProps {
  isVisible: boolean;
  /** The flower being changed. Leave undefined to add one. */
  replacedName?: string;
  onSelect: (name: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FlowerSheet({
  isVisible,
  replacedName,
  onSelect,
  onRemove,
  onClose,
}: FlowerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  // Null until the user types.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? replacedName ?? '';
  const typedName = normalizeText(text);
  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      title={replacedName ? capitalizeText(replacedName) : t('wizard.flowers.add')}
      onClose={onClose}
      onHidden={() => setTypedText(null)}
      header={
        <TextField
          label={t('wizard.flowers.name')}
          placeholder={t('wizard.flowers.namePlaceholder')}
          autoFocus={!replacedName}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          value={text}
          onChangeText={setTypedText}
          onSubmitEditing={() =>
            typedName !== '' && onSelect(formatFlowerName(typedName, language))
          }
        />
      }
      footer={
        replacedName && (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('wizard.flowers.removeFromLine')}
            className="flex-1"
            onPress={onRemove}
          />
        )
      }
    >
      <FlowerSuggestions typedName={typedName} onSelect={onSelect} />
    </BottomSheet>
  );
}

interface FlowerSuggestionsProps {
  typedName: string;
  onSelect: (name: string) => void;
}

function FlowerSuggestions({ typedName, onSelect }: FlowerSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const names = completeFlowerName(typedName, useUsedFlowers(), language, SUGGESTION_COUNT);
  const typedKey = getFlowerKey(typedName);
  const isNewName = typedName !== '' && !names.some((name) => getFlowerKey(name) === typedKey);
  return (
    <RowGroup>
      {names.map((name) => (
        <Pressable
          key={name}
          role="button"
          onPress={() => onSelect(name)}
          className={`${ROW_CLASS_NAME} active:bg-canvas`}
        >
          <FlowerLabel name={name} />
        </Pressable>
      ))}
      {isNewName && (
        <ListRow
          icon="add"
          title={t('wizard.flowers.useTyped', { name: typedName })}
          trailing={null}
          onPress={() => onSelect(typedName)}
        />
      )}
    </RowGroup>
  );
}

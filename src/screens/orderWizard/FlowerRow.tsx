import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';

import { FieldError } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { MAX_STEMS } from '../../domain/limits';
import { parseDraftCount, type DraftFlower } from '../../domain/orderDraft/draft';
import { colors } from '../../theme/colors';
import { useErrorFocus } from './DraftField';
import { useDraftForm } from './DraftFormContext';
import { FlowerLabel } from './FlowerLabel';

interface FlowerRowProps {
  flower: DraftFlower;
  /** The `DraftError.path` of the stem count. */
  stemsPath: string;
  onPressName: () => void;
  onChangeStems: (stems: string) => void;
  onRemove: () => void;
}

export function FlowerRow({
  flower,
  stemsPath,
  onPressName,
  onChangeStems,
  onRemove,
}: FlowerRowProps): ReactNode {
  const { t } = useTranslation();
  const error = useDraftForm().getError(stemsPath);
  const inputRef = useErrorFocus(stemsPath);
  const { name } = flower;
  const stemCount = parseDraftCount(flower.stems);
  return (
    <View className="gap-1 border-t border-fill py-1.5">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={t('wizard.flowers.change', { name })}
          onPress={onPressName}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 pr-1 active:opacity-60"
        >
          <FlowerLabel name={name} />
        </Pressable>
        {stemCount > 1 ? (
          <IconButton
            icon="remove"
            variant="filled"
            label={t('wizard.flowers.decrease', { name })}
            onPress={() => onChangeStems(String(stemCount - 1))}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            variant="filled"
            label={t('wizard.flowers.remove', { name })}
            onPress={onRemove}
          />
        )}
        <TextInput
          ref={inputRef}
          aria-label={t('wizard.flowers.stems', { name })}
          inputMode="numeric"
          selectTextOnFocus
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1.2}
          value={flower.stems}
          onChangeText={onChangeStems}
          className={`h-11 w-12 p-0 text-center text-[16px] font-bold ${error ? 'text-danger' : 'text-ink'}`}
        />
        <IconButton
          icon="add"
          variant="filled"
          label={t('wizard.flowers.increase', { name })}
          isDisabled={stemCount >= MAX_STEMS}
          onPress={() => onChangeStems(String(stemCount + 1))}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { MAX_FLOWERS_PER_LINE } from '../../domain/limits';
import { parseDraftCount, type DraftLine } from '../../domain/orderDraft/draft';
import { addFlower, removeFlower, updateFlower, updateLine } from '../../domain/orderDraft/lines';
import { DescribedFlowerChips } from './DescribedFlowerChips';
import { useDraftForm, type LineProps } from './DraftFormContext';
import { FlowerRow } from './FlowerRow';
import { FlowerSheet } from './FlowerSheet';

export function FlowerList({ line, lineIndex }: LineProps): ReactNode {
  const { t } = useTranslation();
  const { updateDraft } = useDraftForm();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Null while the sheet adds a flower.
  const [replacedFlower, setReplacedFlower] = useState<{ index: number; name: string } | null>(
    null,
  );

  function changeLine(update: (line: DraftLine) => DraftLine): void {
    updateDraft((draft) => updateLine(draft, lineIndex, update));
  }

  function openSheet(flower: typeof replacedFlower): void {
    setReplacedFlower(flower);
    setIsSheetVisible(true);
  }

  function closeSheet(update: (line: DraftLine) => DraftLine): void {
    // The sheet still takes taps while it slides out.
    if (isSheetVisible) changeLine(update);
    setIsSheetVisible(false);
  }

  return (
    <View className="-mb-2">
      {line.flowers.map((flower, index) => (
        <FlowerRow
          key={index}
          flower={flower}
          stemsPath={`lines.${lineIndex}.flowers.${index}.stems`}
          onPressName={() => openSheet({ index, name: flower.name })}
          onChangeStems={(stems) =>
            changeLine((current) => updateFlower(current, index, { stems }))
          }
          onRemove={() => changeLine((current) => removeFlower(current, index))}
        />
      ))}
      <DescribedFlowerChips
        line={line}
        onAdd={({ name, stems }) =>
          changeLine((current) =>
            updateFlower(addFlower(current, name), current.flowers.length, { stems }),
          )
        }
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-fill pt-1">
        {line.flowers.length < MAX_FLOWERS_PER_LINE ? (
          <TextButton icon="add" label={t('wizard.flowers.add')} onPress={() => openSheet(null)} />
        ) : (
          <Text className="py-3 text-sm text-muted">
            {t('wizard.flowers.limit', { limit: MAX_FLOWERS_PER_LINE })}
          </Text>
        )}
        {line.flowers.length === 0 && (
          <Text className="text-xs text-muted">{t('wizard.flowers.purpose')}</Text>
        )}
        {line.flowers.length > 0 && parseDraftCount(line.qty) > 1 && (
          <Text className="text-xs text-muted">{t('wizard.flowers.perUnit')}</Text>
        )}
      </View>
      <FlowerSheet
        isVisible={isSheetVisible}
        replacedName={replacedFlower?.name}
        onClose={() => setIsSheetVisible(false)}
        onSelect={(name) =>
          closeSheet((current) =>
            replacedFlower
              ? updateFlower(current, replacedFlower.index, { name })
              : addFlower(current, name),
          )
        }
        onRemove={() =>
          replacedFlower && closeSheet((current) => removeFlower(current, replacedFlower.index))
        }
      />
    </View>
  );
}

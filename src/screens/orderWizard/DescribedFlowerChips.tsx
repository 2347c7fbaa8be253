import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { MAX_FLOWERS_PER_LINE } from '../../domain/limits';
import { findDescribedFlowers } from '../../domain/orderDraft/describedFlowers';
import type { DraftFlower, DraftLine } from '../../domain/orderDraft/draft';
import { findFlower } from '../../domain/orderDraft/lines';
import { useFormatters } from '../../hooks/useFormatters';

interface DescribedFlowerChipsProps {
  line: DraftLine;
  onAdd: (flower: DraftFlower) => void;
}

/** Offers the flowers that the line's description names and its flower list lacks. */
export function DescribedFlowerChips({ line, onAdd }: DescribedFlowerChipsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const flowers = findDescribedFlowers(line.description, language).filter(
    ({ name }) => findFlower(line, name) === -1,
  );
  if (flowers.length === 0 || line.flowers.length >= MAX_FLOWERS_PER_LINE) return null;

  return (
    <View className="gap-1.5 border-t border-fill py-3">
      <Text className="text-xs text-muted">{t('wizard.flowers.described')}</Text>
      <ChipGroup>
        {flowers.map((flower, index) => (
          <Chip
            key={index}
            icon="add"
            label={`${flower.stems} ${flower.name}`}
            onPress={() => onAdd(flower)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { SamplePhotoField } from '../../components/photos/SamplePhotoField';
import { findFlower, toggleFlower, updateLine } from '../../domain/orderDraft/lines';
import { completeFlowerName } from '../../domain/orderDraft/pastProducts';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useDraftForm, type LineProps } from './DraftFormContext';
import { useUsedFlowers } from './usePastProducts';

const FALLBACK_FLOWER_COUNT = 4;

/** The order's sample photo, with chips that add its flowers to `line`. */
export function SamplePhoto({ line, lineIndex }: LineProps): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, setFields } = useDraftForm();
  const { language } = useFormatters();
  const usedFlowers = useUsedFlowers();
  const { recognizedFlowers } = draft;
  const isRecognized = recognizedFlowers !== null && recognizedFlowers.length > 0;
  const names = isRecognized
    ? recognizedFlowers
    : completeFlowerName('', usedFlowers, language, FALLBACK_FLOWER_COUNT);
  const fallbackCaption = t(usedFlowers.length > 0 ? 'chat.mostUsedFlowers' : 'chat.commonFlowers');

  return (
    <SamplePhotoField
      photoId={draft.samplePhotoId}
      onChangePhoto={(samplePhotoId) => setFields({ samplePhotoId, recognizedFlowers: null })}
      onRecognize={(flowerNames) => setFields({ recognizedFlowers: flowerNames })}
    >
      {recognizedFlowers && (
        <>
          <Text className="text-xs text-muted">
            {isRecognized ? t('chat.seenInPhoto') : fallbackCaption}
          </Text>
          <ChipGroup>
            {names.map((name) => (
              <Chip
                key={name}
                icon="add"
                label={capitalizeText(name)}
                isSelected={findFlower(line, name) !== -1}
                onPress={() =>
                  updateDraft((current) =>
                    updateLine(current, lineIndex, (oldLine) => toggleFlower(oldLine, name)),
                  )
                }
              />
            ))}
          </ChipGroup>
        </>
      )}
    </SamplePhotoField>
  );
}

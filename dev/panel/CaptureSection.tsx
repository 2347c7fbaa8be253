import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import type { ImageSource } from '../../src/services/imagePicker';
import { captureServices, type PickOutcome } from '../browser/captureServices';
import { SAMPLE_IMAGES } from '../samples/sampleImages';
import { DevSwitch } from './DevSwitch';

const { flowerRecognizer, imagePicker, photoStorage } = captureServices;

const OUTCOME_TITLES = [
  ...Object.entries(SAMPLE_IMAGES).map(([id, sample]) => [id, sample.title]),
  ['corrupt', 'A corrupt image'],
  ['cancelled', 'Cancelled'],
  ['denied', 'Access denied'],
] as [PickOutcome, string][];

/** A phone uses its real camera and recognisers, so this appears in the browser only. */
export function CaptureSection(): ReactNode {
  if (Platform.OS !== 'web') return null;
  return (
    <>
      <OutcomeChoice source="camera" />
      <OutcomeChoice source="library" />
      <RowGroup>
        <DevSwitch
          title="No space for photos"
          getValue={() => photoStorage.isDiskFull}
          setValue={(isDiskFull) => Object.assign(photoStorage, { isDiskFull })}
        />
        <DevSwitch
          title="Android’s image labels"
          getValue={() => flowerRecognizer.isAndroid}
          setValue={(isAndroid) => Object.assign(flowerRecognizer, { isAndroid })}
        />
      </RowGroup>
    </>
  );
}

function OutcomeChoice({ source }: { source: ImageSource }): ReactNode {
  const [selectedOutcome, setSelectedOutcome] = useState(imagePicker.outcomes[source]);
  return (
    <Section title={`The ${source} returns`}>
      <View className="flex-row flex-wrap gap-2">
        {OUTCOME_TITLES.map(([outcome, title]) => (
          <Chip
            key={outcome}
            label={title}
            isSelected={outcome === selectedOutcome}
            onPress={() => {
              Object.assign(imagePicker.outcomes, { [source]: outcome });
              setSelectedOutcome(outcome);
            }}
          />
        ))}
      </View>
    </Section>
  );
}

import ImageLabeling from '@react-native-ml-kit/image-labeling';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { classifyImage } from '../../../modules/flower-classifier';
import {
  convertMlKitLabel,
  convertVisionObservation,
  type FlowerRecognizer,
} from '../flowerRecognizer';
import { createTextRecognizer } from '../textRecognizer';

export const textRecognizer = createTextRecognizer((uri) => TextRecognition.recognize(uri));

/** Apple Vision knows flower species. ML Kit's base model has only labels such as Flower. */
export const flowerRecognizer: FlowerRecognizer = {
  async recognizeLabels(imageUri) {
    if (Platform.OS === 'ios') return (await classifyImage(imageUri)).map(convertVisionObservation);
    return (await ImageLabeling.label(imageUri)).map(convertMlKitLabel);
  },
};

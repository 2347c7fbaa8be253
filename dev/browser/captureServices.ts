import {
  convertMlKitLabel,
  convertVisionObservation,
  type FlowerRecognizer,
} from '../../src/services/flowerRecognizer';
import type { ImagePicker, ImageSource } from '../../src/services/imagePicker';
import { createTextRecognizer } from '../../src/services/textRecognizer';
import { drawSample } from '../samples/drawSample';
import { SAMPLE_IMAGES, type SampleId, type SampleImage } from '../samples/sampleImages';
import { createBrowserPhotoStorage } from './photoStorage';

export type PickOutcome = SampleId | 'corrupt' | 'cancelled' | 'denied';

const CORRUPT_IMAGE_URI = 'data:image/jpeg;base64,AAAA';

const samplesByUri = new Map<string, SampleImage>();
const photoStorage = createBrowserPhotoStorage();

function getSample(uri: string): SampleImage {
  const sample = samplesByUri.get(photoStorage.getSourceUri(uri) ?? uri);
  if (!sample) throw new Error('imageUri is not a sample image.');
  return sample;
}

const imagePicker: ImagePicker & { outcomes: Record<ImageSource, PickOutcome> } = {
  outcomes: { camera: 'roses', library: 'zaloChat' },
  async pickImage(source) {
    const outcome = imagePicker.outcomes[source];
    if (outcome === 'cancelled' || outcome === 'denied') return { status: outcome };
    if (outcome === 'corrupt') return { status: 'picked', uri: CORRUPT_IMAGE_URI };
    const uri = drawSample(SAMPLE_IMAGES[outcome]);
    samplesByUri.set(uri, SAMPLE_IMAGES[outcome]);
    return { status: 'picked', uri };
  },
  getPendingImageUri: async () => null,
  discardImage: () => undefined,
};

const flowerRecognizer: FlowerRecognizer & { isAndroid: boolean } = {
  isAndroid: false,
  async recognizeLabels(uri) {
    const { mlKitLabels, visionObservations } = getSample(uri);
    if (flowerRecognizer.isAndroid) return mlKitLabels.map(convertMlKitLabel);
    return visionObservations.map(convertVisionObservation);
  },
};

/** The picker returns a drawn sample image, and the recognisers return that sample's results. */
export const captureServices = {
  flowerRecognizer,
  imagePicker,
  photoStorage,
  textRecognizer: createTextRecognizer(async (uri) => getSample(uri).text),
};

import type { ImageLabel } from '../domain/flowerLabels';

export interface FlowerRecognizer {
  /** Returns every label of the image, flower or not. Rejects when it cannot be decoded. */
  recognizeLabels(imageUri: string): Promise<ImageLabel[]>;
}

/** The fields of Apple Vision's `VNClassificationObservation`. */
export interface VisionObservation {
  identifier: string;
  confidence: number;
}

export interface MlKitLabel {
  text: string;
  confidence: number;
  index: number;
}

export function convertVisionObservation(observation: VisionObservation): ImageLabel {
  return { label: observation.identifier, confidence: observation.confidence };
}

export function convertMlKitLabel({ text, confidence }: MlKitLabel): ImageLabel {
  return { label: text, confidence };
}

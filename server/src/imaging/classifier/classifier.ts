import type { Category } from '../../wardrobe/vocabulary.js';
import { predictProbabilities, readPerceptron } from '../network/perceptron.js';
import type { NetworkOptions } from '../network/u2netp.js';
import type { Mask, Photo } from '../photo.js';
import { GARMENT_CLASSES, type GarmentClass } from './garment-classes.js';
import { computeGarmentFeatures, loadGarmentCropper } from './garment-features.js';

export const CLASSIFIER_URL = new URL(
  '../../../assets/models/garment-classifier.bin',
  import.meta.url,
);

const MIN_CATEGORY_PROBABILITY = 0.7;
const MIN_CLASS_PROBABILITY = 0.55;

export interface Classification {
  /** The best guess, even when the classifier is unsure. */
  garmentClass: GarmentClass;
  isCategoryCertain: boolean;
  isClassCertain: boolean;
}

export interface Classifier {
  classify(photo: Photo, mask: Mask): Promise<Classification>;
}

export async function loadClassifier(options: NetworkOptions): Promise<Classifier> {
  const cropGarment = await loadGarmentCropper(options);
  const perceptron = await readPerceptron(CLASSIFIER_URL);
  return {
    async classify(photo, mask) {
      const features = computeGarmentFeatures(await cropGarment(photo, mask));
      return chooseClass(predictProbabilities(perceptron, features));
    },
  };
}

/** Chooses the most probable category first, and then the most probable class within it. */
export function chooseClass(probabilities: ArrayLike<number>): Classification {
  const scored = GARMENT_CLASSES.map((garmentClass, index) => ({
    garmentClass,
    probability: probabilities[index],
  }));
  const sumCategory = (category: Category): number =>
    scored
      .filter(({ garmentClass }) => garmentClass.category === category)
      .reduce((sum, { probability }) => sum + probability, 0);
  const [best] = scored.toSorted(
    (first, second) =>
      sumCategory(second.garmentClass.category) - sumCategory(first.garmentClass.category) ||
      second.probability - first.probability,
  );
  const isCategoryCertain = sumCategory(best.garmentClass.category) >= MIN_CATEGORY_PROBABILITY;
  return {
    garmentClass: best.garmentClass,
    isCategoryCertain,
    isClassCertain: isCategoryCertain && best.probability >= MIN_CLASS_PROBABILITY,
  };
}

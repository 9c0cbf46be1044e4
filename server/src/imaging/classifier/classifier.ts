import { readFile } from 'node:fs/promises';
import type { Category } from '../../wardrobe/vocabulary.js';
import type { NetworkOptions } from '../network/u2netp.js';
import type { Mask, Photo } from '../photo.js';
import { GARMENT_CLASSES, type GarmentClass } from './garment-classes.js';
import { loadGarmentCropper } from './garment-crop.js';
import { computeFeatureVariants } from './garment-features.js';
import { decodeKernelModel, predictScores } from './kernel-model.js';

export const CLASSIFIER_URL = new URL(
  '../../../assets/models/garment-classifier.bin',
  import.meta.url,
);

const MIN_CATEGORY_SCORE = 0.55;
const MIN_CLASS_SCORE = 0.45;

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
  const model = decodeKernelModel(await readFile(CLASSIFIER_URL));
  return {
    async classify(photo, mask) {
      const variants = computeFeatureVariants(await cropGarment(photo, mask));
      return chooseClass(predictScores(model, variants));
    },
  };
}

/** Chooses the category with the highest total score, and then the best class within it. */
export function chooseClass(scores: ArrayLike<number>): Classification {
  const scored = GARMENT_CLASSES.map((garmentClass, index) => ({
    garmentClass,
    score: scores[index],
  }));
  const sumCategory = (category: Category): number =>
    scored
      .filter(({ garmentClass }) => garmentClass.category === category)
      .reduce((sum, { score }) => sum + score, 0);
  const [best] = scored.toSorted(
    (first, second) =>
      sumCategory(second.garmentClass.category) - sumCategory(first.garmentClass.category) ||
      second.score - first.score,
  );
  const isCategoryCertain = sumCategory(best.garmentClass.category) >= MIN_CATEGORY_SCORE;
  return {
    garmentClass: best.garmentClass,
    isCategoryCertain,
    isClassCertain: isCategoryCertain && best.score >= MIN_CLASS_SCORE,
  };
}

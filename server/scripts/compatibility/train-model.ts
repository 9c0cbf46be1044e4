import { extractFeatures, type ModelItem } from '../../src/recommender/compatibility/features.js';
import {
  addScaled,
  computeDotProduct,
  encodeFeatures,
  getFeatureIndexes,
  getFeatureValue,
  getRow,
  type CompatibilityModel,
} from '../../src/recommender/compatibility/model.js';
import { shuffleValues } from './dataset.js';
import { computeGradients, type BatchItem, type Gradients } from './gradients.js';

// Chosen on outfits held out from the training split, never on the validation split.
const DIMENSION = 64;
const MIN_FEATURE_COUNT = 5;
const EPOCH_COUNT = 10;
const BATCH_SIZE = 128;
const DROPOUT_RATE = 0.2;
const EMBEDDING_LEARNING_RATE = 0.04;
const MATCH_LEARNING_RATE = 1;
const WEIGHT_DECAY = 0.07;
const INITIAL_EMBEDDING_RANGE = 0.035;
const INITIAL_MATCH_WEIGHT_PER_IDF = 2;
const INITIAL_SQUARED_GRADIENT = 0.1;

/** AdaGrad's sums of squared gradients, one of each per feature. */
interface OptimizerState {
  embeddingSums: Float32Array;
  matchSums: Float32Array;
}

function createInitialModel(items: ModelItem[], getRandom: () => number): CompatibilityModel {
  const counts = new Map<string, number>();
  for (const feature of items.flatMap(extractFeatures)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  const features = [...counts].filter(([, count]) => count >= MIN_FEATURE_COUNT);
  return {
    dimension: DIMENSION,
    featureIndexes: new Map(features.map(([feature], index) => [feature, index])),
    embeddings: Float32Array.from(
      { length: features.length * DIMENSION },
      () => (getRandom() - 0.5) * INITIAL_EMBEDDING_RANGE,
    ),
    // A rare word is shared too seldom to learn its weight, so it starts from its inverse document
    // frequency. Slot features start at 0: no two items of a training outfit share a slot.
    matchWeights: Float32Array.from(features, ([feature, count]) =>
      feature.includes(':') ? 0 : INITIAL_MATCH_WEIGHT_PER_IDF * Math.log(items.length / count),
    ),
  };
}

function encodeBatch(
  model: CompatibilityModel,
  outfits: ModelItem[][],
  getRandom: () => number,
): BatchItem[] {
  return outfits.flatMap((items, outfitIndex) =>
    items.map((item) => {
      const featureIndexes = getFeatureIndexes(model, item);
      const keptIndexes = featureIndexes.filter(() => getRandom() >= DROPOUT_RATE);
      const featureValue = getFeatureValue(featureIndexes.length) / (1 - DROPOUT_RATE);
      return { ...encodeFeatures(model, keptIndexes, featureValue), slot: item.slot, outfitIndex };
    }),
  );
}

function applyGradients(
  model: CompatibilityModel,
  gradients: Gradients,
  { embeddingSums, matchSums }: OptimizerState,
): void {
  for (const [index, matchGradient] of gradients.matchWeights.entries()) {
    matchSums[index] += matchGradient ** 2;
    model.matchWeights[index] -=
      (MATCH_LEARNING_RATE * matchGradient) / Math.sqrt(matchSums[index]);

    const embedding = getRow(model.embeddings, index, DIMENSION);
    const gradient = getRow(gradients.embeddings, index, DIMENSION);
    embeddingSums[index] += computeDotProduct(gradient, gradient) / DIMENSION;
    const stepSize = EMBEDDING_LEARNING_RATE / Math.sqrt(embeddingSums[index]);
    addScaled(embedding, gradient, -stepSize);
    addScaled(embedding, embedding, -stepSize * WEIGHT_DECAY);
  }
}

export function trainModel(
  outfits: ModelItem[][],
  getRandom: () => number,
  onEpochEnd: (epoch: number, model: CompatibilityModel) => void,
): CompatibilityModel {
  const model = createInitialModel(outfits.flat(), getRandom);
  const state: OptimizerState = {
    embeddingSums: new Float32Array(model.featureIndexes.size).fill(INITIAL_SQUARED_GRADIENT),
    matchSums: new Float32Array(model.featureIndexes.size).fill(INITIAL_SQUARED_GRADIENT),
  };
  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch += 1) {
    const shuffled = shuffleValues(outfits, getRandom);
    for (let start = 0; start < shuffled.length; start += BATCH_SIZE) {
      const batch = encodeBatch(model, shuffled.slice(start, start + BATCH_SIZE), getRandom);
      applyGradients(model, computeGradients(model, batch), state);
    }
    onEpochEnd(epoch, model);
  }
  return model;
}

import { computeSum, listPairs } from '../math.js';
import { extractFeatures, type ModelItem } from './features.js';

/**
 * A factorization machine over item names. The score of two items is the dot product of their
 * embeddings, plus a weight for each feature that both have, such as a color or a brand.
 */
export interface CompatibilityModel {
  dimension: number;
  featureIndexes: ReadonlyMap<string, number>;
  /** One row of `dimension` values per feature. */
  embeddings: Float32Array;
  matchWeights: Float32Array;
}

export interface EncodedItem {
  /** In ascending order. */
  featureIndexes: readonly number[];
  /** The value of each feature. It is lower in a long name, which would otherwise dominate. */
  featureValue: number;
  embedding: Float32Array;
}

/** Skips features that the model does not know. */
export function getFeatureIndexes(model: CompatibilityModel, item: ModelItem): number[] {
  return extractFeatures(item)
    .flatMap((feature) => model.featureIndexes.get(feature) ?? [])
    .sort((first, second) => first - second);
}

export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(Math.max(1, featureCount));
}

export function getRow(matrix: Float32Array, rowIndex: number, dimension: number): Float32Array {
  return matrix.subarray(rowIndex * dimension, (rowIndex + 1) * dimension);
}

/** `target += factor * source`. */
export function addScaled(target: Float32Array, source: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index += 1) target[index] += factor * source[index];
}

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}

export function encodeFeatures(
  model: CompatibilityModel,
  featureIndexes: readonly number[],
  featureValue: number,
): EncodedItem {
  const embedding = new Float32Array(model.dimension);
  for (const index of featureIndexes) {
    addScaled(embedding, getRow(model.embeddings, index, model.dimension), featureValue);
  }
  return { featureIndexes, featureValue, embedding };
}

export function encodeItem(model: CompatibilityModel, item: ModelItem): EncodedItem {
  const featureIndexes = getFeatureIndexes(model, item);
  return encodeFeatures(model, featureIndexes, getFeatureValue(featureIndexes.length));
}

/** Merges the two sorted lists, in linear time. */
export function findSharedFeatures(first: EncodedItem, second: EncodedItem): number[] {
  const sharedIndexes: number[] = [];
  const secondIndexes = second.featureIndexes;
  let secondOffset = 0;
  for (const index of first.featureIndexes) {
    while (secondOffset < secondIndexes.length && secondIndexes[secondOffset] < index)
      secondOffset += 1;
    if (secondOffset < secondIndexes.length && secondIndexes[secondOffset] === index)
      sharedIndexes.push(index);
  }
  return sharedIndexes;
}

/** Positive when the two items are worn together more often than chance predicts. */
export function scoreEncodedPair(
  model: CompatibilityModel,
  first: EncodedItem,
  second: EncodedItem,
): number {
  const matchWeight = computeSum(
    findSharedFeatures(first, second),
    (index) => model.matchWeights[index],
  );
  const matchScore = matchWeight * first.featureValue * second.featureValue;
  return computeDotProduct(first.embedding, second.embedding) + matchScore;
}

export function scoreItems(model: CompatibilityModel, items: readonly ModelItem[]): number {
  const pairs = listPairs(items.map((item) => encodeItem(model, item)));
  const sum = computeSum(pairs, ([first, second]) => scoreEncodedPair(model, first, second));
  return sum / Math.max(1, items.length);
}

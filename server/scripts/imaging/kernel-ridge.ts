import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import {
  computeSimilarity,
  computeSquaredDistance,
  type KernelModel,
} from '../../src/imaging/classifier/kernel-model.js';

export interface KernelExample {
  /** The features, then those of the mirror image. */
  variants: Uint8ClampedArray[];
  classIndex: number;
}

export interface KernelRidgeOptions {
  classCount: number;
  penalty: number;
}

/** Fits one-hot targets by least squares, on the examples that `isIncluded` accepts. */
export type FitKernelRidge<Example> = (isIncluded: (example: Example) => boolean) => KernelModel;

/** Computes the similarities of all pairs once, for any number of fits. */
export function prepareKernelRidge<Example extends KernelExample>(
  examples: readonly Example[],
  { classCount, penalty }: KernelRidgeOptions,
): FitKernelRidge<Example> {
  const features = examples.map(({ variants }) => variants[0]);
  const bandwidth = estimateMeanSquaredDistance(features);
  const kernel = new Matrix(examples.length, examples.length);
  const targets = new Matrix(examples.length, classCount);
  for (const [row, { variants, classIndex }] of examples.entries()) {
    for (let column = 0; column <= row; column++) {
      const similarity = computeSimilarity(variants, features[column], bandwidth);
      kernel.set(row, column, similarity).set(column, row, similarity);
    }
    kernel.set(row, row, kernel.get(row, row) + penalty);
    targets.set(row, classIndex, 1);
  }

  return (isIncluded) => {
    const rows = [...examples.keys()].filter((row) => isIncluded(examples[row]));
    const factorization = new CholeskyDecomposition(kernel.selection(rows, rows));
    const weights = factorization.solve(targets.subMatrixRow(rows));
    return {
      bandwidth,
      examples: rows.map((row) => features[row]),
      weights: weights.to2DArray().map((classWeights) => Float32Array.from(classWeights)),
    };
  };
}

// The examples are in no particular order, so consecutive ones are a sample of all pairs.
function estimateMeanSquaredDistance(features: readonly Uint8ClampedArray[]): number {
  const distances = features
    .slice(1)
    .map((example, previousIndex) => computeSquaredDistance(example, features[previousIndex]));
  return Math.round(distances.reduce((sum, distance) => sum + distance) / distances.length);
}

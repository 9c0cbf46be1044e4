import { gunzipSync, gzipSync } from 'node:zlib';

/** Kernel ridge regression: a class's score is a weighted sum of similarities to known examples. */
export interface KernelModel {
  /** The squared distance at which the similarity has fallen to 1/e. */
  bandwidth: number;
  examples: Uint8ClampedArray[];
  /** One row of class weights per example. */
  weights: Float32Array[];
}

/** Returns the Gaussian kernel of `example` and an input, averaged over the input's `variants`. */
export function computeSimilarity(
  variants: readonly Uint8ClampedArray[],
  example: Uint8ClampedArray,
  bandwidth: number,
): number {
  let sum = 0;
  for (const variant of variants) {
    sum += Math.exp(-computeSquaredDistance(variant, example) / bandwidth);
  }
  return sum / variants.length;
}

export function computeSquaredDistance(
  first: Uint8ClampedArray,
  second: Uint8ClampedArray,
): number {
  const { length } = first;
  let sum = 0;
  let index = 0;
  // This loop is most of the classifier's time, and four terms per iteration save 40% of it.
  for (; index + 3 < length; index += 4) {
    const a = first[index] - second[index];
    const b = first[index + 1] - second[index + 1];
    const c = first[index + 2] - second[index + 2];
    const d = first[index + 3] - second[index + 3];
    sum += a * a + b * b + c * c + d * d;
  }
  for (; index < length; index++) {
    const difference = first[index] - second[index];
    sum += difference * difference;
  }
  return sum;
}

/** The scores approximate probabilities. All of them are low for an input unlike any example. */
export function predictScores(
  { bandwidth, examples, weights }: KernelModel,
  variants: readonly Uint8ClampedArray[],
): Float64Array {
  const scores = new Float64Array(weights[0].length);
  for (const [row, example] of examples.entries()) {
    const similarity = computeSimilarity(variants, example, bandwidth);
    weights[row].forEach((weight, classIndex) => (scores[classIndex] += similarity * weight));
  }
  return scores;
}

// The file is gzip of a float32 header, the float32 weights, and the examples' bytes.
const HEADER_LENGTH = 4;

export function encodeKernelModel({ bandwidth, examples, weights }: KernelModel): Uint8Array {
  const header = Float32Array.of(bandwidth, examples.length, examples[0].length, weights[0].length);
  const arrays = [header, ...weights, ...examples];
  return gzipSync(Buffer.concat(arrays.map((array) => new Uint8Array(array.slice().buffer))));
}

export function decodeKernelModel(bytes: Uint8Array): KernelModel {
  const { buffer } = new Uint8Array(gunzipSync(bytes));
  const header = new Float32Array(buffer, 0, HEADER_LENGTH);
  const [bandwidth, exampleCount, featureCount, classCount] = header;
  const weights = new Float32Array(buffer, header.byteLength, exampleCount * classCount);
  const features = new Uint8ClampedArray(buffer, header.byteLength + weights.byteLength);
  const rows = Array.from({ length: exampleCount }, (_, row) => row);
  return {
    bandwidth,
    examples: rows.map((row) => features.subarray(row * featureCount, (row + 1) * featureCount)),
    weights: rows.map((row) => weights.subarray(row * classCount, (row + 1) * classCount)),
  };
}

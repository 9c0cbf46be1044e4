import { readFile } from 'node:fs/promises';

export interface Layer {
  /** One row of input weights per output. */
  weights: Float32Array;
  biases: Float32Array;
}

/** A network with one hidden layer of rectified linear units. */
export interface Perceptron {
  hidden: Layer;
  output: Layer;
}

// The file is float32 throughout: the input, hidden and output counts, then the four arrays.
const HEADER_LENGTH = 3;

export function encodePerceptron({ hidden, output }: Perceptron): Uint8Array {
  const inputCount = hidden.weights.length / hidden.biases.length;
  const header = Float32Array.of(inputCount, hidden.biases.length, output.biases.length);
  const arrays = [header, hidden.weights, hidden.biases, output.weights, output.biases];
  return Buffer.concat(arrays.map((array) => new Uint8Array(array.slice().buffer)));
}

export async function readPerceptron(file: URL | string): Promise<Perceptron> {
  const numbers = new Float32Array(new Uint8Array(await readFile(file)).buffer);
  const [inputCount, hiddenCount, outputCount] = numbers;
  let offset = HEADER_LENGTH;
  const readArray = (length: number): Float32Array => numbers.subarray(offset, (offset += length));
  return {
    hidden: { weights: readArray(inputCount * hiddenCount), biases: readArray(hiddenCount) },
    output: { weights: readArray(hiddenCount * outputCount), biases: readArray(outputCount) },
  };
}

export interface Activations {
  hidden: Float32Array;
  logits: Float32Array;
}

export function createActivations({ hidden, output }: Perceptron): Activations {
  return {
    hidden: new Float32Array(hidden.biases.length),
    logits: new Float32Array(output.biases.length),
  };
}

/** Writes into `activations`, so that a loop over pixels allocates nothing. */
export function runPerceptron(
  perceptron: Perceptron,
  input: Float32Array,
  { hidden, logits }: Activations,
): void {
  applyLayer(perceptron.hidden, input, hidden);
  for (let unit = 0; unit < hidden.length; unit++) hidden[unit] = Math.max(0, hidden[unit]);
  applyLayer(perceptron.output, hidden, logits);
}

export function predictProbabilities(perceptron: Perceptron, input: Float32Array): Float32Array {
  const activations = createActivations(perceptron);
  runPerceptron(perceptron, input, activations);
  return applySoftmax(activations.logits);
}

export function applySoftmax(logits: Float32Array): Float32Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = exponentials.reduce((total, value) => total + value);
  return exponentials.map((value) => value / sum);
}

function applyLayer({ weights, biases }: Layer, input: Float32Array, output: Float32Array): void {
  const inputCount = input.length;
  for (let unit = 0, offset = 0; unit < output.length; unit++, offset += inputCount) {
    let sum = biases[unit];
    for (let index = 0; index < inputCount; index++) sum += weights[offset + index] * input[index];
    output[unit] = sum;
  }
}

import {
  applySoftmax,
  createActivations,
  runPerceptron,
  type Activations,
  type Layer,
  type Perceptron,
} from '../../src/imaging/network/perceptron.js';
import { chooseIndex, type Random } from './random.js';

export interface Example {
  input: Float32Array;
  classIndex: number;
}

export interface TrainingOptions {
  hiddenCount: number;
  classCount: number;
  stepCount: number;
  /** Decays linearly to 0. */
  learningRate: number;
  /** The probability that an input is replaced by its mean. */
  inputDropout: number;
  random: Random;
}

interface Standardization {
  means: Float32Array;
  scales: Float32Array;
}

const MIN_DEVIATION = 0.02;

/** Minimizes cross-entropy by stochastic gradient descent. The result takes raw inputs. */
export function trainPerceptron(
  examples: readonly Example[],
  options: TrainingOptions,
): Perceptron {
  const { hiddenCount, classCount, stepCount, inputDropout, random } = options;
  const standardization = computeStandardization(examples);
  const { means, scales } = standardization;
  const perceptron = {
    hidden: createLayer(means.length, hiddenCount, random),
    output: createLayer(hiddenCount, classCount, random),
  };
  const activations = createActivations(perceptron);
  const input = new Float32Array(means.length);
  for (let step = 0; step < stepCount; step++) {
    const example = examples[chooseIndex(random, examples.length)];
    for (let index = 0; index < input.length; index++) {
      const value = (example.input[index] - means[index]) * scales[index];
      input[index] = random() < inputDropout ? 0 : value / (1 - inputDropout);
    }
    runPerceptron(perceptron, input, activations);
    const rate = options.learningRate * (1 - step / stepCount);
    backpropagate(perceptron, { input, classIndex: example.classIndex }, activations, rate);
  }
  foldStandardization(perceptron.hidden, standardization);
  return perceptron;
}

function createLayer(inputCount: number, outputCount: number, random: Random): Layer {
  const limit = Math.sqrt(1 / inputCount);
  return {
    weights: Float32Array.from(
      { length: inputCount * outputCount },
      () => (2 * random() - 1) * limit,
    ),
    biases: new Float32Array(outputCount),
  };
}

function backpropagate(
  { hidden, output }: Perceptron,
  { input, classIndex }: Example,
  activations: Activations,
  rate: number,
): void {
  const outputErrors = applySoftmax(activations.logits);
  outputErrors[classIndex] -= 1;
  const hiddenCount = activations.hidden.length;
  const hiddenErrors = new Float32Array(hiddenCount);
  for (let unit = 0; unit < hiddenCount; unit++) {
    if (activations.hidden[unit] === 0) continue;
    for (let row = 0; row < outputErrors.length; row++) {
      hiddenErrors[unit] += outputErrors[row] * output.weights[row * hiddenCount + unit];
    }
  }
  updateLayer(output, activations.hidden, outputErrors, rate);
  updateLayer(hidden, input, hiddenErrors, rate);
}

function updateLayer(
  { weights, biases }: Layer,
  input: Float32Array,
  errors: Float32Array,
  rate: number,
): void {
  for (let row = 0; row < errors.length; row++) {
    if (errors[row] === 0) continue;
    const change = rate * errors[row];
    const offset = row * input.length;
    biases[row] -= change;
    for (let index = 0; index < input.length; index++)
      weights[offset + index] -= change * input[index];
  }
}

function computeStandardization(examples: readonly Example[]): Standardization {
  const computeMean = (getValue: (example: Example) => number): number =>
    examples.reduce((sum, example) => sum + getValue(example), 0) / examples.length;
  const means = examples[0].input.map((_, index) => computeMean(({ input }) => input[index]));
  const scales = means.map((mean, index) => {
    const deviation = Math.sqrt(computeMean(({ input }) => (input[index] - mean) ** 2));
    return 1 / Math.max(MIN_DEVIATION, deviation);
  });
  return { means, scales };
}

function foldStandardization({ weights, biases }: Layer, { means, scales }: Standardization): void {
  for (let offset = 0; offset < weights.length; offset++) {
    const column = offset % means.length;
    weights[offset] *= scales[column];
    biases[Math.floor(offset / means.length)] -= weights[offset] * means[column];
  }
}

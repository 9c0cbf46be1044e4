import { describe, expect, it } from 'vitest';
import { predictScores } from '../../src/imaging/classifier/kernel-model.js';
import { prepareKernelRidge } from './kernel-ridge.js';

// Exclusive or, which no linear model fits.
const EXAMPLES = [
  [0, 0, 0],
  [0, 9, 1],
  [9, 9, 0],
  [9, 0, 1],
].map(([x, y, classIndex]) => ({ variants: [Uint8ClampedArray.of(x, y)], classIndex }));

const fitModel = prepareKernelRidge(EXAMPLES, { classCount: 2, penalty: 0.001 });

describe('prepareKernelRidge', () => {
  it('fits the class of every example', () => {
    const model = fitModel(() => true);

    for (const { variants, classIndex } of EXAMPLES) {
      expect(predictScores(model, variants)[classIndex]).toBeCloseTo(1);
    }
  });

  it('learns nothing from an excluded example', () => {
    const model = fitModel(({ classIndex }) => classIndex === 0);

    expect(predictScores(model, EXAMPLES[1].variants)[1]).toBeCloseTo(0);
  });
});

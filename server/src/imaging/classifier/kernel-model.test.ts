import { describe, expect, it } from 'vitest';
import {
  computeSquaredDistance,
  decodeKernelModel,
  encodeKernelModel,
  predictScores,
} from './kernel-model.js';

const MODEL = {
  bandwidth: 100,
  examples: [Uint8ClampedArray.of(0, 0, 0), Uint8ClampedArray.of(50, 50, 50)],
  weights: [Float32Array.of(1, 0), Float32Array.of(0, 1)],
};

describe('computeSquaredDistance', () => {
  it('counts every element of a length that is not a multiple of 4', () => {
    const values = Uint8ClampedArray.of(1, 2, 3, 4, 5, 6);

    expect(computeSquaredDistance(values, new Uint8ClampedArray(6))).toBe(91);
  });
});

describe('predictScores', () => {
  it('favors the class of the nearest example', () => {
    const [first, second] = predictScores(MODEL, [Uint8ClampedArray.of(48, 50, 53)]);

    expect(second).toBeGreaterThan(first + 0.5);
  });

  it('gives no class a score for an input that is far from every example', () => {
    const scores = predictScores(MODEL, [Uint8ClampedArray.of(200, 0, 200)]);

    expect(Math.max(...scores)).toBeCloseTo(0);
  });
});

describe('decodeKernelModel', () => {
  it('reads what encodeKernelModel has written', () => {
    expect(decodeKernelModel(encodeKernelModel(MODEL))).toEqual(MODEL);
  });
});

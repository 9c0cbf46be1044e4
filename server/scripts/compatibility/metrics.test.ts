import { describe, expect, it } from 'vitest';
import { computeAnswerCredit, computeAuc } from './metrics.js';

describe('computeAuc', () => {
  it('returns the share of correctly ordered pairs', () => {
    expect(computeAuc([3, 1], [2, 0])).toBe(0.75);
  });

  it('counts a tie as one half', () => {
    expect(computeAuc([1], [1])).toBe(0.5);
  });
});

describe('computeAnswerCredit', () => {
  it('returns 0 when another candidate scores higher', () => {
    expect(computeAnswerCredit([1, 2], 0)).toBe(0);
  });

  it('divides the credit among tied candidates', () => {
    expect(computeAnswerCredit([2, 2, 1, 0], 1)).toBe(0.5);
  });
});

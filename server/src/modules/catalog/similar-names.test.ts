import { describe, expect, it } from 'vitest';
import { findSimilarNames } from './similar-names.js';

describe('findSimilarNames', () => {
  it.for([
    ['levis', ["Levi's"]],
    ['Hermes', ['Hermès']],
    ['Nike Sportswear', ['Nike']],
    ['Nordhaven', []],
  ] as const)('matches %s to %j', ([name, expectedNames]) => {
    expect(findSimilarNames(name, ["Levi's", 'Hermès', 'Nike', 'On'])).toEqual(expectedNames);
  });
});

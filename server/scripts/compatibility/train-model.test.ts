import { describe, expect, it } from 'vitest';
import type { ModelItem } from '../../src/recommender/compatibility/features.js';
import { scoreItems, type CompatibilityModel } from '../../src/recommender/compatibility/model.js';
import { createSeededRandom } from '../seeded-random.js';
import { trainModel } from './train-model.js';

function createOutfit(upperName: string, shoeName: string): ModelItem[] {
  return [
    { slot: 'upper', name: upperName },
    { slot: 'shoe', name: shoeName },
  ];
}

function trainOnTwoStyles(): CompatibilityModel {
  const outfits = Array.from({ length: 20 }, () => [
    createOutfit('blouse', 'heels'),
    createOutfit('hoodie', 'sneakers'),
  ]).flat();
  return trainModel(outfits, createSeededRandom(1), () => undefined);
}

describe('trainModel', () => {
  it('scores a pair from the training data above a crossed pair', () => {
    const model = trainOnTwoStyles();
    expect(scoreItems(model, createOutfit('blouse', 'heels'))).toBeGreaterThan(
      scoreItems(model, createOutfit('blouse', 'sneakers')) + 0.1,
    );
  });

  it('produces identical weights from the same seed', () => {
    expect(trainOnTwoStyles()).toEqual(trainOnTwoStyles());
  });
});

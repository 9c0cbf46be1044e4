import { describe, expect, it } from 'vitest';
import { chooseClass } from './classifier.js';
import { GARMENT_CLASSES } from './garment-classes.js';

function chooseFrom(scores: Record<string, number>) {
  return chooseClass(GARMENT_CLASSES.map(({ label }) => scores[label] ?? 0));
}

describe('chooseClass', () => {
  it('sums the scores of a category before it chooses a class', () => {
    expect(chooseFrom({ dress: 0.4, shirt: 0.35, polo: 0.25 }).garmentClass.label).toBe('shirt');
  });

  it('can be certain of the category and unsure of the class', () => {
    expect(chooseFrom({ shirt: 0.35, polo: 0.3 })).toMatchObject({
      isCategoryCertain: true,
      isClassCertain: false,
    });
  });

  it('gives a best guess when it is unsure', () => {
    expect(chooseFrom({ skirt: 0.2 })).toMatchObject({
      garmentClass: { label: 'skirt' },
      isCategoryCertain: false,
    });
  });
});

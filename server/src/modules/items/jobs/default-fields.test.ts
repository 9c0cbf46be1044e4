import { describe, expect, it } from 'vitest';
import { FixedClassifier } from '../../../../test/fixed-classifier.js';
import { fillGarmentFields } from './default-fields.js';

type DescribedItem = Parameters<typeof fillGarmentFields>[0];

const trousers = await new FixedClassifier().classify();
const importedItem: DescribedItem = {
  category: 'other',
  garmentType: null,
  colors: ['#24355a'],
  defaultFields: ['name', 'category', 'garmentType'],
};

describe('fillGarmentFields', () => {
  it('names the item after its category when the class is uncertain', () => {
    expect(fillGarmentFields(importedItem, { ...trousers, isClassCertain: false })).toEqual({
      category: 'bottom',
      garmentType: null,
      name: 'Navy bottoms',
    });
  });

  it('fills nothing that contradicts the category that the user chose', () => {
    const item: DescribedItem = {
      ...importedItem,
      category: 'dress',
      defaultFields: ['name', 'garmentType'],
    };

    expect(fillGarmentFields(item, trousers)).toEqual({});
  });

  it('keeps a default category that holds the type that the user chose', () => {
    const item: DescribedItem = {
      ...importedItem,
      garmentType: 'sleepwear',
      defaultFields: ['category'],
    };

    expect(fillGarmentFields(item, trousers)).toEqual({});
  });

  it('does not name the item after another type than the user chose', () => {
    const item: DescribedItem = {
      ...importedItem,
      category: 'bottom',
      garmentType: 'skirt',
      defaultFields: ['name'],
    };

    expect(fillGarmentFields(item, trousers).name).toBe('Navy bottoms');
  });
});

import { describe, expect, it } from 'vitest';
import { createClosetItem, createWardrobe } from '../../test/closet-items.js';
import type { GarmentType } from '../wardrobe/vocabulary.js';
import { createGarment, type Garment } from './garment.js';
import { canLayerOver, canStackLayers, findSeedConflict, listPossibleForms } from './rules.js';

function createGarments(types: GarmentType[]): Garment[] {
  return createWardrobe(types).items.map(createGarment);
}

describe('listPossibleForms', () => {
  it.each<[GarmentType[], string[]]>([
    [['tShirt', 'jeans', 'boots'], ['top,bottom,shoes']],
    [['dress', 'boots'], ['dress,shoes']],
    [['tShirt', 'jeans'], []],
    [['tShirt', 'polo', 'shirt', 'jacket'], []],
  ])('maps the closet %j to %j', (types, expectedForms) => {
    expect(listPossibleForms(createGarments(types), []).map(String)).toEqual(expectedForms);
  });
});

describe('a hoodie in outerwear', () => {
  const hoodie = createGarment(createClosetItem('hoodie', { category: 'outerwear' }));

  it('fits under a coat', () => {
    expect(canStackLayers(hoodie, createGarment(createClosetItem('coat')))).toBe(true);
  });

  it('is not layered over a sweater', () => {
    expect(canLayerOver(hoodie, createGarments(['sweater']))).toBe(false);
  });
});

describe('findSeedConflict', () => {
  it.each<[GarmentType[], string[] | undefined]>([
    [
      ['jeans', 'tShirt', 'skirt'],
      ['jeans', 'skirt'],
    ],
    [
      ['dress', 'jeans'],
      ['dress', 'jeans'],
    ],
    [
      ['coat', 'puffer'],
      ['coat', 'puffer'],
    ],
    [['blazer', 'coat'], undefined],
    [['scarf', 'belt'], undefined],
  ])('maps the seeds %j to %j', (types, expectedIds) => {
    expect(findSeedConflict(createGarments(types))?.map(({ id }) => id)).toEqual(expectedIds);
  });
});

import { describe, expect, it } from 'vitest';
import { inferGarmentType } from './infer-garment-type.js';

describe('inferGarmentType', () => {
  it.each([
    ['White T-shirt', 'top', 'tShirt'],
    ['Grey sweatshirt', 'top', 'hoodie'],
    ['Short-sleeve shirt', 'top', 'shirt'],
    ['Long sleeve tee', 'top', 'longSleeve'],
    ['Denim shorts', 'bottom', 'shorts'],
    ['Short denim skirt', 'bottom', 'skirt'],
    ['Sweatpants', 'bottom', 'joggers'],
    ['Down jacket', 'outerwear', 'puffer'],
    ['Trench coat', 'outerwear', 'raincoat'],
    ['Heeled BOOTS', 'shoes', 'boots'],
    ['Wool hat', 'accessory', 'beanie'],
  ] as const)('maps "%s" in the category %s to %s', (name, category, expectedType) => {
    expect(inferGarmentType(name, category)).toBe(expectedType);
  });

  it('returns null for a name without a keyword', () => {
    expect(inferGarmentType('IMG 12', 'top')).toBeNull();
  });

  it('ignores keywords of other categories', () => {
    expect(inferGarmentType('Shirt dress', 'dress')).toBe('dress');
  });
});

import { describe, expect, it } from 'vitest';
import { COLOR_SWATCHES } from '../../wardrobe/vocabulary.js';
import { getColorName } from './color-name.js';

describe('getColorName', () => {
  it.each(Object.entries(COLOR_SWATCHES))('maps the %s swatch to its own name', (name, hex) => {
    expect(getColorName(hex)).toBe(name);
  });

  it.each([
    ['forest green', '#173d26', 'green'],
    ['washed denim', '#6f8fb0', 'blue'],
    ['raw denim', '#27344d', 'navy'],
    ['charcoal', '#505052', 'grey'],
    ['mustard', '#d1a62c', 'yellow'],
    ['lilac', '#bda5d8', 'purple'],
    ['chocolate', '#4e3322', 'brown'],
  ])('maps %s (%s) to %s', (_shade, hex, expectedName) => {
    expect(getColorName(hex)).toBe(expectedName);
  });

  it('throws for a string that is not a color', () => {
    expect(() => getColorName('#12')).toThrow(RangeError);
  });
});

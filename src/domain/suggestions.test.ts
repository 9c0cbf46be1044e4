import type { Category } from './entities';
import { createOutfitSeed, describeMissingItems, describeSeedProblem } from './suggestions';

const ALL_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'shoes'];

const buildSeeds = (...categories: Category[]) =>
  categories.map((category, index) => ({ category, name: 'AB'[index] }));

describe('describeMissingItems', () => {
  it.each<[Category[], string | null]>([
    [['top', 'bottom', 'shoes'], null],
    [['dress', 'shoes'], null],
    [['dress'], 'a pair of shoes'],
    [['bottom', 'shoes'], 'a top or a dress'],
    [['top', 'outerwear'], 'a bottom or a dress, and a pair of shoes'],
    [[], 'a top and a bottom (or a dress), and a pair of shoes'],
  ])('maps %j to %j', (categories, expectedText) => {
    expect(describeMissingItems(categories)).toBe(expectedText);
  });
});

describe('describeSeedProblem', () => {
  it('names two seeds of one category', () => {
    expect(describeSeedProblem(buildSeeds('bottom', 'bottom'), ALL_CATEGORIES)).toBe(
      "“A” and “B” can't go together: an outfit has one bottom.",
    );
  });

  it('reports a dress with a top', () => {
    expect(describeSeedProblem(buildSeeds('top', 'dress'), ALL_CATEGORIES)).toContain(
      'a dress takes',
    );
  });

  it('reports a seed top in a closet without bottoms', () => {
    expect(describeSeedProblem(buildSeeds('top'), ['top', 'dress', 'shoes'])).toBe(
      'Add a bottom to your closet to wear with “A”.',
    );
  });

  it('accepts two outer layers', () => {
    expect(describeSeedProblem(buildSeeds('outerwear', 'outerwear'), ALL_CATEGORIES)).toBeNull();
  });
});

describe('createOutfitSeed', () => {
  it('widens the temperature range within the limits of an outfit', () => {
    const day = {
      date: '2027-01-10',
      occasion: 'work',
      minC: -29,
      maxC: -20,
      isRainy: false,
    } as const;
    expect(createOutfitSeed(day)).toMatchObject({ tempMinC: -30, tempMaxC: -17 });
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createClosetItem,
  createDay,
  createDays,
  createRecommenderDependencies,
  createWardrobe,
} from '../../test/closet-items.js';
import {
  COLOR_NAMES,
  FIELD_LIMITS,
  GARMENT_TYPES,
  OCCASIONS,
  SEASONS,
  type Category,
  type GarmentType,
} from '../wardrobe/vocabulary.js';
import { createGarment } from './garment.js';
import { planDays } from './plan-days.js';
import { findSeedConflict, listPossibleForms } from './rules.js';
import { suggestOutfits } from './suggest-outfits.js';
import type { ClosetItem, Day } from './types.js';

const RUN_OPTIONS = { seed: 20270110, numRuns: 200 };

const itemArbitrary = fc
  .record({
    type: fc.constantFrom(...GARMENT_TYPES),
    hasType: fc.constantFrom(true, true, true, false),
    name: fc.constantFrom('IMG 12', 'Wool', 'Striped linen', 'Silk', '紅色', '🙂'),
    colorNames: fc.subarray([...COLOR_NAMES], { maxLength: FIELD_LIMITS.colorCount }),
    seasons: fc.subarray([...SEASONS]),
  })
  .map(({ type, hasType, ...fields }) =>
    createClosetItem(type, { ...fields, garmentType: hasType ? type : null }),
  );

const closetArbitrary = fc
  .array(itemArbitrary, { maxLength: 50, size: 'max' })
  .map((items) => items.map((item, index) => ({ ...item, id: `item-${index}` })))
  .filter((items) => listPossibleForms(items.map(createGarment), []).length > 0);

const temperatureArbitrary = fc.integer(FIELD_LIMITS.temperatureC);
const dayArbitrary = fc
  .record({
    temperatureC: temperatureArbitrary,
    occasion: fc.constantFrom(...OCCASIONS),
    isRainy: fc.boolean(),
    latitude: fc.constantFrom(null, 52, 0, -34),
  })
  .map(({ temperatureC, ...fields }) => createDay(temperatureC, fields));

interface Scenario {
  items: ClosetItem[];
  day: Day;
  seeds: ClosetItem[];
  outfits: ClosetItem[][];
  reasons: string[];
}

function assertForAllScenarios(maxSeedCount: number, check: (scenario: Scenario) => void): void {
  const seedIndexesArbitrary = fc.array(fc.nat(), { maxLength: maxSeedCount });
  const property = fc.property(
    closetArbitrary,
    dayArbitrary,
    seedIndexesArbitrary,
    (items, day, seedIndexes) => {
      const seeds = [...new Set(seedIndexes.map((index) => items[index % items.length]))];
      fc.pre(!findSeedConflict(seeds.map(createGarment)));
      const seedItemIds = seeds.map(({ id }) => id);
      const suggestions = suggestOutfits(
        createWardrobe(items),
        { day, seedItemIds, previousOutfits: [], temperatureUnit: 'C' },
        createRecommenderDependencies(),
      );
      const outfits = suggestions.map(({ itemIds }) =>
        items.filter(({ id }) => itemIds.includes(id)),
      );
      check({ items, day, seeds, outfits, reasons: suggestions.map(({ reason }) => reason) });
    },
  );
  fc.assert(property, RUN_OPTIONS);
}

function filterByCategory(items: ClosetItem[], ...categories: Category[]): ClosetItem[] {
  return items.filter(({ category }) => categories.includes(category));
}

function includesType(items: ClosetItem[], ...types: GarmentType[]): boolean {
  return items.some(({ garmentType }) => garmentType !== null && types.includes(garmentType));
}

describe('suggestOutfits on random closets', () => {
  it('returns one to five outfits without seeds', () => {
    assertForAllScenarios(0, ({ outfits }) => {
      expect([1, 2, 3, 4, 5]).toContain(outfits.length);
    });
  });

  it('combines one top and one bottom, or one dress, with one pair of shoes', () => {
    assertForAllScenarios(3, ({ outfits }) => {
      for (const outfit of outfits) {
        const base = filterByCategory(outfit, 'top', 'bottom', 'dress', 'shoes');
        const categories = base.map(({ category }) => category).sort();
        expect(['bottom,shoes,top', 'dress,shoes']).toContain(categories.join());
      }
    });
  });

  it('includes every seed', () => {
    assertForAllScenarios(3, ({ outfits, seeds }) => {
      for (const outfit of outfits) expect(outfit).toEqual(expect.arrayContaining(seeds));
    });
  });

  it('never fills a slot twice', () => {
    assertForAllScenarios(3, ({ outfits }) => {
      for (const outfit of outfits)
        expect(findSeedConflict(outfit.map(createGarment))).toBeUndefined();
    });
  });

  it('returns distinct outfits', () => {
    assertForAllScenarios(2, ({ outfits }) => {
      expect(new Set(outfits.map((outfit) => JSON.stringify(outfit))).size).toBe(outfits.length);
    });
  });

  it('includes outerwear below 15 °C, or 10 °C for sport, if the closet has any', () => {
    assertForAllScenarios(2, ({ items, day, outfits }) => {
      const isCold = day.maxC < (day.occasion === 'sport' ? 10 : 15);
      fc.pre(isCold && filterByCategory(items, 'outerwear').length > 0);
      for (const outfit of outfits) expect(filterByCategory(outfit, 'outerwear')).not.toEqual([]);
    });
  });

  it('includes no coat above 22 °C', () => {
    assertForAllScenarios(0, ({ day, outfits }) => {
      fc.pre(day.maxC > 22);
      expect(includesType(outfits.flat(), 'coat', 'puffer', 'raincoat')).toBe(false);
    });
  });

  it('includes no shorts below 10 °C if the closet has long trousers', () => {
    assertForAllScenarios(0, ({ items, day, outfits }) => {
      fc.pre(day.maxC < 10 && includesType(items, 'jeans', 'trousers'));
      expect(includesType(outfits.flat(), 'shorts')).toBe(false);
    });
  });

  it('gives each outfit a reason of at most 170 characters', () => {
    assertForAllScenarios(3, ({ reasons }) => {
      for (const reason of reasons) {
        expect(reason).toMatch(/^[A-Z].{8,168}\.$/);
      }
    });
  });
});

describe('planDays on random closets', () => {
  it.each(['week', 'trip'] as const)('repeats no top on consecutive days of a %s', (goal) => {
    const temperaturesArbitrary = fc.array(temperatureArbitrary, { minLength: 2, maxLength: 7 });
    const property = fc.property(closetArbitrary, temperaturesArbitrary, (items, temperatures) => {
      const days = createDays(temperatures);
      const proposals = planDays(
        createWardrobe(items),
        { goal, days, plannedOutfits: [], packedItemIds: [], temperatureUnit: 'C' },
        createRecommenderDependencies(),
      );
      const topIds = filterByCategory(items, 'top', 'dress').map(({ id }) => id);
      const topsByDay = proposals.map(({ options }) =>
        options.map(({ itemIds }) => itemIds.find((id) => topIds.includes(id))),
      );
      for (const [index, tops] of topsByDay.entries()) {
        expect(tops).not.toContain(topsByDay[index - 1]?.[0]);
        expect(tops).not.toContain(topsByDay[index + 1]?.[0]);
      }
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 100 });
  });
});

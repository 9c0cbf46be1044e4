import { createSeededRandom } from '../scripts/seeded-random.js';
import { loadCompatibilityModel } from '../src/recommender/compatibility/model-file.js';
import type { RecommenderDependencies } from '../src/recommender/closet.js';
import type { ClosetItem, Day, Wardrobe } from '../src/recommender/types.js';
import { isInCategory } from '../src/wardrobe/garment-types.js';
import { CATEGORIES, type Category, type GarmentType } from '../src/wardrobe/vocabulary.js';

const model = await loadCompatibilityModel();

export function createRecommenderDependencies(seed = 1): RecommenderDependencies {
  return { model, getRandom: createSeededRandom(seed) };
}

function getCategory(garmentType: GarmentType): Category {
  return CATEGORIES.find((category) => isInCategory(garmentType, category)) ?? 'other';
}

/** The id defaults to the garment type. */
export function createClosetItem(
  garmentType: GarmentType,
  overrides: Partial<ClosetItem> = {},
): ClosetItem {
  return {
    id: garmentType,
    name: 'IMG 12',
    category: getCategory(garmentType),
    garmentType,
    colorNames: ['black'],
    seasons: [],
    materialNames: [],
    ...overrides,
  };
}

export function createWardrobe(
  items: readonly (GarmentType | ClosetItem)[],
  history: Partial<Omit<Wardrobe, 'items'>> = {},
): Wardrobe {
  return {
    items: items.map((item) => (typeof item === 'string' ? createClosetItem(item) : item)),
    savedOutfits: [],
    wearDays: [],
    ...history,
  };
}

export function createDay(temperatureC: number, overrides: Partial<Day> = {}): Day {
  return {
    date: '2027-05-10',
    occasion: 'casual',
    minC: temperatureC,
    maxC: temperatureC,
    isRainy: false,
    latitude: null,
    ...overrides,
  };
}

/** Consecutive days from 2027-05-10, at most 22. */
export function createDays(temperaturesC: number[], overrides: Partial<Day> = {}): Day[] {
  return temperaturesC.map((temperatureC, index) =>
    createDay(temperatureC, { ...overrides, date: `2027-05-${10 + index}` }),
  );
}

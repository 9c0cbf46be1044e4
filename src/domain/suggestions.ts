import type { components } from '../generated/api';
import { FIELD_LIMITS } from '../generated/vocabulary';
import { clamp } from './clamp';
import type { AiJobRequest, Category, Item } from './entities';
import type { OutfitSeed } from './outfitDraft';

export type SuggestRequest = Extract<AiJobRequest, { kind: 'suggest' }>;
export type Suggestion = components['schemas']['Suggestion'];
export type SuggestionDay = components['schemas']['SuggestionDay'];
export type DayWeather = Pick<SuggestionDay, 'minC' | 'maxC' | 'isRainy'>;

/** A day of a finished job, with its outfits in order of preference. */
export interface DayProposal extends SuggestionDay {
  options: Suggestion[];
}

type Seed = Pick<Item, 'name' | 'category'>;

/** A saved suggestion's temperature range exceeds its day's range by this much on each side. */
const RANGE_MARGIN_C = 3;
const SINGLE_PIECE_CATEGORIES: readonly Category[] = ['top', 'bottom', 'dress', 'shoes', 'bag'];

// The server refuses the same requests. The phone checks first, to explain at once and offline.

/** For example "a bottom or a dress, and shoes". Null when the categories make an outfit. */
export function describeMissingItems(categories: readonly Category[]): string | null {
  const missingHalves = (['top', 'bottom'] as const).filter((half) => !categories.includes(half));
  const needsClothes = missingHalves.length > 0 && !categories.includes('dress');
  const needsShoes = !categories.includes('shoes');
  if (!needsClothes) return needsShoes ? 'a pair of shoes' : null;
  const clothes =
    missingHalves.length > 1
      ? 'a top and a bottom (or a dress)'
      : `a ${missingHalves[0]} or a dress`;
  return needsShoes ? `${clothes}, and a pair of shoes` : clothes;
}

function describeConflict(first: Seed, second: Seed): string | null {
  const categories = [first.category, second.category];
  const names = `“${first.name}” and “${second.name}” can't go together`;
  if (first.category === second.category && SINGLE_PIECE_CATEGORIES.includes(first.category)) {
    const piece = first.category === 'shoes' ? 'pair of shoes' : first.category;
    return `${names}: an outfit has one ${piece}.`;
  }
  const hasHalf = categories.includes('top') || categories.includes('bottom');
  return categories.includes('dress') && hasHalf
    ? `${names}: a dress takes the place of a top and a bottom.`
    : null;
}

/** Why no outfit can contain all of `seeds`, in the user's words. Null when one can. */
export function describeSeedProblem(
  seeds: readonly Seed[],
  ownedCategories: readonly Category[],
): string | null {
  const conflict = seeds
    .flatMap((first, index) =>
      seeds.slice(index + 1).map((second) => describeConflict(first, second)),
    )
    .find((text) => text !== null);
  if (conflict) return conflict;

  const half = seeds.find(({ category }) => category === 'top' || category === 'bottom');
  const otherHalf = half?.category === 'top' ? 'bottom' : 'top';
  if (!half || ownedCategories.includes(otherHalf)) return null;
  return `Add a ${otherHalf} to your closet to wear with “${half.name}”.`;
}

export function createSteadyWeather(temperatureC: number): DayWeather {
  return { minC: temperatureC, maxC: temperatureC, isRainy: false };
}

export function clampTemperature(temperatureC: number): number {
  const { min, max } = FIELD_LIMITS.temperatureC;
  return clamp(Math.round(temperatureC), min, max);
}

/** The fields of an outfit that was suggested for `day`. */
export function createOutfitSeed({ occasion, minC, maxC }: SuggestionDay): OutfitSeed {
  return {
    occasion,
    tempMinC: clampTemperature(minC - RANGE_MARGIN_C),
    tempMaxC: clampTemperature(maxC + RANGE_MARGIN_C),
    source: 'suggested',
  };
}

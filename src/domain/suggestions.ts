import type { components } from '../generated/api';
import type { AiJobRequest, Category, Item } from './entities';
import type { OutfitSeed } from './outfitDraft';
import { clampTemperature } from './temperature';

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
  const missingCategories = (['top', 'bottom'] as const).filter(
    (category) => !categories.includes(category),
  );
  const needsClothes = missingCategories.length > 0 && !categories.includes('dress');
  const needsShoes = !categories.includes('shoes');
  if (!needsClothes) return needsShoes ? 'a pair of shoes' : null;
  const clothes =
    missingCategories.length > 1
      ? 'a top and a bottom (or a dress)'
      : `a ${missingCategories[0]} or a dress`;
  return needsShoes ? `${clothes}, and a pair of shoes` : clothes;
}

function describeConflict(first: Seed, second: Seed): string | null {
  const categories = [first.category, second.category];
  const names = `“${first.name}” and “${second.name}” can't go together`;
  if (first.category === second.category && SINGLE_PIECE_CATEGORIES.includes(first.category)) {
    const piece = first.category === 'shoes' ? 'pair of shoes' : first.category;
    return `${names}: an outfit has one ${piece}.`;
  }
  const hasTopOrBottom = categories.includes('top') || categories.includes('bottom');
  return categories.includes('dress') && hasTopOrBottom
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

  const topOrBottom = seeds.find(({ category }) => category === 'top' || category === 'bottom');
  const complementCategory = topOrBottom?.category === 'top' ? 'bottom' : 'top';
  if (!topOrBottom || ownedCategories.includes(complementCategory)) return null;
  return `Add a ${complementCategory} to your closet to wear with “${topOrBottom.name}”.`;
}

export function createSteadyWeather(temperatureC: number): DayWeather {
  return { minC: temperatureC, maxC: temperatureC, isRainy: false };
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

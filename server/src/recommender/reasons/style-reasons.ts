import type { Occasion } from '../../wardrobe/vocabulary.js';
import { getColorScheme, isAccent, listColors } from '../factors/color-harmony.js';
import { getFormalityError, isPreferred, suitsOccasion } from '../factors/occasion.js';
import { isMainPiece } from '../garment.js';
import { listPairs, selectBest } from '../math.js';
import type { ScoringContext } from '../score.js';
import type { Outfit } from '../search.js';
import { capitalizeText, formatGarments, formatList, formatSubject } from './wording.js';

const OCCASION_PHRASES: Record<Occasion, string> = {
  casual: 'a casual day',
  work: 'work',
  formal: 'a formal event',
  sport: 'a workout',
  party: 'a party',
  travel: 'a day of travel',
  other: 'an ordinary day',
};

/** The model has to rate a pair well above chance, which is 0, before a reason cites it. */
const MIN_CITED_PAIR_SCORE = 0.5;
const MAX_CITED_COLOR_COUNT = 3;

export function describeOccasionMismatch(outfit: Outfit, occasion: Occasion): string | null {
  const unsuitableGarments = outfit.filter((garment) => !suitsOccasion(garment, occasion));
  if (unsuitableGarments.length === 0) return null;
  const leastSuitableGarments = selectBest(unsuitableGarments, 1, (garment) =>
    getFormalityError(garment, occasion),
  );
  return `${formatSubject(leastSuitableGarments, 'is', 'are')} a compromise for ${OCCASION_PHRASES[occasion]}.`;
}

export function describeOccasionFit(outfit: Outfit, occasion: Occasion): string | null {
  const preferredGarments = outfit.filter(
    (garment) => isMainPiece(garment) && isPreferred(garment, occasion),
  );
  if (preferredGarments.length === 0) return null;
  return `${formatSubject(preferredGarments.slice(0, 2), 'suits', 'suit')} ${OCCASION_PHRASES[occasion]}.`;
}

export function describeAccentColors(outfit: Outfit): string | null {
  const scheme = getColorScheme(outfit);
  const accents = outfit.filter(isAccent);
  if (scheme === 'harmoniousPair') {
    return `${capitalizeText(formatList(listColors(accents)))} set each other off.`;
  }
  const neutrals = listColors(outfit.filter((garment) => !isAccent(garment)));
  // The sentence on the weather names the outerwear already.
  const accentGarment = accents.find(
    (garment) => isMainPiece(garment) && garment.category !== 'outerwear',
  );
  if (scheme !== 'singleAccent' || !accentGarment || neutrals.length === 0) return null;
  const subject = neutrals.length > MAX_CITED_COLOR_COUNT ? 'neutrals' : formatList(neutrals);
  const verb = neutrals.length === 1 ? 'keeps' : 'keep';
  return `${capitalizeText(subject)} ${verb} ${formatGarments([accentGarment])} in focus.`;
}

export function describeNeutralColors(outfit: Outfit): string | null {
  const colors = listColors(outfit);
  if (getColorScheme(outfit) !== 'neutral' || colors.length < 2) return null;
  if (colors.length > MAX_CITED_COLOR_COUNT) return null;
  return `${capitalizeText(formatList(colors))} make a calm palette.`;
}

export function describeCompatibility(outfit: Outfit, context: ScoringContext): string | null {
  const pair = selectBest(listPairs(outfit.filter(isMainPiece)), 1, context.scorePair).at(0);
  if (!pair || context.scorePair(pair) < MIN_CITED_PAIR_SCORE) return null;
  return `${capitalizeText(formatGarments(pair))} are a natural pair.`;
}

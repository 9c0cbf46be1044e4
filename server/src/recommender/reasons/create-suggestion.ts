import { CATEGORIES } from '../../wardrobe/vocabulary.js';
import type { ScoringContext } from '../score.js';
import type { Outfit } from '../search.js';
import type { Suggestion, TemperatureUnit } from '../types.js';
import { describeFreshness, describePairing } from './history-reasons.js';
import {
  describeAccentColors,
  describeCompatibility,
  describeNeutralColors,
  describeOccasionFit,
  describeOccasionMismatch,
} from './style-reasons.js';
import { describeWeather } from './weather-reasons.js';

/** A third sentence is added only up to this length, which is three lines on a phone. */
const MAX_FULL_REASON_LENGTH = 120;

function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

/**
 * One sentence each on style, weather and the user's history. Every sentence reads the function
 * that scored its factor, so it cannot claim what the ranking did not use.
 */
function createReason(
  outfit: Outfit,
  context: ScoringContext,
  unit: TemperatureUnit,
  listIndex: number,
): string {
  const { day } = context;
  const mismatchSentence = describeOccasionMismatch(outfit, day.occasion);
  const styleSentence =
    mismatchSentence ??
    describeAccentColors(outfit) ??
    describeCompatibility(outfit, context) ??
    describeOccasionFit(outfit, day.occasion) ??
    describeNeutralColors(outfit);
  const weatherSentence = describeWeather(outfit, day, unit);
  const historySentence = describeFreshness(outfit, context) ?? describePairing(outfit, context);

  const fullReason = joinSentences([styleSentence, weatherSentence, historySentence]);
  if (fullReason.length <= MAX_FULL_REASON_LENGTH) return fullReason;
  // Alternating keeps the reasons of a list from all starting with the same words.
  const firstSentence =
    listIndex % 2 === 0 ? (historySentence ?? styleSentence) : (styleSentence ?? historySentence);
  return joinSentences([mismatchSentence ?? firstSentence, weatherSentence]);
}

export function createSuggestion(
  outfit: Outfit,
  context: ScoringContext,
  unit: TemperatureUnit,
  listIndex: number,
): Suggestion {
  const sortedOutfit = outfit.toSorted(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
  return {
    itemIds: sortedOutfit.map(({ id }) => id),
    reason: createReason(sortedOutfit, context, unit, listIndex),
  };
}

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
  const mismatch = describeOccasionMismatch(outfit, day.occasion);
  const style =
    mismatch ??
    describeAccentColors(outfit) ??
    describeCompatibility(outfit, context) ??
    describeOccasionFit(outfit, day.occasion) ??
    describeNeutralColors(outfit);
  const weather = describeWeather(outfit, day, unit);
  const personal = describeFreshness(outfit, context) ?? describePairing(outfit, context);

  const fullReason = joinSentences([style, weather, personal]);
  if (fullReason.length <= MAX_FULL_REASON_LENGTH) return fullReason;
  // Alternating keeps the reasons of a list from all starting with the same words.
  const lead = listIndex % 2 === 0 ? (personal ?? style) : (style ?? personal);
  return joinSentences([mismatch ?? lead, weather]);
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

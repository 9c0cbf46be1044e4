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

export const MAX_REASON_LENGTH = 170;

/**
 * One sentence each on style, weather and the user's history. Every sentence reads the function
 * that scored its factor, so it cannot claim what the ranking did not use.
 */
function createReason(outfit: Outfit, context: ScoringContext, unit: TemperatureUnit): string {
  const { day } = context;
  const style =
    describeOccasionMismatch(outfit, day.occasion) ??
    describeAccentColors(outfit) ??
    describeCompatibility(outfit, context) ??
    describeOccasionFit(outfit, day.occasion) ??
    describeNeutralColors(outfit);
  const weather = describeWeather(outfit, day, unit);
  const personal = describePairing(outfit, context) ?? describeFreshness(outfit, context);
  const sentences = [style, weather].filter((sentence) => sentence !== null);
  const fullReason = [...sentences, personal].join(' ');
  return personal && fullReason.length <= MAX_REASON_LENGTH ? fullReason : sentences.join(' ');
}

export function createSuggestion(
  outfit: Outfit,
  context: ScoringContext,
  unit: TemperatureUnit,
): Suggestion {
  const sortedOutfit = outfit.toSorted(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
  return {
    itemIds: sortedOutfit.map(({ id }) => id),
    reason: createReason(sortedOutfit, context, unit),
  };
}

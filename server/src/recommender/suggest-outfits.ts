import { findCandidates } from './candidates.js';
import { createCloset, type RecommenderDependencies } from './closet.js';
import { createSuggestion } from './reasons/create-suggestion.js';
import { findBestOutfit } from './search.js';
import type { Day, Suggestion, TemperatureUnit, Wardrobe } from './types.js';
import { addAlternatives, penalizeRepetition } from './variety.js';

export interface SuggestionRequest {
  day: Day;
  temperatureUnit: TemperatureUnit;
  /** Must be free of conflicts; see `findSeedConflict`. */
  seedItemIds: readonly string[];
  /** The item ids of the outfits that the user has just seen, newest first. */
  previousOutfits: readonly (readonly string[])[];
}

const SUGGESTION_COUNT = 5;
/** Lower than within one answer: a garment may return, in another combination. */
const PREVIOUS_OUTFIT_WEIGHT = 0.15;

/** Up to five outfits. Empty only if the closet cannot complete an outfit around the seeds. */
export function suggestOutfits(
  wardrobe: Wardrobe,
  request: SuggestionRequest,
  dependencies: RecommenderDependencies,
): Suggestion[] {
  const closet = createCloset(wardrobe, dependencies);
  const context = { day: request.day, history: closet.history, scorePair: closet.scorePair };
  const seeds = closet.getGarments(request.seedItemIds);
  const candidates = findCandidates(closet.garments, seeds, context);
  const previousOutfits = request.previousOutfits.map(closet.getGarments);

  // When a small closet has no new outfit left, the oldest previous outfits are allowed again.
  for (const avoidedCount of new Set([previousOutfits.length, SUGGESTION_COUNT, 0])) {
    const avoidedOutfits = previousOutfits.slice(0, avoidedCount);
    const penalties = penalizeRepetition(
      closet.tieBreakers,
      avoidedOutfits,
      PREVIOUS_OUTFIT_WEIGHT,
    );
    const firstOutfit = findBestOutfit(candidates, context, penalties);
    if (!firstOutfit) continue;
    const outfits = addAlternatives(firstOutfit, SUGGESTION_COUNT, {
      candidates,
      context,
      penalties,
    });
    return outfits.map((outfit, index) =>
      createSuggestion(outfit, context, request.temperatureUnit, index),
    );
  }
  return [];
}

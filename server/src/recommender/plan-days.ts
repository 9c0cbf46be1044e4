import { findCandidates, type Candidates } from './candidates.js';
import { createCloset, type Closet, type RecommenderDependencies } from './closet.js';
import { coversTorso, isMainPiece } from './garment.js';
import { getDayNumber } from './math.js';
import { createSuggestion } from './reasons/create-suggestion.js';
import { requiresLayer } from './rules.js';
import type { ScoringContext } from './score.js';
import { findBestOutfit, type Outfit, type Penalties } from './search.js';
import type { DatedOutfit, Day, Suggestion, TemperatureUnit, Wardrobe } from './types.js';
import { addAlternatives, getBaseKey, penalizeRepetition } from './variety.js';

export interface PlanRequest {
  /** A week maximizes variety; a trip minimizes the items to pack. */
  goal: 'week' | 'trip';
  /** The open days, in ascending order. */
  days: readonly Day[];
  /** Existing plans between the open days and next to them. */
  plannedOutfits: readonly DatedOutfit[];
  /** Items that are on the trip's packing list already. */
  packedItemIds: readonly string[];
  temperatureUnit: TemperatureUnit;
}

export interface DayProposal {
  date: string;
  /** The proposal, then its alternatives. Empty if every top is in use on an adjacent day. */
  options: Suggestion[];
}

/** Outfits by day number. */
type Schedule = Map<number, Outfit>;

const OPTION_COUNT = 4;
const UNPACKED_PIECE_PENALTY = 1.2;
/** Low enough that a trip takes one bag and one accessory. */
const FIRST_EXTRA_PENALTY = 0.4;
/** How often a top is worn on one trip before another is packed. */
const WEARS_PER_TOP = { cold: 3, warm: 2 };
const OVERWORN_TOP_PENALTY = 1.8;
/** On a trip, a combination may return after this many days. */
const MIN_REPEAT_INTERVAL_DAYS = 3;
const REPEATED_TRIP_OUTFIT_PENALTY = 1.5;

function penalizePacking(
  closet: Closet,
  day: Day,
  schedule: Schedule,
  request: PlanRequest,
): Penalties {
  const scheduledGarments = request.days.flatMap(
    ({ date }) => schedule.get(getDayNumber(date)) ?? [],
  );
  const packedGarments = new Set([
    ...scheduledGarments,
    ...closet.getGarments(request.packedItemIds),
  ]);
  const packedSlots = new Set([...packedGarments].map(({ slot }) => slot));
  const nearbyBaseKeys = [...schedule]
    .filter(
      ([dayNumber]) => Math.abs(dayNumber - getDayNumber(day.date)) < MIN_REPEAT_INTERVAL_DAYS,
    )
    .map(([, outfit]) => getBaseKey(outfit));
  const wearLimit = requiresLayer(day) ? WEARS_PER_TOP.cold : WEARS_PER_TOP.warm;
  const wornTops = scheduledGarments.filter(coversTorso);
  return {
    getGarmentPenalty: (garment) => {
      if (!packedGarments.has(garment)) {
        const isFirstExtra = !isMainPiece(garment) && !packedSlots.has(garment.slot);
        const penalty = isFirstExtra ? FIRST_EXTRA_PENALTY : UNPACKED_PIECE_PENALTY;
        return penalty + closet.tieBreakers.getGarmentPenalty(garment);
      }
      const wearCount = wornTops.filter((top) => top === garment).length;
      return OVERWORN_TOP_PENALTY * Math.floor(wearCount / wearLimit);
    },
    getCombinationPenalty: (garments) =>
      nearbyBaseKeys.includes(getBaseKey(garments)) ? REPEATED_TRIP_OUTFIT_PENALTY : 0,
    excludedKeys: new Set(),
  };
}

function createSearch(
  closet: Closet,
  day: Day,
  schedule: Schedule,
  request: PlanRequest,
): { candidates: Candidates; context: ScoringContext; penalties: Penalties } {
  const dayNumber = getDayNumber(day.date);
  const adjacentTops = [dayNumber - 1, dayNumber + 1]
    .flatMap((adjacentDay) => schedule.get(adjacentDay) ?? [])
    .filter(coversTorso);
  const availableGarments = closet.garments.filter((garment) => !adjacentTops.includes(garment));
  const context = { day, history: closet.history, scorePair: closet.scorePair };
  const penalties =
    request.goal === 'trip'
      ? penalizePacking(closet, day, schedule, request)
      : // A small closet has to repeat an outfit within a week, so none is excluded.
        {
          ...penalizeRepetition(closet.tieBreakers, [...schedule.values()], 1),
          excludedKeys: new Set<string>(),
        };
  return { candidates: findCandidates(availableGarments, [], context), context, penalties };
}

/** Proposes an outfit for each day. No top or dress appears on two consecutive days. */
export function planDays(
  wardrobe: Wardrobe,
  request: PlanRequest,
  dependencies: RecommenderDependencies,
): DayProposal[] {
  const closet = createCloset(wardrobe, dependencies);
  const schedule: Schedule = new Map(
    request.plannedOutfits.map(({ date, itemIds }) => [
      getDayNumber(date),
      closet.getGarments(itemIds),
    ]),
  );
  // A trip gets a second pass, in which each day can reuse what the later days have packed.
  const dayOrder = request.goal === 'trip' ? [...request.days, ...request.days] : request.days;
  for (const day of dayOrder) {
    schedule.delete(getDayNumber(day.date));
    const { candidates, context, penalties } = createSearch(closet, day, schedule, request);
    const outfit = findBestOutfit(candidates, context, penalties);
    if (outfit) schedule.set(getDayNumber(day.date), outfit);
  }

  // Alternatives need the complete schedule, because they have to fit both adjacent days.
  return request.days.map((day, dayIndex) => {
    const outfit = schedule.get(getDayNumber(day.date));
    if (!outfit) return { date: day.date, options: [] };
    const search = createSearch(closet, day, schedule, request);
    const options = addAlternatives(outfit, OPTION_COUNT, search).map((option) =>
      createSuggestion(option, search.context, request.temperatureUnit, dayIndex),
    );
    return { date: day.date, options };
  });
}

import { isMainPiece, type Garment } from '../garment.js';
import { computeMean, listPairs, getDayNumber } from '../math.js';
import type { Wardrobe } from '../types.js';

/** For each item id, the keys of the saved outfits or wear days that contain the item. */
type OccurrenceIndex = Map<string, Set<number>>;

export interface History {
  savedOutfitIndexes: OccurrenceIndex;
  wearDayNumbers: OccurrenceIndex;
}

/** After this many days, an item scores the same as one that was never worn. */
export const FRESH_AFTER_DAYS = 21;
/** Further repetitions of a pairing add no score, so that a habit does not exclude the rest. */
const MAX_PAIRING_COUNT = 2;

function createIndex(outfits: (readonly [number, readonly string[]])[]): OccurrenceIndex {
  const index: OccurrenceIndex = new Map();
  for (const [key, itemIds] of outfits) {
    for (const itemId of itemIds) index.set(itemId, (index.get(itemId) ?? new Set()).add(key));
  }
  return index;
}

export function createHistory({ savedOutfits, wearDays }: Wardrobe): History {
  return {
    savedOutfitIndexes: createIndex([...savedOutfits.entries()]),
    wearDayNumbers: createIndex(wearDays.map(({ date, itemIds }) => [getDayNumber(date), itemIds])),
  };
}

export function countSharedOutfits(
  index: OccurrenceIndex,
  [first, second]: [Garment, Garment],
): number {
  const firstKeys = index.get(first.id);
  const secondKeys = index.get(second.id);
  if (!firstKeys || !secondKeys) return 0;
  return [...firstKeys].filter((key) => secondKeys.has(key)).length;
}

/** From 0 to 1. */
export function scorePairings(garments: readonly Garment[], history: History): number {
  return computeMean(listPairs(garments.filter(isMainPiece)), (pair) => {
    const count =
      countSharedOutfits(history.savedOutfitIndexes, pair) +
      countSharedOutfits(history.wearDayNumbers, pair);
    return Math.min(count, MAX_PAIRING_COUNT) / MAX_PAIRING_COUNT;
  });
}

/** Days from `date` to the nearest wear day, which can be later. Infinity if there is none. */
export function countDaysSinceWorn(garment: Garment, date: string, history: History): number {
  const wearDayNumbers = history.wearDayNumbers.get(garment.id);
  if (!wearDayNumbers) return Infinity;
  const dayNumber = getDayNumber(date);
  return Math.min(...[...wearDayNumbers].map((wearDay) => Math.abs(dayNumber - wearDay)));
}

/** From 0 to 1. */
export function scoreFreshness(
  garments: readonly Garment[],
  date: string,
  history: History,
): number {
  return computeMean(garments, (garment) =>
    Math.min(1, countDaysSinceWorn(garment, date, history) / FRESH_AFTER_DAYS),
  );
}

import { countDaysSinceWorn, countSharedOutfits, FRESH_AFTER_DAYS } from '../factors/history.js';
import { isClothing, isMainPiece } from '../garment.js';
import { listPairs, selectBest, getDayNumber } from '../math.js';
import type { ScoringContext } from '../score.js';
import type { Outfit } from '../search.js';
import { formatGarments } from './wording.js';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;

export function describePairing(outfit: Outfit, { history }: ScoringContext): string | null {
  const pairs = listPairs(outfit.filter(isMainPiece));
  const [mostWornPair] = selectBest(pairs, 1, (pair) =>
    countSharedOutfits(history.wearDayNumbers, pair),
  );
  const wearCount = countSharedOutfits(history.wearDayNumbers, mostWornPair);
  if (wearCount > 1) {
    return `You've worn ${formatGarments(mostWornPair)} together ${wearCount} times.`;
  }
  const savedPair = pairs.find((pair) => countSharedOutfits(history.savedOutfitIndexes, pair) > 0);
  return savedPair ? `You paired ${formatGarments(savedPair)} in a saved outfit.` : null;
}

function formatDuration(dayCount: number): string {
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  return monthCount > 1 ? `${monthCount} months` : `${Math.floor(dayCount / DAYS_PER_WEEK)} weeks`;
}

export function describeFreshness(outfit: Outfit, { day, history }: ScoringContext): string | null {
  // A user who records no wear has still worn their clothes.
  if (history.wearDayNumbers.size === 0) return null;
  const [garment] = selectBest(outfit.filter(isClothing), 1, (candidate) =>
    Math.min(countDaysSinceWorn(candidate, day.date, history), Number.MAX_SAFE_INTEGER),
  );
  const wearDayNumbers = history.wearDayNumbers.get(garment.id);
  if (!wearDayNumbers) return `You haven't worn ${formatGarments([garment])} yet.`;
  const dayCount = getDayNumber(day.date) - Math.max(...wearDayNumbers);
  if (dayCount < FRESH_AFTER_DAYS) return null;
  return `You haven't worn ${formatGarments([garment])} for ${formatDuration(dayCount)}.`;
}

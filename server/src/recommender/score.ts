import { scoreColorHarmony } from './factors/color-harmony.js';
import type { PairScorer } from './factors/compatibility.js';
import { scoreFreshness, scorePairings, type History } from './factors/history.js';
import { scoreOccasion } from './factors/occasion.js';
import { scoreSeason } from './factors/season.js';
import { scoreComfort, scoreInsulation } from './factors/warmth.js';
import type { Garment } from './garment.js';
import { computeMean, listPairs } from './math.js';
import type { Day } from './types.js';

export interface ScoringContext {
  day: Day;
  history: History;
  scorePair: PairScorer;
}

const WEIGHTS = {
  comfort: 2,
  insulation: 0.8,
  occasion: 2.5,
  season: 1,
  freshness: 0.8,
  colorHarmony: 1,
  compatibility: 0.7,
  pairings: 0.8,
};

/** The factors that are meaningful for any subset of an outfit, down to one garment. */
export function scoreFit(garments: readonly Garment[], context: ScoringContext): number {
  const { day, history } = context;
  return (
    WEIGHTS.comfort * scoreComfort(garments, day) +
    WEIGHTS.occasion * scoreOccasion(garments, day.occasion) +
    WEIGHTS.season * scoreSeason(garments, day) +
    WEIGHTS.freshness * scoreFreshness(garments, day.date, history) +
    WEIGHTS.pairings * scorePairings(garments, history)
  );
}

/** Every factor but insulation, which is unknown until the layers are chosen. */
export function scoreCombination(garments: readonly Garment[], context: ScoringContext): number {
  return (
    scoreFit(garments, context) +
    WEIGHTS.colorHarmony * scoreColorHarmony(garments) +
    WEIGHTS.compatibility * computeMean(listPairs(garments), context.scorePair)
  );
}

export function scoreOutfit(outfit: readonly Garment[], context: ScoringContext): number {
  const insulationScore = WEIGHTS.insulation * scoreInsulation(outfit, context.day);
  return scoreCombination(outfit, context) + insulationScore;
}

import { hasType, isMainPiece, type Garment } from '../garment.js';
import { computeMean, computeSum, getDistanceToRange } from '../math.js';
import type { Day } from '../types.js';

/** The insulation that people wear outdoors at each temperature, after the UTCI clothing model. */
const TARGET_CLO_POINTS = [
  { temperatureC: -30, clo: 1.8 },
  { temperatureC: -10, clo: 1.52 },
  { temperatureC: 0, clo: 1.37 },
  { temperatureC: 10, clo: 1.13 },
  { temperatureC: 15, clo: 0.95 },
  { temperatureC: 20, clo: 0.73 },
  { temperatureC: 25, clo: 0.46 },
  { temperatureC: 28, clo: 0.35 },
];

// The insulation of an ensemble is a linear function of the sum over its garments.
const ENSEMBLE_BASE_CLO = 0.161;
const ENSEMBLE_CLO_SLOPE = 0.835;

/** The temperature during the hours spent outdoors is nearer to maxC than to minC. */
const HIGH_TEMPERATURE_WEIGHT = 2 / 3;
const EXERCISE_WARMING_C = 5;

/** A garment this far outside its comfort range is used only if the closet has no better one. */
export const TEMPERATURE_TOLERANCE_C = 4;
/** An outfit this far from the target insulation is noticeably too warm or too cold. */
export const CLO_TOLERANCE = 0.25;

const RAIN_SCORE = 0.5;

export function getDaytimeC({ minC, maxC }: Day): number {
  return minC + (maxC - minC) * HIGH_TEMPERATURE_WEIGHT;
}

export function getPerceivedC(day: Day): number {
  return getDaytimeC(day) + (day.occasion === 'sport' ? EXERCISE_WARMING_C : 0);
}

export function getTemperatureErrorC(garment: Garment, day: Day): number {
  return getDistanceToRange(getPerceivedC(day), { min: garment.minC, max: garment.maxC });
}

function getTargetClo(temperatureC: number): number {
  const upperIndex = TARGET_CLO_POINTS.findIndex((point) => point.temperatureC > temperatureC);
  if (upperIndex === 0) return TARGET_CLO_POINTS[0].clo;
  if (upperIndex === -1) return TARGET_CLO_POINTS[TARGET_CLO_POINTS.length - 1].clo;
  const lower = TARGET_CLO_POINTS[upperIndex - 1];
  const upper = TARGET_CLO_POINTS[upperIndex];
  const fraction = (temperatureC - lower.temperatureC) / (upper.temperatureC - lower.temperatureC);
  return lower.clo + fraction * (upper.clo - lower.clo);
}

/** Positive when the outfit is warmer than the day requires. */
export function getExcessClo(outfit: readonly Garment[], day: Day): number {
  const clo = ENSEMBLE_BASE_CLO + ENSEMBLE_CLO_SLOPE * computeSum(outfit, ({ clo }) => clo);
  return clo - getTargetClo(getPerceivedC(day));
}

export function isRainproof(garment: Garment): boolean {
  return hasType(garment, ['raincoat', 'boots']) && !garment.text.includes('suede');
}

function scoreRainProtection(garment: Garment): number {
  if (isRainproof(garment)) return RAIN_SCORE;
  return hasType(garment, ['sandals']) || garment.text.includes('suede') ? -RAIN_SCORE : 0;
}

/** Scores each piece alone, so it also applies to an incomplete outfit. */
export function scoreComfort(garments: readonly Garment[], day: Day): number {
  return computeMean(garments.filter(isMainPiece), (garment) => {
    const rainScore = day.isRainy ? scoreRainProtection(garment) : 0;
    return rainScore - getTemperatureErrorC(garment, day) / TEMPERATURE_TOLERANCE_C;
  });
}

export function scoreInsulation(outfit: readonly Garment[], day: Day): number {
  return -Math.abs(getExcessClo(outfit, day)) / CLO_TOLERANCE;
}

// A photo has no scale, so a garment's length on the figure comes from its own proportions.
import type { Landmarks } from '../figures.js';
import { measureSleeveLength, type UpperPattern } from '../garment/upper-pattern.js';
import { clamp, computeMean, findBest, interpolateStops, listRange, mix } from '../geometry.js';
import { measurePatchWidth } from '../patch.js';

/** Length over chest width of a top that is as long as its full-length sleeves. */
const SLEEVE_LENGTH_ASPECT = 1.25;
const MIN_FULL_SLEEVE_RATIO = 0.75;
/** Sleeveless tops are cut narrower for the same wearer. */
const SLEEVELESS_NARROWING = 0.82;
/** A dress has a waist when it is this much wider at WAIST_TO_HIP of its length farther down. */
const MIN_HIP_OVER_WAIST = 1.1;
const WAIST_TO_HIP = 0.2;
const MAX_WAIST_CORRECTION = 0.22;

function measureAspect(pattern: UpperPattern): number {
  return pattern.length / (2 * pattern.chestHalfWidth);
}

/** A folded or hanging garment has an unreliable width, so full-length sleeves give a second scale. */
function estimateAspect(pattern: UpperPattern): number {
  const aspect = measureAspect(pattern);
  const sleeveLength = measureSleeveLength(pattern);
  if (sleeveLength === 0) return SLEEVELESS_NARROWING * aspect;
  if (sleeveLength < MIN_FULL_SLEEVE_RATIO * 2 * pattern.chestHalfWidth) return aspect;
  return Math.sqrt((aspect * SLEEVE_LENGTH_ASPECT * pattern.length) / sleeveLength);
}

export function findCoatHemRow(landmarks: Landmarks, pattern: UpperPattern): number {
  const { armpit, waist, hip, crotch, knee, ankle } = landmarks;
  return interpolateStops(
    [
      [0.5, mix(armpit, waist, 0.6)],
      [0.75, waist],
      [0.9, mix(waist, hip, 0.55)],
      [1.35, hip + 10],
      [1.75, crotch + 10],
      [2.4, knee],
      [3.3, mix(knee, ankle, 0.7)],
    ],
    estimateAspect(pattern),
  );
}

export function findTopHemRow(landmarks: Landmarks, pattern: UpperPattern): number {
  return Math.min(findCoatHemRow(landmarks, pattern), landmarks.crotch);
}

/** Returns the position of a dress's waist as a fraction of its length, or null if it has none. */
function findWaist({ torsos }: UpperPattern): number | null {
  const measureWidth = (along: number): number =>
    computeMean(torsos.map(({ patch }) => measurePatchWidth(patch, along)));
  const positions = listRange(24, 56).map((percent) => percent / 100);
  const waist = findBest(positions, (along) => -measureWidth(along));
  const isNarrowest = waist !== positions[0] && measureWidth(waist) < measureWidth(positions[0]);
  const isFlared = measureWidth(waist + WAIST_TO_HIP) >= MIN_HIP_OVER_WAIST * measureWidth(waist);
  return isNarrowest && isFlared ? waist : null;
}

export function findDressHemRow(landmarks: Landmarks, pattern: UpperPattern): number {
  const { neck, crotch, knee, ankle } = landmarks;
  const [minRow, maxRow] = [crotch + 70, ankle - 20];
  const hemRow = interpolateStops(
    [
      [1.4, minRow],
      [2.1, mix(crotch, knee, 0.65)],
      [2.7, knee + 20],
      [3.8, maxRow],
    ],
    measureAspect(pattern),
  );
  const waist = findWaist(pattern);
  if (waist === null) return hemRow;
  const correction = (landmarks.waist - neck) / waist / (hemRow - neck) - 1;
  const length =
    (hemRow - neck) * (1 + clamp(correction, -MAX_WAIST_CORRECTION, MAX_WAIST_CORRECTION));
  return clamp(neck + length, minRow, maxRow);
}

// A photo has no scale, so a garment's length on the figure comes from its own proportions.
import { clamp, interpolate } from '../../planes/plane.js';
import type { Landmarks } from '../figures.js';
import { measureSleeveLength, type UpperPattern } from '../garment/upper-pattern.js';
import { findBest, interpolateStops, listRange } from '../geometry.js';
import { measureFlatWidth } from './drape.js';

/** Length over chest width of a top that is as long as its full-length sleeves. */
const SLEEVE_LENGTH_ASPECT = 1.25;
const MIN_FULL_SLEEVE_RATIO = 0.75;
/** Sleeveless tops are cut narrower for the same wearer. */
const SLEEVELESS_NARROWING = 0.82;
/** A dress has a waist when it is this much wider at WAIST_TO_HIP of its length farther down. */
const MIN_HIP_OVER_WAIST = 1.1;
const WAIST_TO_HIP = 0.2;
const MAX_WAIST_CORRECTION = 0.22;

/** Length over chest width of a flat top; one on a hanger looks narrower, by at most the factor below. */
const TYPICAL_ASPECT = 1.4;
const MAX_HANGER_NARROWING = 1.3;
/** Sleeve length over chest width; a shorter sleeve is short whatever the garment's type says. */
const MIN_LONG_SLEEVE_RATIO = 0.5;
/** Length over hip width at which the hem reaches the ankle. */
const FULL_LENGTH_ASPECT = { trousers: 1.5, shortsOrUnknown: 1.9, skirt: 2.6 };

export type BottomStyle = keyof typeof FULL_LENGTH_ASPECT;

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
      [0.5, interpolate(armpit, waist, 0.6)],
      [0.75, waist],
      [0.9, interpolate(waist, hip, 0.55)],
      [1.35, hip + 10],
      [1.75, crotch + 10],
      [2.4, knee],
      [3.3, interpolate(knee, ankle, 0.7)],
    ],
    estimateAspect(pattern),
  );
}

export function findTopHemRow(landmarks: Landmarks, pattern: UpperPattern): number {
  return Math.min(findCoatHemRow(landmarks, pattern), landmarks.crotch);
}

/** Returns the position of a dress's waist as a fraction of its length, or null if it has none. */
function findWaist({ torsos }: UpperPattern): number | null {
  const measureWidth = (along: number): number => measureFlatWidth(torsos, along);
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
      [2.1, interpolate(crotch, knee, 0.65)],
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

/** `isLong` is true when the garment's type has sleeves to the wrist. */
export function findCuffRow(landmarks: Landmarks, pattern: UpperPattern, isLong: boolean): number {
  const { armpit, elbow, wrist } = landmarks;
  const chestWidth = 2 * pattern.chestHalfWidth;
  const flatChestWidth = clamp(
    pattern.length / TYPICAL_ASPECT,
    chestWidth,
    MAX_HANGER_NARROWING * chestWidth,
  );
  const ratio = measureSleeveLength(pattern) / flatChestWidth;
  if (isLong && ratio >= MIN_LONG_SLEEVE_RATIO) return wrist + 4;
  return interpolateStops(
    [
      [0.15, armpit - 25],
      [0.4, interpolate(armpit, elbow, 0.35)],
      [0.75, elbow],
      [0.95, wrist + 4],
    ],
    ratio,
  );
}

export function findBottomHemRow(landmarks: Landmarks, aspect: number, style: BottomStyle): number {
  const { crotch, knee, ankle } = landmarks;
  return interpolateStops(
    [
      [0.6, crotch + 40],
      [1, interpolate(crotch, knee, 0.5)],
      [1.35, knee],
      [FULL_LENGTH_ASPECT[style], ankle + 10],
    ],
    aspect,
  );
}

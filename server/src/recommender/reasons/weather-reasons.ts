import {
  CLO_TOLERANCE,
  getDaytimeC,
  getExcessClo,
  getPerceivedC,
  isRainproof,
} from '../factors/warmth.js';
import { isMainPiece } from '../garment.js';
import { selectBest } from '../math.js';
import { requiresLayer, requiresShell, suitsTemperature } from '../rules.js';
import type { Outfit } from '../search.js';
import type { Day, TemperatureUnit } from '../types.js';
import { formatSubject, formatTemperature } from './wording.js';

const MIN_HOT_DAY_C = 24;

function describeMismatch(outfit: Outfit, day: Day, unit: TemperatureUnit): string | null {
  const minText = formatTemperature(day.minC, unit);
  const maxText = formatTemperature(day.maxC, unit);
  if (requiresLayer(day) && !outfit.some(({ category }) => category === 'outerwear')) {
    return `You'll want a jacket or coat over this at ${minText}.`;
  }
  const unsuitableGarment = outfit
    .filter(isMainPiece)
    .find((garment) => !suitsTemperature(garment, day));
  if (unsuitableGarment) {
    const mismatchText =
      getPerceivedC(day) < unsuitableGarment.minC ? `light for ${minText}` : `warm for ${maxText}`;
    return `${formatSubject([unsuitableGarment], 'is', 'are')} ${mismatchText}.`;
  }
  const excessClo = getExcessClo(outfit, day);
  if (excessClo < -CLO_TOLERANCE) return `On the light side for ${minText}.`;
  return excessClo > CLO_TOLERANCE ? `On the warm side for ${maxText}.` : null;
}

function describeFit(outfit: Outfit, day: Day, unit: TemperatureUnit): string {
  const minText = formatTemperature(day.minC, unit);
  const maxText = formatTemperature(day.maxC, unit);
  const layers = outfit.filter(({ category }) => category === 'outerwear');
  const rainproofGarments = outfit.filter(isRainproof);
  if (day.isRainy && rainproofGarments.length > 0) {
    return `${formatSubject(rainproofGarments, 'handles', 'handle')} the rain.`;
  }
  if (layers.length > 0) {
    const warmestLayer = selectBest(layers, 1, ({ clo }) => clo);
    return requiresShell(day)
      ? `${formatSubject(warmestLayer, 'keeps', 'keep')} you warm at ${minText}.`
      : `${formatSubject(warmestLayer, 'is', 'are')} the right layer for ${minText}.`;
  }
  return getDaytimeC(day) >= MIN_HOT_DAY_C
    ? `Light enough for ${maxText}.`
    : `No jacket needed at ${maxText}.`;
}

/** A mismatch, which a seed or a small closet can force, takes precedence over a fit. */
export function describeWeather(outfit: Outfit, day: Day, unit: TemperatureUnit): string {
  return describeMismatch(outfit, day, unit) ?? describeFit(outfit, day, unit);
}

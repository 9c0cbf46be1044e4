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

const HOT_FROM_C = 24;

function describeMismatch(outfit: Outfit, day: Day, unit: TemperatureUnit): string | null {
  const low = formatTemperature(day.minC, unit);
  const high = formatTemperature(day.maxC, unit);
  if (requiresLayer(day) && !outfit.some(({ category }) => category === 'outerwear')) {
    return `You'll want a jacket or coat over this at ${low}.`;
  }
  const unsuitableGarment = outfit
    .filter(isMainPiece)
    .find((garment) => !suitsTemperature(garment, day));
  if (unsuitableGarment) {
    const problem =
      getPerceivedC(day) < unsuitableGarment.minC ? `light for ${low}` : `warm for ${high}`;
    return `${formatSubject([unsuitableGarment], 'is', 'are')} ${problem}.`;
  }
  const excessClo = getExcessClo(outfit, day);
  if (excessClo < -CLO_TOLERANCE) return `On the light side for ${low}.`;
  return excessClo > CLO_TOLERANCE ? `On the warm side for ${high}.` : null;
}

function describeFit(outfit: Outfit, day: Day, unit: TemperatureUnit): string {
  const low = formatTemperature(day.minC, unit);
  const high = formatTemperature(day.maxC, unit);
  const layers = outfit.filter(({ category }) => category === 'outerwear');
  const rainproof = outfit.filter(isRainproof);
  if (day.isRainy && rainproof.length > 0) {
    return `${formatSubject(rainproof, 'handles', 'handle')} the rain.`;
  }
  if (layers.length > 0) {
    const warmestLayer = selectBest(layers, 1, ({ clo }) => clo);
    return requiresShell(day)
      ? `${formatSubject(warmestLayer, 'keeps', 'keep')} you warm at ${low}.`
      : `${formatSubject(warmestLayer, 'is', 'are')} the right layer for ${low}.`;
  }
  return getDaytimeC(day) >= HOT_FROM_C
    ? `Light enough for ${high}.`
    : `No jacket needed at ${high}.`;
}

/** Admits a mismatch, which a seed or a small closet can force, before it claims a fit. */
export function describeWeather(outfit: Outfit, day: Day, unit: TemperatureUnit): string {
  return describeMismatch(outfit, day, unit) ?? describeFit(outfit, day, unit);
}

import { clamp, interpolate } from '../planes/plane.js';

export interface Point {
  x: number;
  y: number;
}

/** `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The viewer's left (-1) or right (1) of a vertical axis of symmetry. */
export type Side = -1 | 1;
export const SIDES: readonly Side[] = [-1, 1];

/** One value per row or column. */
export type Profile = readonly number[];

/** Input and output values of a piecewise linear function, by ascending input. */
export type Stops = readonly (readonly [number, number])[];

export function mixPoints(from: Point, to: Point, weight: number): Point {
  return { x: interpolate(from.x, to.x, weight), y: interpolate(from.y, to.y, weight) };
}

/** Returns how far `value` is from `start` to `end`, limited to the range 0 to 1. */
export function computeProgress(start: number, end: number, value: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the integers from `start` up to, but excluding, `end`. */
export function listRange(start: number, end: number): number[] {
  const first = Math.round(start);
  return Array.from({ length: Math.max(0, Math.round(end) - first) }, (_, index) => first + index);
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeQuantile(values: readonly number[], fraction: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) * fraction)];
}

/** Returns the first of `candidates` with the highest score. */
export function findBest<T>(candidates: readonly T[], getScore: (candidate: T) => number): T {
  const scores = candidates.map(getScore);
  const bestIndex = scores.reduce((best, score, index) => (score > scores[best] ? index : best), 0);
  return candidates[bestIndex];
}

/** Evaluates `stops` at `input`; the function is constant beyond its first and last stop. */
export function interpolateStops(stops: Stops, input: number): number {
  const index = stops.findIndex(([stopInput]) => stopInput > input);
  if (index === 0) return stops[0][1];
  if (index === -1) return stops[stops.length - 1][1];
  const [[fromInput, fromOutput], [toInput, toOutput]] = [stops[index - 1], stops[index]];
  return interpolate(fromOutput, toOutput, (input - fromInput) / (toInput - fromInput));
}

/** Reads `profile` at a fractional `position`, which is clamped to its ends. */
export function sampleProfile(profile: Profile, position: number): number {
  const clamped = clamp(position, 0, profile.length - 1);
  return interpolate(profile[Math.floor(clamped)], profile[Math.ceil(clamped)], clamped % 1);
}

/** Moving average whose window shrinks towards the ends, so that they keep their values. */
export function smoothProfile(profile: Profile, radius: number): number[] {
  return profile.map((_, index) => {
    const reach = Math.min(radius, index, profile.length - 1 - index);
    return computeMean(profile.slice(index - reach, index + reach + 1));
  });
}

/** Returns the least concave function that is nowhere below `profile`. */
export function computeUpperHull(profile: Profile): number[] {
  const hull: [number, number][] = [];
  profile.forEach((value, index) => {
    while (hull.length >= 2) {
      const [[firstIndex, first], [secondIndex, second]] = hull.slice(-2);
      if (second > interpolate(first, value, (secondIndex - firstIndex) / (index - firstIndex)))
        break;
      hull.pop();
    }
    hull.push([index, value]);
  });
  return profile.map((_, index) => interpolateStops(hull, index));
}

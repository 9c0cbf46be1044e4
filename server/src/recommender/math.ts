import { DAY_MS } from '../units.js';
import type { Range } from './types.js';

export function computeSum<Value>(
  values: readonly Value[],
  getNumber: (value: Value) => number,
): number {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Returns 0 for an empty list. */
export function computeMean<Value>(
  values: readonly Value[],
  getNumber: (value: Value) => number,
): number {
  return values.length === 0 ? 0 : computeSum(values, getNumber) / values.length;
}

export function getDistanceToRange(value: number, { min, max }: Range): number {
  return Math.max(0, min - value, value - max);
}

export function listPairs<Value>(values: readonly Value[]): [Value, Value][] {
  const pairs: [Value, Value][] = [];
  for (const [index, first] of values.entries()) {
    for (const second of values.slice(index + 1)) pairs.push([first, second]);
  }
  return pairs;
}

/** The `count` values with the highest scores, best first. Calls `getScore` once per value. */
export function selectBest<Value>(
  values: readonly Value[],
  count: number,
  getScore: (value: Value) => number,
): Value[] {
  return values
    .map((value) => ({ value, score: getScore(value) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .map(({ value }) => value);
}

/** Days since 1970-01-01. A `YYYY-MM-DD` string always parses as UTC, so no time zone applies. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

import { FIELD_LIMITS } from '../generated/vocabulary';
import { clamp } from './clamp';

export type TemperatureUnit = 'C' | 'F';

const MINUS_SIGN = '\u2212';
const WHOLE_NUMBER = /^-?\d{1,3}$/;

/** Returns `celsius` in whole degrees of `unit`. */
function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  // Adding 0 turns the -0 that rounding can produce into 0.
  return Math.round(unit === 'F' ? (celsius * 9) / 5 + 32 : celsius) + 0;
}

/** Formats the number alone, such as `−3`. */
export function formatDegrees(celsius: number, unit: TemperatureUnit): string {
  return String(convertFromCelsius(celsius, unit)).replace('-', MINUS_SIGN);
}

/** Formats `12°C`. */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${formatDegrees(celsius, unit)}°${unit}`;
}

/** Formats `10–18°C`, `−5 to 3°C`, `From 10°C` or `Up to 18°C`. Returns null without a bound. */
export function formatTemperatureRange(
  minC: number | null,
  maxC: number | null,
  unit: TemperatureUnit,
): string | null {
  if (minC === null) return maxC === null ? null : `Up to ${formatTemperature(maxC, unit)}`;
  if (maxC === null) return `From ${formatTemperature(minC, unit)}`;
  if (minC === maxC) return formatTemperature(minC, unit);
  const separator = convertFromCelsius(minC, unit) < 0 ? ' to ' : '–';
  return `${formatDegrees(minC, unit)}${separator}${formatTemperature(maxC, unit)}`;
}

/** Rounds `celsius` to a whole degree within the limits of an outfit's range. */
export function clampTemperature(celsius: number): number {
  const { min, max } = FIELD_LIMITS.temperatureC;
  return clamp(Math.round(celsius), min, max);
}

/** Steps by one stored degree, 1 °C in either unit, so that a °F value reads back as it was shown. */
export function stepTemperature(celsius: number, direction: 1 | -1): number {
  return clampTemperature(celsius + direction);
}

/** Parses whole degrees of `unit` into whole °C. Returns null for any other `text`. */
export function parseTemperature(text: string, unit: TemperatureUnit): number | null {
  const digits = text.trim().replace(MINUS_SIGN, '-');
  if (!WHOLE_NUMBER.test(digits)) return null;
  return Math.round(unit === 'F' ? ((Number(digits) - 32) * 5) / 9 : Number(digits)) + 0;
}

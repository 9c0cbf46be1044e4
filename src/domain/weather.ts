import { addCalendarDays } from './dates';
import type { WeatherDay } from './entities';

const FORECAST_DAY_COUNT = 14;
/** The server's cache duration. Older data means that a refresh has failed. */
export const FORECAST_MAX_AGE_MS = 3 * 60 * 60 * 1000;

export type WeatherCondition =
  | 'clear'
  | 'partlyCloudy'
  | 'overcast'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'freezingRain'
  | 'snow'
  | 'thunderstorm';

const WMO_CODES_BY_CONDITION: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['rain', [61, 63, 65, 80, 81, 82]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 97, 99]],
];

/** Code 3, and any unknown code, is overcast. */
export function getWeatherCondition(code: number): WeatherCondition {
  return WMO_CODES_BY_CONDITION.find(([, codes]) => codes.includes(code))?.[0] ?? 'overcast';
}

export function isRainy(code: number): boolean {
  return ['drizzle', 'rain', 'freezingRain', 'thunderstorm'].includes(getWeatherCondition(code));
}

export function getLastForecastDate(today: string): string {
  return addCalendarDays(today, FORECAST_DAY_COUNT - 1);
}

/** Keeps the device's today through +13 days. */
export function indexForecastDays(days: WeatherDay[], today: string): Map<string, WeatherDay> {
  const lastDate = getLastForecastDate(today);
  return new Map(
    days.filter(({ date }) => date >= today && date <= lastDate).map((day) => [day.date, day]),
  );
}

/** The server's resolution of 0.1°, so that an exact position never leaves the device. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

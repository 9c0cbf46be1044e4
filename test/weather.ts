import { addCalendarDays } from '../src/domain/dates';
import type { WeatherDay } from '../src/domain/entities';

/** Rain at 8 to 12 °C on consecutive days, fetched at 11:30 on the `FakeClock`'s default day. */
export function buildWeatherDays(
  firstDate: string,
  dayCount: number,
  overrides: Partial<WeatherDay> = {},
): WeatherDay[] {
  return Array.from({ length: dayCount }, (_value, index) => ({
    date: addCalendarDays(firstDate, index),
    lat: 52.4,
    lon: 4.9,
    minC: 8,
    maxC: 12,
    code: 61,
    fetchedAt: new Date(2027, 2, 10, 11, 30).toISOString(),
    ...overrides,
  }));
}

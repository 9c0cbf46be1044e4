import type { Outfit, WeatherDay } from './entities';

type TemperatureRange = Pick<Outfit, 'tempMinC' | 'tempMaxC'>;
type DayTemperatures = Pick<WeatherDay, 'minC' | 'maxC'>;

/** `unknown`: the outfit has no range. `tooWarm` and `tooLight`: its range misses the whole day. */
export type WeatherFit = 'suitable' | 'unknown' | 'tooWarm' | 'tooLight';

const FIT_RANKS: Record<WeatherFit, number> = { suitable: 0, unknown: 1, tooWarm: 2, tooLight: 2 };

export function getWeatherFit(
  { tempMinC, tempMaxC }: TemperatureRange,
  day: DayTemperatures,
): WeatherFit {
  if (tempMinC === null && tempMaxC === null) return 'unknown';
  // The forecast is compared in the whole degrees in which it is shown.
  if (tempMaxC !== null && tempMaxC < Math.round(day.minC)) return 'tooWarm';
  if (tempMinC !== null && tempMinC > Math.round(day.maxC)) return 'tooLight';
  return 'suitable';
}

/** Outfits are worn by day, so the distance is measured from the day's high. */
function getDistanceC({ tempMinC, tempMaxC }: TemperatureRange, { maxC }: DayTemperatures): number {
  return Math.max(0, (tempMinC ?? maxC) - maxC, maxC - (tempMaxC ?? maxC));
}

/** Lists suitable outfits first, then those without a range, then the rest, nearest first. */
export function sortByWeatherFit<Entry extends TemperatureRange>(
  outfits: Entry[],
  day: DayTemperatures,
): Entry[] {
  const getRank = (outfit: Entry): number => FIT_RANKS[getWeatherFit(outfit, day)];
  return [...outfits].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getDistanceC(first, day) - getDistanceC(second, day),
  );
}

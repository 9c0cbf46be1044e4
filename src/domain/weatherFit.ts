import { clamp } from './clamp';
import type { Outfit, WeatherDay } from './entities';

type TemperatureRange = Pick<Outfit, 'tempMinC' | 'tempMaxC'>;
type DayTemperatures = Pick<WeatherDay, 'minC' | 'maxC'>;

/** `borderline`: the outfit's range just misses the daytime temperature. `unknown`: it has no range. */
export type WeatherFit = 'suitable' | 'borderline' | 'unknown' | 'tooWarm' | 'tooLight';

const FIT_RANKS: Record<WeatherFit, number> = {
  suitable: 0,
  borderline: 1,
  unknown: 2,
  tooWarm: 3,
  tooLight: 3,
};
/** The position of the daytime temperature between the low and the high, as in suggestions. */
const DAYTIME_FRACTION = 2 / 3;
/** Both a forecast and an outfit's range are estimates, so a miss up to this size gets no warning. */
const TOLERANCE_C = 2;

/**
 * How far the daytime temperature is above the outfit's range; negative below it, and 0 within it.
 * The low occurs at night, so an outfit that suits only the low does not suit the day.
 */
function getExcessC({ tempMinC, tempMaxC }: TemperatureRange, day: DayTemperatures): number {
  const daytimeC = Math.round(day.minC + DAYTIME_FRACTION * (day.maxC - day.minC));
  return daytimeC - clamp(daytimeC, tempMinC ?? -Infinity, tempMaxC ?? Infinity);
}

export function getWeatherFit(range: TemperatureRange, day: DayTemperatures): WeatherFit {
  if (range.tempMinC === null && range.tempMaxC === null) return 'unknown';
  const excessC = getExcessC(range, day);
  if (excessC === 0) return 'suitable';
  if (Math.abs(excessC) <= TOLERANCE_C) return 'borderline';
  return excessC > 0 ? 'tooWarm' : 'tooLight';
}

/** Lists the outfits in the order of `FIT_RANKS`, and within a rank the nearest first. */
export function sortByWeatherFit<Entry extends TemperatureRange>(
  outfits: Entry[],
  day: DayTemperatures,
): Entry[] {
  const getRank = (outfit: Entry): number => FIT_RANKS[getWeatherFit(outfit, day)];
  const getDistanceC = (outfit: Entry): number => Math.abs(getExcessC(outfit, day));
  return [...outfits].sort(
    (first, second) =>
      getRank(first) - getRank(second) || getDistanceC(first) - getDistanceC(second),
  );
}

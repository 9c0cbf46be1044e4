import { clamp } from './clamp';
import type { Outfit, WeatherDay } from './entities';

type TemperatureRange = Pick<Outfit, 'tempMinC' | 'tempMaxC'>;
type DayTemperatures = Pick<WeatherDay, 'minC' | 'maxC'>;

/** `unknown`: the outfit has no range. `tooWarm` and `tooLight`: its range misses the daytime. */
export type WeatherFit = 'suitable' | 'unknown' | 'tooWarm' | 'tooLight';

const FIT_RANKS: Record<WeatherFit, number> = { suitable: 0, unknown: 1, tooWarm: 2, tooLight: 2 };
/** The position of the daytime temperature between the low and the high, as in suggestions. */
const DAYTIME_FRACTION = 2 / 3;
/** Both a forecast and an outfit's range are estimates. */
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
  if (Math.abs(excessC) <= TOLERANCE_C) return 'suitable';
  return excessC > 0 ? 'tooWarm' : 'tooLight';
}

/** Lists suitable outfits first, then those without a range, then the rest, nearest first. */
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

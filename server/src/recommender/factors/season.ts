import type { Season } from '../../wardrobe/vocabulary.js';
import type { Garment } from '../garment.js';
import { computeMean } from '../math.js';
import type { Day } from '../types.js';
import { getDaytimeC } from './warmth.js';

const NORTHERN_SEASONS: readonly Season[] = ['winter', 'spring', 'summer', 'autumn'];
const MONTHS_PER_SEASON = 3;
const TROPIC_LATITUDE = 23.5;
const WINTER_MAX_C = 7;
const SUMMER_MIN_C = 23;

/** The meteorological season. Null in the tropics, and where the latitude is unknown. */
export function getCalendarSeason(date: string, latitude: number | null): Season | null {
  if (latitude === null || Math.abs(latitude) < TROPIC_LATITUDE) return null;
  const month = Number(date.split('-')[1]);
  const hemisphereOffset = latitude < 0 ? NORTHERN_SEASONS.length / 2 : 0;
  const index = Math.floor(month / MONTHS_PER_SEASON) + hemisphereOffset;
  return NORTHERN_SEASONS[index % NORTHERN_SEASONS.length];
}

function getWeatherSeasons(temperatureC: number): Season[] {
  if (temperatureC <= WINTER_MAX_C) return ['winter'];
  return temperatureC >= SUMMER_MIN_C ? ['summer'] : ['spring', 'autumn'];
}

/**
 * From -1 to 0. The calendar and the weather count equally, so that a warm day in winter does not
 * exclude summer clothes.
 */
export function scoreSeason(garments: readonly Garment[], day: Day): number {
  const weatherSeasons = getWeatherSeasons(getDaytimeC(day));
  const calendarSeason = getCalendarSeason(day.date, day.latitude);
  return computeMean(garments, ({ seasons }) => {
    if (seasons.length === 0) return 0;
    const matchesWeather = weatherSeasons.some((season) => seasons.includes(season));
    const matchesCalendar = calendarSeason ? seasons.includes(calendarSeason) : matchesWeather;
    return (Number(matchesWeather) + Number(matchesCalendar)) / 2 - 1;
  });
}

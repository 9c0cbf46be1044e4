import type { Collection, WeatherDay } from '../domain/entities';
import type { DayWeather } from '../domain/suggestions';
import { clampTemperature } from '../domain/temperature';
import { isRainy, roundCoordinate } from '../domain/weather';
import { useCalendarWeather } from './useCalendarWeather';
import { useForecast } from './useForecasts';

interface SuggestionForecast {
  latitude: number | null;
  /** The location or its first forecast is still being read. */
  isLoading: boolean;
  /** Null for a date without a forecast. The user then gives a temperature. */
  getWeather: (date: string) => DayWeather | null;
}

function toDayWeather({ minC, maxC, code }: WeatherDay): DayWeather {
  return { minC: clampTemperature(minC), maxC: clampTemperature(maxC), isRainy: isRainy(code) };
}

/** The weather at the destination of `trip`, or without a trip the weather of the calendar. */
export function useSuggestionForecast(trip?: Collection): SuggestionForecast {
  const calendarWeather = useCalendarWeather();
  const tripForecast = useForecast(trip?.destination);
  const location = trip ? trip.destination : calendarWeather.home;
  const forecast = trip ? tripForecast : calendarWeather.homeForecast;

  return {
    latitude: location ? roundCoordinate(location.lat) : null,
    isLoading: location === undefined || forecast?.isLoading === true,
    getWeather(date) {
      const day = trip ? tripForecast?.daysByDate.get(date) : calendarWeather.getDayWeather(date);
      return day ? toDayWeather(day) : null;
    },
  };
}

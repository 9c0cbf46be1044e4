import { isTripBetween, isTripWithDestination } from '../domain/collections';
import type { WeatherDay } from '../domain/entities';
import { getLastForecastDate } from '../domain/weather';
import { useCollections } from './useCollections';
import { useForecast, useForecasts, type Forecast } from './useForecasts';
import { useHomeLocation, type HomeLocation } from './useHomeLocation';
import { useToday } from './useToday';

export interface CalendarDayWeather extends WeatherDay {
  /** The destination of the trip that the day belongs to. */
  destinationName: string | null;
  staleSince: Date | null;
}

export interface CalendarWeather {
  home: HomeLocation['location'];
  homeForecast: Forecast | undefined;
  hasForecast: boolean;
  /** Undefined outside the forecast and without a location. */
  getDayWeather(date: string): CalendarDayWeather | undefined;
}

/** The weather at home, and at the destination for the days of a trip. */
export function useCalendarWeather(): CalendarWeather {
  const today = useToday();
  const home = useHomeLocation().location;
  const homeForecast = useForecast(home);
  const trips = (useCollections() ?? [])
    .filter(isTripWithDestination)
    .filter((trip) => isTripBetween(trip, today, getLastForecastDate(today)));
  const tripForecasts = useForecasts(trips.map((trip) => trip.destination));

  function getDayWeather(date: string): CalendarDayWeather | undefined {
    const tripIndex = trips.findIndex((trip) => isTripBetween(trip, date, date));
    const forecast = tripIndex >= 0 ? tripForecasts[tripIndex] : homeForecast;
    const day = forecast?.daysByDate.get(date);
    if (!forecast || !day) return undefined;
    const destinationName = tripIndex >= 0 ? trips[tripIndex].destination.name : null;
    return { ...day, destinationName, staleSince: forecast.staleSince };
  }

  const hasForecast = [homeForecast, ...tripForecasts].some(
    (forecast) => forecast?.daysByDate.size,
  );
  return { home, homeForecast, hasForecast, getDayWeather };
}

import type { WeatherDay } from './weather.schemas.js';

export const FORECAST_DAY_COUNT = 14;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Forecast {
  utcOffsetSeconds: number;
  days: Pick<WeatherDay, 'date' | 'maxC' | 'minC' | 'code'>[];
}

export interface WeatherProvider {
  /** Returns the days from the location's today on. Rejects on any failure, a timeout included. */
  fetchForecast(coordinates: Coordinates): Promise<Forecast>;
}

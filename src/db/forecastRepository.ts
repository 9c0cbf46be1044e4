import type { WeatherDay } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { readLocalValue, writeLocalValue, type LocalValue } from './localValueRepository';

interface StoredForecast {
  locationKey: string;
  days: WeatherDay[];
}

const MAX_LOCATION_COUNT = 8;

/** The latest forecasts, newest first, for use offline. */
export const STORED_FORECASTS: LocalValue<StoredForecast[]> = {
  key: 'weather.forecasts',
  defaultValue: [],
};

export async function storeForecast(sql: Sql, forecast: StoredForecast): Promise<void> {
  const forecasts = await readLocalValue(sql, STORED_FORECASTS);
  const otherForecasts = forecasts.filter(
    ({ locationKey }) => locationKey !== forecast.locationKey,
  );
  await writeLocalValue(
    sql,
    STORED_FORECASTS,
    [forecast, ...otherForecasts].slice(0, MAX_LOCATION_COUNT),
  );
}

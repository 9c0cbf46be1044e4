import { useQueries } from '@tanstack/react-query';

import { readBody } from '../api/client';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { STORED_FORECASTS, storeForecast } from '../db/forecastRepository';
import type { WeatherDay } from '../domain/entities';
import { FORECAST_MAX_AGE_MS, indexForecastDays, roundCoordinate } from '../domain/weather';
import type { Coordinates } from '../services/DeviceLocation';
import type { Account } from '../sync/Account';
import { useLocalValue } from './useLocalValue';
import { useConnectionStatus } from './useSyncStatus';
import { useToday } from './useToday';

export interface Forecast {
  /** Today through +13 days. Empty until a forecast has been received. */
  daysByDate: ReadonlyMap<string, WeatherDay>;
  /** When the days were fetched, if the device is offline or they could not be refreshed. */
  staleSince: Date | null;
  isLoading: boolean;
  /** Why the last request failed. Stored days are still returned. */
  error: unknown;
  retry(): void;
}

const REFRESH_INTERVAL_MS = 30 * 60 * 1000;

function getLocationKey({ lat, lon }: Coordinates): string {
  return `${roundCoordinate(lat)},${roundCoordinate(lon)}`;
}

async function refreshForecast(
  { api, database }: Account,
  location: Coordinates,
): Promise<WeatherDay[]> {
  const query = {
    lat: String(roundCoordinate(location.lat)),
    lon: String(roundCoordinate(location.lon)),
  };
  const { days } = await readBody(api.GET('/weather', { params: { query } }));
  await database.write((transaction) =>
    storeForecast(transaction, { locationKey: getLocationKey(location), days }),
  );
  return days;
}

/** Returns one forecast per location. Stored days are returned at once and refreshed afterwards. */
export function useForecasts(locations: Coordinates[]): Forecast[] {
  const account = useAccount();
  const { clock } = useServices();
  const today = useToday();
  const { isOffline } = useConnectionStatus();
  const [storedForecasts] = useLocalValue(STORED_FORECASTS);
  const distinctLocations = new Map(
    locations.map((location) => [getLocationKey(location), location]),
  );

  const refreshes = useQueries({
    queries: [...distinctLocations].map(([locationKey, location]) => ({
      // A new day and a change of connectivity each start a new request.
      queryKey: ['forecast', locationKey, today, isOffline],
      queryFn: () => refreshForecast(account, location),
      staleTime: REFRESH_INTERVAL_MS,
      refetchInterval: REFRESH_INTERVAL_MS,
    })),
  });

  return locations.map(getLocationKey).map((locationKey) => {
    const refresh = refreshes[[...distinctLocations.keys()].indexOf(locationKey)];
    const days =
      refresh.data ??
      storedForecasts?.find((forecast) => forecast.locationKey === locationKey)?.days ??
      [];
    const fetchedAt = days.length > 0 ? new Date(days[0].fetchedAt) : null;
    const isOutdated =
      fetchedAt !== null && clock.now().getTime() - fetchedAt.getTime() > FORECAST_MAX_AGE_MS;
    return {
      daysByDate: indexForecastDays(days, today),
      staleSince: isOffline || isOutdated || refresh.isError ? fetchedAt : null,
      isLoading: days.length === 0 && refresh.isFetching,
      error: refresh.error,
      retry: () => void refresh.refetch(),
    };
  });
}

/** Undefined without a location. */
export function useForecast(location: Coordinates | null | undefined): Forecast | undefined {
  return useForecasts(location ? [location] : []).at(0);
}

import { setTimeout } from 'node:timers/promises';
import { eq, lt } from 'drizzle-orm';
import { ApiError } from '../../http/api-error.js';
import type { ApiServices, CoreServices } from '../../services.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../units.js';
import type { Coordinates } from './weather-provider.js';
import type { WeatherDay } from './weather.schemas.js';
import { weatherCells, type WeatherCell } from './weather.table.js';

/** 0.1° is about 11 km: enough for weather, and too coarse to identify a home. */
const CELLS_PER_DEGREE = 10;
const CACHE_DURATION_MS = 3 * HOUR_MS;
/** The minimum interval between two provider requests for a cell, so that an outage is not amplified. */
const REQUEST_INTERVAL_MS = 30_000;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 60;
const UNUSED_CELL_RETENTION_MS = 14 * DAY_MS;

type WeatherServices = Pick<ApiServices, 'database' | 'clock' | 'logger' | 'weatherProvider'>;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

function getLocalDate(time: Date, utcOffsetSeconds: number): string {
  return new Date(time.getTime() + utcOffsetSeconds * SECOND_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** A forecast also expires at local midnight, when a further day enters the range. */
function isFresh(cell: WeatherCell | undefined, now: Date): boolean {
  if (!cell?.forecast || !cell.fetchedAt) return false;
  const { utcOffsetSeconds } = cell.forecast;
  return (
    now.getTime() - cell.fetchedAt.getTime() < CACHE_DURATION_MS &&
    getLocalDate(now, utcOffsetSeconds) === getLocalDate(cell.fetchedAt, utcOffsetSeconds)
  );
}

async function readCell(
  { database }: WeatherServices,
  cellId: string,
): Promise<WeatherCell | undefined> {
  return (await database.select().from(weatherCells).where(eq(weatherCells.id, cellId))).at(0);
}

/** Of concurrent callers in any process, exactly one receives true. */
async function claimRequest(
  { database, clock }: WeatherServices,
  cellId: string,
): Promise<boolean> {
  const claim = { requestedAt: clock.now(), isRequestActive: true };
  const claimedRows = await database
    .insert(weatherCells)
    .values({ id: cellId, ...claim })
    .onConflictDoUpdate({
      target: weatherCells.id,
      set: claim,
      setWhere: lt(
        weatherCells.requestedAt,
        new Date(claim.requestedAt.getTime() - REQUEST_INTERVAL_MS),
      ),
    })
    .returning({ id: weatherCells.id });
  return claimedRows.length > 0;
}

async function refreshCell(
  services: WeatherServices,
  cellId: string,
  coordinates: Coordinates,
): Promise<void> {
  const { database, clock, logger, weatherProvider } = services;
  let update: Partial<WeatherCell> = {};
  try {
    update = { fetchedAt: clock.now(), forecast: await weatherProvider.fetchForecast(coordinates) };
  } catch (error) {
    logger.warn({ error }, 'weather provider request failed');
  }
  await database
    .update(weatherCells)
    .set({ ...update, isRequestActive: false })
    .where(eq(weatherCells.id, cellId));
}

/** Polls instead of locking, so that a slow provider holds no database connection. */
async function waitForCell(
  services: WeatherServices,
  cellId: string,
): Promise<WeatherCell | undefined> {
  let cell = await readCell(services, cellId);
  for (let pollCount = 0; cell?.isRequestActive && pollCount < MAX_POLL_COUNT; pollCount++) {
    await setTimeout(POLL_INTERVAL_MS);
    cell = await readCell(services, cellId);
  }
  return cell;
}

/** Returns the days from the location's today on. They are stale when the provider has failed. */
export async function getWeatherDays(
  services: WeatherServices,
  { lat, lon }: Coordinates,
): Promise<WeatherDay[]> {
  const coordinates = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  const cellId = `${coordinates.lat},${coordinates.lon}`;

  let cell = await readCell(services, cellId);
  if (!isFresh(cell, services.clock.now())) {
    if (await claimRequest(services, cellId)) await refreshCell(services, cellId, coordinates);
    cell = await waitForCell(services, cellId);
  }
  if (!cell?.forecast || !cell.fetchedAt) {
    throw new ApiError(
      'service_unavailable',
      'the weather provider failed and no forecast is cached',
    );
  }

  const today = getLocalDate(services.clock.now(), cell.forecast.utcOffsetSeconds);
  const fetchedAt = cell.fetchedAt.toISOString();
  return cell.forecast.days
    .filter((day) => day.date >= today)
    .map((day) => ({ ...day, ...coordinates, fetchedAt }));
}

export async function deleteUnusedWeatherCells({ database, clock }: CoreServices): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - UNUSED_CELL_RETENTION_MS);
  await database.delete(weatherCells).where(lt(weatherCells.requestedAt, cutoff));
}

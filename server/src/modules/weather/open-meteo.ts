import { z } from 'zod';
import { calendarDateSchema } from '../../wardrobe/field.schemas.js';
import {
  FORECAST_DAY_COUNT,
  type Coordinates,
  type Forecast,
  type WeatherProvider,
} from './weather-provider.js';

const DEFAULT_TIMEOUT_MS = 5000;

const dailyValuesSchema = z.array(z.number().nullable());
const responseSchema = z.object({
  utc_offset_seconds: z.int(),
  daily: z.object({
    time: z.array(calendarDateSchema),
    weather_code: dailyValuesSchema,
    temperature_2m_max: dailyValuesSchema,
    temperature_2m_min: dailyValuesSchema,
  }),
});

interface OpenMeteoOptions {
  /** The forecast endpoint, as `https://host/v1/forecast`. */
  url: string;
  apiKey?: string;
  timeoutMs?: number;
}

export class OpenMeteoProvider implements WeatherProvider {
  constructor(private readonly options: OpenMeteoOptions) {}

  async fetchForecast(coordinates: Coordinates): Promise<Forecast> {
    const signal = AbortSignal.timeout(this.options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const response = await fetch(this.buildUrl(coordinates), { signal });
    // The message omits the URL and the body, which can hold the location and the key.
    if (!response.ok) throw new Error(`Open-Meteo returned status ${response.status}`);

    const { utc_offset_seconds, daily } = responseSchema.parse(await response.json());
    const days = daily.time.flatMap((date, index) => {
      const code = daily.weather_code.at(index) ?? null;
      const maxC = daily.temperature_2m_max.at(index) ?? null;
      const minC = daily.temperature_2m_min.at(index) ?? null;
      return code === null || maxC === null || minC === null ? [] : { date, maxC, minC, code };
    });
    return { utcOffsetSeconds: utc_offset_seconds, days };
  }

  private buildUrl({ lat, lon }: Coordinates): URL {
    const url = new URL(this.options.url);
    url.search = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      daily: 'weather_code,temperature_2m_max,temperature_2m_min',
      forecast_days: String(FORECAST_DAY_COUNT),
      timezone: 'auto',
      ...(this.options.apiKey && { apikey: this.options.apiKey }),
    }).toString();
    return url;
  }
}

import {
  FORECAST_DAY_COUNT,
  type Coordinates,
  type Forecast,
  type WeatherProvider,
} from '../src/modules/weather/weather-provider.js';
import { DAY_MS, SECOND_MS } from '../src/units.js';

const WMO_CODES = [61, 3, 2, 0, 1, 2, 80, 3, 45, 0, 2, 63, 95, 1];
const MAX_OFFSETS_C = [0, -1, 1, 3, 2, 1, -2, -3, -2, 1, 2, 0, 3, 4];
const EQUATOR_MAX_C = 42;
const COOLING_PER_DEGREE_C = 0.6;
const DAILY_RANGE_C = 6;

/** Fixed days from this machine's today on, colder toward the poles. */
export class FakeWeatherProvider implements WeatherProvider {
  fetchForecast({ lat }: Coordinates): Promise<Forecast> {
    const utcOffsetSeconds = -new Date().getTimezoneOffset() * 60;
    const baseMaxC = Math.round(EQUATOR_MAX_C - COOLING_PER_DEGREE_C * Math.abs(lat));
    const days = Array.from({ length: FORECAST_DAY_COUNT }, (_value, index) => {
      const date = new Date(Date.now() + utcOffsetSeconds * SECOND_MS + index * DAY_MS)
        .toISOString()
        .split('T')[0];
      const maxC = baseMaxC + MAX_OFFSETS_C[index];
      return { date, maxC, minC: maxC - DAILY_RANGE_C, code: WMO_CODES[index] };
    });
    return Promise.resolve({ utcOffsetSeconds, days });
  }
}

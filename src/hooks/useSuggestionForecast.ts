import type { Collection } from '../domain/entities';
import type { DayWeather } from '../domain/suggestions';
import { useProfile } from './useProfile';

interface SuggestionForecast {
  latitude: number | null;
  /** Null for a date without a forecast. The user then gives a temperature. */
  getWeather: (date: string) => DayWeather | null;
}

/** The weather at the destination of `trip`, or at home. */
export function useSuggestionForecast(trip?: Collection): SuggestionForecast {
  const { homeLat } = useProfile();
  return { latitude: trip?.destination?.lat ?? homeLat, getWeather: () => null };
}

import { OUTFIT_VIEW_TABLES, type OutfitView } from '../../db/outfitRepository';
import { planEntries } from '../../db/schema';
import { readPlannedOutfits } from '../../db/suggestionRepository';
import type { Collection } from '../../domain/entities';
import { listRemainingDates, listWeekDates } from '../../domain/planProposal';
import type { DayWeather } from '../../domain/suggestions';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSuggestionForecast } from '../../hooks/useSuggestionForecast';
import { useToday } from '../../hooks/useToday';

export interface PeriodDay {
  date: string;
  forecast: DayWeather | null;
  plannedOutfit: OutfitView | undefined;
}

export interface PlanPeriod {
  /** Undefined for the week that starts today. */
  trip: Collection | undefined;
  latitude: number | null;
  isForecastLoading: boolean;
  /** Empty for a trip that has no dates or is over. */
  days: PeriodDay[];
}

function listDates(trip: Collection | undefined, today: string): string[] {
  if (!trip) return listWeekDates(today);
  return trip.startDate
    ? listRemainingDates(trip.startDate, trip.endDate ?? trip.startDate, today)
    : [];
}

export function usePlanPeriod(trip: Collection | undefined): PlanPeriod | undefined {
  const dates = listDates(trip, useToday());
  const { latitude, isLoading: isForecastLoading, getWeather } = useSuggestionForecast(trip);
  const plannedOutfits = useLocalQuery({
    key: ['plannedOutfitsByDate', dates],
    tables: [planEntries, ...OUTFIT_VIEW_TABLES],
    read: (sql) => readPlannedOutfits(sql, dates),
  });
  if (!plannedOutfits) return undefined;

  const days = dates.map((date) => ({
    date,
    forecast: getWeather(date),
    plannedOutfit: plannedOutfits[date],
  }));
  return { trip, latitude, isForecastLoading, days };
}

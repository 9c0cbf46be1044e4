import { CALENDAR_TABLES, listCalendarDays, type CalendarDay } from '../db/calendarRepository';
import { getMonthEnd, getMonthStart } from '../domain/calendar';
import { useLocalQuery } from './useLocalQuery';
import { useIsAwaitingFirstSync } from './useSyncStatus';

export function useMonthDays(monthStart: string): CalendarDay[] | undefined {
  return useLocalQuery({
    key: ['calendarDays', monthStart],
    tables: CALENDAR_TABLES,
    read: (sql) => listCalendarDays(sql, monthStart, getMonthEnd(monthStart)),
  });
}

/** Undefined while it is read. A day without entries has a null outfit and no worn items. */
export function useCalendarDay(date: string): CalendarDay | undefined {
  // The month view has already read the month, so the Day sheet opens with its content.
  const days = useMonthDays(getMonthStart(date));
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const day = days?.find((candidate) => candidate.date === date);
  if (day || !days || isAwaitingFirstSync) return day;
  return { date, outfit: null, isOutfitWorn: false, wornItemIds: [] };
}

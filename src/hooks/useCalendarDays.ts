import { CALENDAR_TABLES, listCalendarDays, type CalendarDay } from '../db/calendarRepository';
import { useLocalQuery } from './useLocalQuery';

export function useCalendarDays(firstDate: string, lastDate: string): CalendarDay[] | undefined {
  return useLocalQuery({
    key: ['calendarDays', firstDate, lastDate],
    tables: CALENDAR_TABLES,
    read: (sql) => listCalendarDays(sql, firstDate, lastDate),
  });
}

/** Undefined while it is read. A day without entries has a null outfit and no worn items. */
export function useCalendarDay(date: string): CalendarDay | undefined {
  const days = useCalendarDays(date, date);
  return days && (days.at(0) ?? { date, outfit: null, isOutfitWorn: false, wornItemIds: [] });
}

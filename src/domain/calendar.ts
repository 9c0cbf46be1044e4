import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  addCalendarDays,
  formatCalendarDate,
  getYearOption,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

// A month is identified by its first date, `YYYY-MM-01`.

const DAYS_PER_WEEK = 7;

export function getMonthStart(date: string): string {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function shiftMonth(monthStart: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseCalendarDate(monthStart), monthCount));
}

export function getMonthEnd(monthStart: string): string {
  return addCalendarDays(shiftMonth(monthStart, 1), -1);
}

/** Returns rows of seven dates. A position outside the month is null. `firstWeekday` 0 is Sunday. */
export function buildMonthWeeks(monthStart: string, firstWeekday: number): (string | null)[][] {
  const firstDay = parseCalendarDate(monthStart);
  const leadingCount = (firstDay.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDaysInMonth(firstDay);

  return Array.from(
    { length: Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) },
    (_week, weekIndex) =>
      Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => {
        const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount;
        return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(monthStart, dayIndex) : null;
      }),
  );
}

/** Formats `January`, and `Jan 2028` outside the year of `today`. */
export function formatMonthTitle(monthStart: string, today: string, languageTag: string): string {
  const { year } = getYearOption(monthStart, today);
  return formatCalendarDate(monthStart, { month: year ? 'short' : 'long', year }, languageTag);
}

export const UNMARK_WORN_WARNING =
  'This day will no longer count as worn, and the wear counts of its items go down.';

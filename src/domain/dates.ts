import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string. It is converted through local time, never through UTC.

const DATE_FORMATS = {
  /** 4 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 4 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Mon 4 Jan */
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 4 January */
  longWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS | Intl.DateTimeFormatOptions;

export function toCalendarDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

// Constructing a formatter takes milliseconds on Hermes, and a month view formats 42 dates.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  // The app's text is English, so month names are too. An English locale keeps its own order.
  const locale = languageTag.startsWith('en') ? languageTag : 'en-GB';
  const key = JSON.stringify([locale, options]);
  const formatter =
    formattersByKey.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formattersByKey.set(key, formatter);
  return formatter;
}

export function formatCalendarDate(
  date: string,
  dateFormat: DateFormat,
  languageTag: string,
): string {
  const options = typeof dateFormat === 'string' ? DATE_FORMATS[dateFormat] : dateFormat;
  // Both the instant and the formatter use UTC, so a cached formatter survives a change of time zone.
  return getFormatter(languageTag, options).format(new Date(`${date}T00:00:00Z`));
}

/** Formats `09:41` for a time on `today`, and `4 Jan, 09:41` for any other. */
export function formatRecentTime(time: Date, today: string, languageTag: string): string {
  const date = toCalendarDate(time);
  const timeText = time.toLocaleTimeString(languageTag, { hour: '2-digit', minute: '2-digit' });
  return date === today
    ? timeText
    : `${formatCalendarDate(date, 'short', languageTag)}, ${timeText}`;
}

/** Adds the year to a date format unless `date` is in the year of `today`. */
export function getYearOption(date: string, today: string): Intl.DateTimeFormatOptions {
  return date.startsWith(today.slice(0, 'YYYY'.length)) ? {} : { year: 'numeric' };
}

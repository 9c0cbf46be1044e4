/** @jest-environment ./test/TimeZoneEnvironment.js */
import { buildMonthWeeks, getMonthEnd } from './calendar';
import { addCalendarDays, formatCalendarDate, parseCalendarDate, toCalendarDate } from './dates';
import { getLastForecastDate } from './weather';

declare function setTimeZone(timeZone: string): void;

describe.each([
  { timeZone: 'Pacific/Honolulu', offsetMinutes: 600, localDate: '2027-01-10' },
  { timeZone: 'Pacific/Kiritimati', offsetMinutes: -840, localDate: '2027-01-11' },
  { timeZone: 'Europe/Amsterdam', offsetMinutes: -60, localDate: '2027-01-11' },
])('in $timeZone', ({ timeZone, offsetMinutes, localDate }) => {
  beforeEach(() => setTimeZone(timeZone));

  it('parses a date as local midnight', () => {
    expect(parseCalendarDate('2027-03-01').getTime()).toBe(Date.UTC(2027, 2, 1, 0, offsetMinutes));
  });

  it(`converts 2027-01-10T23:30Z to ${localDate}`, () => {
    expect(toCalendarDate(new Date('2027-01-10T23:30Z'))).toBe(localDate);
  });

  it.each([0, 23])('keeps the date at local hour %i', (hour) => {
    expect(toCalendarDate(new Date(2027, 2, 1, hour))).toBe('2027-03-01');
  });

  it('formats 2027-03-01 as 1 March', () => {
    expect(formatCalendarDate('2027-03-01', 'long', 'en-GB')).toBe('1 March 2027');
  });

  it('adds days across the end of a year', () => {
    expect(addCalendarDays('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('starts the grid of March 2027 on its Monday', () => {
    expect(buildMonthWeeks('2027-03-01', 1)[0][0]).toBe('2027-03-01');
  });
});

describe.each([
  { timeZone: 'Europe/Amsterdam', date: '2027-03-28', nextDate: '2027-03-29', hourCount: 23 },
  { timeZone: 'Europe/Amsterdam', date: '2026-10-25', nextDate: '2026-10-26', hourCount: 25 },
  // This day has no midnight: it starts at 01:00.
  { timeZone: 'America/Havana', date: '2027-03-14', nextDate: '2027-03-15', hourCount: 23 },
])('across the daylight-saving change of $date in $timeZone', (change) => {
  const { timeZone, date, nextDate, hourCount } = change;
  beforeEach(() => setTimeZone(timeZone));

  it(`parses a day of ${hourCount} hours`, () => {
    const durationMs = parseCalendarDate(nextDate).getTime() - parseCalendarDate(date).getTime();

    expect(durationMs).toBe(hourCount * 3_600_000);
  });

  it('adds and subtracts one day', () => {
    expect([addCalendarDays(date, 1), addCalendarDays(nextDate, -1)]).toEqual([nextDate, date]);
  });

  it('lists each day of the month once', () => {
    const monthStart = `${date.slice(0, 8)}01`;
    const dates = buildMonthWeeks(monthStart, 1).flat().filter(Boolean);

    expect([new Set(dates).size, dates.at(-1)]).toEqual([31, getMonthEnd(monthStart)]);
  });
});

it('ends the forecast on 24 January at 2027-01-10T23:30Z in Europe/Amsterdam', () => {
  setTimeZone('Europe/Amsterdam');

  expect(getLastForecastDate(toCalendarDate(new Date('2027-01-10T23:30Z')))).toBe('2027-01-24');
});

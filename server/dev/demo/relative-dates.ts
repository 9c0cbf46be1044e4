export function addDays(time: Date, dayCount: number): Date {
  const result = new Date(time);
  result.setDate(result.getDate() + dayCount);
  return result;
}

/** Formats as YYYY-MM-DD in the machine's time zone, which the developer's phone shares. */
export function formatCalendarDate(time: Date): string {
  const utcTime = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate());
  return new Date(utcTime).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

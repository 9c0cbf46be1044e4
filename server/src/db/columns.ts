import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A point in time, at the millisecond precision of a JavaScript Date. */
export function defineTimestamp(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

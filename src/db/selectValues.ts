import { sql as fragment, type SQL } from 'drizzle-orm';

/** A JSON array is one parameter however long it is, and SQLite limits the parameter count. */
export function selectValues(values: readonly string[]): SQL {
  return fragment`(select value from json_each(${JSON.stringify(values)}))`;
}

import { eq } from 'drizzle-orm';
import type { Entitlement } from '../domain/entities';
import type { Sql } from './LocalDatabase';
import { localValues } from './schema';

/** A typed key of the `local_values` table. A stored shape must stay readable by later releases. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

export const ENTITLEMENT: LocalValue<Entitlement | null> = {
  key: 'entitlement',
  defaultValue: null,
};

export async function readLocalValue<Value>(
  sql: Sql,
  { key, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const row = await sql.select().from(localValues).where(eq(localValues.key, key)).get();
  // writeLocalValue is the only writer of this key, and it takes the same type.
  return row ? (row.value as Value) : defaultValue;
}

/** Writing null removes the key. */
export async function writeLocalValue<Value>(
  sql: Sql,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  await sql.delete(localValues).where(eq(localValues.key, key));
  if (value !== null) await sql.insert(localValues).values({ key, value });
}

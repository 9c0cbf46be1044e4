import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A table whose primary key is (user_id, id). Ids come from clients and repeat across accounts. */
export type OwnedTable = PgTable & {
  userId: AnyPgColumn;
  id: AnyPgColumn<{ data: string; notNull: true }>;
};

export function matchRow(table: OwnedTable, userId: string, id: string): SQL {
  return sql`(${eq(table.userId, userId)} and ${eq(table.id, id)})`;
}

export function matchRows(table: OwnedTable, userId: string, ids: string[]): SQL {
  return sql`(${eq(table.userId, userId)} and ${inArray(table.id, ids)})`;
}

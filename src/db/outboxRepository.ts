import { and, asc, count, eq, inArray, lt } from 'drizzle-orm';
import type { Sql } from './LocalDatabase';
import { outbox } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;

export const isUnapplied = inArray(outbox.state, ['pending', 'rejected']);

/** Returns the pending and the rejected entries in the order of the edits. */
export function listUnappliedEntries(sql: Sql): Promise<OutboxEntry[]> {
  return sql.select().from(outbox).where(isUnapplied).orderBy(asc(outbox.sequence));
}

export function listUnappliedEntriesOfRows(sql: Sql, rowIds: string[]): Promise<OutboxEntry[]> {
  return sql
    .select()
    .from(outbox)
    .where(and(isUnapplied, inArray(outbox.rowId, rowIds)))
    .orderBy(asc(outbox.sequence));
}

export function listRejectedEntries(sql: Sql): Promise<OutboxEntry[]> {
  return sql
    .select()
    .from(outbox)
    .where(eq(outbox.state, 'rejected'))
    .orderBy(asc(outbox.sequence));
}

export async function countEntries(sql: Sql, state: OutboxEntry['state']): Promise<number> {
  const [{ entryCount }] = await sql
    .select({ entryCount: count() })
    .from(outbox)
    .where(eq(outbox.state, state));
  return entryCount;
}

export async function insertEntry(sql: Sql, entry: typeof outbox.$inferInsert): Promise<void> {
  await sql.insert(outbox).values(entry);
}

export async function updateEntries(
  sql: Sql,
  entries: OutboxEntry[],
  fields: Partial<OutboxEntry>,
): Promise<void> {
  if (entries.length === 0) return;
  await sql
    .update(outbox)
    .set(fields)
    .where(
      inArray(
        outbox.sequence,
        entries.map((entry) => entry.sequence),
      ),
    );
}

export async function deleteEntry(sql: Sql, entry: OutboxEntry): Promise<void> {
  await sql.delete(outbox).where(eq(outbox.sequence, entry.sequence));
}

/** Deletes the unapplied entries of the same row that precede `entry`. */
export async function deletePrecedingEntries(
  sql: Sql,
  { entity, rowId, sequence }: OutboxEntry,
): Promise<void> {
  await sql
    .delete(outbox)
    .where(
      and(
        isUnapplied,
        eq(outbox.entity, entity),
        eq(outbox.rowId, rowId),
        lt(outbox.sequence, sequence),
      ),
    );
}

export async function requeueAppliedEntries(sql: Sql): Promise<void> {
  await sql
    .update(outbox)
    .set({ state: 'pending', appliedAt: null, hasRepeatedUpload: false })
    .where(eq(outbox.state, 'applied'));
}

export async function deleteEntriesAppliedBefore(sql: Sql, time: Date): Promise<void> {
  await sql
    .delete(outbox)
    .where(and(eq(outbox.state, 'applied'), lt(outbox.appliedAt, time.toISOString())));
}

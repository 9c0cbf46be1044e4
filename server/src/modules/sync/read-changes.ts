import { and, eq, gt } from 'drizzle-orm';
import type { Database, Executor } from '../../db/database.js';
import { runTransaction } from '../../db/transaction.js';
import type { Entity, RowByEntity } from './entity.js';
import { ROW_LOADERS } from './registry.js';
import type { Change } from './sync.schemas.js';
import { syncChanges } from './sync.table.js';

export const PAGE_SIZE = 500;

export type ChangeOf<Target extends Entity> = {
  [Each in Target]: { entity: Each; rowId: string; row: RowByEntity[Each] | null };
}[Target];

interface ChangePage {
  changes: Change[];
  lastVersion: number;
  hasMore: boolean;
}

/** Returns the current state of each row, in the order of `rowIds`. */
export async function loadChanges<Target extends Entity>(
  executor: Executor,
  userId: string,
  entity: Target,
  rowIds: string[],
): Promise<ChangeOf<Target>[]> {
  const rows = await ROW_LOADERS[entity](executor, userId, rowIds);
  return rowIds.map((rowId) => ({ entity, rowId, row: rows.get(rowId) ?? null }));
}

async function loadChangesByEntity(
  executor: Executor,
  userId: string,
  entries: { entity: Entity; rowId: string }[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const entity of new Set(entries.map((entry) => entry.entity))) {
    const rowIds = entries.filter((entry) => entry.entity === entity).map((entry) => entry.rowId);
    changes.push(...(await loadChanges(executor, userId, entity, rowIds)));
  }
  return changes;
}

/**
 * Needs no lock. A row that changes after the log is read is returned in its newer state, and
 * again in a later page.
 */
export async function readChangePage(
  database: Database,
  userId: string,
  afterVersion: number,
): Promise<ChangePage> {
  const entries = await database
    .select({ entity: syncChanges.entity, rowId: syncChanges.rowId, version: syncChanges.version })
    .from(syncChanges)
    .where(and(eq(syncChanges.userId, userId), gt(syncChanges.version, afterVersion)))
    .orderBy(syncChanges.version)
    .limit(PAGE_SIZE + 1);
  const pageEntries = entries.slice(0, PAGE_SIZE);
  const lastEntry = pageEntries.at(-1);
  if (!lastEntry) return { changes: [], lastVersion: afterVersion, hasMore: false };

  // One snapshot keeps each row consistent with its child rows.
  const changes = await runTransaction(
    database,
    (transaction) => loadChangesByEntity(transaction, userId, pageEntries),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return { changes, lastVersion: lastEntry.version, hasMore: entries.length > PAGE_SIZE };
}

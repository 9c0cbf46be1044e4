import { isKnownEntity, replaceEntityRows } from '../db/entityTables';
import type { Sql } from '../db/LocalDatabase';
import { listUnappliedEntriesOfRows, type OutboxEntry } from '../db/outboxRepository';
import { enqueueDownloads } from '../db/transferRepository';
import { getEntityRules } from '../domain/mutations/entityRules';
import {
  isCreateMutation,
  type Change,
  type EntityName,
  type EntityRows,
} from '../domain/mutations/mutation';

type Row = EntityRows[EntityName];

/** A rejected edit is rolled back. A rejected create keeps its row, which exists only here. */
function isShownLocally(entry: OutboxEntry): boolean {
  return entry.state === 'pending' || isCreateMutation(entry.mutation);
}

async function storeEntityChanges(
  transaction: Sql,
  entity: EntityName,
  changes: Change[],
): Promise<void> {
  const rules = getEntityRules(entity);
  const rowsById = new Map<string, Row | null>(changes.map(({ rowId, row }) => [rowId, row]));
  const mediaKeys = changes.flatMap(({ row }) => (row && rules.getDisplayedMediaKeys?.(row)) ?? []);

  for (const entry of await listUnappliedEntriesOfRows(transaction, [...rowsById.keys()])) {
    if (entry.entity !== entity || !isShownLocally(entry)) continue;
    rowsById.set(
      entry.rowId,
      rules.applyMutation(rowsById.get(entry.rowId) ?? null, entry.mutation),
    );
  }

  await replaceEntityRows(transaction, entity, rowsById);
  await enqueueDownloads(transaction, mediaKeys);
}

/** Stores the server's rows with this device's unapplied mutations reapplied on top. */
export async function storeChanges(transaction: Sql, changes: Change[]): Promise<void> {
  const entities = new Set(changes.map((change) => change.entity).filter(isKnownEntity));
  for (const entity of entities) {
    await storeEntityChanges(
      transaction,
      entity,
      changes.filter((change) => change.entity === entity),
    );
  }
}

import { readEntityRow, replaceEntityRows } from '../db/entityTables';
import type { Sql } from '../db/LocalDatabase';
import { insertEntry } from '../db/outboxRepository';
import { enqueueUploads } from '../db/transferRepository';
import { getEntityRules } from '../domain/mutations/entityRules';
import { getEntityName, type Mutation } from '../domain/mutations/mutation';

function listAddedValues<Row>(
  getValues: ((row: Row) => string[]) | undefined,
  previousRow: Row | null,
  nextRow: Row | null,
): string[] {
  if (!getValues || !nextRow) return [];
  const previousValues = new Set(previousRow ? getValues(previousRow) : []);
  return [...new Set(getValues(nextRow))].filter((value) => !previousValues.has(value));
}

/** Applies `mutation` to its local row and appends it to the outbox. */
export async function recordMutation(transaction: Sql, mutation: Mutation): Promise<void> {
  const entity = getEntityName(mutation);
  const rules = getEntityRules(entity);
  const previousRow = await readEntityRow(transaction, entity, mutation.rowId);
  const nextRow = rules.applyMutation(previousRow, mutation);
  const mediaKeys = listAddedValues(rules.getMediaKeys, previousRow, nextRow);
  const namedRow = nextRow ?? previousRow;

  await replaceEntityRows(transaction, entity, new Map([[mutation.rowId, nextRow]]));
  await enqueueUploads(transaction, mediaKeys);
  await insertEntry(transaction, {
    entity,
    rowId: mutation.rowId,
    mutation,
    mediaKeys,
    referencedIds: listAddedValues(rules.getReferencedIds, previousRow, nextRow),
    rowName: namedRow && 'name' in namedRow ? namedRow.name : null,
    state: 'pending',
  });
}

import type { Sql } from '../db/LocalDatabase';
import { ENTITLEMENT, readLocalValue } from '../db/localValueRepository';
import {
  deleteEntry,
  listRejectedEntries,
  listUnappliedEntries,
  updateEntries,
  type OutboxEntry,
} from '../db/outboxRepository';
import { items, outfits } from '../db/schema';
import { enqueueUploads } from '../db/transferRepository';
import { isCreateMutation, type Mutation } from '../domain/mutations/mutation';
import { recordMutation } from './recordMutation';

const PENDING_AGAIN = { state: 'pending', rejectionCode: null, hasRepeatedUpload: false } as const;

const LIMITED_ENTITIES = [
  {
    entity: 'item',
    table: items,
    rejectionCode: 'item_limit_reached',
    limitField: 'freeItemLimit',
  },
  {
    entity: 'outfit',
    table: outfits,
    rejectionCode: 'outfit_limit_reached',
    limitField: 'freeOutfitLimit',
  },
] as const;

function isCreateEntry(entry: OutboxEntry): boolean {
  return isCreateMutation(entry.mutation);
}

/** Sends a rejected mutation again. A create keeps its position, ahead of its dependents. */
export async function retryEntry(transaction: Sql, entry: OutboxEntry): Promise<void> {
  if (isCreateEntry(entry)) {
    await enqueueUploads(transaction, entry.mediaKeys);
    await updateEntries(transaction, [entry], PENDING_AGAIN);
  } else {
    await deleteEntry(transaction, entry);
    await recordMutation(transaction, entry.mutation);
  }
}

/** Drops a rejected mutation. Discarding a create deletes its row. */
export async function discardEntry(
  transaction: Sql,
  entry: OutboxEntry,
  mutationId: string,
): Promise<void> {
  if (!isCreateEntry(entry)) return deleteEntry(transaction, entry);

  // Every entity that has a create mutation also has a delete mutation without arguments.
  const mutation = {
    id: mutationId,
    type: `${entry.entity}.delete`,
    rowId: entry.rowId,
    args: {},
  } as Mutation;
  await recordMutation(transaction, mutation);
  // The create stays until the delete is applied, so that its dependents arrive after the tombstone.
  await updateEntries(transaction, [entry], PENDING_AGAIN);
}

/**
 * Retries the creates that the free limit rejected, as far as there is room now.
 * Call it after the last page, when the local rows match the server's. Returns the retry count.
 */
export async function retryCreatesWithinLimits(transaction: Sql): Promise<number> {
  const rejectedCreates = (await listRejectedEntries(transaction)).filter(isCreateEntry);
  const entitlement = await readLocalValue(transaction, ENTITLEMENT);
  if (rejectedCreates.length === 0 || !entitlement) return 0;

  const unappliedCreates = (await listUnappliedEntries(transaction)).filter(isCreateEntry);
  let retryCount = 0;
  for (const { entity, table, rejectionCode, limitField } of LIMITED_ENTITIES) {
    const localOnlyCount = unappliedCreates.filter((entry) => entry.entity === entity).length;
    const serverRowCount = (await transaction.$count(table)) - localOnlyCount;
    const freeSlotCount = entitlement.active
      ? Infinity
      : Math.max(0, entitlement[limitField] - serverRowCount);
    const entries = rejectedCreates
      .filter((entry) => entry.rejectionCode === rejectionCode)
      .slice(0, freeSlotCount);
    await updateEntries(transaction, entries, PENDING_AGAIN);
    retryCount += entries.length;
  }
  return retryCount;
}

import type { Sql } from '../db/LocalDatabase';
import { deletePrecedingEntries, updateEntries, type OutboxEntry } from '../db/outboxRepository';
import { enqueueUploads, findRefusedUpload } from '../db/transferRepository';
import {
  isCreateMutation,
  isDeleteMutation,
  type Change,
  type MutationResult,
} from '../domain/mutations/mutation';
import { HeldRows } from './HeldRows';

/** Returns true when the entry stays pending, so that its media can be uploaded again. */
async function storeRejection(
  transaction: Sql,
  entry: OutboxEntry,
  code: string,
): Promise<boolean> {
  const refusedUpload =
    code === 'media_missing' ? await findRefusedUpload(transaction, entry.mediaKeys) : undefined;
  if (code === 'media_missing' && !refusedUpload && !entry.hasRepeatedUpload) {
    await enqueueUploads(transaction, entry.mediaKeys);
    await updateEntries(transaction, [entry], { hasRepeatedUpload: true });
    return true;
  }
  await updateEntries(transaction, [entry], {
    state: 'rejected',
    rejectionCode: refusedUpload?.errorCode ?? code,
  });
  return false;
}

/** Updates the outbox from the results of a batch. Returns the current rows of rejected entries. */
export async function storeResults(
  transaction: Sql,
  sentEntries: OutboxEntry[],
  results: MutationResult[],
  now: Date,
): Promise<Change[]> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const heldRows = new HeldRows();
  const appliedEntries: OutboxEntry[] = [];
  const currentRows: Change[] = [];

  for (const entry of sentEntries) {
    const result = resultsById.get(entry.mutation.id);
    if (!result)
      throw new Error(`The sync response has no result for mutation ${entry.mutation.id}`);

    if (result.status === 'applied') {
      appliedEntries.push(entry);
    } else if (heldRows.isBlocking(entry)) {
      // It failed because an earlier entry of this batch did, so it waits for that entry.
      heldRows.add(entry);
    } else {
      const isStillPending = await storeRejection(transaction, entry, result.code);
      if (isStillPending || isCreateMutation(entry.mutation)) heldRows.add(entry);
      if (result.current) currentRows.push(result.current);
    }
  }

  await updateEntries(transaction, appliedEntries, {
    state: 'applied',
    appliedAt: now.toISOString(),
  });
  for (const entry of appliedEntries.filter(({ mutation }) => isDeleteMutation(mutation))) {
    await deletePrecedingEntries(transaction, entry);
  }
  return currentRows;
}

import { and, eq, inArray } from 'drizzle-orm';
import { matchRows, type OwnedTable } from '../../db/owned-rows.js';
import { retainMedia } from '../media/media.service.js';
import type { Entity } from './entity.js';
import { MutationRejection } from './mutation-handler.js';
import { syncChanges } from './sync.table.js';
import type { UserTransaction } from './user-transaction.js';

/** `missingIds` must have no rows, so that an entry in the change log is a tombstone. */
async function findDeletedIds(
  { transaction, userId }: UserTransaction,
  entity: Entity,
  missingIds: string[],
): Promise<string[]> {
  if (missingIds.length === 0) return [];
  const rows = await transaction
    .select({ rowId: syncChanges.rowId })
    .from(syncChanges)
    .where(
      and(
        eq(syncChanges.userId, userId),
        eq(syncChanges.entity, entity),
        inArray(syncChanges.rowId, missingIds),
      ),
    );
  return rows.map((row) => row.rowId);
}

async function findExistingIds(
  { transaction, userId }: UserTransaction,
  table: OwnedTable,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await transaction
    .select({ id: table.id })
    .from(table)
    .where(matchRows(table, userId, ids));
  return rows.map((row) => row.id);
}

export async function isRowDeleted(
  context: UserTransaction,
  entity: Entity,
  table: OwnedTable,
  id: string,
): Promise<boolean> {
  if ((await findExistingIds(context, table, [id])).length > 0) return false;
  return (await findDeletedIds(context, entity, [id])).length > 0;
}

async function assertNotDeleted(
  context: UserTransaction,
  entity: Entity,
  missingId: string,
): Promise<void> {
  const deletedIds = await findDeletedIds(context, entity, [missingId]);
  if (deletedIds.length > 0)
    throw new MutationRejection('row_deleted', `${entity} ${missingId} was deleted`);
}

/** For a create, which does nothing when its row exists. Rejects an id that was deleted. */
export async function isAlreadyCreated(
  context: UserTransaction,
  entity: Entity,
  table: OwnedTable,
  id: string,
): Promise<boolean> {
  if ((await findExistingIds(context, table, [id])).length > 0) return true;
  await assertNotDeleted(context, entity, id);
  return false;
}

/** For an edit whose row does not exist. Rejects with `row_deleted` or `row_not_found`. */
export async function rejectMissingRow(
  context: UserTransaction,
  entity: Entity,
  id: string,
): Promise<never> {
  await assertNotDeleted(context, entity, id);
  throw new MutationRejection('row_not_found', `${entity} ${id} does not exist`);
}

/**
 * Returns `ids` without those that the user has deleted, as the cascade would have left them had
 * the mutation arrived first. Rejects an id that the user has never had.
 */
export async function filterLiveReferences(
  context: UserTransaction,
  entity: Entity,
  table: OwnedTable,
  ids: string[],
): Promise<string[]> {
  const existingIds = await findExistingIds(context, table, ids);
  const missingIds = ids.filter((id) => !existingIds.includes(id));
  const deletedIds = await findDeletedIds(context, entity, missingIds);
  const unknownId = missingIds.find((id) => !deletedIds.includes(id));
  if (unknownId)
    throw new MutationRejection('reference_not_found', `${entity} ${unknownId} does not exist`);
  return ids.filter((id) => existingIds.includes(id));
}

/** Rejects an id that the user has never had. An id that the user has deleted is accepted. */
export async function assertOwnedReferences(
  context: UserTransaction,
  entity: Entity,
  table: OwnedTable,
  ids: string[],
): Promise<void> {
  await filterLiveReferences(context, entity, table, ids);
}

/** `filterLiveReferences` for one id. */
export async function isLiveReference(
  context: UserTransaction,
  entity: Entity,
  table: OwnedTable,
  id: string,
): Promise<boolean> {
  return (await filterLiveReferences(context, entity, table, [id])).length > 0;
}

/** Rejects a key that the user has not uploaded. Ignores absent keys. */
export async function assertMediaExists(
  { transaction, userId }: UserTransaction,
  optionalKeys: (string | null | undefined)[],
): Promise<void> {
  const keys = optionalKeys.filter((key) => typeof key === 'string');
  if (keys.length === 0) return;
  const existingKeys = await retainMedia(transaction, userId, keys);
  const missingKey = keys.find((key) => !existingKeys.includes(key));
  if (missingKey)
    throw new MutationRejection('media_missing', `media ${missingKey} does not exist`);
}

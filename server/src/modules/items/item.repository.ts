import type { Executor } from '../../db/database.js';
import { matchRow } from '../../db/owned-rows.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { items, type ItemRow } from './item.table.js';

export type ItemUpdate = Partial<Omit<ItemRow, 'userId' | 'id' | 'createdAt' | 'updatedAt'>>;

export async function findItem(
  executor: Executor,
  userId: string,
  id: string,
): Promise<ItemRow | undefined> {
  const rows = await executor
    .select()
    .from(items)
    .where(matchRow(items, userId, id));
  return rows.at(0);
}

export async function updateItem(
  { transaction, userId, now }: UserTransaction,
  id: string,
  update: ItemUpdate,
): Promise<void> {
  await transaction
    .update(items)
    .set({ ...update, updatedAt: now })
    .where(matchRow(items, userId, id));
}

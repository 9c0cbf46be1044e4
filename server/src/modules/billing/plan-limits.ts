import { eq } from 'drizzle-orm';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';
import { MutationRejection } from '../sync/mutation-handler.js';
import type { UserTransaction } from '../sync/user-transaction.js';
import { isSubscriber, PLAN_LIMITS } from './entitlement.service.js';

const FREE_LIMIT_BY_ENTITY = {
  item: { table: items, limit: PLAN_LIMITS.freeItemLimit, code: 'item_limit_reached' },
  outfit: { table: outfits, limit: PLAN_LIMITS.freeOutfitLimit, code: 'outfit_limit_reached' },
} as const;
type LimitedEntity = keyof typeof FREE_LIMIT_BY_ENTITY;

/** The oldest rows, up to the limit of the free plan. */
async function listFreeRowIds(
  { transaction, userId }: UserTransaction,
  entity: LimitedEntity,
): Promise<string[]> {
  const { table, limit } = FREE_LIMIT_BY_ENTITY[entity];
  const rows = await transaction
    .select({ id: table.id })
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(table.createdAt, table.id)
    .limit(limit);
  return rows.map((row) => row.id);
}

export async function assertCanCreate(
  context: UserTransaction,
  entity: LimitedEntity,
): Promise<void> {
  if (await isSubscriber(context)) return;
  const { limit, code } = FREE_LIMIT_BY_ENTITY[entity];
  if ((await listFreeRowIds(context, entity)).length >= limit) {
    throw new MutationRejection(code, `the free plan allows ${limit} ${entity} rows`);
  }
}

/** After a subscription expires, the rows beyond the free allowance are read-only. */
export async function assertCanEdit(
  context: UserTransaction,
  entity: LimitedEntity,
  id: string,
): Promise<void> {
  if (await isSubscriber(context)) return;
  if (!(await listFreeRowIds(context, entity)).includes(id)) {
    const { limit } = FREE_LIMIT_BY_ENTITY[entity];
    throw new MutationRejection('read_only', `${entity} ${id} is not among the oldest ${limit}`);
  }
}

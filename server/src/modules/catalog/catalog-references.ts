import { and, arrayContains, eq, or } from 'drizzle-orm';
import { matchRow } from '../../db/owned-rows.js';
import { updateItem } from '../items/item.repository.js';
import { items, type ItemRow } from '../items/item.table.js';
import { MutationRejection } from '../sync/mutation-handler.js';
import { isLiveReference } from '../sync/row-checks.js';
import { recordChanges, type UserTransaction } from '../sync/user-transaction.js';
import type { CatalogKind } from './catalog.schemas.js';
import { catalogEntries, catalogRequests } from './catalog.table.js';

type CatalogReferences = Partial<Pick<ItemRow, 'brandId' | 'materialIds'>>;

interface ReferenceTarget {
  kind: CatalogKind;
  /** The entry that has replaced the target, if any. */
  successorId: string | null;
}

function removeDuplicatesAndNulls(ids: (string | null)[]): string[] {
  return [...new Set(ids.filter((id) => id !== null))];
}

/** Returns undefined for a request that the user has deleted. */
async function findTarget(
  context: UserTransaction,
  id: string,
): Promise<ReferenceTarget | undefined> {
  const entries = await context.transaction
    .select({ kind: catalogEntries.kind, successorId: catalogEntries.mergedIntoId })
    .from(catalogEntries)
    .where(eq(catalogEntries.id, id));
  if (entries.length > 0) return entries[0];

  if (!(await isLiveReference(context, 'catalogRequest', catalogRequests, id))) return undefined;
  const [request] = await context.transaction
    .select({ kind: catalogRequests.kind, successorId: catalogRequests.entryId })
    .from(catalogRequests)
    .where(matchRow(catalogRequests, context.userId, id));
  return request;
}

async function resolveId(
  context: UserTransaction,
  kind: CatalogKind,
  id: string,
): Promise<string | null> {
  const target = await findTarget(context, id);
  if (!target) return null;
  if (target.kind !== kind)
    throw new MutationRejection('reference_not_found', `${id} is a ${target.kind}, not a ${kind}`);
  return target.successorId ?? id;
}

/**
 * Returns the ids to store for those that a mutation names. A device that was offline may name a
 * request that has been approved or deleted since.
 */
export async function resolveCatalogReferences(
  context: UserTransaction,
  { brandId, materialIds }: CatalogReferences,
): Promise<CatalogReferences> {
  const resolved: CatalogReferences = {};
  if (brandId) resolved.brandId = await resolveId(context, 'brand', brandId);
  if (materialIds) {
    const ids: (string | null)[] = [];
    for (const id of materialIds) ids.push(await resolveId(context, 'material', id));
    resolved.materialIds = removeDuplicatesAndNulls(ids);
  }
  return resolved;
}

/** Points the user's items from `requestId` to `entryId`, or removes it when `entryId` is null. */
export async function replaceRequestOnItems(
  context: UserTransaction,
  requestId: string,
  entryId: string | null,
): Promise<void> {
  const affectedItems = await context.transaction
    .select({ id: items.id, brandId: items.brandId, materialIds: items.materialIds })
    .from(items)
    .where(
      and(
        eq(items.userId, context.userId),
        or(eq(items.brandId, requestId), arrayContains(items.materialIds, [requestId])),
      ),
    );
  const replaceId = (id: string | null): string | null => (id === requestId ? entryId : id);
  for (const { id, brandId, materialIds } of affectedItems) {
    await updateItem(context, id, {
      brandId: replaceId(brandId),
      materialIds: removeDuplicatesAndNulls(materialIds.map(replaceId)),
    });
  }
  await recordChanges(
    context,
    'item',
    affectedItems.map((item) => item.id),
  );
}

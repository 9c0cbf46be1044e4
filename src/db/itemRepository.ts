import {
  and,
  count,
  desc,
  eq,
  exists,
  getTableColumns,
  inArray,
  max,
  notExists,
  sql as fragment,
  type SQL,
} from 'drizzle-orm';
import type { Item } from '../domain/entities';
import { getDisplayedPhoto, type DisplayedPhoto } from '../domain/itemPhoto';
import { getItemStatus, type ItemStatus } from '../domain/itemStatus';
import { isJobActive } from './aiJobRepository';
import type { Sql } from './LocalDatabase';
import { isUnapplied } from './outboxRepository';
import { aiJobs, items, outbox, uploads, wearRecords } from './schema';

/** An item with everything that screens derive from the other tables. */
export interface ItemView
  extends Omit<Item, 'processingState' | 'processingError'>, DisplayedPhoto, ItemStatus {
  wearCount: number;
  lastWornDate: string | null;
}

/** The tables that an `ItemView` is read from. */
export const ITEM_VIEW_TABLES = [items, outbox, uploads, aiJobs, wearRecords];

export const NEWEST_ITEMS_FIRST = [desc(items.createdAt), desc(items.id)];

/** Newest first. */
export async function listItemViews(sql: Sql, where?: SQL): Promise<ItemView[]> {
  const isWearRecordOfItem = eq(wearRecords.itemId, items.id);
  const isUnappliedPhotoMutation = and(
    eq(outbox.rowId, items.id),
    isUnapplied,
    inArray(fragment`${outbox.mutation} ->> 'type'`, ['item.create', 'item.replacePhoto']),
  );
  const rows = await sql
    .select({
      item: getTableColumns(items),
      uploadState: uploads.state,
      hasUnsentPhoto: exists(
        sql
          .select({ rowId: outbox.rowId })
          .from(outbox)
          .where(and(isUnappliedPhotoMutation, eq(outbox.state, 'pending'))),
      ).mapWith(Boolean),
      rejectionCode: fragment<string | null>`${sql
        .select({ code: max(outbox.rejectionCode) })
        .from(outbox)
        .where(isUnappliedPhotoMutation)}`,
      hasActiveJob: exists(
        sql
          .select({ id: aiJobs.id })
          .from(aiJobs)
          .where(and(eq(aiJobs.itemId, items.id), isJobActive)),
      ).mapWith(Boolean),
      wearCount: fragment<number>`${sql.select({ total: count() }).from(wearRecords).where(isWearRecordOfItem)}`,
      lastWornDate: fragment<string | null>`${sql
        .select({ date: max(wearRecords.date) })
        .from(wearRecords)
        .where(isWearRecordOfItem)}`,
    })
    .from(items)
    .leftJoin(uploads, eq(uploads.mediaKey, items.originalPhotoKey))
    .where(where)
    .orderBy(...NEWEST_ITEMS_FIRST);

  return rows.map(({ item, wearCount, lastWornDate, ...localState }) => ({
    ...item,
    ...getDisplayedPhoto(item),
    ...getItemStatus(item, localState),
    wearCount,
    lastWornDate,
  }));
}

export async function findItemView(sql: Sql, itemId: string): Promise<ItemView | null> {
  const [item] = await listItemViews(sql, eq(items.id, itemId));
  return item ?? null;
}

/** Keeps the order of `itemIds` and omits deleted items. */
export async function listItemViewsByIds(
  sql: Sql,
  itemIds: readonly string[],
): Promise<ItemView[]> {
  const views = await listItemViews(sql, inArray(items.id, [...itemIds]));
  const viewsById = new Map(views.map((view) => [view.id, view]));
  return itemIds.flatMap((itemId) => viewsById.get(itemId) ?? []);
}

/** Omits items that the server has not received, because it cannot be processing those. */
export async function hasItemInServerProcessing(sql: Sql): Promise<boolean> {
  const unappliedEntry = sql
    .select({ rowId: outbox.rowId })
    .from(outbox)
    .where(and(eq(outbox.rowId, items.id), isUnapplied));
  const row = await sql
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.processingState, 'processing'), notExists(unappliedEntry)))
    .limit(1)
    .get();
  return row !== undefined;
}

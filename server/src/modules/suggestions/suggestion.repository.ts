import { and, between, desc, eq, gte, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { getColorName } from '../../imaging/colors/color-name.js';
import type { ClosetItem, DatedOutfit, Wardrobe } from '../../recommender/types.js';
import { jobs } from '../ai-jobs/job.table.js';
import { planEntries, wearRecords } from '../calendar/calendar.table.js';
import { catalogEntries } from '../catalog/catalog.table.js';
import { collectionOutfits, packedItems } from '../collections/collection.table.js';
import { items } from '../items/item.table.js';
import { canvasPieces } from '../outfits/outfit.table.js';

const PREVIOUS_JOB_COUNT = 8;

const pieceItemIds = sql<string[]>`array_agg(${canvasPieces.itemId})`;

export async function listClosetItems(executor: Executor, userId: string): Promise<ClosetItem[]> {
  const materials = await executor
    .select({ id: catalogEntries.id, name: catalogEntries.name })
    .from(catalogEntries)
    .where(eq(catalogEntries.kind, 'material'));
  const materialNamesById = new Map(materials.map(({ id, name }) => [id, name]));
  const { id, name, category, garmentType, colors, seasons, materialIds } = items;
  const rows = await executor
    .select({ id, name, category, garmentType, colors, seasons, materialIds })
    .from(items)
    .where(eq(items.userId, userId));
  return rows.map((row) => ({
    ...row,
    colorNames: row.colors.map(getColorName),
    materialNames: row.materialIds.flatMap((materialId) => materialNamesById.get(materialId) ?? []),
  }));
}

export async function readWardrobe(executor: Executor, userId: string): Promise<Wardrobe> {
  const savedOutfits = await executor
    .select({ itemIds: pieceItemIds })
    .from(canvasPieces)
    .where(eq(canvasPieces.userId, userId))
    .groupBy(canvasPieces.outfitId);
  const wearDays = await executor
    .select({ date: wearRecords.date, itemIds: sql<string[]>`array_agg(${wearRecords.itemId})` })
    .from(wearRecords)
    .where(eq(wearRecords.userId, userId))
    .groupBy(wearRecords.date);
  return {
    items: await listClosetItems(executor, userId),
    savedOutfits: savedOutfits.map(({ itemIds }) => itemIds),
    wearDays,
  };
}

/** The plans from the day before `firstDate` through the day after `lastDate`. */
export function listSurroundingPlans(
  executor: Executor,
  userId: string,
  firstDate: string,
  lastDate: string,
): Promise<DatedOutfit[]> {
  return executor
    .select({ date: planEntries.date, itemIds: pieceItemIds })
    .from(planEntries)
    .innerJoin(
      canvasPieces,
      and(eq(canvasPieces.userId, userId), eq(canvasPieces.outfitId, planEntries.outfitId)),
    )
    .where(
      and(
        eq(planEntries.userId, userId),
        between(planEntries.date, sql`${firstDate}::date - 1`, sql`${lastDate}::date + 1`),
      ),
    )
    .groupBy(planEntries.date);
}

/** The items of a collection's outfits, and those that the user has marked as packed. */
export async function listPackingItemIds(
  executor: Executor,
  userId: string,
  collectionId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ itemId: canvasPieces.itemId })
    .from(collectionOutfits)
    .innerJoin(
      canvasPieces,
      and(eq(canvasPieces.userId, userId), eq(canvasPieces.outfitId, collectionOutfits.outfitId)),
    )
    .where(
      and(eq(collectionOutfits.userId, userId), eq(collectionOutfits.collectionId, collectionId)),
    )
    .union(
      executor
        .select({ itemId: packedItems.itemId })
        .from(packedItems)
        .where(and(eq(packedItems.userId, userId), eq(packedItems.collectionId, collectionId))),
    );
  return rows.map(({ itemId }) => itemId);
}

/** The item ids of the outfits that the latest one-day jobs suggested, newest first. */
export async function listPreviousSuggestions(
  executor: Executor,
  userId: string,
  since: Date,
): Promise<string[][]> {
  const rows = await executor
    .select({ result: jobs.result })
    .from(jobs)
    .where(
      and(
        eq(jobs.userId, userId),
        eq(jobs.kind, 'suggest'),
        eq(jobs.state, 'done'),
        eq(sql`${jobs.input} ->> 'goal'`, 'day'),
        gte(jobs.createdAt, since),
      ),
    )
    .orderBy(desc(jobs.insertionOrder))
    .limit(PREVIOUS_JOB_COUNT);
  return rows
    .flatMap(({ result }) => (result?.type === 'suggestions' ? result.days[0].options : []))
    .map(({ itemIds }) => itemIds);
}

import { and, desc, eq, gte, inArray, sql as fragment, type SQL } from 'drizzle-orm';
import type { CanvasItem } from '../domain/canvas/geometry';
import { sortByLayer } from '../domain/canvas/pieces';
import { computeThumbnailSignature } from '../domain/canvas/thumbnailSignature';
import type { Outfit } from '../domain/entities';
import { getDisplayedPhoto } from '../domain/itemPhoto';
import type { Sql } from './LocalDatabase';
import { items, outfits, planEntries, wearDays } from './schema';
import { selectValues } from './selectValues';

/** An outfit joined with its items. A piece whose item is deleted counts as missing instead. */
export interface OutfitView extends Outfit {
  /** The item of each piece, from back to front. */
  items: CanvasItem[];
  /** The signature that an up-to-date thumbnail has. */
  currentSignature: string;
}

export interface OutfitFilter {
  /** Only outfits that contain this item. */
  itemId?: string;
  outfitIds?: readonly string[];
}

/** The tables that an `OutfitView` is read from. */
export const OUTFIT_VIEW_TABLES = [outfits, items];

function buildCondition({ itemId, outfitIds }: OutfitFilter): SQL | undefined {
  const conditions: SQL[] = [];
  if (outfitIds) conditions.push(inArray(outfits.id, selectValues(outfitIds)));
  if (itemId) {
    conditions.push(
      fragment`exists (select 1 from json_each(${outfits.pieces}) where value ->> 'itemId' = ${itemId})`,
    );
  }
  return and(...conditions);
}

/** Keeps the order of `itemIds` and omits deleted items. */
export async function listCanvasItems(sql: Sql, itemIds: readonly string[]): Promise<CanvasItem[]> {
  const rows = await sql
    .select()
    .from(items)
    .where(inArray(items.id, selectValues(itemIds)));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return itemIds
    .flatMap((itemId) => rowsById.get(itemId) ?? [])
    .map((row) => {
      const { id, name, category, garmentType, isBackgroundRemoved } = row;
      return { id, name, category, garmentType, isBackgroundRemoved, ...getDisplayedPhoto(row) };
    });
}

/** Newest first. */
export async function listOutfitViews(sql: Sql, filter: OutfitFilter = {}): Promise<OutfitView[]> {
  const rows = await sql
    .select()
    .from(outfits)
    .where(buildCondition(filter))
    .orderBy(desc(outfits.createdAt), desc(outfits.id));

  const itemIds = new Set(rows.flatMap((row) => row.pieces.map((piece) => piece.itemId)));
  const itemsById = new Map(
    (await listCanvasItems(sql, [...itemIds])).map((item) => [item.id, item]),
  );

  return rows.map((row) => {
    const pieces = sortByLayer(row.pieces).filter((piece) => itemsById.has(piece.itemId));
    const pieceItems = pieces.flatMap((piece) => itemsById.get(piece.itemId) ?? []);
    return {
      ...row,
      pieces,
      items: pieceItems,
      missingPieceCount: row.missingPieceCount + row.pieces.length - pieces.length,
      currentSignature: computeThumbnailSignature(row.canvasRevision, pieceItems),
    };
  });
}

export async function findOutfitView(sql: Sql, outfitId: string): Promise<OutfitView | null> {
  const [outfit] = await listOutfitViews(sql, { outfitIds: [outfitId] });
  return outfit ?? null;
}

/** Latest first. */
export async function listWornDates(sql: Sql, outfitId: string): Promise<string[]> {
  const rows = await sql
    .select({ date: wearDays.date })
    .from(wearDays)
    .where(eq(wearDays.outfitId, outfitId))
    .orderBy(desc(wearDays.date));
  return rows.map((row) => row.date);
}

/** The dates from `firstDate` on that the outfit is planned for, earliest first. */
export async function listPlannedDates(
  sql: Sql,
  outfitId: string,
  firstDate: string,
): Promise<string[]> {
  const rows = await sql
    .select({ date: planEntries.date })
    .from(planEntries)
    .where(and(eq(planEntries.outfitId, outfitId), gte(planEntries.date, firstDate)))
    .orderBy(planEntries.date);
  return rows.map((row) => row.date);
}

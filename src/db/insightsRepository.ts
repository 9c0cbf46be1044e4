import { count, eq, max, sql as fragment } from 'drizzle-orm';
import { computeInsights, type InsightItem, type Insights } from '../domain/insights';
import { listItemViewsByIds, type ItemView } from './itemRepository';
import type { Sql } from './LocalDatabase';
import { items, wearRecords } from './schema';

export interface InsightsView extends Insights {
  mostWorn: ItemView[];
  leastWorn: ItemView[];
  bestValue: ItemView[];
  worstValue: ItemView[];
}

/** Reads one JSON text, which SQLite builds off the JavaScript thread, not thousands of rows. */
async function listInsightItems(sql: Sql): Promise<InsightItem[]> {
  const wear = sql
    .select({
      itemId: wearRecords.itemId,
      wearCount: count().as('wear_count'),
      lastWornDate: max(wearRecords.date).as('last_worn_date'),
    })
    .from(wearRecords)
    .groupBy(wearRecords.itemId)
    .as('wear');
  const itemJson = fragment`json_object(
    'id', ${items.id},
    'category', ${items.category},
    'colorNames', json(${items.colorNames}),
    'seasons', json(${items.seasons}),
    'price', ${items.price},
    'currency', ${items.currency},
    'wearCount', coalesce(${wear.wearCount}, 0),
    'lastWornDate', ${wear.lastWornDate}
  )`;
  const [{ json }] = await sql
    .select({
      json: fragment<string>`json_group_array(${itemJson} order by ${items.createdAt} desc)`,
    })
    .from(items)
    .leftJoin(wear, eq(wear.itemId, items.id));
  return JSON.parse(json);
}

export async function readInsights(
  sql: Sql,
  mainCurrency: string,
  today: string,
): Promise<InsightsView> {
  const insights = computeInsights(await listInsightItems(sql), mainCurrency, today);
  const { wearCountRanking, costPerWearRanking } = insights;
  const rankedIds = [wearCountRanking, costPerWearRanking].flatMap(({ highest, lowest }) => [
    ...highest,
    ...lowest,
  ]);
  const rankedItems = await listItemViewsByIds(sql, rankedIds);
  const getItems = (itemIds: string[]): ItemView[] =>
    itemIds.flatMap((itemId) => rankedItems.find(({ id }) => id === itemId) ?? []);
  return {
    ...insights,
    mostWorn: getItems(wearCountRanking.highest),
    leastWorn: getItems(wearCountRanking.lowest),
    bestValue: getItems(costPerWearRanking.lowest),
    worstValue: getItems(costPerWearRanking.highest),
  };
}

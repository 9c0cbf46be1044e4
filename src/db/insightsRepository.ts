import { count, eq, max, sql as fragment } from 'drizzle-orm';
import { computeInsights, type InsightItem, type Insights } from '../domain/insights';
import { listItemViewsByIds, NEWEST_ITEMS_FIRST, type ItemView } from './itemRepository';
import type { Sql } from './LocalDatabase';
import { items, wearRecords } from './schema';

export interface InsightsView extends Insights {
  mostWorn: ItemView[];
  leastWorn: ItemView[];
  bestValue: ItemView[];
  worstValue: ItemView[];
}

/** Reads only the columns that the statistics use, because it reads every item. */
function listInsightItems(sql: Sql): Promise<InsightItem[]> {
  const wear = sql
    .select({
      itemId: wearRecords.itemId,
      wearCount: count().as('wear_count'),
      lastWornDate: max(wearRecords.date).as('last_worn_date'),
    })
    .from(wearRecords)
    .groupBy(wearRecords.itemId)
    .as('wear');
  return sql
    .select({
      id: items.id,
      category: items.category,
      colorNames: items.colorNames,
      seasons: items.seasons,
      price: items.price,
      currency: items.currency,
      wearCount: fragment<number>`coalesce(${wear.wearCount}, 0)`,
      lastWornDate: wear.lastWornDate,
    })
    .from(items)
    .leftJoin(wear, eq(wear.itemId, items.id))
    .orderBy(...NEWEST_ITEMS_FIRST);
}

export async function readInsights(
  sql: Sql,
  mainCurrency: string,
  today: string,
): Promise<InsightsView> {
  const insights = computeInsights(await listInsightItems(sql), mainCurrency, today);
  return {
    ...insights,
    mostWorn: await listItemViewsByIds(sql, insights.wearCountRanking.highest),
    leastWorn: await listItemViewsByIds(sql, insights.wearCountRanking.lowest),
    bestValue: await listItemViewsByIds(sql, insights.costPerWearRanking.lowest),
    worstValue: await listItemViewsByIds(sql, insights.costPerWearRanking.highest),
  };
}

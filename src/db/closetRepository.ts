import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lt,
  ne,
  notInArray,
  or,
  sql as fragment,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CatalogOption } from '../domain/catalog';
import type { ClosetFilter, ClosetSort, PriceBand } from '../domain/closetFilter';
import type { Category } from '../domain/entities';
import { PRICE_BAND_RANGES } from '../domain/money';
import { normalizeSearchText } from '../domain/text';
import { CATALOG_TABLES, listCatalogOptions } from './catalogRepository';
import {
  ITEM_VIEW_TABLES,
  listItemViewsByIds,
  NEWEST_ITEMS_FIRST,
  type ItemView,
} from './itemRepository';
import type { Sql } from './LocalDatabase';
import { selectValues } from './selectValues';
import { items, wearRecords } from './schema';

export interface ClosetQuery extends ClosetFilter {
  /** The currency of `priceBand` and of the price order. */
  mainCurrency: string;
  excludedItemIds?: readonly string[];
}

/** A position in the grid. `item` is null far above the visible rows. */
export interface ClosetCell {
  id: string;
  item: ItemView | null;
}

export type CategoryCountMap = Partial<Record<Category, number>>;

export const CLOSET_TABLES = [...ITEM_VIEW_TABLES, ...CATALOG_TABLES];

/** More than a tablet shows at once, together with the rows that are read ahead. */
const LOADED_CELL_COUNT = 180;

const PRICE = fragment`cast(${items.price} as real)`;
const WEAR_COUNT = fragment`(select count(*) from ${wearRecords} where ${eq(wearRecords.itemId, items.id)})`;

function containsAny(listColumn: SQLiteColumn, values: readonly string[]): SQL {
  return fragment`exists (select 1 from json_each(${listColumn}) where value in ${selectValues(values)})`;
}

function matchBrands(brands: CatalogOption[]): SQL {
  return inArray(items.brandId, selectValues(brands.flatMap((brand) => brand.equivalentIds)));
}

function matchWord(word: string, brands: CatalogOption[]): SQL | undefined {
  const matchingBrands = brands.filter((brand) => brand.searchText.includes(word));
  return or(
    fragment`instr(${items.searchText}, ${word}) > 0`,
    matchingBrands.length > 0 ? matchBrands(matchingBrands) : undefined,
  );
}

function matchPriceBand(priceBand: PriceBand, mainCurrency: string): SQL | undefined {
  if (priceBand === 'otherCurrency')
    return and(isNotNull(items.price), ne(items.currency, mainCurrency));
  const { min, max } = PRICE_BAND_RANGES[priceBand];
  return and(eq(items.currency, mainCurrency), gte(PRICE, min), lt(PRICE, max));
}

async function buildCondition(sql: Sql, query: ClosetQuery): Promise<SQL | undefined> {
  const {
    category,
    priceBand,
    colorNames = [],
    seasons = [],
    brandIds = [],
    labels = [],
    excludedItemIds = [],
  } = query;
  const words = normalizeSearchText(query.searchText ?? '')
    .split(' ')
    .filter(Boolean);
  const options = words.length > 0 || brandIds.length > 0 ? await listCatalogOptions(sql) : [];
  const brands = options.filter((option) => option.kind === 'brand');

  const conditions = words.map((word) => matchWord(word, brands));
  if (category) conditions.push(eq(items.category, category));
  if (priceBand) conditions.push(matchPriceBand(priceBand, query.mainCurrency));
  if (colorNames.length > 0) conditions.push(containsAny(items.colorNames, colorNames));
  if (labels.length > 0) conditions.push(containsAny(items.labels, labels));
  if (seasons.length > 0)
    conditions.push(or(eq(items.seasons, []), containsAny(items.seasons, seasons)));
  if (brandIds.length > 0) {
    conditions.push(
      matchBrands(
        brands.filter((brand) => brand.equivalentIds.some((id) => brandIds.includes(id))),
      ),
    );
  }
  if (excludedItemIds.length > 0)
    conditions.push(notInArray(items.id, selectValues(excludedItemIds)));
  return and(...conditions);
}

/** Every order ends with the id, so that an edit never reorders items with equal values. */
function buildOrder({ sort = 'newest', mainCurrency }: ClosetQuery): SQL[] {
  const leadingTerms: Record<ClosetSort, SQL[]> = {
    newest: [],
    name: [asc(items.searchText)],
    mostWorn: [desc(WEAR_COUNT)],
    leastWorn: [asc(WEAR_COUNT)],
    // Prices are not converted, so other currencies follow the main one, and unpriced items come last.
    price: [desc(isNotNull(items.price)), desc(eq(items.currency, mainCurrency)), desc(PRICE)],
  };
  return [...leadingTerms[sort], ...NEWEST_ITEMS_FIRST];
}

export async function listClosetItemIds(
  sql: Sql,
  query: ClosetQuery,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
  const rows = await sql
    .select({ id: items.id })
    .from(items)
    .where(await buildCondition(sql, query))
    .orderBy(...buildOrder(query))
    .limit(limit);
  return rows.map((row) => row.id);
}

/** Lists the first `limit` matches and loads only the last ones, so that scrolling far costs no more. */
export async function listClosetCells(
  sql: Sql,
  query: ClosetQuery,
  limit: number,
): Promise<ClosetCell[]> {
  const itemIds = await listClosetItemIds(sql, query, limit);
  const loadedItems = await listItemViewsByIds(sql, itemIds.slice(-LOADED_CELL_COUNT));
  return [
    ...itemIds.slice(0, -LOADED_CELL_COUNT).map((id) => ({ id, item: null })),
    ...loadedItems.map((item) => ({ id: item.id, item })),
  ];
}

/** Applies every field of `query` except its category. */
export async function countItemsByCategory(
  sql: Sql,
  query: ClosetQuery,
): Promise<CategoryCountMap> {
  const rows = await sql
    .select({ category: items.category, itemCount: count() })
    .from(items)
    .where(await buildCondition(sql, { ...query, category: undefined }))
    .groupBy(items.category);
  return Object.fromEntries(rows.map(({ category, itemCount }) => [category, itemCount]));
}

/** The brands that at least one item has, sorted by name. */
export async function listOwnedBrands(sql: Sql): Promise<CatalogOption[]> {
  const rows = await sql.selectDistinct({ brandId: items.brandId }).from(items);
  const brandIds = new Set(rows.map((row) => row.brandId));
  return (await listCatalogOptions(sql)).filter((option) =>
    option.equivalentIds.some((id) => brandIds.has(id)),
  );
}

import { CATEGORIES, COLOR_NAMES, SEASONS } from '../generated/vocabulary';
import type { PriceBand } from './closetFilter';
import { addCalendarDays } from './dates';
import type { Category, ColorName, Item, Season } from './entities';
import { computeCostPerWear, PRICE_BAND_RANGES } from './money';

export interface InsightItem extends Pick<
  Item,
  'id' | 'category' | 'colorNames' | 'seasons' | 'price' | 'currency'
> {
  wearCount: number;
  lastWornDate: string | null;
}

export interface Segment<Key> {
  key: Key;
  count: number;
}

/** Item ids, starting with the most extreme. No item is in both lists. */
export interface Ranking {
  highest: string[];
  lowest: string[];
}

export interface Insights {
  itemCount: number;
  /** The sum of the prices in the main currency. */
  totalValue: number;
  otherCurrencyCount: number;
  unpricedCount: number;
  recentlyWornCount: number;
  categories: Segment<Category>[];
  colors: Segment<ColorName>[];
  seasons: Segment<Season>[];
  priceBands: Segment<PriceBand>[];
  wearCountRanking: Ranking;
  costPerWearRanking: Ranking;
}

export const RECENT_WEAR_DAY_COUNT = 90;
export const RANKING_LENGTH = 4;

const MAIN_CURRENCY_BANDS = ['under25', 'from25', 'from100', 'from250'] as const;
/** Prices have at most three decimals, so their sum in thousandths is an exact integer. */
const PRICE_SCALE = 1000;

function countByKey<Value, Key>(
  values: readonly Value[],
  keys: readonly Key[],
  hasKey: (value: Value, key: Key) => boolean,
): Segment<Key>[] {
  return keys.map((key) => ({ key, count: values.filter((value) => hasKey(value, key)).length }));
}

function sortByCount<Key>(segments: Segment<Key>[]): Segment<Key>[] {
  return segments.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
}

function isInPriceBand(amount: number, band: keyof typeof PRICE_BAND_RANGES): boolean {
  const { min, max } = PRICE_BAND_RANGES[band];
  return amount >= min && amount < max;
}

function rankByWearCount(items: readonly InsightItem[]): Ranking {
  const sorted = [...items].sort((a, b) => b.wearCount - a.wearCount);
  const highest = sorted.slice(0, RANKING_LENGTH).filter(({ wearCount }) => wearCount > 0);
  const lowest = sorted.slice(highest.length).slice(-RANKING_LENGTH).reverse();
  return { highest: highest.map(({ id }) => id), lowest: lowest.map(({ id }) => id) };
}

function rankByCostPerWear(items: readonly InsightItem[]): Ranking {
  const sortedIds = items
    .flatMap(({ id, price, wearCount }) => {
      const cost = computeCostPerWear(price, wearCount);
      return cost === null ? [] : [{ id, cost }];
    })
    .sort((a, b) => a.cost - b.cost)
    .map(({ id }) => id);
  const lowest = sortedIds.slice(0, Math.min(RANKING_LENGTH, Math.ceil(sortedIds.length / 2)));
  return { lowest, highest: sortedIds.slice(lowest.length).slice(-RANKING_LENGTH).reverse() };
}

/** Pass `items` newest first: among equally worn items, the oldest then ranks as least worn. */
export function computeInsights(
  items: readonly InsightItem[],
  mainCurrency: string,
  today: string,
): Insights {
  const pricedItems = items.filter(({ price }) => price !== null);
  const valuedItems = pricedItems.filter(({ currency }) => currency === mainCurrency);
  const otherCurrencyCount = pricedItems.length - valuedItems.length;
  const amounts = valuedItems.map(({ price }) => price).map(Number);
  const scaledTotal = amounts.reduce((sum, amount) => sum + Math.round(amount * PRICE_SCALE), 0);
  const firstRecentDate = addCalendarDays(today, 1 - RECENT_WEAR_DAY_COUNT);

  return {
    itemCount: items.length,
    totalValue: scaledTotal / PRICE_SCALE,
    otherCurrencyCount,
    unpricedCount: items.length - pricedItems.length,
    recentlyWornCount: items.filter(
      ({ lastWornDate }) => lastWornDate !== null && lastWornDate >= firstRecentDate,
    ).length,
    categories: sortByCount(countByKey(items, CATEGORIES, ({ category }, key) => category === key)),
    colors: sortByCount(
      countByKey(items, COLOR_NAMES, ({ colorNames }, key) => colorNames.includes(key)),
    ),
    seasons: countByKey(
      items,
      SEASONS,
      ({ seasons }, key) => seasons.length === 0 || seasons.includes(key),
    ),
    priceBands: [
      ...countByKey(amounts, MAIN_CURRENCY_BANDS, isInPriceBand),
      ...sortByCount([{ key: 'otherCurrency' as const, count: otherCurrencyCount }]),
    ],
    wearCountRanking: rankByWearCount(items),
    costPerWearRanking: rankByCostPerWear(valuedItems),
  };
}

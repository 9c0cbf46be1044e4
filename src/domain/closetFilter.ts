import type { Category, ColorName, Season } from './entities';

export type PriceBand = 'under25' | 'from25' | 'from100' | 'from250' | 'otherCurrency';
export type ClosetSort = 'newest' | 'name' | 'mostWorn' | 'leastWorn' | 'price';

/** An item must match every given field, and any one value of a list. */
export interface ClosetFilter {
  searchText?: string;
  category?: Category;
  colorNames?: ColorName[];
  /** An item without seasons matches every season. */
  seasons?: Season[];
  brandIds?: string[];
  labels?: string[];
  priceBand?: PriceBand;
  sort?: ClosetSort;
}

/** True when `filter` can exclude an item. The sort order cannot. */
export function isNarrowingFilter(filter: ClosetFilter): boolean {
  const { searchText, category, priceBand, colorNames, seasons, brandIds, labels } = filter;
  return (
    Boolean(searchText?.trim() || category || priceBand) ||
    [colorNames, seasons, brandIds, labels].some((values) => values?.length)
  );
}

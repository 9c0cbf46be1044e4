import { and, eq, sql as fragment } from 'drizzle-orm';

import { ITEM_VIEW_TABLES, listItemViews, type ItemView } from '../db/itemRepository';
import { items } from '../db/schema';
import type { ClosetFilter } from '../domain/closetFilter';
import { normalizeSearchText } from '../domain/text';
import { useLocalQuery } from './useLocalQuery';

export function useItemSearch({
  category,
  searchText = '',
}: Pick<ClosetFilter, 'category' | 'searchText'>): ItemView[] | undefined {
  const where = and(
    category && eq(items.category, category),
    fragment`instr(${items.searchText}, ${normalizeSearchText(searchText)}) > 0`,
  );
  return useLocalQuery({
    key: ['itemSearch', category, searchText],
    tables: ITEM_VIEW_TABLES,
    read: (sql) => listItemViews(sql, { where }),
    keepsPreviousData: true,
  });
}

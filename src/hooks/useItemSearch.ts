import { CLOSET_TABLES, listClosetItems } from '../db/closetRepository';
import type { ItemView } from '../db/itemRepository';
import type { ClosetFilter } from '../domain/closetFilter';
import { useLocalQuery } from './useLocalQuery';
import { useProfile } from './useProfile';

/** Every item that matches `filter`, for pickers. The Closet's grid reads pages instead. */
export function useItemSearch(filter: ClosetFilter): ItemView[] | undefined {
  const query = { ...filter, mainCurrency: useProfile().mainCurrency };
  return useLocalQuery({
    key: ['itemSearch', query],
    tables: CLOSET_TABLES,
    read: (sql) => listClosetItems(sql, query),
    keepsPreviousData: true,
  });
}

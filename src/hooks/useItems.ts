import {
  findItemView,
  ITEM_VIEW_TABLES,
  listItemViewsByIds,
  type ItemView,
} from '../db/itemRepository';
import { useLocalQuery } from './useLocalQuery';

/** Null when the item does not exist. */
export function useItem(itemId: string): ItemView | null | undefined {
  return useLocalQuery({
    key: ['item', itemId],
    tables: ITEM_VIEW_TABLES,
    read: (sql) => findItemView(sql, itemId),
  });
}

/** Keeps the order of `itemIds` and omits deleted items. */
export function useItemsByIds(itemIds: readonly string[]): ItemView[] | undefined {
  return useLocalQuery({
    key: ['itemsByIds', itemIds],
    tables: ITEM_VIEW_TABLES,
    read: (sql) => listItemViewsByIds(sql, itemIds),
    keepsPreviousData: true,
  });
}

import { useMemo, useState } from 'react';

import { listCanvasItems } from '../db/outfitRepository';
import { items } from '../db/schema';
import type { CanvasItem } from '../domain/canvas/geometry';
import { useLocalQuery } from './useLocalQuery';

interface DraftItems {
  itemsById: ReadonlyMap<string, CanvasItem>;
  trackItem: (item: CanvasItem) => void;
}

/**
 * The items that a draft has used, including those that only undo brings back. A tracked item is
 * available at once, and then follows the database: a new photo, or a deletion.
 */
export function useDraftItems(initialItems: CanvasItem[]): DraftItems {
  const [trackedItems, setTrackedItems] = useState(initialItems);
  const itemIds = trackedItems.map((item) => item.id);
  const stored = useLocalQuery({
    key: ['draftItems', itemIds],
    tables: [items],
    read: async (sql) => ({ itemIds, items: await listCanvasItems(sql, itemIds) }),
    keepsPreviousData: true,
  });

  const itemsById = useMemo(() => {
    const unreadItems = trackedItems.filter((item) => !stored?.itemIds.includes(item.id));
    return new Map([...(stored?.items ?? []), ...unreadItems].map((item) => [item.id, item]));
  }, [stored, trackedItems]);

  return {
    itemsById,
    trackItem: (item) =>
      setTrackedItems((current) =>
        current.some(({ id }) => id === item.id) ? current : [...current, item],
      ),
  };
}

import type { FlashListProps } from '@shopify/flash-list';

import type { ClosetCell, ClosetQuery } from '../db/closetRepository';
import { useClosetCells } from './useCloset';
import { useProfile } from './useProfile';

type PagedListProps = Pick<
  FlashListProps<ClosetCell>,
  'data' | 'keyExtractor' | 'viewabilityConfig' | 'onViewableItemsChanged'
>;

// By default a cell counts as visible only after 250 ms, which a fast scroll never reaches.
const VIEWABILITY = { minimumViewTime: 0 };

/** Returns the props of a FlashList that reads the matching items page by page as it scrolls. */
export function useItemSearch(query: Omit<ClosetQuery, 'mainCurrency'>): PagedListProps {
  const { cells, setLastVisibleIndex } = useClosetCells({
    ...query,
    mainCurrency: useProfile().mainCurrency,
  });

  return {
    data: cells,
    keyExtractor: (cell) => cell.id,
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged: ({ viewableItems }) => {
      if (viewableItems.length > 0)
        setLastVisibleIndex(Math.max(...viewableItems.map(({ index }) => index ?? 0)));
    },
  };
}

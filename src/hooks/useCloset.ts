import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

import { CATALOG_TABLES } from '../db/catalogRepository';
import {
  CLOSET_TABLES,
  countItemsByCategory,
  listClosetCells,
  listOwnedBrands,
  type CategoryCountMap,
  type ClosetCell,
  type ClosetQuery,
} from '../db/closetRepository';
import { items } from '../db/schema';
import type { CatalogOption } from '../domain/catalog';
import { computeCellLimit } from '../domain/closetPaging';
import { useLocalQuery } from './useLocalQuery';

/** The props that make a FlashList read the next page as it scrolls. */
export type PagingProps = Pick<
  FlashListProps<ClosetCell>,
  'keyExtractor' | 'viewabilityConfig' | 'onViewableItemsChanged'
>;

interface ClosetCells {
  cells: ClosetCell[] | undefined;
  pagingProps: PagingProps;
}

// By default a cell counts as visible only after 250 ms, which a fast scroll never reaches.
const VIEWABILITY = { minimumViewTime: 0 };
const ITEM_AND_CATALOG_TABLES = [items, ...CATALOG_TABLES];

export function useClosetCells(query: ClosetQuery): ClosetCells {
  const [limit, setLimit] = useState(computeCellLimit(0));
  const cells = useLocalQuery({
    key: ['closetCells', query, limit],
    tables: CLOSET_TABLES,
    read: (sql) => listClosetCells(sql, query, limit),
    keepsPreviousData: true,
  });
  const pagingProps: PagingProps = {
    keyExtractor: (cell) => cell.id,
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged: ({ viewableItems }) => {
      if (viewableItems.length === 0) return;
      setLimit(computeCellLimit(Math.max(...viewableItems.map(({ index }) => index ?? 0))));
    },
  };
  return { cells, pagingProps };
}

export function useCategoryCounts(query: ClosetQuery): CategoryCountMap | undefined {
  return useLocalQuery({
    key: ['categoryCounts', { ...query, category: undefined, sort: undefined }],
    tables: ITEM_AND_CATALOG_TABLES,
    read: (sql) => countItemsByCategory(sql, query),
    keepsPreviousData: true,
  });
}

export function useOwnedBrands(): CatalogOption[] | undefined {
  return useLocalQuery({
    key: ['ownedBrands'],
    tables: ITEM_AND_CATALOG_TABLES,
    read: listOwnedBrands,
  });
}

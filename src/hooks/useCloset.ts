import { useState } from 'react';

import { CATALOG_TABLES } from '../db/catalogRepository';
import type { CatalogOption } from '../domain/catalog';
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
import { useLocalQuery } from './useLocalQuery';

interface ClosetCells {
  cells: ClosetCell[] | undefined;
  setLastVisibleIndex: (index: number) => void;
}

const PAGE_SIZE = 30;
export const FIRST_CELL_COUNT = 2 * PAGE_SIZE;
const ITEM_AND_CATALOG_TABLES = [items, ...CATALOG_TABLES];

/** Reads the grid up to the end of the page that follows the last visible cell. */
export function useClosetCells(query: ClosetQuery): ClosetCells {
  const [pageIndex, setPageIndex] = useState(0);
  const limit = FIRST_CELL_COUNT + pageIndex * PAGE_SIZE;
  const cells = useLocalQuery({
    key: ['closetCells', query, limit],
    tables: CLOSET_TABLES,
    read: (sql) => listClosetCells(sql, query, limit),
    keepsPreviousData: true,
  });
  return { cells, setLastVisibleIndex: (index) => setPageIndex(Math.floor(index / PAGE_SIZE)) };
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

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

interface ClosetCells {
  cells: ClosetCell[] | undefined;
  setLastVisibleIndex: (index: number) => void;
}

const ITEM_AND_CATALOG_TABLES = [items, ...CATALOG_TABLES];

export function useClosetCells(query: ClosetQuery): ClosetCells {
  const [limit, setLimit] = useState(computeCellLimit(0));
  const cells = useLocalQuery({
    key: ['closetCells', query, limit],
    tables: CLOSET_TABLES,
    read: (sql) => listClosetCells(sql, query, limit),
    keepsPreviousData: true,
  });
  return { cells, setLastVisibleIndex: (index) => setLimit(computeCellLimit(index)) };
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

import type { ClosetCell, ClosetQuery } from '../db/closetRepository';
import { useClosetCells, type PagingProps } from './useCloset';
import { useProfile } from './useProfile';

interface PagedListProps extends PagingProps {
  data: ClosetCell[] | undefined;
}

/** Returns the props of a FlashList that reads the matching items page by page as it scrolls. */
export function useItemSearch(query: Omit<ClosetQuery, 'mainCurrency'>): PagedListProps {
  const { mainCurrency } = useProfile();
  const { cells, pagingProps } = useClosetCells({ ...query, mainCurrency });
  return { data: cells, ...pagingProps };
}

import {
  findOutfitView,
  listOutfitViews,
  listWornDates,
  OUTFIT_VIEW_TABLES,
  type OutfitFilter,
  type OutfitView,
} from '../db/outfitRepository';
import { wearDays } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';

/** Newest first. */
export function useOutfits(filter: OutfitFilter = {}): OutfitView[] | undefined {
  return useLocalQuery({
    key: ['outfits', filter],
    tables: OUTFIT_VIEW_TABLES,
    read: (sql) => listOutfitViews(sql, filter),
    keepsPreviousData: true,
  });
}

/** Null when the outfit does not exist. */
export function useOutfit(outfitId: string): OutfitView | null | undefined {
  return useLocalQuery({
    key: ['outfit', outfitId],
    tables: OUTFIT_VIEW_TABLES,
    read: (sql) => findOutfitView(sql, outfitId),
  });
}

export function useWornDates(outfitId: string): string[] | undefined {
  return useLocalQuery({
    key: ['wornDates', outfitId],
    tables: [wearDays],
    read: (sql) => listWornDates(sql, outfitId),
  });
}

import {
  findOutfitView,
  listOutfitViews,
  listPlannedDates,
  listWornDates,
  OUTFIT_VIEW_TABLES,
  type OutfitFilter,
  type OutfitView,
} from '../db/outfitRepository';
import { planEntries, wearDays } from '../db/schema';
import { useLocalQuery } from './useLocalQuery';

/** Newest first. */
export function useOutfits(filter: OutfitFilter = {}, isEnabled = true): OutfitView[] | undefined {
  return useLocalQuery({
    key: ['outfits', filter],
    tables: OUTFIT_VIEW_TABLES,
    read: (sql) => listOutfitViews(sql, filter),
    isEnabled,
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

/** The outfits whose thumbnail is missing or out of date. */
export function useStaleOutfits(isEnabled: boolean): OutfitView[] | undefined {
  return useLocalQuery({
    key: ['staleOutfits'],
    tables: OUTFIT_VIEW_TABLES,
    read: async (sql) =>
      (await listOutfitViews(sql)).filter(
        (outfit) => outfit.thumbnailSignature !== outfit.currentSignature,
      ),
    isEnabled,
  });
}

export function usePlannedDates(outfitId: string, firstDate: string): string[] | undefined {
  return useLocalQuery({
    key: ['plannedDates', outfitId, firstDate],
    tables: [planEntries],
    read: (sql) => listPlannedDates(sql, outfitId, firstDate),
  });
}

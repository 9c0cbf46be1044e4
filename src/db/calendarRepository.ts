import { between } from 'drizzle-orm';

import type { Sql } from './LocalDatabase';
import { listOutfitViews, type OutfitView } from './outfitRepository';
import { items, outfits, planEntries, wearDays } from './schema';

export interface CalendarDay {
  date: string;
  /** The planned outfit, or else the worn one. Null when neither exists. */
  outfit: OutfitView | null;
  /** True when `outfit` is the one that was marked worn. */
  isOutfitWorn: boolean;
  /** The wear records of the day. They outlive a deleted outfit. */
  wornItemIds: string[];
}

/** Without an outfit, the remaining wear records decide. */
export function isDayWorn({ outfit, isOutfitWorn, wornItemIds }: CalendarDay): boolean {
  return outfit ? isOutfitWorn : wornItemIds.length > 0;
}

export const CALENDAR_TABLES = [planEntries, wearDays, outfits, items];

/** Returns only the days that have an outfit or wear records. */
export async function listCalendarDays(
  sql: Sql,
  firstDate: string,
  lastDate: string,
): Promise<CalendarDay[]> {
  const plans = await sql
    .select()
    .from(planEntries)
    .where(between(planEntries.date, firstDate, lastDate));
  const wears = await sql
    .select()
    .from(wearDays)
    .where(between(wearDays.date, firstDate, lastDate));
  const entries = [...plans, ...wears];
  const dayOutfits = await listOutfitViews(sql, {
    outfitIds: entries.map((entry) => entry.outfitId),
  });
  const findOutfit = (outfitId: string | undefined): OutfitView | undefined =>
    dayOutfits.find(({ id }) => id === outfitId);

  return [...new Set(entries.map((entry) => entry.date))]
    .map((date) => {
      const wear = wears.find((entry) => entry.date === date);
      const outfit =
        findOutfit(plans.find((entry) => entry.date === date)?.outfitId) ??
        findOutfit(wear?.outfitId) ??
        null;
      return {
        date,
        outfit,
        isOutfitWorn: outfit !== null && outfit.id === wear?.outfitId,
        wornItemIds: wear?.itemIds ?? [],
      };
    })
    .filter((day) => day.outfit !== null || day.wornItemIds.length > 0);
}

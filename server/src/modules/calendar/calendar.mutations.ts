import { and, eq } from 'drizzle-orm';
import { items } from '../items/item.table.js';
import { outfits } from '../outfits/outfit.table.js';
import type { MutationHandlers } from '../sync/mutation-handler.js';
import {
  assertOwnedReferences,
  filterLiveReferences,
  isLiveReference,
} from '../sync/row-checks.js';
import { planEntries, wearDays, wearRecords } from './calendar.table.js';

export const calendarMutationHandlers: MutationHandlers<'planEntry' | 'wearDay'> = {
  async 'planEntry.assign'(context, { rowId: date, args: { outfitId } }) {
    if (!(await isLiveReference(context, 'outfit', outfits, outfitId))) return;
    await context.transaction
      .insert(planEntries)
      .values({ userId: context.userId, date, outfitId })
      .onConflictDoUpdate({ target: [planEntries.userId, planEntries.date], set: { outfitId } });
  },

  async 'planEntry.delete'({ transaction, userId }, { rowId: date }) {
    await transaction
      .delete(planEntries)
      .where(and(eq(planEntries.userId, userId), eq(planEntries.date, date)));
  },

  async 'wearDay.mark'(context, { rowId: date, args: { outfitId, itemIds } }) {
    const { transaction, userId } = context;
    // The items were worn even if their outfit has been deleted since, so only ownership matters.
    await assertOwnedReferences(context, 'outfit', outfits, [outfitId]);
    const liveItemIds = await filterLiveReferences(context, 'item', items, itemIds);
    await transaction
      .insert(wearDays)
      .values({ userId, date, outfitId })
      .onConflictDoUpdate({ target: [wearDays.userId, wearDays.date], set: { outfitId } });
    if (liveItemIds.length === 0) return;
    await transaction
      .insert(wearRecords)
      .values(liveItemIds.map((itemId) => ({ userId, date, itemId })))
      .onConflictDoNothing();
  },

  async 'wearDay.delete'({ transaction, userId }, { rowId: date }) {
    await transaction
      .delete(wearDays)
      .where(and(eq(wearDays.userId, userId), eq(wearDays.date, date)));
  },
};

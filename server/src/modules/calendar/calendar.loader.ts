import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { groupByParentId } from '../../db/group-rows.js';
import { omitOwner } from '../../db/omit-owner.js';
import type { PlanEntry, WearDay } from './calendar.schemas.js';
import { planEntries, wearDays, wearRecords } from './calendar.table.js';

export async function loadPlanEntries(
  executor: Executor,
  userId: string,
  dates: string[],
): Promise<Map<string, PlanEntry>> {
  const rows = await executor
    .select()
    .from(planEntries)
    .where(and(eq(planEntries.userId, userId), inArray(planEntries.date, dates)));
  return new Map(rows.map((row) => [row.date, omitOwner(row)]));
}

export async function loadWearDays(
  executor: Executor,
  userId: string,
  dates: string[],
): Promise<Map<string, WearDay>> {
  const rows = await executor
    .select()
    .from(wearDays)
    .where(and(eq(wearDays.userId, userId), inArray(wearDays.date, dates)));
  const itemIdsByDate = groupByParentId(
    await executor
      .select({ parentId: wearRecords.date, value: wearRecords.itemId })
      .from(wearRecords)
      .where(and(eq(wearRecords.userId, userId), inArray(wearRecords.date, dates)))
      .orderBy(wearRecords.insertionOrder),
  );
  return new Map(
    rows.map((row) => [
      row.date,
      { ...omitOwner(row), itemIds: itemIdsByDate.get(row.date) ?? [] },
    ]),
  );
}

import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { defineMutationSchema, emptyArgsSchema } from '../sync/mutation.schema.js';

// Both entities use the calendar date as their row id, so a date has at most one of each.

export const planEntrySchema = z
  .object({ date: calendarDateSchema, outfitId: idSchema })
  .meta({ id: 'PlanEntry' });
export type PlanEntry = z.infer<typeof planEntrySchema>;

export const wearDaySchema = z
  .object({
    date: calendarDateSchema,
    outfitId: idSchema.describe('The outfit that was marked worn last. It may have been deleted.'),
    itemIds: z.array(idSchema),
  })
  .meta({ id: 'WearDay' });
export type WearDay = z.infer<typeof wearDaySchema>;

export const calendarMutationSchemas = [
  defineMutationSchema('planEntry.assign', z.object({ outfitId: idSchema }), calendarDateSchema),
  defineMutationSchema('planEntry.delete', emptyArgsSchema, calendarDateSchema),
  defineMutationSchema(
    'wearDay.mark',
    z.object({ outfitId: idSchema, itemIds: z.array(idSchema).max(FIELD_LIMITS.pieceCount) }),
    calendarDateSchema,
  ),
  defineMutationSchema('wearDay.delete', emptyArgsSchema, calendarDateSchema),
] as const;

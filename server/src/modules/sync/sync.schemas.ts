import { z } from 'zod';
import { idSchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { profileMutationSchemas, profileSchema } from '../account/profile.schemas.js';
import { entitlementSchema } from '../billing/entitlement.schemas.js';
import {
  calendarMutationSchemas,
  planEntrySchema,
  wearDaySchema,
} from '../calendar/calendar.schemas.js';
import { catalogMutationSchemas, catalogRequestSchema } from '../catalog/catalog.schemas.js';
import { collectionMutationSchemas, collectionSchema } from '../collections/collection.schemas.js';
import { itemMutationSchemas, itemSchema } from '../items/item.schemas.js';
import { outfitMutationSchemas, outfitSchema } from '../outfits/outfit.schemas.js';

const MAX_CURSOR_LENGTH = 100;
const MAX_TIME_ZONE_LENGTH = 100;

export const mutationSchema = z
  .discriminatedUnion('type', [
    ...profileMutationSchemas,
    ...itemMutationSchemas,
    ...outfitMutationSchemas,
    ...collectionMutationSchemas,
    ...calendarMutationSchemas,
    ...catalogMutationSchemas,
  ])
  .meta({ id: 'Mutation' });
export type Mutation = z.infer<typeof mutationSchema>;

type ChangeSchema<Entity extends string, Row extends z.ZodType> = z.ZodObject<{
  entity: z.ZodLiteral<Entity>;
  rowId: z.ZodString;
  row: z.ZodUnion<readonly [Row, z.ZodNull]>;
}>;

function defineChangeSchema<Entity extends string, Row extends z.ZodType>(
  entity: Entity,
  row: Row,
): ChangeSchema<Entity, Row> {
  return z.object({ entity: z.literal(entity), rowId: z.string(), row: z.union([row, z.null()]) });
}

export const changeSchema = z
  .discriminatedUnion('entity', [
    defineChangeSchema('profile', profileSchema),
    defineChangeSchema('item', itemSchema),
    defineChangeSchema('outfit', outfitSchema),
    defineChangeSchema('collection', collectionSchema),
    defineChangeSchema('planEntry', planEntrySchema),
    defineChangeSchema('wearDay', wearDaySchema),
    defineChangeSchema('catalogRequest', catalogRequestSchema),
  ])
  .meta({ id: 'Change', description: 'The current state of one row. A null row does not exist.' });
export type Change = z.infer<typeof changeSchema>;

const rejectionCodeSchema = z
  .enum([
    'invalid_mutation',
    'row_deleted',
    'row_not_found',
    'reference_not_found',
    'media_missing',
    'item_limit_reached',
    'outfit_limit_reached',
    'read_only',
    'already_requested',
  ])
  .meta({ id: 'RejectionCode' });
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const mutationResultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: idSchema, status: z.literal('applied') }),
    z.object({
      id: idSchema,
      status: z.literal('rejected'),
      code: rejectionCodeSchema,
      detail: z.string(),
      current: changeSchema.optional().describe('Absent when type or rowId is invalid.'),
    }),
  ])
  .meta({ id: 'MutationResult' });
export type MutationResult = z.infer<typeof mutationResultSchema>;

// The envelope checks only the id, so that one invalid mutation does not fail its whole batch.
const mutationEnvelopeSchema = z.looseObject({ id: idSchema }).describe('A Mutation.');

export const syncRequestSchema = z
  .object({
    cursor: z
      .string()
      .max(MAX_CURSOR_LENGTH)
      .nullable()
      .describe('Null on the first sync of a device.'),
    mutations: z.array(mutationEnvelopeSchema).max(FIELD_LIMITS.mutationBatchSize),
    timeZone: z
      .string()
      .max(MAX_TIME_ZONE_LENGTH)
      .optional()
      .describe('IANA name. An unknown name is ignored.'),
    deviceCurrency: z
      .string()
      .optional()
      .describe(
        'ISO 4217 code. It becomes the main currency of an account that has none. A malformed code is ignored.',
      ),
  })
  .meta({ id: 'SyncRequest' });
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z
  .object({
    cursor: z.string(),
    isNewEpoch: z
      .boolean()
      .describe(
        'The database was restored from a backup. No mutation was applied, changes is empty and cursor is the start of the new epoch.',
      ),
    results: z.array(mutationResultSchema),
    changes: z.array(changeSchema),
    hasMore: z.boolean(),
    entitlement: entitlementSchema,
  })
  .meta({ id: 'SyncResponse' });
export type SyncResponse = z.infer<typeof syncResponseSchema>;

import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { defineMutationSchema, emptyArgsSchema } from '../sync/mutation.schema.js';

export const catalogKindSchema = z.enum(['brand', 'material']);
export type CatalogKind = z.infer<typeof catalogKindSchema>;

export const catalogEntrySchema = z
  .object({
    id: idSchema,
    kind: catalogKindSchema,
    name: z.string(),
    aliasIds: z.array(idSchema).describe('Ids of the entries that were merged into this one.'),
  })
  .meta({ id: 'CatalogEntry' });
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

const newCatalogRequestSchema = z.object({
  kind: catalogKindSchema,
  name: nameSchema,
  note: createTextSchema(FIELD_LIMITS.noteLength).nullable(),
  createdAt: timestampSchema,
});

export const catalogRequestSchema = z
  .object({
    id: idSchema.describe("Valid as brandId or in materialIds on the requester's items."),
    ...newCatalogRequestSchema.shape,
    status: z.enum(['pending', 'approved', 'rejected']),
    entryId: idSchema.nullable().describe('The catalog entry of an approved request.'),
  })
  .meta({ id: 'CatalogRequest' });
export type CatalogRequest = z.infer<typeof catalogRequestSchema>;

export const catalogMutationSchemas = [
  defineMutationSchema('catalogRequest.create', newCatalogRequestSchema),
  defineMutationSchema('catalogRequest.delete', emptyArgsSchema),
] as const;

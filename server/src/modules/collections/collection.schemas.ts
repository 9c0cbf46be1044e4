import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../wardrobe/field.schemas.js';
import { COLLECTION_TYPES } from '../../wardrobe/vocabulary.js';
import { citySchema } from '../cities/city.schemas.js';
import { defineMutationSchema, emptyArgsSchema } from '../sync/mutation.schema.js';

export const collectionFieldsSchema = z
  .object({
    name: nameSchema,
    type: z.enum(COLLECTION_TYPES),
    startDate: calendarDateSchema.nullable(),
    endDate: calendarDateSchema.nullable(),
    destination: z.union([citySchema, z.null()]),
  })
  .meta({ id: 'CollectionFields' });

const newCollectionSchema = z.object({
  ...collectionFieldsSchema.shape,
  createdAt: timestampSchema,
});

export const collectionSchema = z
  .object({
    id: idSchema,
    ...newCollectionSchema.shape,
    outfitIds: z.array(idSchema),
    packedItemIds: z.array(idSchema),
  })
  .meta({ id: 'Collection' });
export type Collection = z.infer<typeof collectionSchema>;

export const collectionMutationSchemas = [
  defineMutationSchema('collection.create', newCollectionSchema),
  defineMutationSchema('collection.update', collectionFieldsSchema.partial()),
  defineMutationSchema('collection.addOutfit', z.object({ outfitId: idSchema })),
  defineMutationSchema('collection.removeOutfit', z.object({ outfitId: idSchema })),
  defineMutationSchema(
    'collection.setPacked',
    z.object({ itemId: idSchema, isPacked: z.boolean() }),
  ),
  defineMutationSchema('collection.delete', emptyArgsSchema),
] as const;

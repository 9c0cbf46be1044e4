import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  fractionSchema,
  hexColorSchema,
  idSchema,
  mediaKeySchema,
  nameSchema,
  timestampSchema,
} from '../../wardrobe/field.schemas.js';
import {
  CATEGORIES,
  COLOR_NAMES,
  FIELD_LIMITS,
  GARMENT_TYPES,
  SEASONS,
} from '../../wardrobe/vocabulary.js';
import { defineMutationSchema, emptyArgsSchema } from '../sync/mutation.schema.js';

const MAX_ASPECT_RATIO = 10_000;
const DEFAULTABLE_FIELDS = ['name', 'category', 'garmentType', 'colors'] as const;
const PRICE_PATTERN = new RegExp(`^\\d{1,${FIELD_LIMITS.priceIntegerDigits}}(\\.\\d{1,3})?$`);

export const itemFieldsSchema = z
  .object({
    name: nameSchema,
    category: z.enum(CATEGORIES),
    garmentType: z.enum(GARMENT_TYPES).nullable(),
    colors: z.array(hexColorSchema).max(FIELD_LIMITS.colorCount),
    seasons: z.array(z.enum(SEASONS)).max(SEASONS.length),
    brandId: idSchema.nullable(),
    materialIds: z.array(idSchema).max(FIELD_LIMITS.materialCount),
    price: z.string().regex(PRICE_PATTERN).nullable(),
    currency: currencySchema,
    purchaseDate: calendarDateSchema.nullable(),
    labels: z.array(createTextSchema(FIELD_LIMITS.labelLength)).max(FIELD_LIMITS.labelCount),
  })
  .meta({ id: 'ItemFields' });

const originalPhotoSchema = z.object({
  originalPhotoKey: mediaKeySchema,
  originalAspectRatio: z
    .number()
    .min(1 / MAX_ASPECT_RATIO)
    .max(MAX_ASPECT_RATIO),
});

const newItemSchema = z.object({
  ...itemFieldsSchema.shape,
  ...originalPhotoSchema.shape,
  defaultFields: z
    .array(z.enum(DEFAULTABLE_FIELDS))
    .max(DEFAULTABLE_FIELDS.length)
    .describe('Fields that the user has not set. Processing replaces only these.'),
  createdAt: timestampSchema,
});

const photoOptionsSchema = z.object({ isBackgroundRemoved: z.boolean(), isEnhanced: z.boolean() });

export const brushStrokeSchema = z
  .object({
    mode: z.enum(['erase', 'restore']),
    radius: fractionSchema.describe('Fraction of the width of the original photo.'),
    points: z
      .array(z.object({ x: fractionSchema, y: fractionSchema }))
      .min(1)
      .max(FIELD_LIMITS.strokePointCount),
  })
  .meta({ id: 'BrushStroke' });

export const itemSchema = z
  .object({
    id: idSchema,
    ...newItemSchema.shape,
    ...photoOptionsSchema.shape,
    colorNames: z.array(z.enum(COLOR_NAMES)).describe('The palette name of each entry of colors.'),
    processedPhotoKey: mediaKeySchema.nullable(),
    processedAspectRatio: z.number().nullable(),
    maskKey: mediaKeySchema.nullable().describe('Alpha mask at the size of the original photo.'),
    hasEnhancement: z.boolean().describe('An enhance job has finished for the original photo.'),
    needsCutoutCheck: z.boolean(),
    processingState: z.enum(['processing', 'done', 'failed']),
    processingError: z.string().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

export const itemMutationSchemas = [
  defineMutationSchema('item.create', newItemSchema),
  defineMutationSchema('item.update', itemFieldsSchema.partial()),
  defineMutationSchema('item.replacePhoto', originalPhotoSchema),
  defineMutationSchema('item.setPhotoOptions', photoOptionsSchema.partial()),
  defineMutationSchema(
    'item.repairCutout',
    z.object({
      originalPhotoKey: mediaKeySchema,
      strokes: z.array(brushStrokeSchema).max(FIELD_LIMITS.strokeCount),
    }),
  ),
  defineMutationSchema('item.delete', emptyArgsSchema),
] as const;

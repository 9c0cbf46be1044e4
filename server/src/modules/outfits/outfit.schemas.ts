import { z } from 'zod';
import {
  createTextSchema,
  fractionSchema,
  hexColorSchema,
  idSchema,
  mediaKeySchema,
  nameSchema,
  timestampSchema,
} from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS, OCCASIONS } from '../../wardrobe/vocabulary.js';
import { defineMutationSchema, emptyArgsSchema } from '../sync/mutation.schema.js';

const MAX_PIECE_Z = 1000;
const MAX_THUMBNAIL_SIGNATURE_LENGTH = 500;
const { pieceScale, temperatureC } = FIELD_LIMITS;

export const temperatureSchema = z.int().min(temperatureC.min).max(temperatureC.max);

const canvasPieceSchema = z
  .object({
    itemId: idSchema,
    x: fractionSchema.describe('Center, as a fraction of the canvas width.'),
    y: fractionSchema.describe('Center, as a fraction of the canvas height.'),
    scale: z.number().min(pieceScale.min).max(pieceScale.max),
    rotation: z.number().min(-360).max(360).describe('Degrees, clockwise.'),
    z: z.int().min(0).max(MAX_PIECE_Z),
  })
  .meta({ id: 'CanvasPiece' });

const backgroundSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('color'), value: hexColorSchema }),
    z.object({
      type: z.literal('gradient'),
      value: z
        .string()
        .regex(/^#[0-9a-fA-F]{6},#[0-9a-fA-F]{6}$/)
        .describe('Top color, bottom color.'),
    }),
    z.object({ type: z.literal('image'), value: mediaKeySchema }),
  ])
  .meta({ id: 'Background' });

const canvasSchema = z.object({
  canvasRevision: idSchema.describe('A new UUID for each save of the canvas.'),
  background: backgroundSchema,
  pieces: z.array(canvasPieceSchema).max(FIELD_LIMITS.pieceCount),
});

const inspirationImageSchema = z
  .object({ id: idSchema, photoKey: mediaKeySchema })
  .meta({ id: 'InspirationImage' });

const shoppingLinkSchema = z
  .object({
    id: idSchema,
    url: createTextSchema(FIELD_LIMITS.urlLength).regex(/^[Hh][Tt][Tt][Pp][Ss]?:\/\/\S+$/),
    title: createTextSchema(FIELD_LIMITS.linkTitleLength).nullable(),
  })
  .meta({ id: 'ShoppingLink' });

export const outfitFieldsSchema = z
  .object({
    name: nameSchema,
    occasion: z.enum(OCCASIONS),
    tempMinC: temperatureSchema.nullable(),
    tempMaxC: temperatureSchema.nullable(),
    inspirationImages: z.array(inspirationImageSchema).max(FIELD_LIMITS.inspirationImageCount),
    shoppingLinks: z.array(shoppingLinkSchema).max(FIELD_LIMITS.shoppingLinkCount),
    modelPreviewKey: mediaKeySchema.nullable(),
    modelPreviewItemIds: z
      .array(idSchema)
      .max(FIELD_LIMITS.pieceCount)
      .describe('The items that the model preview shows.'),
  })
  .meta({ id: 'OutfitFields' });

const thumbnailSchema = z.object({
  thumbnailKey: mediaKeySchema.nullable(),
  thumbnailSignature: createTextSchema(MAX_THUMBNAIL_SIGNATURE_LENGTH)
    .nullable()
    .describe('Identifies the canvas revision and photos that the thumbnail shows.'),
});

const newOutfitSchema = z.object({
  ...outfitFieldsSchema.shape,
  ...canvasSchema.shape,
  source: z.enum(['manual', 'suggested']),
  createdAt: timestampSchema,
});

export const outfitSchema = z
  .object({
    id: idSchema,
    ...newOutfitSchema.shape,
    ...thumbnailSchema.shape,
    missingPieceCount: z
      .int()
      .describe('Pieces whose item was deleted since the last canvas save.'),
  })
  .meta({ id: 'Outfit' });
export type Outfit = z.infer<typeof outfitSchema>;

export const outfitMutationSchemas = [
  defineMutationSchema('outfit.create', newOutfitSchema),
  defineMutationSchema('outfit.update', outfitFieldsSchema.partial()),
  defineMutationSchema('outfit.saveCanvas', canvasSchema.extend({ baseCanvasRevision: idSchema })),
  defineMutationSchema('outfit.setThumbnail', thumbnailSchema),
  defineMutationSchema('outfit.delete', emptyArgsSchema),
] as const;

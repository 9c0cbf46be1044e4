import { z } from 'zod';
import { idSchema, mediaKeySchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS, MODEL_FIGURES, MODEL_TONES } from '../../wardrobe/vocabulary.js';

export const modelPreviewRequestSchema = z.object({
  kind: z.literal('modelPreview'),
  itemIds: z
    .array(idSchema)
    .min(1)
    .max(FIELD_LIMITS.pieceCount)
    .refine((ids) => new Set(ids).size === ids.length, 'itemIds must be unique')
    .describe("The canvas's items, which need not be saved as an outfit."),
  figure: z.enum(MODEL_FIGURES),
  tone: z.enum(MODEL_TONES),
});

export const modelPreviewResultSchema = z.object({
  type: z.literal('modelPreview'),
  mediaKey: mediaKeySchema,
  besideItemIds: z.array(idSchema).describe('Items that are shown beside the figure, not on it.'),
});

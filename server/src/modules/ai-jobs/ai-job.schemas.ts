import { z } from 'zod';
import { fractionSchema, idSchema } from '../../wardrobe/field.schemas.js';
import {
  modelPreviewRequestSchema,
  modelPreviewResultSchema,
} from '../model-preview/model-preview.schemas.js';
import {
  suggestionsResultSchema,
  suggestRequestSchema,
} from '../suggestions/suggestion.schemas.js';

const requestIdSchema = idSchema
  .optional()
  .describe('Becomes the id of the job. A repeated id returns that job and is not charged again.');

export const aiJobRequestSchema = z
  .discriminatedUnion('kind', [
    z.object({ id: requestIdSchema, kind: z.literal('removeBg'), itemId: idSchema }),
    z.object({ id: requestIdSchema, kind: z.literal('enhance'), itemId: idSchema }),
    suggestRequestSchema.safeExtend({ id: requestIdSchema }),
    modelPreviewRequestSchema.extend({ id: requestIdSchema }),
  ])
  .meta({ id: 'AiJobRequest' });
export type AiJobRequest = z.infer<typeof aiJobRequestSchema>;

export const aiJobResultSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('item'), itemId: idSchema }).describe('Sync delivers the item.'),
    suggestionsResultSchema,
    modelPreviewResultSchema,
  ])
  .meta({ id: 'AiJobResult' });
export type AiJobResult = z.infer<typeof aiJobResultSchema>;

export const jobErrorCodeSchema = z
  .enum(['processing_failed', 'source_changed', 'no_garment_found', 'closet_changed'])
  .meta({ id: 'JobErrorCode' });
export type JobErrorCode = z.infer<typeof jobErrorCodeSchema>;

export const aiJobSchema = z
  .object({
    id: idSchema,
    kind: z.enum(aiJobRequestSchema.options.map((option) => option.shape.kind.value)),
    state: z.enum(['queued', 'running', 'done', 'failed']),
    progress: fractionSchema,
    error: z.union([jobErrorCodeSchema, z.null()]),
    result: z.union([aiJobResultSchema, z.null()]),
  })
  .meta({ id: 'AiJob' });
export type AiJob = z.infer<typeof aiJobSchema>;

import { z } from 'zod';
import { calendarDateSchema, idSchema, latitudeSchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS, OCCASIONS } from '../../wardrobe/vocabulary.js';
import { temperatureSchema } from '../outfits/outfit.schemas.js';

const suggestionDaySchema = z
  .object({
    date: calendarDateSchema,
    occasion: z.enum(OCCASIONS),
    minC: temperatureSchema,
    maxC: temperatureSchema,
    isRainy: z.boolean(),
  })
  .refine(({ minC, maxC }) => minC <= maxC, 'minC must be <= maxC')
  .meta({ id: 'SuggestionDay' });

export const suggestRequestSchema = z
  .object({
    kind: z.literal('suggest'),
    goal: z
      .enum(['day', 'week', 'trip'])
      .describe('`day` gives up to 5 outfits for one day. `week` and `trip` plan several days.'),
    days: z
      .array(suggestionDaySchema)
      .min(1)
      .max(FIELD_LIMITS.plannedDayCount)
      .refine(
        (days) => days.every((day, index) => index === 0 || days[index - 1].date < day.date),
        'dates must be distinct and in ascending order',
      ),
    latitude: latitudeSchema.nullable().describe('Selects the hemisphere of the seasons.'),
    temperatureUnit: z.enum(['C', 'F']).describe('The unit of the temperatures in reasons.'),
    seedItemIds: z.array(idSchema).max(FIELD_LIMITS.seedItemCount).optional(),
    collectionId: idSchema.optional().describe('The trip whose packing list is to be reused.'),
  })
  .refine(({ goal, days }) => goal !== 'day' || days.length === 1, 'goal `day` takes one day')
  .refine(
    ({ goal, seedItemIds = [] }) => goal === 'day' || seedItemIds.length === 0,
    'only goal `day` takes seedItemIds',
  );
export type SuggestRequest = z.infer<typeof suggestRequestSchema>;

const suggestionSchema = z
  .object({ itemIds: z.array(idSchema), reason: z.string().describe('Text for the user.') })
  .meta({ id: 'Suggestion' });

export const suggestionsResultSchema = z.object({
  type: z.literal('suggestions'),
  days: z.array(
    z.object({
      date: calendarDateSchema,
      options: z
        .array(suggestionSchema)
        .describe('Best first. Empty when a plan has no top left for the day.'),
    }),
  ),
});

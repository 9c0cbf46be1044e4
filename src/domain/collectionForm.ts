import { z } from 'zod';

import { COLLECTION_TYPES, FIELD_LIMITS } from '../generated/vocabulary';
import type { City } from './entities';
import { formatLengthLimit } from './text';

const { nameLength } = FIELD_LIMITS;

export const collectionFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Give the collection a name.')
      .max(nameLength, formatLengthLimit(nameLength)),
    type: z.enum(COLLECTION_TYPES),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    destination: z.custom<City | null>(),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: "The end date can't be before the start date.",
  })
  .transform((fields) => ({
    ...fields,
    destination: fields.type === 'trip' ? fields.destination : null,
  }));

export type CollectionFormValues = z.output<typeof collectionFormSchema>;

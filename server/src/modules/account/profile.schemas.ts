import { z } from 'zod';
import { currencySchema, latitudeSchema, longitudeSchema } from '../../wardrobe/field.schemas.js';
import { cityNameSchema } from '../cities/city.schemas.js';
import { defineMutationSchema } from '../sync/mutation.schema.js';

/** An account has one profile row. */
export const PROFILE_ROW_ID = 'profile';

export const profileSchema = z
  .object({
    tempUnit: z.enum(['C', 'F']).nullable().describe("Null follows the device's locale."),
    mainCurrency: currencySchema.nullable().describe('Null until a sync sends `deviceCurrency`.'),
    homeCity: cityNameSchema.nullable().describe("Null uses the device's location."),
    homeLat: latitudeSchema.nullable(),
    homeLon: longitudeSchema.nullable(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const profileMutationSchemas = [
  defineMutationSchema('profile.update', profileSchema.partial(), z.literal(PROFILE_ROW_ID)),
] as const;

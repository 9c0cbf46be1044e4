import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../wardrobe/field.schemas.js';

const MAX_CITY_NAME_LENGTH = 200;
const MAX_COUNTRY_LENGTH = 100;

export const cityNameSchema = createTextSchema(MAX_CITY_NAME_LENGTH);

export const citySchema = z
  .object({
    name: cityNameSchema,
    country: createTextSchema(MAX_COUNTRY_LENGTH),
    lat: latitudeSchema,
    lon: longitudeSchema,
  })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

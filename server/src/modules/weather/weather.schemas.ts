import { z } from 'zod';
import {
  calendarDateSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../wardrobe/field.schemas.js';

export const weatherDaySchema = z
  .object({
    date: calendarDateSchema.describe('Local to the coordinates.'),
    lat: latitudeSchema,
    lon: longitudeSchema,
    maxC: z.number(),
    minC: z.number(),
    code: z.int().describe("The WMO code of the day's worst condition."),
    fetchedAt: timestampSchema,
  })
  .meta({ id: 'WeatherDay' });
export type WeatherDay = z.infer<typeof weatherDaySchema>;

import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { latitudeSchema, longitudeSchema } from '../../wardrobe/field.schemas.js';
import { weatherDaySchema } from './weather.schemas.js';
import { getWeatherDays } from './weather.service.js';

// Coercion alone would read an empty parameter as 0.
const decimalParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

const getWeatherRoute = defineRoute(
  {
    operationId: 'getWeather',
    method: 'get',
    path: '/weather',
    summary: 'Get the forecast for today through +13 days. A day without data is omitted.',
    request: {
      query: z.object({
        lat: decimalParameterSchema.pipe(latitudeSchema),
        lon: decimalParameterSchema.pipe(longitudeSchema),
      }),
    },
    response: defineJsonResponse(z.object({ days: z.array(weatherDaySchema) })),
    errors: ['service_unavailable'],
    rateLimit: 'weather',
  },
  async ({ query }, services) => ({ days: await getWeatherDays(services, query) }),
);

export const weatherRoutes = [getWeatherRoute];

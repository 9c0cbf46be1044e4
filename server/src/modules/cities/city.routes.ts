import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { createTextSchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { citySchema } from './city.schemas.js';
import { searchCities } from './gazetteer.js';

const searchCitiesRoute = defineRoute(
  {
    operationId: 'searchCities',
    method: 'get',
    path: '/cities',
    summary:
      'Search cities by name, ignoring case and accents. Text after a comma names the country.',
    request: { query: z.object({ query: createTextSchema(FIELD_LIMITS.nameLength) }) },
    response: defineJsonResponse(z.object({ cities: z.array(citySchema) })),
    rateLimit: 'citySearch',
  },
  async ({ query }) => ({ cities: await searchCities(query.query) }),
);

export const cityRoutes = [searchCitiesRoute];

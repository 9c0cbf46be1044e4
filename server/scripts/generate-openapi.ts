import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { collectionFieldsSchema } from '../src/modules/collections/collection.schemas.js';
import { itemFieldsSchema } from '../src/modules/items/item.schemas.js';
import { outfitFieldsSchema } from '../src/modules/outfits/outfit.schemas.js';
import { mutationSchema } from '../src/modules/sync/sync.schemas.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes, [
  mutationSchema,
  itemFieldsSchema,
  outfitFieldsSchema,
  collectionFieldsSchema,
]);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);

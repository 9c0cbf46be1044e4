import type { Executor } from '../../../db/database.js';
import { catalogKindSchema } from '../catalog.schemas.js';
import { catalogEntries } from '../catalog.table.js';
import { normalizeName } from '../normalize-name.js';
import namesByKind from './catalog-names.json' with { type: 'json' };

/** Adds the built-in names that the catalog lacks, without changing existing entries. */
export async function seedCatalog(executor: Executor): Promise<void> {
  const entries = catalogKindSchema.options.flatMap((kind) =>
    namesByKind[kind].map((name) => ({ kind, name, normalizedName: normalizeName(name) })),
  );
  await executor.insert(catalogEntries).values(entries).onConflictDoNothing();
}

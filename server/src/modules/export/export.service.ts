import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import type { CoreServices } from '../../services.js';
import { users } from '../account/user.table.js';
import { readEntitlement } from '../billing/entitlement.service.js';
import { listCatalogEntries } from '../catalog/catalog.service.js';
import { generatePhotoEntries, readPhotoPaths } from './export-photos.js';
import { formatItemsCsv, type ExportedItem } from './items-csv.js';
import { readAllRows, type Wardrobe } from './wardrobe-reader.js';
import { createZipStream, type ZipEntry } from './zip-stream.js';

/** Returns the name of every id that can be an item's brand or material. */
async function readCatalogNames(
  executor: Executor,
  wardrobe: Wardrobe,
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const { id, name } of wardrobe.catalogRequest.values()) names.set(id, name);
  for (const { id, aliasIds, name } of await listCatalogEntries(executor)) {
    for (const entryId of [id, ...aliasIds]) names.set(entryId, name);
  }
  return names;
}

function listExportedItems(
  wardrobe: Wardrobe,
  catalogNames: Map<string, string>,
  photoPaths: Map<string, string>,
): ExportedItem[] {
  const wearCounts = new Map<string, number>();
  for (const itemId of [...wardrobe.wearDay.values()].flatMap((day) => day.itemIds)) {
    wearCounts.set(itemId, (wearCounts.get(itemId) ?? 0) + 1);
  }
  return [...wardrobe.item.values()].map((item) => ({
    ...item,
    brand: (item.brandId && catalogNames.get(item.brandId)) ?? null,
    materials: item.materialIds.flatMap((id) => catalogNames.get(id) ?? []),
    wearCount: wearCounts.get(item.id) ?? 0,
    photoPath: photoPaths.get(item.originalPhotoKey) ?? null,
  }));
}

/** Reads the rows before it returns, and each photo when the stream's consumer is ready for it. */
export async function createExportArchive(
  services: CoreServices,
  userId: string,
): Promise<Readable> {
  const { database, clock } = services;
  const wardrobe = await readAllRows(database, userId);
  const photoPaths = await readPhotoPaths(database, userId, wardrobe);
  const items = listExportedItems(wardrobe, await readCatalogNames(database, wardrobe), photoPaths);
  const [account] = await database
    .select({ email: users.email, timeZone: users.timeZone, createdAt: users.createdAt })
    .from(users)
    .where(eq(users.id, userId));
  const data = {
    exportedAt: clock.now(),
    account,
    settings: [...wardrobe.profile.values()].at(0) ?? null,
    entitlement: await readEntitlement(database, userId, clock.now()),
    items,
    outfits: [...wardrobe.outfit.values()],
    collections: [...wardrobe.collection.values()],
    planEntries: [...wardrobe.planEntry.values()],
    wearDays: [...wardrobe.wearDay.values()],
    catalogRequests: [...wardrobe.catalogRequest.values()],
    photoPathsByKey: Object.fromEntries(photoPaths),
  };

  async function* generateEntries(): AsyncIterable<ZipEntry> {
    yield {
      path: 'data.json',
      content: Buffer.from(JSON.stringify(data, null, 2)),
      shouldCompress: true,
    };
    yield { path: 'items.csv', content: Buffer.from(formatItemsCsv(items)), shouldCompress: true };
    yield* generatePhotoEntries(services, userId, photoPaths);
  }
  return createZipStream(generateEntries());
}

import { and, eq, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { jobs } from '../../src/modules/ai-jobs/job.table.js';
import type { CatalogKind } from '../../src/modules/catalog/catalog.schemas.js';
import { findEntryIdByName } from '../../src/modules/catalog/catalog.service.js';
import { updateItem } from '../../src/modules/items/item.repository.js';
import { saveGeneratedImage } from '../../src/modules/media/media.service.js';
import { recordChanges, withUserLock } from '../../src/modules/sync/user-transaction.js';
import type { CoreServices } from '../../src/services.js';
import {
  applySeedMutations,
  buildMutation,
  deriveRowId,
  type SeedMutation,
} from '../seed-mutations.js';
import { DEMO_GARMENT_KEYS, DEMO_GARMENTS, type DemoGarmentKey } from './demo-garments.js';
import type { GarmentImageLoader } from './garment-images.js';
import { addDays, formatCalendarDate } from './relative-dates.js';

interface StoredCutout {
  garmentKey: DemoGarmentKey;
  photoKey: string;
  maskKey: string;
  aspectRatio: number;
}

async function getCatalogId(
  { database }: CoreServices,
  kind: CatalogKind,
  name: string,
): Promise<string> {
  const id = await findEntryIdByName(database, kind, name);
  if (!id) throw new Error(`the catalog has no ${kind} named "${name}"`);
  return id;
}

async function buildItemMutation(
  services: CoreServices,
  cutout: StoredCutout,
): Promise<SeedMutation> {
  const { brand, materials, purchasedDaysAgo, ...fields } = DEMO_GARMENTS[cutout.garmentKey];
  const purchaseTime = addDays(services.clock.now(), -purchasedDaysAgo);
  return buildMutation('item.create', deriveRowId(cutout.garmentKey), {
    ...fields,
    brandId: await getCatalogId(services, 'brand', brand),
    materialIds: await Promise.all(
      materials.map((name) => getCatalogId(services, 'material', name)),
    ),
    purchaseDate: formatCalendarDate(purchaseTime),
    originalPhotoKey: cutout.photoKey,
    originalAspectRatio: cutout.aspectRatio,
    defaultFields: [],
    createdAt: purchaseTime.toISOString(),
  });
}

/** The drawings are cutouts already, so the jobs that `item.create` enqueued are dropped. */
function finishCutouts(
  services: CoreServices,
  userId: string,
  cutouts: StoredCutout[],
): Promise<void> {
  const itemIds = cutouts.map(({ garmentKey }) => deriveRowId(garmentKey));
  return withUserLock(services, userId, async (context) => {
    await context.transaction
      .delete(jobs)
      .where(and(eq(jobs.userId, userId), inArray(jobs.itemId, itemIds)));
    for (const { garmentKey, photoKey, maskKey, aspectRatio } of cutouts) {
      await updateItem(context, deriveRowId(garmentKey), {
        processedPhotoKey: photoKey,
        processedAspectRatio: aspectRatio,
        maskKey,
        isBackgroundRemoved: true,
        processingState: 'done',
      });
    }
    await recordChanges(context, 'item', itemIds);
  });
}

export async function seedDemoItems(
  services: CoreServices,
  userId: string,
  loadGarmentImages: GarmentImageLoader,
): Promise<void> {
  const savePng = (bytes: Buffer): Promise<string> =>
    saveGeneratedImage(services, userId, { bytes, contentType: 'image/png' });
  const cutouts = await Promise.all(
    DEMO_GARMENT_KEYS.map(async (garmentKey): Promise<StoredCutout> => {
      const { photo, mask } = await loadGarmentImages(garmentKey);
      const { width, height } = await sharp(photo).metadata();
      return {
        garmentKey,
        photoKey: await savePng(photo),
        maskKey: await savePng(mask),
        aspectRatio: width / height,
      };
    }),
  );
  const mutations = await Promise.all(cutouts.map((cutout) => buildItemMutation(services, cutout)));
  await applySeedMutations(services, userId, mutations);
  await finishCutouts(services, userId, cutouts);
}

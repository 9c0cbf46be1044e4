import { readFile } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import sharp from 'sharp';
import { startItemProcessing } from '../../src/modules/items/item-processing.js';
import { findItem } from '../../src/modules/items/item.repository.js';
import type { Item } from '../../src/modules/items/item.schemas.js';
import { uploadImage } from '../../src/modules/media/media.service.js';
import { recordChanges, withUserLock } from '../../src/modules/sync/user-transaction.js';
import type { ApiServices } from '../../src/services.js';
import { FIELD_LIMITS } from '../../src/wardrobe/vocabulary.js';
import { applySeedMutations, buildMutation, deriveRowId } from '../seed-mutations.js';
import type { LabelledPhoto } from './list-photos.js';

function listDefaultFields({ category, garmentType }: LabelledPhoto): Item['defaultFields'] {
  const fields: Item['defaultFields'] = ['name', 'colors'];
  if (!category) fields.push('category');
  if (!garmentType) fields.push('garmentType');
  return fields;
}

/** Creates the photo's item, unless it exists, and enqueues its jobs without charging the quota. */
export async function importPhoto(
  services: ApiServices,
  userId: string,
  photo: LabelledPhoto,
  { shouldRemoveBackground }: { shouldRemoveBackground: boolean },
): Promise<void> {
  const bytes = await readFile(photo.path);
  const originalPhotoKey = await uploadImage(services, userId, bytes);
  const id = deriveRowId(originalPhotoKey);
  if (await findItem(services.database, userId, id)) return;

  const { width, height } = (await sharp(bytes).metadata()).autoOrient;
  await applySeedMutations(services, userId, [
    buildMutation('item.create', id, {
      name: `Photo ${parsePath(photo.path).name}`.slice(0, FIELD_LIMITS.nameLength),
      category: photo.category ?? 'other',
      garmentType: photo.garmentType,
      colors: [],
      seasons: [],
      brandId: null,
      materialIds: [],
      price: null,
      currency: 'EUR',
      purchaseDate: null,
      labels: [],
      originalPhotoKey,
      originalAspectRatio: width / height,
      defaultFields: listDefaultFields(photo),
      createdAt: services.clock.now().toISOString(),
    }),
  ]);
  if (!shouldRemoveBackground) return;
  await withUserLock(services, userId, async (context) => {
    await startItemProcessing(context, { id, originalPhotoKey }, { kind: 'removeBg', input: {} });
    await recordChanges(context, 'item', [id]);
  });
}

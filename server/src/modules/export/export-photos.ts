import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { CoreServices } from '../../services.js';
import { readImage } from '../media/media.service.js';
import { media } from '../media/media.table.js';
import type { Wardrobe } from './wardrobe-reader.js';
import type { ZipEntry } from './zip-stream.js';

function listPhotoKeys({ item, outfit }: Wardrobe): (string | null)[] {
  return [
    ...[...item.values()].flatMap((row) => [row.originalPhotoKey, row.processedPhotoKey]),
    ...[...outfit.values()].flatMap((row) => [
      row.thumbnailKey,
      row.modelPreviewKey,
      row.background.type === 'image' ? row.background.value : null,
      ...row.inspirationImages.map((image) => image.photoKey),
    ]),
  ];
}

/** Returns the path in the archive of each photo that the wardrobe shows, by media key. */
export async function readPhotoPaths(
  executor: Executor,
  userId: string,
  wardrobe: Wardrobe,
): Promise<Map<string, string>> {
  const photoKeys = new Set(listPhotoKeys(wardrobe));
  const rows = await executor.select().from(media).where(eq(media.userId, userId));
  return new Map(
    rows
      .filter(({ key }) => photoKeys.has(key))
      .map(({ key, contentType }) => [key, `photos/${key}.${contentType.replace('image/', '')}`]),
  );
}

export async function* generatePhotoEntries(
  services: CoreServices,
  userId: string,
  photoPaths: Map<string, string>,
): AsyncIterable<ZipEntry> {
  for (const [key, path] of photoPaths) {
    try {
      const { bytes } = await readImage(services, userId, key);
      yield { path, content: bytes, shouldCompress: false };
    } catch (error) {
      // One missing file must not fail the whole export.
      if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
      services.logger.warn({ userId, key }, 'export skipped a missing photo');
    }
  }
}

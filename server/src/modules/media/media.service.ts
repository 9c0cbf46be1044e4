import { createHash } from 'node:crypto';
import { and, eq, inArray, sum } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import type { Image } from '../../http/responses.js';
import type { ApiServices, CoreServices } from '../../services.js';
import { DERIVED_CONTENT_TYPE, deriveImage } from './image-sizes.js';
import type { MediaSize } from './media.schemas.js';
import { media } from './media.table.js';
import { prepareUpload } from './prepare-upload.js';

type MediaServices = Pick<CoreServices, 'database' | 'mediaStore'>;

/** An account's images are all below the directory `userId`. */
export function getMediaDirectory(userId: string, key: string): string {
  return `${userId}/${key}`;
}

function getMediaPath(userId: string, key: string, size: MediaSize): string {
  return `${getMediaDirectory(userId, key)}/${size}`;
}

function computeMediaKey(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns those of `keys` that the account has, and cancels their pending cleanup. */
export async function retainMedia(
  executor: Executor,
  userId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await executor
    .update(media)
    .set({ unreferencedSince: null })
    .where(and(eq(media.userId, userId), inArray(media.key, keys)))
    .returning({ key: media.key });
  return rows.map((row) => row.key);
}

/** Checks the store too, so that a repeated upload repairs a file that a restore has lost. */
async function isStored(
  { database, mediaStore }: MediaServices,
  userId: string,
  key: string,
): Promise<boolean> {
  const retainedKeys = await retainMedia(database, userId, [key]);
  return (
    retainedKeys.length > 0 && (await mediaStore.get(getMediaPath(userId, key, 'full'))) !== null
  );
}

async function storeImage(
  { database, mediaStore }: MediaServices,
  userId: string,
  key: string,
  { bytes, contentType }: Image,
): Promise<void> {
  await mediaStore.put(getMediaPath(userId, key, 'full'), bytes);
  await database
    .insert(media)
    .values({ userId, key, contentType, byteCount: bytes.length })
    .onConflictDoNothing();
}

async function assertStorageAvailable(
  { database, settings }: Pick<ApiServices, 'database' | 'settings'>,
  userId: string,
  addedByteCount: number,
): Promise<void> {
  const [{ usedByteCount }] = await database
    .select({ usedByteCount: sum(media.byteCount) })
    .from(media)
    .where(eq(media.userId, userId));
  const limit = settings.accountStorageLimitBytes;
  if (Number(usedByteCount) + addedByteCount > limit) {
    throw new ApiError('storage_limit_reached', `an account stores at most ${limit} bytes`);
  }
}

/** Returns the media key: the SHA-256 of `upload`, whose stored form may differ. Idempotent. */
export async function uploadImage(
  services: MediaServices & Pick<ApiServices, 'settings'>,
  userId: string,
  upload: Buffer,
): Promise<string> {
  const key = computeMediaKey(upload);
  if (await isStored(services, userId, key)) return key;

  const [{ full, thumbnail }] = await Promise.all([
    prepareUpload(upload),
    assertStorageAvailable(services, userId, upload.length),
  ]);
  await Promise.all([
    storeImage(services, userId, key, full),
    services.mediaStore.put(getMediaPath(userId, key, 'thumbnail'), thumbnail),
  ]);
  return key;
}

/** Stores an image that a job has made, unchanged, and returns its media key. */
export async function saveGeneratedImage(
  services: MediaServices,
  userId: string,
  image: Image,
): Promise<string> {
  const key = computeMediaKey(image.bytes);
  if (!(await isStored(services, userId, key))) await storeImage(services, userId, key, image);
  return key;
}

/** Derives and stores a smaller size on its first use. Throws `not_found` for another's key. */
export async function readImage(
  services: MediaServices,
  userId: string,
  key: string,
  size: MediaSize = 'full',
): Promise<Image> {
  const rows = await services.database
    .select({ contentType: media.contentType })
    .from(media)
    .where(and(eq(media.userId, userId), eq(media.key, key)));
  const row = rows.at(0);
  const path = getMediaPath(userId, key, size);
  const bytes = row && (await services.mediaStore.get(path));
  if (bytes)
    return { bytes, contentType: size === 'full' ? row.contentType : DERIVED_CONTENT_TYPE };
  if (!row || size === 'full') throw new ApiError('not_found', `media ${key} does not exist`);

  const full = await readImage(services, userId, key, 'full');
  const derivedBytes = await deriveImage(full.bytes, size);
  await services.mediaStore.put(path, derivedBytes);
  return { bytes: derivedBytes, contentType: DERIVED_CONTENT_TYPE };
}

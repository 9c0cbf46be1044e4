import { systemClock } from './clock.js';
import type { CoreConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { DiskMediaStore } from './modules/media/stores/disk-media-store.js';
import type { MediaStore } from './modules/media/stores/media-store.js';
import { S3MediaStore } from './modules/media/stores/s3-media-store.js';
import { createLogger } from './process/logger.js';
import type { CoreServices } from './services.js';

function createMediaStore(config: CoreConfig): MediaStore {
  if (config.MEDIA_STORE === 'disk') return new DiskMediaStore(config.MEDIA_DIRECTORY);
  return new S3MediaStore({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}

/** The services that the API and the worker share. */
export async function createCoreServices(config: CoreConfig): Promise<CoreServices> {
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase({
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    logger,
  });
  return { database, mediaStore: createMediaStore(config), clock: systemClock, logger };
}

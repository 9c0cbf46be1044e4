import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { databaseConfigSchema, portSchema, readConfig } from '../src/config.js';
import { createCoreServices } from '../src/core-services.js';
import { loadImagingModels } from '../src/imaging/load-models.js';
import { migrateDatabase } from '../src/migrate.js';
import type { WorkerServices } from '../src/services.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database-admin.js';
import { createStandIns, type StandIns } from './stand-ins.js';

const MODEL_THREAD_COUNT = 2;

export const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  DATA_DIRECTORY: DEFAULT_DATA_DIRECTORY,
  LOG_LEVEL: 'warn',
  PORT: '4000',
};
const devConfigSchema = databaseConfigSchema.extend({
  DATA_DIRECTORY: z.string(),
  PORT: portSchema,
  SEED_PHOTO_DIRECTORY: z.string().optional(),
});

type DevConfig = z.infer<typeof devConfigSchema>;

export function readDevConfig(): DevConfig {
  return readConfig(devConfigSchema, { ...DEFAULT_ENVIRONMENT, ...process.env });
}

/** Creates and migrates the database, and passes stand-ins in for the external services. */
export async function createDevServices(config: DevConfig): Promise<StandIns & WorkerServices> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  const services = {
    ...(await createCoreServices({
      ...config,
      MEDIA_STORE: 'disk',
      MEDIA_DIRECTORY: join(config.DATA_DIRECTORY, 'media'),
    })),
    ...createStandIns((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`)),
    ...(await loadImagingModels({ threadCount: MODEL_THREAD_COUNT })),
  };
  await migrateDatabase(services.database);
  return services;
}

import { findOrCreateUser } from '../../src/modules/account/user.service.js';
import { runJobsUntilIdle } from '../../src/modules/ai-jobs/job-runner.js';
import type { ApiServices, WorkerServices } from '../../src/services.js';
import { TEST_LOGINS } from '../seed.js';
import { importPhoto } from './import-photo.js';
import { listPhotos } from './list-photos.js';

const PHOTO_COUNT = 24;

/** Adds a sample of the directory to the test logins: cutouts for the subscriber, uncut for free. */
export async function seedPhotos(
  services: ApiServices & WorkerServices,
  directory: string,
): Promise<void> {
  const subscriber = await findOrCreateUser(services.database, TEST_LOGINS.subscriber);
  const freeUser = await findOrCreateUser(services.database, TEST_LOGINS.free);
  for (const photo of await listPhotos(directory, PHOTO_COUNT)) {
    await importPhoto(services, subscriber.id, photo, { shouldRemoveBackground: true });
    await importPhoto(services, freeUser.id, photo, { shouldRemoveBackground: false });
  }
  await runJobsUntilIdle(services);
}

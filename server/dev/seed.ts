import { findOrCreateUser, setUserRole } from '../src/modules/account/user.service.js';
import type { CoreServices } from '../src/services.js';
import type { GarmentImageLoader } from './demo/garment-images.js';
import { seedDemoCloset } from './demo/seed-demo-closet.js';
import { setDevPlan } from './dev-plans.js';

export const TEST_LOGINS = {
  free: 'free@pleat.test',
  subscriber: 'plus@pleat.test',
  moderator: 'moderator@pleat.test',
};

/** Runs at every start of the dev server, so it must be idempotent. */
export async function seedDevData(
  services: CoreServices,
  loadGarmentImages: GarmentImageLoader,
): Promise<void> {
  await findOrCreateUser(services.database, TEST_LOGINS.free);
  await setUserRole(services.database, TEST_LOGINS.moderator, 'moderator');
  const subscriber = await findOrCreateUser(services.database, TEST_LOGINS.subscriber);
  await setDevPlan(services, subscriber.id, 'yearly');
  await seedDemoCloset(services, subscriber.id, loadGarmentImages);
}

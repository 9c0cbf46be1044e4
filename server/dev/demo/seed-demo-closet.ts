import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { PROFILE_ROW_ID } from '../../src/modules/account/profile.schemas.js';
import { readEntitlement } from '../../src/modules/billing/entitlement.service.js';
import { syncChanges } from '../../src/modules/sync/sync.table.js';
import type { CoreServices } from '../../src/services.js';
import {
  applySeedMutations,
  buildMutation,
  deriveRowId,
  type SeedMutation,
} from '../seed-mutations.js';
import { buildCalendarMutations, HISTORY_DAY_COUNT } from './demo-calendar.js';
import { buildCollectionMutations } from './demo-collections.js';
import {
  DEMO_OUTFIT_KEYS,
  DEMO_OUTFITS,
  type DemoOutfit,
  type DemoOutfitKey,
} from './demo-outfits.js';
import type { GarmentImageLoader } from './garment-images.js';
import { addDays } from './relative-dates.js';
import { seedDemoItems } from './seed-items.js';

/** Leaves a free account room for one more outfit. */
const FREE_OUTFIT_COUNT = 9;
const MARKER_OUTFIT_KEY: DemoOutfitKey = 'galleryOpening';

/** The change log keeps a deleted row's entry, so deleting demo rows does not seed them again. */
async function isSeeded({ database }: CoreServices, userId: string): Promise<boolean> {
  const changeCount = await database.$count(
    syncChanges,
    and(eq(syncChanges.userId, userId), eq(syncChanges.rowId, deriveRowId(MARKER_OUTFIT_KEY))),
  );
  return changeCount > 0;
}

function buildOutfitMutation(key: DemoOutfitKey, createdAt: Date): SeedMutation {
  const { pieces, temperatureRangeC, ...fields }: DemoOutfit = DEMO_OUTFITS[key];
  const [tempMinC, tempMaxC] = temperatureRangeC;
  return buildMutation('outfit.create', deriveRowId(key), {
    ...fields,
    tempMinC,
    tempMaxC,
    pieces: pieces.map(([garmentKey, x, y, scale, rotation = 0], z) => ({
      itemId: deriveRowId(garmentKey),
      x,
      y,
      scale,
      rotation,
      z,
    })),
    canvasRevision: randomUUID(),
    inspirationImages: [],
    shoppingLinks: [],
    modelPreviewKey: null,
    modelPreviewItemIds: [],
    source: 'manual',
    createdAt: createdAt.toISOString(),
  });
}

/** Gives an account the demo items, outfits, collections, calendar and profile, once. */
export async function seedDemoCloset(
  services: CoreServices,
  userId: string,
  loadGarmentImages: GarmentImageLoader,
): Promise<void> {
  if (await isSeeded(services, userId)) return;
  const now = services.clock.now();
  const { active } = await readEntitlement(services.database, userId, now);
  const outfitKeys = active ? DEMO_OUTFIT_KEYS : DEMO_OUTFIT_KEYS.slice(-FREE_OUTFIT_COUNT);
  const firstOutfitTime = addDays(now, -HISTORY_DAY_COUNT - outfitKeys.length);

  await seedDemoItems(services, userId, loadGarmentImages);
  await applySeedMutations(services, userId, [
    ...outfitKeys.map((key, index) => buildOutfitMutation(key, addDays(firstOutfitTime, index))),
    ...buildCollectionMutations(now, outfitKeys),
    ...buildCalendarMutations(now, outfitKeys),
    buildMutation('profile.update', PROFILE_ROW_ID, {
      tempUnit: 'C',
      mainCurrency: 'EUR',
      homeCity: 'Amsterdam',
      homeLat: 52.37,
      homeLon: 4.89,
    }),
  ]);
}

import { loadProfile } from '../account/profile.loader.js';
import { profileMutationHandlers } from '../account/profile.mutations.js';
import { loadPlanEntries, loadWearDays } from '../calendar/calendar.loader.js';
import { calendarMutationHandlers } from '../calendar/calendar.mutations.js';
import { loadCatalogRequests } from '../catalog/catalog-request.loader.js';
import { catalogRequestMutationHandlers } from '../catalog/catalog-request.mutations.js';
import { loadCollections } from '../collections/collection.loader.js';
import { collectionMutationHandlers } from '../collections/collection.mutations.js';
import { loadItems } from '../items/item.loader.js';
import { itemMutationHandlers } from '../items/item.mutations.js';
import { loadOutfits } from '../outfits/outfit.loader.js';
import { outfitMutationHandlers } from '../outfits/outfit.mutations.js';
import type { Entity, RowByEntity, RowLoader } from './entity.js';
import type { MutationHandlers } from './mutation-handler.js';

// An entity in sync.schemas.ts does not compile until it has its loader and handlers here.

export const ROW_LOADERS: { [Each in Entity]: RowLoader<RowByEntity[Each]> } = {
  profile: loadProfile,
  item: loadItems,
  outfit: loadOutfits,
  collection: loadCollections,
  planEntry: loadPlanEntries,
  wearDay: loadWearDays,
  catalogRequest: loadCatalogRequests,
};

export const MUTATION_HANDLERS: MutationHandlers<Entity> = {
  ...profileMutationHandlers,
  ...itemMutationHandlers,
  ...outfitMutationHandlers,
  ...collectionMutationHandlers,
  ...calendarMutationHandlers,
  ...catalogRequestMutationHandlers,
};

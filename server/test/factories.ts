import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Outfit } from '../src/modules/outfits/outfit.schemas.js';
import type { MutationByType, MutationType } from '../src/modules/sync/mutation-handler.js';
import { FIELD_LIMITS } from '../src/wardrobe/vocabulary.js';
import { buildMutation, type TestUser } from './test-user.js';

type Args<Type extends MutationType> = MutationByType[Type]['args'];

const CREATED_AT = '2027-01-01T00:00:00.000Z';

/** Returns a JPEG of one color. Equal arguments give equal bytes, and so the same media key. */
export function createPhoto(color = '#c8322f', width = 60, height = 80): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export function buildItem(
  originalPhotoKey: string,
  overrides: Partial<Args<'item.create'>> = {},
): Args<'item.create'> {
  return {
    name: 'Linen shirt',
    category: 'top',
    garmentType: null,
    colors: ['#ffffff'],
    seasons: [],
    brandId: null,
    materialIds: [],
    price: null,
    currency: 'EUR',
    purchaseDate: null,
    labels: [],
    defaultFields: [],
    originalPhotoKey,
    originalAspectRatio: 0.75,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPieces(itemIds: string[]): Outfit['pieces'] {
  return itemIds.map((itemId, z) => ({ itemId, x: 0.5, y: 0.25, scale: 1, rotation: 0, z }));
}

export function buildOutfit(overrides: Partial<Args<'outfit.create'>> = {}): Args<'outfit.create'> {
  return {
    name: 'Monday',
    occasion: 'work',
    tempMinC: null,
    tempMaxC: null,
    inspirationImages: [],
    shoppingLinks: [],
    modelPreviewKey: null,
    modelPreviewItemIds: [],
    canvasRevision: randomUUID(),
    background: { type: 'color', value: '#ffffff' },
    pieces: [],
    source: 'manual',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

async function createRow<Type extends MutationType>(
  user: TestUser,
  type: Type,
  args: Args<Type>,
): Promise<string> {
  const id = randomUUID();
  await user.applyAll([buildMutation(type, id, args)]);
  return id;
}

// Each of the following goes through the API and returns the new ids.

export async function createItem(
  user: TestUser,
  overrides: Partial<Args<'item.create'>> = {},
): Promise<string> {
  const photoKey = overrides.originalPhotoKey ?? (await user.upload(await createPhoto()));
  return createRow(user, 'item.create', buildItem(photoKey, overrides));
}

/** The ids are in order of `createdAt`. */
export async function createItems(user: TestUser, itemCount: number): Promise<string[]> {
  const photoKey = await user.upload(await createPhoto());
  const ids = Array.from({ length: itemCount }, () => randomUUID());
  const mutations = ids.map((id, index) => {
    const createdAt = new Date(Date.parse(CREATED_AT) + index).toISOString();
    return buildMutation('item.create', id, buildItem(photoKey, { createdAt }));
  });
  while (mutations.length > 0)
    await user.applyAll(mutations.splice(0, FIELD_LIMITS.mutationBatchSize));
  return ids;
}

export function createOutfit(
  user: TestUser,
  overrides: Partial<Args<'outfit.create'>> = {},
): Promise<string> {
  return createRow(user, 'outfit.create', buildOutfit(overrides));
}

export function createCollection(
  user: TestUser,
  overrides: Partial<Args<'collection.create'>> = {},
): Promise<string> {
  return createRow(user, 'collection.create', {
    name: 'Lisbon',
    type: 'trip',
    startDate: null,
    endDate: null,
    destination: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

function buildCatalogRequest(
  name: string,
  overrides: Partial<Args<'catalogRequest.create'>> = {},
): Args<'catalogRequest.create'> {
  return { kind: 'brand', name, note: null, createdAt: CREATED_AT, ...overrides };
}

export function createCatalogRequest(
  user: TestUser,
  name: string,
  overrides: Partial<Args<'catalogRequest.create'>> = {},
): Promise<string> {
  return createRow(user, 'catalogRequest.create', buildCatalogRequest(name, overrides));
}

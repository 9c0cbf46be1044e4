import { randomBytes, randomUUID } from 'node:crypto';
import { computeThumbnailSignature } from '../src/domain/canvas/thumbnailSignature';
import type {
  CanvasPiece,
  Collection,
  Entitlement,
  Item,
  Outfit,
  Session,
} from '../src/domain/entities';
import type { MutationInput } from '../src/domain/mutations/mutation';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export const createMediaKey = () => randomBytes(32).toString('hex');

export function buildSession(): Session {
  return { token: 'test-token', user: { id: randomUUID(), email: 'owner@pleat.test' } };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    plan: 'free',
    active: false,
    expiresAt: null,
    freeItemLimit: 50,
    freeOutfitLimit: 10,
    monthlyJobLimit: 100,
    usedJobCount: 0,
    usageMonth: '2027-01',
    ...overrides,
  };
}

export function buildSubscription(overrides: Partial<Entitlement> = {}): Entitlement {
  return buildEntitlement({
    plan: 'yearly',
    active: true,
    expiresAt: '2099-01-01T00:00:00.000Z',
    ...overrides,
  });
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: randomUUID(),
    name: 'White T-shirt',
    category: 'top',
    garmentType: null,
    colors: ['#ffffff'],
    colorNames: ['white'],
    seasons: [],
    brandId: null,
    materialIds: [],
    price: null,
    currency: 'EUR',
    purchaseDate: null,
    labels: [],
    defaultFields: [],
    originalPhotoKey: createMediaKey(),
    originalAspectRatio: 0.75,
    processedPhotoKey: null,
    processedAspectRatio: null,
    maskKey: null,
    isBackgroundRemoved: false,
    isEnhanced: false,
    hasEnhancement: false,
    needsCutoutCheck: false,
    processingState: 'done',
    processingError: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPieces(itemIds: string[]): CanvasPiece[] {
  return itemIds.map((itemId, z) => ({ itemId, x: 0.5, y: 0.5, scale: 1, rotation: 0, z }));
}

export function buildOutfit(overrides: Partial<Outfit> = {}): Outfit {
  const canvasRevision = randomUUID();
  return {
    id: randomUUID(),
    name: 'Monday office',
    occasion: 'casual',
    tempMinC: null,
    tempMaxC: null,
    canvasRevision,
    background: { type: 'color', value: '#f2f0e8' },
    pieces: [],
    missingPieceCount: 0,
    inspirationImages: [],
    shoppingLinks: [],
    thumbnailKey: null,
    // An outfit without pieces has no photo to wait for. If it were stale, it would be captured at
    // once and add a mutation to the outbox of an unrelated test.
    thumbnailSignature: computeThumbnailSignature(canvasRevision, []),
    modelPreviewKey: null,
    modelPreviewItemIds: [],
    source: 'manual',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCollection(overrides: Partial<Collection> = {}): Collection {
  return {
    id: randomUUID(),
    name: 'Lisbon',
    type: 'trip',
    startDate: null,
    endDate: null,
    destination: null,
    outfitIds: [],
    packedItemIds: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

// The server ignores the fields of a row that a create mutation does not declare.

export function buildItemCreate(overrides: Partial<Item> = {}) {
  const { id, ...args } = buildItem(overrides);
  return { type: 'item.create', rowId: id, args } satisfies MutationInput;
}

export function buildOutfitCreate(overrides: Partial<Outfit> = {}) {
  const { id, ...args } = buildOutfit(overrides);
  return { type: 'outfit.create', rowId: id, args } satisfies MutationInput;
}

export function buildCollectionCreate(overrides: Partial<Collection> = {}) {
  const { id, ...args } = buildCollection(overrides);
  return { type: 'collection.create', rowId: id, args } satisfies MutationInput;
}

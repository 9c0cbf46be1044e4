import { randomUUID } from 'node:crypto';
import { assert, describe, expect } from 'vitest';
import {
  buildPieces,
  createCollection,
  createItem,
  createOutfit,
} from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import type { TestUser } from '../../../test/test-user.js';
import type { Category } from '../../wardrobe/vocabulary.js';
import { findEntryIdByName } from '../catalog/catalog.service.js';
import { suggestionsResultSchema, type SuggestRequest } from './suggestion.schemas.js';

const MILD_DAY = {
  date: '2027-05-10',
  occasion: 'casual',
  minC: 22,
  maxC: 22,
  isRainy: false,
} as const;

function buildRequest(overrides: Partial<SuggestRequest> = {}): SuggestRequest {
  return {
    kind: 'suggest',
    goal: 'day',
    days: [MILD_DAY],
    latitude: 52,
    temperatureUnit: 'C',
    ...overrides,
  };
}

async function createCloset(user: TestUser, categories: Category[]): Promise<string[]> {
  const ids = [];
  for (const category of categories) ids.push(await createItem(user, { name: 'IMG 12', category }));
  return ids;
}

/** Returns the item ids of each option of the first day. */
async function getOutfits(
  server: TestServer,
  user: TestUser,
  overrides: Partial<SuggestRequest> = {},
): Promise<string[][]> {
  const { id } = await user.startJob(buildRequest(overrides));
  await server.runJobs();
  const { days } = suggestionsResultSchema.parse((await user.getJob(id)).result);
  return days[0].options.map(({ itemIds }) => itemIds);
}

async function getUsedJobCount(user: TestUser): Promise<number> {
  return (await user.sync()).entitlement.usedJobCount;
}

describe('the suggest job for one day', () => {
  it("uses only the user's own items", async ({ server, subscriber, user }) => {
    await createCloset(user, ['dress', 'shoes']);
    const itemIds = await createCloset(subscriber, ['top', 'bottom', 'shoes']);

    expect(await getOutfits(server, subscriber)).toEqual([itemIds]);
  });

  it('returns new outfits for a repeated request', async ({ server, subscriber }) => {
    await createCloset(subscriber, [
      'top',
      'top',
      'top',
      'top',
      'bottom',
      'bottom',
      'bottom',
      'shoes',
    ]);

    const outfits = [
      ...(await getOutfits(server, subscriber)),
      ...(await getOutfits(server, subscriber)),
    ];

    expect(new Set(outfits.map(String)).size).toBe(10);
  });

  it('ranks an item that was worn yesterday last', async ({ server, subscriber }) => {
    const [wornId, unwornId] = await createCloset(subscriber, ['dress', 'dress', 'shoes']);
    const outfitId = await createOutfit(subscriber);
    await subscriber.mutate('wearDay.mark', '2027-05-09', { outfitId, itemIds: [wornId] });

    const outfits = await getOutfits(server, subscriber);

    expect(outfits.map(([dressId]) => dressId)).toEqual([unwornId, wornId]);
  });

  it('reads the warmth of an item from its materials', async ({ server, subscriber }) => {
    const woolId = await findEntryIdByName(server.services.database, 'material', 'Wool');
    assert(woolId);
    await createItem(subscriber, {
      name: 'IMG 1',
      category: 'dress',
      materialIds: [woolId],
    });
    const lightItemIds = await createCloset(subscriber, ['dress', 'shoes']);

    const days = [{ ...MILD_DAY, minC: 30, maxC: 30 }];

    expect(await getOutfits(server, subscriber, { days })).toEqual([lightItemIds]);
  });

  it('fails without a charge when a seed is deleted before it runs', async ({
    server,
    subscriber,
  }) => {
    const [seedId] = await createCloset(subscriber, ['dress', 'dress', 'shoes']);
    const { id } = await subscriber.startJob(buildRequest({ seedItemIds: [seedId] }));
    await subscriber.mutate('item.delete', seedId, {});

    await server.runJobs();

    expect(await subscriber.getJob(id)).toMatchObject({ state: 'failed', error: 'closet_changed' });
    expect(await getUsedJobCount(subscriber)).toBe(0);
  });
});

describe('the suggest job for a plan', () => {
  it('counts as one job', async ({ server, subscriber }) => {
    await createCloset(subscriber, ['dress', 'dress', 'shoes']);

    await getOutfits(server, subscriber, {
      goal: 'week',
      days: [MILD_DAY, { ...MILD_DAY, date: '2027-05-11' }],
    });

    expect(await getUsedJobCount(subscriber)).toBe(1);
  });

  it('excludes the dress that is planned for the previous day', async ({ server, subscriber }) => {
    const [plannedId, ...otherIds] = await createCloset(subscriber, ['dress', 'dress', 'shoes']);
    const outfitId = await createOutfit(subscriber, { pieces: buildPieces([plannedId]) });
    await subscriber.mutate('planEntry.assign', '2027-05-09', { outfitId });

    expect(await getOutfits(server, subscriber, { goal: 'week' })).toEqual([otherIds]);
  });

  it("prefers the items of the trip's outfits", async ({ server, subscriber }) => {
    const itemIds = await createCloset(subscriber, [
      'dress',
      'shoes',
      'dress',
      'dress',
      'shoes',
      'shoes',
    ]);
    const packedIds = itemIds.slice(0, 2);
    const pieces = packedIds.map((id) => buildPieces([id]));
    const collectionId = await createCollection(subscriber);
    // One outfit per item, so that no saved pairing explains the result.
    for (const outfitPieces of pieces) {
      const outfitId = await createOutfit(subscriber, { pieces: outfitPieces });
      await subscriber.mutate('collection.addOutfit', collectionId, { outfitId });
    }

    const [proposal] = await getOutfits(server, subscriber, { goal: 'trip', collectionId });

    expect(proposal).toEqual(packedIds);
  });
});

describe('POST /ai/jobs with kind suggest', () => {
  it('rejects an incomplete closet without a charge', async ({ subscriber }) => {
    await createCloset(subscriber, ['top', 'top', 'top', 'outerwear']);

    const response = await subscriber.post('/ai/jobs', buildRequest());

    expect(response.body).toMatchObject({ status: 422, code: 'closet_incomplete' });
    expect(await getUsedJobCount(subscriber)).toBe(0);
  });

  it('rejects conflicting seeds without a charge', async ({ subscriber }) => {
    const seedItemIds = await createCloset(subscriber, ['dress', 'bottom', 'shoes']);

    const response = await subscriber.post('/ai/jobs', buildRequest({ seedItemIds }));

    expect(response.body).toMatchObject({ status: 422, code: 'seed_conflict' });
    expect(await getUsedJobCount(subscriber)).toBe(0);
  });

  it("rejects a seed from another user's closet", async ({ subscriber, user }) => {
    await createCloset(subscriber, ['dress', 'shoes']);
    const seedItemIds = await createCloset(user, ['dress']);

    await subscriber.post('/ai/jobs', buildRequest({ seedItemIds })).expect(404);
  });

  it.for<[string, Partial<SuggestRequest>]>([
    ['minC above maxC', { days: [{ ...MILD_DAY, minC: 23 }] }],
    ['a repeated date', { goal: 'week', days: [MILD_DAY, MILD_DAY] }],
    ['two days for the goal day', { days: [MILD_DAY, { ...MILD_DAY, date: '2027-05-11' }] }],
    ['seeds for a plan', { goal: 'week', seedItemIds: [randomUUID()] }],
  ])('returns 400 for %s', async ([, overrides], { subscriber }) => {
    await subscriber.post('/ai/jobs', buildRequest(overrides)).expect(400);
  });
});

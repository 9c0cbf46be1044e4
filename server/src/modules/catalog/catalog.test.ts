import { describe, expect } from 'vitest';
import { createCatalogRequest, createItem } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import { findEntryIdByName } from './catalog.service.js';
import { catalogEntries } from './catalog.table.js';

describe('GET /catalog', () => {
  it('lists the built-in brands and materials', async ({ user }) => {
    const { body } = await user.get('/catalog');

    expect(body.entries).toContainEqual(expect.objectContaining({ kind: 'brand', name: 'Uniqlo' }));
    expect(body.entries).toContainEqual(
      expect.objectContaining({ kind: 'material', name: 'Linen' }),
    );
  });

  it('omits pending requests', async ({ user }) => {
    await createCatalogRequest(user, 'Nordhaven');

    expect((await user.get('/catalog')).text).not.toContain('Nordhaven');
  });

  it('returns 304 until the catalog changes', async ({ server, user }) => {
    const etag = (await user.get('/catalog')).get('ETag') ?? '';
    await user.get('/catalog').set('If-None-Match', etag).expect(304);

    await server.services.database
      .insert(catalogEntries)
      .values({ kind: 'brand', name: 'New', normalizedName: 'new' });

    await user.get('/catalog').set('If-None-Match', etag).expect(200);
  });
});

describe('a catalog request', () => {
  it('is pending when it is created', async ({ user }) => {
    const requestId = await createCatalogRequest(user, 'Nordhaven');

    expect(await user.getRow('catalogRequest', requestId)).toMatchObject({ status: 'pending' });
  });

  it('is valid on an item while it is pending', async ({ user }) => {
    const brandId = await createCatalogRequest(user, 'Nordhaven');

    expect(await user.getRow('item', await createItem(user, { brandId }))).toMatchObject({
      brandId,
    });
  });

  it.for([
    ['Nordhaven', '  NORDHAVEN '],
    ['Caf\u00e9 Noir', 'cafe\u0301  noir'],
    ['Straße', 'STRASSE'],
  ])('rejects %s requested again as "%s"', async ([name, repeatedName], { user }) => {
    await createCatalogRequest(user, name);

    await expect(createCatalogRequest(user, repeatedName)).rejects.toThrow('already_requested');
  });

  it('accepts the same name as another kind', async ({ user }) => {
    await createCatalogRequest(user, 'Tencel');

    await expect(createCatalogRequest(user, 'Tencel', { kind: 'material' })).resolves.toBeDefined();
  });

  it('approves a request for an approved name at once', async ({ server, user }) => {
    const id = await createCatalogRequest(user, 'uniqlo');

    const entryId = await findEntryIdByName(server.services.database, 'brand', 'Uniqlo');
    expect(await user.getRow('catalogRequest', id)).toMatchObject({ status: 'approved', entryId });
  });

  it('is removed from items when it is deleted', async ({ user }) => {
    const requestId = await createCatalogRequest(user, 'Nettle', { kind: 'material' });
    await createItem(user, { materialIds: [requestId] });
    const { cursor } = await user.sync();

    await user.mutate('catalogRequest.delete', requestId, {});

    expect(await user.pull(cursor)).toMatchObject([{ row: { materialIds: [] } }, { row: null }]);
  });
});

describe("an item's catalog references", () => {
  it('stores the entry in place of an approved request', async ({ user }) => {
    const requestId = await createCatalogRequest(user, 'Uniqlo');

    const itemId = await createItem(user, { brandId: requestId });

    const { entryId } = await user.getRow('catalogRequest', requestId);
    expect(await user.getRow('item', itemId)).toMatchObject({ brandId: entryId });
  });

  it('drops a deleted request', async ({ user }) => {
    const brandId = await createCatalogRequest(user, 'Nordhaven');
    await user.mutate('catalogRequest.delete', brandId, {});

    expect(await user.getRow('item', await createItem(user, { brandId }))).toMatchObject({
      brandId: null,
    });
  });

  it("rejects another account's request", async ({ user, subscriber }) => {
    const brandId = await createCatalogRequest(subscriber, 'Nordhaven');

    await expect(createItem(user, { brandId })).rejects.toThrow('reference_not_found');
  });

  it('rejects a material as the brand', async ({ server, user }) => {
    const brandId = await findEntryIdByName(server.services.database, 'material', 'Linen');

    await expect(createItem(user, { brandId })).rejects.toThrow('reference_not_found');
  });
});

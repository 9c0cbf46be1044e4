import { describe, expect } from 'vitest';
import { MODERATOR_EMAIL, openConsole } from '../../../test/console-sign-in.js';
import { createCatalogRequest, createItem } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';
import type { TestServer } from '../../../test/test-server.js';
import type { CatalogEntry } from '../catalog/catalog.schemas.js';
import { listCatalogEntries } from '../catalog/catalog.service.js';

// The catalog is shared by the tests of this file, so each test decides on names of its own.

async function submitDecision(server: TestServer, action: string, name: string, entryName = name) {
  const client = await openConsole(server);
  return client.submit('/console/decisions', { action, kind: 'brand', name, entryName });
}

async function findEntry(server: TestServer, name: string): Promise<CatalogEntry | undefined> {
  const entries = await listCatalogEntries(server.services.database);
  return entries.find((entry) => entry.name === name);
}

async function readPage(server: TestServer, path: string): Promise<string> {
  const client = await openConsole(server);
  return (await client.get(path)).text;
}

describe('queue', () => {
  it('groups the requests for one name and counts them', async ({ server, user, subscriber }) => {
    await createCatalogRequest(user, 'Fernwood');
    await createCatalogRequest(subscriber, 'FERNWOOD');

    const page = await readPage(server, '/console');

    expect(page.match(/<article/g)).toHaveLength(1);
    expect(page).toContain('2 requests');
  });

  it('offers a similar approved name', async ({ server, user }) => {
    await createCatalogRequest(user, 'Addidas');

    expect(await readPage(server, '/console')).toContain('Merge into <strong>Adidas</strong>');
  });

  it('shows markup in a name and a note as text', async ({ server, user }) => {
    await createCatalogRequest(user, '<img src=x onerror=alert(1)>', { note: '"><script>' });

    const page = await readPage(server, '/console');

    expect(page).toContain('<h2>&lt;img src=x onerror=alert(1)&gt;</h2>');
    expect(page).not.toMatch(/<img src=x|<script/);
  });

  it('continues on a second page after 25 names', async ({ server, user }) => {
    for (let index = 0; index < 26; index++) await createCatalogRequest(user, `Label ${index}`);

    expect((await readPage(server, '/console?page=2')).match(/<article/g)).toHaveLength(1);
  });
});

describe('approval', () => {
  it('syncs the approval to every requester', async ({ server, user, subscriber }) => {
    const requestId = await createCatalogRequest(user, 'Nordhaven');
    await createCatalogRequest(subscriber, 'nordhaven');
    const { cursor } = await subscriber.sync();

    await submitDecision(server, 'approve', 'Nordhaven');

    const approval = { status: 'approved', entryId: (await findEntry(server, 'Nordhaven'))?.id };
    expect(await user.getRow('catalogRequest', requestId)).toMatchObject(approval);
    expect(await subscriber.pull(cursor)).toMatchObject([{ row: approval }]);
  });

  it("points the requester's items to the new entry", async ({ server, user }) => {
    const itemId = await createItem(user, {
      brandId: await createCatalogRequest(user, 'Saltmarsh'),
    });
    const { cursor } = await user.sync();

    await submitDecision(server, 'approve', 'Saltmarsh');

    const brandId = (await findEntry(server, 'Saltmarsh'))?.id;
    expect(await user.pull(cursor)).toContainEqual({
      entity: 'item',
      rowId: itemId,
      row: expect.objectContaining({ brandId }),
    });
  });

  it('lists only the corrected spelling', async ({ server, user }) => {
    await createCatalogRequest(user, 'oakn thread');

    await submitDecision(server, 'approve', 'oakn thread', 'Oak & Thread');

    expect(await findEntry(server, 'Oak & Thread')).toBeDefined();
    expect(await findEntry(server, 'oakn thread')).toBeUndefined();
  });

  it('does nothing when another moderator has already decided', async ({ server, user }) => {
    await createCatalogRequest(user, 'Latecomer');
    await submitDecision(server, 'reject', 'Latecomer');

    const response = await submitDecision(server, 'approve', 'Latecomer');

    expect(response.get('Location')).toContain('alreadyDecided');
    expect(await findEntry(server, 'Latecomer')).toBeUndefined();
  });
});

describe('merge', () => {
  it('approves the request as the existing entry', async ({ server, user }) => {
    const requestId = await createCatalogRequest(user, 'Nike Inc');

    await submitDecision(server, 'merge', 'Nike Inc', 'Nike');

    expect(await user.getRow('catalogRequest', requestId)).toMatchObject({
      status: 'approved',
      entryId: (await findEntry(server, 'Nike'))?.id,
    });
  });

  it('approves a later request for the merged spelling at once', async ({
    server,
    user,
    subscriber,
  }) => {
    await createCatalogRequest(user, 'Zarra');
    await submitDecision(server, 'merge', 'Zarra', 'Zara');

    const requestId = await createCatalogRequest(subscriber, 'zarra');

    expect(await subscriber.getRow('catalogRequest', requestId)).toMatchObject({
      entryId: (await findEntry(server, 'Zara'))?.id,
    });
  });

  it('leaves the request pending when the target is not in the catalog', async ({
    server,
    user,
  }) => {
    const requestId = await createCatalogRequest(user, 'Driftline');

    await submitDecision(server, 'merge', 'Driftline', 'No such brand');

    expect(await user.getRow('catalogRequest', requestId)).toMatchObject({ status: 'pending' });
  });

  it("keeps a merged entry's id as an alias", async ({ server }) => {
    const duplicate = await findEntry(server, 'Monki');
    const client = await openConsole(server);

    await client.submit('/console/catalog/merges', {
      kind: 'brand',
      name: 'Monki',
      entryName: 'Weekday',
    });

    expect(await findEntry(server, 'Monki')).toBeUndefined();
    expect(await findEntry(server, 'Weekday')).toMatchObject({ aliasIds: [duplicate?.id] });
  });

  it('does not merge an entry into itself', async ({ server }) => {
    const client = await openConsole(server);

    await client.submit('/console/catalog/merges', {
      kind: 'brand',
      name: 'Vans',
      entryName: 'VANS',
    });

    expect(await findEntry(server, 'Vans')).toBeDefined();
  });
});

describe('rejection', () => {
  it("leaves the name as the requester's private label", async ({ server, user }) => {
    const requestId = await createCatalogRequest(user, 'Hand-knitted');
    const itemId = await createItem(user, { brandId: requestId });

    await submitDecision(server, 'reject', 'Hand-knitted');

    expect(await user.getRow('catalogRequest', requestId)).toMatchObject({ status: 'rejected' });
    expect(await user.getRow('item', itemId)).toMatchObject({ brandId: requestId });
  });
});

describe('history', () => {
  it('lists the decision with its moderator', async ({ server, user }) => {
    await createCatalogRequest(user, 'Pumma');
    await submitDecision(server, 'merge', 'Pumma', 'Puma');

    const newestRow = /<li>.*?<\/li>/s.exec(await readPage(server, '/console/history'))?.[0];

    expect(newestRow).toMatch(new RegExp(`Merged.*Pumma.*Puma.*${MODERATOR_EMAIL}`, 's'));
  });
});

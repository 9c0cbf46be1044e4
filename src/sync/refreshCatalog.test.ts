import { addHours } from 'date-fns';

import { createTestServices, type TestServices } from '../../test/createTestServices';
import { FakeApi } from '../../test/fakes/FakeApi';
import { openTestAccount, seedAccount } from '../../test/testAccount';
import { listCatalogOptions } from '../db/catalogRepository';
import type { CatalogEntry, CatalogRequest } from '../domain/entities';
import type { Account } from './Account';
import { refreshCatalog } from './refreshCatalog';

const WOOL: CatalogEntry = { id: 'wool', kind: 'material', name: 'Wool', aliasIds: [] };
const SILK: CatalogEntry = { id: 'silk', kind: 'material', name: 'Silk', aliasIds: [] };

let api: FakeApi;
let services: TestServices;
let account: Account;

async function refreshAndListNames() {
  await refreshCatalog(account.syncContext);
  return (await listCatalogOptions(account.database.reader)).map(({ name }) => name);
}

function advanceOneHour() {
  services.clock.currentTime = addHours(services.clock.currentTime, 1);
}

/** The device has fetched Wool, and the server now lists only Silk. */
beforeEach(async () => {
  api = new FakeApi().handle('GET /catalog', () => ({ entries: [WOOL] }));
  services = createTestServices({ fetch: api.fetch });
  account = await openTestAccount(services);
  await refreshCatalog(account.syncContext);
  api.handle('GET /catalog', () => ({ entries: [SILK] }));
});

it('keeps the stored catalog within an hour', async () => {
  expect(await refreshAndListNames()).toEqual(['Wool']);
});

it('replaces the stored catalog after an hour', async () => {
  advanceOneHour();

  expect(await refreshAndListNames()).toEqual(['Silk']);
});

it('keeps the stored catalog on a 304', async () => {
  api.handle('GET /catalog', () => new Response(null, { status: 304 }));
  advanceOneHour();

  expect(await refreshAndListNames()).toEqual(['Wool']);
});

it('fetches at once when an approved request names an unknown entry', async () => {
  const request: CatalogRequest = {
    id: 'request',
    kind: 'material',
    name: 'silk',
    note: null,
    status: 'approved',
    entryId: SILK.id,
    createdAt: '2027-01-01T12:00:00.000Z',
  };
  await seedAccount(account, { catalogRequests: [request] });

  expect(await refreshAndListNames()).toEqual(['Silk']);
});

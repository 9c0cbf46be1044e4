import { readFileSync } from 'node:fs';

import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';
import { listAiJobs } from './aiJobRepository';
import { listCalendarDays } from './calendarRepository';
import { listCatalogOptions } from './catalogRepository';
import { listCollections } from './collectionRepository';
import { readEntityRow } from './entityTables';
import { listItemViews } from './itemRepository';
import { LocalDatabase, type Sql } from './LocalDatabase';
import { listUnappliedEntries } from './outboxRepository';
import { listOutfitViews } from './outfitRepository';
import { readPlan } from './planRepository';

// Each release that changes the schema adds a fixture, and every later migration must carry them all.
describe.each(['phone-database-v1.sql'])('after migrating %s', (fileName) => {
  let sql: Sql;

  beforeAll(async () => {
    const connection = await new SqlJsDriver().open('stored.db');
    await connection.execute(readFileSync(`${__dirname}/../../test/fixtures/${fileName}`, 'utf8'));
    sql = (await LocalDatabase.open(connection)).reader;
  });

  it('has the items with their fields and states', async () => {
    expect(await listItemViews(sql)).toMatchObject([
      { name: 'Unsent boots', processingState: 'queued' },
      { name: 'Jeans', category: 'bottom', wearCount: 1 },
      {
        name: 'Café shirt',
        price: '12.50',
        purchaseDate: '2026-03-01',
        labels: ['Work'],
        isBackgroundRemoved: true,
      },
    ]);
  });

  it('has the outfit with its pieces and inspiration', async () => {
    expect(await listOutfitViews(sql)).toMatchObject([
      {
        tempMinC: 10,
        items: [{ name: 'Café shirt' }, { name: 'Jeans' }],
        inspirationImages: [expect.anything()],
        shoppingLinks: [{ title: 'Belt' }],
      },
    ]);
  });

  it('has the collection with its members', async () => {
    expect(await listCollections(sql)).toMatchObject([
      {
        destination: { name: 'Lisbon' },
        outfitIds: [expect.any(String)],
        packedItemIds: [expect.any(String)],
      },
    ]);
  });

  it('has the worn day', async () => {
    expect(await listCalendarDays(sql, '2027-01-01', '2027-01-31')).toMatchObject([
      { date: '2027-01-04', isOutfitWorn: true },
    ]);
  });

  it('has the catalog and the request', async () => {
    expect(await listCatalogOptions(sql)).toMatchObject([
      { name: 'Linen' },
      { name: 'Nordhaven', status: 'pending' },
    ]);
  });

  it('has the profile', async () => {
    expect(await readEntityRow(sql, 'profile', 'profile')).toMatchObject({
      tempUnit: 'F',
      homeCity: 'Amsterdam',
    });
  });

  it('has the entitlement', async () => {
    expect((await readPlan(sql, new Date(2027, 0, 10))).isSubscriber).toBe(true);
  });

  it('has the rejected and the pending mutation', async () => {
    expect(await listUnappliedEntries(sql)).toMatchObject([
      { state: 'rejected', rejectionCode: 'row_deleted' },
      { state: 'pending', mutation: { type: 'item.create', args: { name: 'Unsent boots' } } },
    ]);
  });

  it('has the unsent job', async () => {
    expect(await listAiJobs(sql, ['unsent'])).toMatchObject([{ request: { kind: 'removeBg' } }]);
  });
});

import { createTestServices } from '../../test/createTestServices';
import { buildItem, buildOutfit, buildPieces } from '../../test/factories';
import { openTestAccount } from '../../test/testAccount';
import type { Account } from '../sync/Account';
import {
  findOutfitView,
  listOutfitViews,
  listWornDates,
  type OutfitFilter,
} from './outfitRepository';

const shirt = buildItem();
const office = buildOutfit({
  name: 'Office',
  pieces: buildPieces([shirt.id, 'deleted-item']),
});
const beach = buildOutfit({ name: 'Beach', createdAt: '2027-02-01T00:00:00.000Z' });
const wearDays = ['2027-01-04', '2027-01-08'].map((date) => ({
  date,
  outfitId: office.id,
  itemIds: [shirt.id],
}));

let account: Account;
beforeAll(async () => {
  account = await openTestAccount(createTestServices(), {
    items: [shirt],
    outfits: [office, beach],
    wearDays,
  });
});
afterAll(() => account.close());

it.each<[string, OutfitFilter, string[]]>([
  ['no filter, newest first', {}, ['Beach', 'Office']],
  ['an item', { itemId: shirt.id }, ['Office']],
  ['an empty id list', { outfitIds: [] }, []],
])('lists the outfits for %s', async (_title, filter, expectedNames) => {
  const outfits = await listOutfitViews(account.database.reader, filter);

  expect(outfits.map((outfit) => outfit.name)).toEqual(expectedNames);
});

it('counts the piece of a deleted item as missing', async () => {
  expect(await findOutfitView(account.database.reader, office.id)).toMatchObject({
    pieces: [{ itemId: shirt.id }],
    missingPieceCount: 1,
  });
});

it('lists the worn dates, latest first', async () => {
  expect(await listWornDates(account.database.reader, office.id)).toEqual([
    '2027-01-08',
    '2027-01-04',
  ]);
});

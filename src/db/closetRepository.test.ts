import { createTestServices } from '../../test/createTestServices';
import { buildItem } from '../../test/factories';
import { openTestAccount, type AccountData } from '../../test/testAccount';
import type { ClosetFilter } from '../domain/closetFilter';
import { countItemsByCategory, listClosetCells, listClosetItemIds } from './closetRepository';

const BRAND = { id: 'brand-1', kind: 'brand' as const, name: 'Hermès', aliasIds: ['merged-brand'] };
const EURO_QUERY = { mainCurrency: 'EUR' };

const CLOSET: AccountData = {
  catalogEntries: [BRAND],
  items: [
    buildItem({
      id: '1',
      name: 'Écru blouse',
      seasons: ['summer'],
      price: '24.99',
      labels: ['Work'],
    }),
    buildItem({
      id: '2',
      name: 'navy coat',
      category: 'outerwear',
      colorNames: ['navy'],
      seasons: ['winter'],
      price: '250',
      brandId: BRAND.id,
    }),
    buildItem({
      id: '3',
      name: 'Red scarf',
      category: 'accessory',
      colorNames: ['red'],
      price: '900',
      currency: 'SEK',
      brandId: 'merged-brand',
    }),
    buildItem({
      id: '4',
      name: 'Black top',
      colorNames: ['black'],
      seasons: ['summer'],
      price: '25',
      labels: ['Workout'],
    }),
    buildItem({ id: '5', name: '100% wool socks', category: 'other', seasons: ['winter'] }),
  ],
  wearDays: [
    { date: '2027-01-01', outfitId: 'outfit', itemIds: ['2', '4'] },
    { date: '2027-01-02', outfitId: 'outfit', itemIds: ['2'] },
  ],
};

async function listIds(filter: ClosetFilter) {
  const { database } = await openTestAccount(createTestServices(), CLOSET);
  return listClosetItemIds(database.reader, { ...EURO_QUERY, ...filter });
}

it.each<[string, ClosetFilter, string[]]>([
  ['a name regardless of case and accents', { searchText: 'ECRU' }, ['1']],
  ['a label', { searchText: 'workout' }, ['4']],
  ['a brand name, including a merged brand', { searchText: 'hermes' }, ['3', '2']],
  ['every word, across fields', { searchText: 'coat herm' }, ['2']],
  ['a SQL wildcard literally', { searchText: '%' }, ['5']],
  ['a category', { category: 'top' }, ['4', '1']],
  ['any of several colors', { colorNames: ['navy', 'red'] }, ['3', '2']],
  ['a season, including items without seasons', { seasons: ['winter'] }, ['5', '3', '2']],
  ['a brand, including its aliases', { brandIds: [BRAND.id] }, ['3', '2']],
  ['a whole label only', { labels: ['Work'] }, ['1']],
  ['a price band without its upper bound', { priceBand: 'under25' }, ['1']],
  ['a price band in the main currency only', { priceBand: 'from250' }, ['2']],
  ['prices in other currencies', { priceBand: 'otherCurrency' }, ['3']],
  ['all fields combined', { category: 'top', seasons: ['summer'], colorNames: ['black'] }, ['4']],
])('matches %s', async (_title, filter, expectedIds) => {
  expect(await listIds(filter)).toEqual(expectedIds);
});

it.each<[ClosetFilter['sort'], string[]]>([
  ['name', ['5', '4', '1', '2', '3']],
  ['mostWorn', ['2', '4', '5', '3', '1']],
  ['leastWorn', ['5', '3', '1', '4', '2']],
  ['price', ['2', '4', '1', '3', '5']],
])('sorts by %s', async (sort, expectedIds) => {
  expect(await listIds({ sort })).toEqual(expectedIds);
});

it('keeps the order of 30 items with equal createdAt after a rename', async () => {
  const items = Array.from({ length: 30 }, () => buildItem());
  const account = await openTestAccount(createTestServices(), { items });
  const expectedIds = await listClosetItemIds(account.database.reader, EURO_QUERY);

  await account.mutate({ type: 'item.update', rowId: expectedIds[12], args: { name: 'Renamed' } });

  expect(await listClosetItemIds(account.database.reader, EURO_QUERY)).toEqual(expectedIds);
});

it('counts every category under the other filters', async () => {
  const { database } = await openTestAccount(createTestServices(), CLOSET);

  const counts = await countItemsByCategory(database.reader, {
    ...EURO_QUERY,
    category: 'top',
    seasons: ['summer'],
  });

  expect(counts).toEqual({ top: 2, accessory: 1 });
});

it('loads only the last 180 of the listed cells', async () => {
  const items = Array.from({ length: 400 }, () => buildItem());
  const { database } = await openTestAccount(createTestServices(), { items });

  const cells = await listClosetCells(database.reader, EURO_QUERY, 300);

  expect(cells).toHaveLength(300);
  expect(cells.findIndex((cell) => cell.item !== null)).toBe(120);
});

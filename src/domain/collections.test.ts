import { buildCollection, buildItem } from '../../test/factories';
import { collectionFormSchema } from './collectionForm';
import { countCombinations, countPackedItems, formatDateRange } from './collections';
import type { Category } from './entities';

const LISBON = { name: 'Lisbon', country: 'Portugal', lat: 38.7, lon: -9.1 };

it.each<[Category[], number]>([
  [['top', 'top', 'bottom', 'bottom', 'dress', 'shoes', 'shoes', 'bag'], 10],
  [['top', 'bottom'], 1],
  [['top', 'shoes'], 0],
])('counts the combinations of %j as %i', (categories, expectedCount) => {
  expect(countCombinations(categories.map((category) => buildItem({ category })))).toBe(
    expectedCount,
  );
});

it('does not count a packed item that is in none of the trip outfits', () => {
  const item = buildItem();
  const trip = buildCollection({ packedItemIds: [item.id, 'removed'] });

  expect(countPackedItems(trip, [item])).toBe(1);
});

it.each([
  ['2027-03-12', '2027-03-19', '12–19 Mar'],
  ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
  ['2027-03-12', '2027-03-12', '12 Mar'],
  ['2027-03-12', null, 'From 12 Mar'],
  [null, '2027-03-19', 'Until 19 Mar'],
  [null, null, null],
])('formats the range %s to %s as %s', (startDate, endDate, text) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-10', 'en-GB')).toBe(text);
});

it("formats a range within a month in the locale's order", () => {
  const range = { startDate: '2028-03-12', endDate: '2028-03-19' };

  expect(formatDateRange(range, '2027-01-10', 'en-US')).toBe('Mar 12–19, 2028');
});

describe('collectionFormSchema', () => {
  it('accepts equal start and end dates', () => {
    const trip = buildCollection({ startDate: '2027-03-12', endDate: '2027-03-12' });

    expect(collectionFormSchema.safeParse(trip).success).toBe(true);
  });

  it('drops the destination of a collection that is not a trip', () => {
    const capsule = buildCollection({ type: 'capsule', destination: LISBON });

    expect(collectionFormSchema.parse(capsule).destination).toBeNull();
  });
});

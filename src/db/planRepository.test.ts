import { createTestServices } from '../../test/createTestServices';
import { buildEntitlement, buildItem, buildSubscription } from '../../test/factories';
import { openTestAccount } from '../../test/testAccount';
import { readEditability } from './planRepository';

// The ids sort against the creation order.
const items = [
  buildItem({ id: 'c', createdAt: '2027-01-01T00:00:00.000Z' }),
  buildItem({ id: 'b', createdAt: '2027-01-02T00:00:00.000Z' }),
  buildItem({ id: 'a', createdAt: '2027-01-03T00:00:00.000Z' }),
];

it.each([
  ['the oldest items within the free limit', buildEntitlement({ freeItemLimit: 2 }), ['c', 'b']],
  ['every item of a subscriber', buildSubscription({ freeItemLimit: 2 }), ['c', 'b', 'a']],
])('allows edits of %s', async (_title, entitlement, expectedIds) => {
  const services = createTestServices();
  const { database } = await openTestAccount(services, { items, entitlement });

  const isEditable = await readEditability(database.reader, 'item', services.clock.now());

  expect(items.map(({ id }) => id).filter(isEditable)).toEqual(expectedIds);
});

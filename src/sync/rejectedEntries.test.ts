import { createTestServices } from '../../test/createTestServices';
import { buildEntitlement, buildItem, buildItemCreate } from '../../test/factories';
import { openTestAccount, updateOutbox } from '../../test/testAccount';
import { listUnappliedEntries } from '../db/outboxRepository';
import { retryCreatesWithinLimits } from './rejectedEntries';

it.each([
  { freeItemLimit: 1, expectedStates: ['rejected', 'rejected'] },
  { freeItemLimit: 2, expectedStates: ['pending', 'rejected'] },
])(
  'leaves two refused items $expectedStates with one synced item and a limit of $freeItemLimit',
  async ({ freeItemLimit, expectedStates }) => {
    const account = await openTestAccount(createTestServices(), {
      items: [buildItem()],
      entitlement: buildEntitlement({ freeItemLimit }),
    });
    await account.mutate(buildItemCreate(), buildItemCreate());
    await updateOutbox(account, { state: 'rejected', rejectionCode: 'item_limit_reached' });

    await account.database.write(retryCreatesWithinLimits);

    const entries = await listUnappliedEntries(account.database.reader);
    expect(entries.map(({ state }) => state)).toEqual(expectedStates);
  },
);

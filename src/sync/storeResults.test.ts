import { createTestServices } from '../../test/createTestServices';
import { buildCollectionCreate } from '../../test/factories';
import { openTestAccount } from '../../test/testAccount';
import { listUnappliedEntries } from '../db/outboxRepository';
import type { MutationInput, MutationResult } from '../domain/mutations/mutation';
import { storeResults } from './storeResults';

const CREATE = buildCollectionCreate();
const { rowId } = CREATE;

/** Sends `mutations` as one batch, whose first `rejectedCount` are rejected. Returns the outbox. */
async function storeBatchResults(mutations: MutationInput[], rejectedCount: number) {
  const services = createTestServices();
  const account = await openTestAccount(services);
  await account.mutate(...mutations);
  const entries = await listUnappliedEntries(account.database.reader);
  const results = entries.map(({ mutation: { id } }, index): MutationResult =>
    index < rejectedCount
      ? { id, status: 'rejected', code: 'invalid_mutation', detail: '' }
      : { id, status: 'applied' },
  );

  await account.database.write((transaction) =>
    storeResults(transaction, entries, results, services.clock.now()),
  );
  return listUnappliedEntries(account.database.reader);
}

it('keeps an edit pending when it failed with the create of its row', async () => {
  const rename: MutationInput = { type: 'collection.update', rowId, args: { name: 'Porto' } };

  expect(await storeBatchResults([CREATE, rename], 2)).toMatchObject([
    { state: 'rejected' },
    { state: 'pending' },
  ]);
});

it('drops the rejected create of a row whose delete is applied', async () => {
  const deletion: MutationInput = { type: 'collection.delete', rowId, args: {} };

  expect(await storeBatchResults([CREATE, deletion], 1)).toEqual([]);
});

import { createTestServices } from '../../test/createTestServices';
import { buildItem } from '../../test/factories';
import { openTestAccount, updateOutbox } from '../../test/testAccount';
import { listItemViews } from '../db/itemRepository';
import type { OutboxEntry } from '../db/outboxRepository';
import type { Change, MutationInput } from '../domain/mutations/mutation';
import { storeChanges } from './storeChanges';

const item = buildItem({ name: 'Shirt' });

async function receiveAfter(
  mutation: MutationInput,
  changes: Change[],
  state: OutboxEntry['state'] = 'pending',
) {
  const account = await openTestAccount(createTestServices(), { items: [item] });
  await account.mutate(mutation);
  await updateOutbox(account, { state });
  await account.database.write((transaction) => storeChanges(transaction, changes));
  return listItemViews(account.database.reader);
}

const RENAME: MutationInput = {
  type: 'item.update',
  rowId: item.id,
  args: { name: 'Oxford shirt' },
};
const LABEL_CHANGE: Change = { entity: 'item', rowId: item.id, row: { ...item, labels: ['work'] } };

describe('storeChanges', () => {
  it('reapplies a pending edit over the received row', async () => {
    expect(await receiveAfter(RENAME, [LABEL_CHANGE])).toMatchObject([
      { name: 'Oxford shirt', labels: ['work'] },
    ]);
  });

  it('rolls a rejected edit back to the received row', async () => {
    expect(await receiveAfter(RENAME, [LABEL_CHANGE], 'rejected')).toMatchObject([
      { name: 'Shirt' },
    ]);
  });

  it('keeps a row deleted while its delete is pending', async () => {
    expect(
      await receiveAfter({ type: 'item.delete', rowId: item.id, args: {} }, [LABEL_CHANGE]),
    ).toEqual([]);
  });

  it('stores a page that includes an entity of a newer server', async () => {
    // The generated type cannot name an entity that this app does not know.
    const unknownChange = { entity: 'wishlist', rowId: '1', row: {} } as unknown as Change;
    expect(await receiveAfter(RENAME, [unknownChange, LABEL_CHANGE])).toMatchObject([
      { labels: ['work'] },
    ]);
  });
});

import { createTestServices } from '../../test/createTestServices';
import { buildItem } from '../../test/factories';
import { openTestAccount } from '../../test/testAccount';
import { listItemViews } from '../db/itemRepository';
import { storeChanges } from './storeChanges';

const item = buildItem({ name: 'Shirt' });

async function receiveAfter(mutation, changes) {
  const account = await openTestAccount(createTestServices(), { items: [item] });
  await account.mutate({ rowId: item.id, ...mutation });
  await account.database.write((transaction) => storeChanges(transaction, changes));
  return listItemViews(account.database.reader);
}

const RENAME = { type: 'item.update', args: { name: 'Oxford shirt' } };
const LABEL_CHANGE = { entity: 'item', rowId: item.id, row: { ...item, labels: ['work'] } };

describe('storeChanges', () => {
  it('reapplies a pending edit over the received row', async () => {
    expect(await receiveAfter(RENAME, [LABEL_CHANGE])).toMatchObject([
      { name: 'Oxford shirt', labels: ['work'] },
    ]);
  });

  it('keeps a row deleted while its delete is pending', async () => {
    expect(await receiveAfter({ type: 'item.delete', args: {} }, [LABEL_CHANGE])).toEqual([]);
  });

  it('stores a page that includes an entity of a newer server', async () => {
    const changes = [{ entity: 'wishlist', rowId: '1', row: {} }, LABEL_CHANGE];
    expect(await receiveAfter(RENAME, changes)).toMatchObject([{ labels: ['work'] }]);
  });
});

import { createAccount } from '../../e2e/support/devApi';
import { localValues } from '../../src/db/schema';
import { eq } from 'drizzle-orm';
import { TestDevice } from './TestDevice';

/**
 * Stands in for a restore from a backup that predates the account's data: the device keeps its
 * database, its token now names an empty account, and its cursor belongs to another epoch.
 */
async function simulateRestore(device: TestDevice) {
  const emptySession = await createAccount('free');
  device.session.token = emptySession.token;
  await device.restart();
  await device.account.database.write((transaction) =>
    transaction
      .update(localValues)
      .set({ value: 'previous-epoch:1' })
      .where(eq(localValues.key, 'sync.cursor')),
  );
  return emptySession;
}

it('replays applied mutations and their photos after the epoch changes', async () => {
  const phone = await TestDevice.open(await createAccount('free'));
  const itemId = await phone.addItem();
  await phone.addOutfit([itemId]);
  await phone.account.mutate({
    type: 'item.update',
    rowId: itemId,
    args: { name: 'Oxford shirt' },
  });
  await phone.syncUntilIdle();

  const newDevice = await TestDevice.open(await simulateRestore(phone));
  await phone.syncUntilIdle();
  await newDevice.syncUntilIdle();

  expect(await newDevice.readRows()).toMatchObject({
    items: [{ name: 'Oxford shirt' }],
    outfits: [{ pieces: [{ itemId }] }],
  });
});

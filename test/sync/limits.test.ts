import { setPlan } from '../../e2e/support/devApi';
import { openTwoDevices, syncInOrder } from './TestDevice';

/** The free account has 49 items when each device adds one offline. The tablet's is refused. */
async function exceedItemLimit() {
  const { session, phone, tablet } = await openTwoDevices();
  for (let index = 0; index < 49; index++) await phone.addItem();
  await syncInOrder(phone, tablet);

  const acceptedItemId = await phone.addItem();
  const refusedItemId = await tablet.addItem();
  const outfitId = await tablet.addOutfit([refusedItemId]);
  await syncInOrder(phone, tablet);
  return { session, phone, tablet, acceptedItemId, refusedItemId, outfitId };
}

describe('an item added offline beyond the free limit', () => {
  it('stays on its device, marked, and does not reach the other', async () => {
    const { phone, tablet, refusedItemId } = await exceedItemLimit();

    expect(await phone.listItems()).toHaveLength(50);
    expect((await tablet.listItems()).filter((item) => item.isOverLimit)).toMatchObject([
      { id: refusedItemId },
    ]);
  });

  it('is sent with its outfit when another item is deleted', async () => {
    const { phone, tablet, acceptedItemId, refusedItemId } = await exceedItemLimit();
    await phone.account.mutate({ type: 'item.delete', rowId: acceptedItemId, args: {} });
    await syncInOrder(phone, tablet);

    expect((await phone.readRows()).outfits).toMatchObject([
      { pieces: [{ itemId: refusedItemId }] },
    ]);
  });

  it('is sent when the user subscribes', async () => {
    const { session, phone, tablet } = await exceedItemLimit();
    await setPlan(session.user.email, 'monthly');
    await syncInOrder(tablet, phone);

    expect(await phone.listItems()).toHaveLength(51);
  });

  it('leaves its outfit with a missing piece when it is discarded', async () => {
    const { phone, tablet, outfitId } = await exceedItemLimit();
    await tablet.account.discardRejectedChange((await tablet.listRejectedChanges())[0]);
    await syncInOrder(tablet, phone);

    expect((await phone.readRows()).outfits).toMatchObject([
      { id: outfitId, missingPieceCount: 1 },
    ]);
  });
});

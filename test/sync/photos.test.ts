import { findAiJob } from '../../src/db/aiJobRepository';
import { ENTITLEMENT, readLocalValue } from '../../src/db/localValueRepository';
import { uploads } from '../../src/db/schema';
import { downloadNextMedia } from '../../src/sync/transferMedia';
import { setPlan } from '../../e2e/support/devApi';
import { createPhotoUri, openTwoDevices, syncInOrder } from './TestDevice';

describe('photo transfer', () => {
  it("lets a second device show the first one's photos offline", async () => {
    const { phone, tablet } = await openTwoDevices();
    await phone.addItem();
    await syncInOrder(phone, tablet);
    await downloadNextMedia(tablet.account.syncContext);

    tablet.faults.fault = { kind: 'lostRequest', successCount: 0 };
    const [{ photoKey }] = await tablet.listItems();
    await expect(tablet.account.media.getUri(photoKey, 'thumbnail')).resolves.toContain(photoKey);
    await expect(tablet.account.media.getUri(photoKey, 'canvas')).resolves.toContain(photoKey);
  });

  it('resumes an upload that a restart interrupted', async () => {
    const { phone } = await openTwoDevices();
    await phone.addItem();
    await phone.account.database.write((transaction) =>
      transaction.update(uploads).set({ state: 'uploading' }),
    );
    await phone.restart();
    await phone.syncUntilIdle();

    expect(await phone.listItems()).toMatchObject([{ processingState: 'done' }]);
  });

  it('uploads a photo again when the server reports it missing', async () => {
    const { phone } = await openTwoDevices();
    await phone.addItem();
    await phone.account.database.write((transaction) => transaction.delete(uploads));
    await phone.syncUntilIdle();

    expect(await phone.listItems()).toMatchObject([{ processingState: 'done' }]);
  });

  it('fails only the item whose upload is refused', async () => {
    const { phone } = await openTwoDevices();
    await phone.addItem(
      { name: 'Unreadable', createdAt: '2027-01-01T00:00:00.000Z' },
      createPhotoUri(Buffer.from('not an image')),
    );
    await phone.addItem({ name: 'Readable', createdAt: '2027-01-02T00:00:00.000Z' });
    await phone.syncUntilIdle();

    expect(await phone.listItems()).toMatchObject([
      { name: 'Readable', processingState: 'done' },
      { name: 'Unreadable', processingState: 'failed', processingError: 'unsupported_media_type' },
    ]);
  });
});

describe('AI job requests', () => {
  it('charges once when the response to the request is lost', async () => {
    const { session, phone } = await openTwoDevices();
    await setPlan(session.user.email, 'monthly');
    const itemId = await phone.addItem();
    await phone.syncUntilIdle();

    await phone.account.requestAiJob({ kind: 'removeBg', itemId });
    phone.faults.fault = { kind: 'lostResponse', successCount: 1 };
    await expect(phone.sync()).rejects.toMatchObject({ name: 'NetworkError' });
    phone.faults.fault = null;
    await phone.syncUntilIdle();

    expect(await readLocalValue(phone.sql, ENTITLEMENT)).toMatchObject({ usedJobCount: 1 });
  });

  it('sends a job that was requested together with its item', async () => {
    const { session, phone } = await openTwoDevices();
    await setPlan(session.user.email, 'monthly');
    await phone.account.requestAiJob({ kind: 'removeBg', itemId: await phone.addItem() });
    await phone.syncUntilIdle();

    expect(await phone.listItems()).toMatchObject([
      { processingState: 'done', isBackgroundRemoved: true },
    ]);
  });

  it('leaves the item done when its job is refused', async () => {
    const { phone } = await openTwoDevices();
    const jobId = await phone.account.requestAiJob({
      kind: 'removeBg',
      itemId: await phone.addItem(),
    });
    await phone.syncUntilIdle();

    expect(await findAiJob(phone.sql, jobId)).toMatchObject({
      state: 'refused',
      error: 'subscription_required',
    });
    expect(await phone.listItems()).toMatchObject([
      { processingState: 'done', processedPhotoKey: null },
    ]);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildEntitlement, buildSubscription } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { listAiJobs } from '../../db/aiJobRepository';
import { enqueueImport } from '../../sync/importQueue';

const PHOTO_URIS = [1, 2, 3, 4, 5].map((number) => `file:///picked/${number}.jpg`);

function renderReview(photoCount: number, data?: AccountData, services = createTestServices()) {
  return renderScreen('BulkImport', {
    params: { photoUris: PHOTO_URIS.slice(0, photoCount) },
    data,
    services,
  });
}

async function importWithUnreadablePhoto() {
  const services = createTestServices();
  const { fileStore, photoProcessor } = services;
  const encode = photoProcessor.encode.bind(photoProcessor);
  // The content of a staged copy is the URI of its source, which decides whether it is readable.
  photoProcessor.encode = async (uri, maxEdgePx) =>
    encode(Buffer.from(await fileStore.readUri(uri)).toString(), maxEdgePx);
  photoProcessor.unreadableUris.add(PHOTO_URIS[2]);
  const { account } = await renderReview(5, undefined, services);
  await pressControl('Import 5 items');
  await screen.findByText("4 added, 1 failed (Item 3). The photo couldn't be read.");
  return { account, services };
}

it('numbers the default names and marks the defaults', async () => {
  const { account } = await renderReview(2);

  await pressControl('Import 2 items');

  await screen.findByText('2 items added');
  const defaultFields = ['garmentType', 'colors', 'name', 'category'];
  expect(await listOutboxMutations(account)).toMatchObject([
    { args: { name: 'Item 1', category: 'other', defaultFields } },
    { args: { name: 'Item 2' } },
  ]);
});

it("prefers a photo's own values to the shared ones", async () => {
  const { account } = await renderReview(2);
  await pressControl('Category, photo 2');
  const [, sheetChip] = screen.getAllByLabelText('Shoes');
  fireEvent.press(sheetChip);
  await pressControl('Top');
  await enterText('Name for all', 'Tee');
  await enterText('Name of photo 2', 'Loafers');

  await pressControl('Import 2 items');

  await screen.findByText('2 items added');
  expect(await listOutboxMutations(account)).toMatchObject([
    { args: { name: 'Tee 1', category: 'top', defaultFields: ['garmentType', 'colors'] } },
    { args: { name: 'Loafers', category: 'shoes' } },
  ]);
});

it('saves 4 of 5 photos and reports the unreadable third', async () => {
  const { account } = await importWithUnreadablePhoto();

  expect(await listOutboxMutations(account)).toHaveLength(4);
});

it('imports a failed photo on Retry', async () => {
  const { services } = await importWithUnreadablePhoto();
  services.photoProcessor.unreadableUris.clear();

  await pressControl('Retry');

  expect(await screen.findByText('5 items added')).toBeOnTheScreen();
});

it('states the free limit and imports only the photos that fit', async () => {
  await renderReview(5, { entitlement: buildEntitlement({ freeItemLimit: 3 }) });
  await screen.findByText(/room for 3 more items, so the last 2 photos won't be imported/);

  await pressControl('Import 3 items');

  expect(await screen.findByText('3 items added')).toBeOnTheScreen();
});

it('states the remaining AI jobs and requests no more', async () => {
  const { account } = await renderReview(5, {
    entitlement: buildSubscription({ usedJobCount: 98, usageMonth: '2027-03' }),
  });
  await screen.findByText(/cover the first 2 photos/);

  await pressControl('Import 5 items');

  await screen.findByText('5 items added');
  expect(await listAiJobs(account.database.reader, ['unsent'])).toHaveLength(2);
});

it('continues a stored import while another screen is open', async () => {
  const { account } = await renderScreen('Labels');
  const fields = { name: 'Stored', category: 'top' as const, currency: 'EUR', defaultFields: [] };

  await act(() =>
    enqueueImport(account, [
      { itemId: account.createId(), uri: PHOTO_URIS[0], fields, jobKinds: [] },
    ]),
  );

  expect(
    await screen.findByText('1 item added', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('result banner', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

  it('hides after a successful import', async () => {
    await renderReview(2);
    await pressControl('Import 2 items');
    await screen.findByText('2 items added');

    await advanceOneMinute();

    await waitFor(() => expect(screen.queryByText('2 items added')).not.toBeOnTheScreen());
  });

  it('stays after an import with a failure', async () => {
    await importWithUnreadablePhoto();

    await advanceOneMinute();

    expect(screen.getByText(/1 failed/)).toBeOnTheScreen();
  });
});

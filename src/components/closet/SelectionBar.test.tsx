import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildPieces,
  buildSubscription,
  createMediaKey,
} from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';
import { listAiJobs } from '../../db/aiJobRepository';
import { replaceItemPhoto } from '../../sync/itemEdits';

const SHIRT = buildItem({
  name: 'Linen shirt',
  labels: ['Work'],
  createdAt: '2026-01-01T00:00:00.000Z',
});
const JEANS = buildItem({ name: 'Blue jeans', category: 'bottom' });

async function selectBothItems(data: AccountData = {}) {
  const services = createTestServices();
  const rendered = await renderScreen('Closet', {
    services,
    data: { items: [SHIRT, JEANS], ...data },
  });
  fireEvent(await screen.findByLabelText('Linen shirt'), 'longPress');
  await pressControl('Blue jeans');
  return { ...rendered, services };
}

it('adds a label in the spelling that the closet already has', async () => {
  const { account } = await selectBothItems();

  await pressControl('Add label');
  await screen.findByLabelText('Add label Work');
  await enterText('New label', ' work ');
  await pressControl('Add to items');

  await screen.findByText('2 items updated');
  expect(await listOutboxMutations(account)).toMatchObject([
    { args: { labels: ['Work'] } },
    { args: { labels: ['Work'] } },
  ]);
});

it('sets the category and clears the garment type of an item from another category', async () => {
  const { account } = await selectBothItems();

  await pressControl('Set category');
  await pressButton('Bottom');

  await screen.findByText('2 items updated');
  expect((await listOutboxMutations(account)).map(({ rowId, args }) => ({ rowId, args }))).toEqual([
    { rowId: SHIRT.id, args: { category: 'bottom', garmentType: null } },
    { rowId: JEANS.id, args: { category: 'bottom' } },
  ]);
});

it('sets the seasons of the editable items only', async () => {
  const { account } = await selectBothItems({
    entitlement: buildEntitlement({ freeItemLimit: 1 }),
  });

  await pressControl('Set season');
  await pressControl('Winter');
  await pressControl('Set seasons');

  await screen.findByText('1 item updated. 1 is read-only without Pleat Plus.');
  expect(await listOutboxMutations(account)).toMatchObject([
    { rowId: SHIRT.id, args: { seasons: ['winter'] } },
  ]);
});

it('states the cost of background removal and stays within the remaining jobs', async () => {
  const { account, services } = await selectBothItems({
    entitlement: buildSubscription({ usedJobCount: 99, usageMonth: '2027-03' }),
  });

  await pressControl('Remove background');

  await screen.findByLabelText('Select items');
  expect(services.dialogs.confirmations[0].message).toContain('uses 1 AI job of the 1 left');
  expect(await listAiJobs(account.database.reader, ['unsent'])).toHaveLength(1);
});

it('applies a stored mask without an AI job', async () => {
  const { account } = await selectBothItems({
    entitlement: buildSubscription(),
    items: [SHIRT, { ...JEANS, maskKey: createMediaKey() }],
  });

  await pressControl('Remove background');

  await screen.findByLabelText('Select items');
  expect(await listAiJobs(account.database.reader, ['unsent'])).toMatchObject([
    { itemId: SHIRT.id },
  ]);
  expect(await listOutboxMutations(account)).toMatchObject([
    { type: 'item.setPhotoOptions', rowId: JEANS.id },
  ]);
});

it('requests no second job for an item that awaits its upload', async () => {
  const { account } = await selectBothItems({ entitlement: buildSubscription() });
  const photo = { photoKey: createMediaKey(), aspectRatio: 1 };
  await act(() =>
    account.edit((edit) =>
      replaceItemPhoto(edit, { itemId: JEANS.id, photo, jobKinds: ['removeBg'] }),
    ),
  );

  await pressControl('Remove background');

  await screen.findByLabelText('Select items');
  expect(await listAiJobs(account.database.reader, ['unsent'])).toMatchObject([
    { itemId: JEANS.id },
    { itemId: SHIRT.id },
  ]);
});

it('disables background removal when the monthly quota is exhausted', async () => {
  await selectBothItems({
    entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }),
  });

  await screen.findByText(/Limit resets on the 1st/);

  expect(screen.getByLabelText('Remove background')).toBeDisabled();
});

it('does not count an item that was deleted during the selection as read-only', async () => {
  const { account } = await selectBothItems();
  await act(() => account.mutate({ type: 'item.delete', rowId: JEANS.id, args: {} }));

  await pressControl('Set season');
  await pressControl('Set to all year');

  expect(await screen.findByText('1 item updated')).toBeOnTheScreen();
});

it('opens the outfit editor with the selected items', async () => {
  const { navigation } = await selectBothItems();

  await pressControl('Make an outfit');

  await waitForRoute(navigation, 'OutfitEditor', { itemIds: [SHIRT.id, JEANS.id] });
});

describe('deletion', () => {
  afterEach(() => jest.useRealTimers());

  it('restores the items on Undo without a mutation', async () => {
    const { account } = await selectBothItems();
    await pressControl('Delete');
    await screen.findByText('Your closet is empty');

    fireEvent.press(screen.getByText('Undo'));

    expect(await screen.findByLabelText('Linen shirt')).toBeOnTheScreen();
    expect(await listOutboxMutations(account)).toEqual([]);
  });

  it('is written when the screen loses focus', async () => {
    const { account, navigation } = await selectBothItems();
    await pressControl('Delete');
    await screen.findByText('2 items deleted');

    await act(async () => navigation.navigate('Labels'));

    await waitForMutations(account, [{ type: 'item.delete' }, { type: 'item.delete' }]);
  });

  it('is written when the undo period ends', async () => {
    const { account } = await selectBothItems();
    jest.useFakeTimers();
    await pressControl('Delete');
    await screen.findByText('2 items deleted');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await listOutboxMutations(account)).toHaveLength(2);
  });

  it('names the affected outfits first', async () => {
    const { services } = await selectBothItems({
      outfits: [buildOutfit({ name: 'Friday', pieces: buildPieces([JEANS.id]) })],
    });

    await pressControl('Delete');

    await screen.findByText('2 items deleted');
    expect(services.dialogs.confirmations[0].message).toContain('“Friday”');
  });
});

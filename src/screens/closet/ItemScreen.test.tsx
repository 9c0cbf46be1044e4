import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildEntitlement,
  buildItem,
  buildItemCreate,
  buildOutfit,
  buildPieces,
  buildSubscription,
  createMediaKey,
} from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { waitForMutations, waitForRoute } from '../../../test/waitForState';
import { listAiJobs } from '../../db/aiJobRepository';
import { listUnappliedEntries, updateEntries } from '../../db/outboxRepository';
import type { Item } from '../../domain/entities';

const ITEM = buildItem({ price: '15.60' });

function renderItem(
  overrides: Partial<Item> = {},
  data: AccountData = {},
  services = createTestServices(),
) {
  return renderScreen('Item', {
    params: { itemId: ITEM.id },
    services,
    data: { items: [{ ...ITEM, ...overrides }], ...data },
  });
}

async function renderRejectedItem(rejectionCode: string) {
  const { account } = await renderItem({}, { items: [] });
  await act(() =>
    account.edit(async ({ mutate, transaction }) => {
      await mutate(buildItemCreate(ITEM));
      await updateEntries(transaction, await listUnappliedEntries(transaction), {
        state: 'rejected',
        rejectionCode,
      });
    }),
  );
  return account;
}

it('shows the wear count, the cost per wear and the last date worn', async () => {
  const wearDays = ['2027-01-02', '2027-01-04'].map((date) => ({
    date,
    outfitId: 'outfit',
    itemIds: [ITEM.id],
  }));

  await renderItem({}, { wearDays });

  expect(await screen.findByLabelText('2 times worn')).toBeOnTheScreen();
  expect(screen.getByLabelText('€7.80 per wear')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 Jan last worn')).toBeOnTheScreen();
});

it('shows a price of 0', async () => {
  await renderItem({ price: '0' });

  expect(await screen.findByLabelText('Price, €0')).toBeOnTheScreen();
});

it('opens the outfit editor with the item', async () => {
  const { navigation } = await renderItem();

  await pressControl('Use in outfit');

  await waitForRoute(navigation, 'OutfitEditor', { itemIds: [ITEM.id] });
});

it('deletes the item after a warning that names its outfits', async () => {
  const services = createTestServices();
  const { account } = await renderItem(
    {},
    { outfits: [buildOutfit({ name: 'Friday', pieces: buildPieces([ITEM.id]) })] },
    services,
  );

  await pressControl('More actions');
  await pressControl('Delete');

  await screen.findByText('Item deleted');
  expect(services.dialogs.confirmations[0].message).toBe(
    '1 outfit will show a missing piece: “Friday”.',
  );
  expect(await listOutboxMutations(account)).toMatchObject([{ type: 'item.delete' }]);
});

it('opens the Paywall in place of the form for a read-only item', async () => {
  const olderItem = buildItem({ createdAt: '2020-01-01T00:00:00.000Z' });
  const { navigation } = await renderItem(
    {},
    { items: [olderItem, ITEM], entitlement: buildEntitlement({ freeItemLimit: 1 }) },
  );

  await pressControl('Edit item');

  await waitForRoute(navigation, 'Paywall', { reason: 'readOnly' });
});

it('explains an item that was added beyond the free limit', async () => {
  await renderRejectedItem('item_limit_reached');

  expect(await screen.findByText(/stays on this device until there is room/)).toBeOnTheScreen();
});

describe('Retry', () => {
  it('queues a refused upload again', async () => {
    const account = await renderRejectedItem('storage_limit_reached');

    await pressControl('Retry');

    await screen.findByText('Pending upload');
    expect(await listUnappliedEntries(account.database.reader)).toMatchObject([
      { state: 'pending' },
    ]);
  });

  it('requests a failed AI job again', async () => {
    const { account } = await renderItem(
      { processingState: 'failed', processingError: 'removeBg' },
      { entitlement: buildSubscription() },
    );

    await pressControl('Retry');

    await screen.findByText('Processing');
    expect(await listAiJobs(account.database.reader, ['unsent'])).toMatchObject([
      { request: { kind: 'removeBg' } },
    ]);
  });

  it('requests no AI job when the monthly quota is exhausted', async () => {
    // With both results stored, no banner states the quota before the press.
    const { account } = await renderItem(
      {
        processingState: 'failed',
        processingError: 'enhance',
        maskKey: createMediaKey(),
        hasEnhancement: true,
      },
      { entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }) },
    );

    await pressControl('Retry');

    await screen.findByText(/Limit resets on the 1st/);
    expect(await listAiJobs(account.database.reader, ['unsent'])).toEqual([]);
  });

  it('sends the unchanged photo key after failed processing', async () => {
    const { account } = await renderItem({ processingState: 'failed', processingError: 'analyze' });

    await pressControl('Retry');

    await waitForMutations(account, [
      { type: 'item.replacePhoto', args: { originalPhotoKey: ITEM.originalPhotoKey } },
    ]);
  });
});

it('disables the AI actions when the monthly quota is exhausted', async () => {
  await renderItem(
    {},
    { entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }) },
  );

  await screen.findByText(/Limit resets on the 1st/);

  expect(screen.getByLabelText('Enhance')).toBeDisabled();
});

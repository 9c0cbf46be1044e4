import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCollectionCreate } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { updateOutbox } from '../../../test/testAccount';
import { collections } from '../../db/schema';

async function openWithRejectedCreate() {
  const { account } = await renderScreen('SyncStatus');
  await act(async () => {
    await account.mutate(buildCollectionCreate({ name: 'Lisbon' }));
    await updateOutbox(account, {
      state: 'rejected',
      rejectionCode: 'invalid_mutation',
    });
  });
  await screen.findByText('1 change not saved');
  return account;
}

describe('SyncStatusScreen', () => {
  it('reports an empty outbox as up to date', async () => {
    await renderScreen('SyncStatus');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('gives the cause of a rejected change', async () => {
    await openWithRejectedCreate();

    expect(screen.getByText(/conflicts with a change made on another device/)).toBeOnTheScreen();
  });

  it('queues a rejected change again on Retry', async () => {
    await openWithRejectedCreate();

    fireEvent.press(screen.getByRole('button', { name: 'Retry Lisbon' }));

    expect(await screen.findByText('1 change waiting to upload.')).toBeOnTheScreen();
  });

  it('deletes the row of a discarded create', async () => {
    const account = await openWithRejectedCreate();

    fireEvent.press(screen.getByRole('button', { name: 'Discard Lisbon' }));

    await screen.findByText('Syncing');
    expect(await account.database.reader.$count(collections)).toBe(0);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildCollectionCreate, buildItem, buildSubscription } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { listOutboxMutations } from '../../../test/testAccount';

describe('subscription', () => {
  it("shows a free account's allowance", async () => {
    await renderScreen('Settings', { data: { items: [buildItem(), buildItem()] } });

    expect(await screen.findByText('2 of 50')).toBeOnTheScreen();
  });

  it("shows a subscriber's remaining AI jobs", async () => {
    const entitlement = buildSubscription({ usedJobCount: 12, usageMonth: '2099-01' });

    await renderScreen('Settings', { data: { entitlement } });

    expect(await screen.findByText('88 of 100')).toBeOnTheScreen();
  });

  it('shows when an expired subscription ended', async () => {
    const entitlement = buildSubscription({ active: false, expiresAt: '2026-06-15T09:00:00.000Z' });

    await renderScreen('Settings', { data: { entitlement } });

    expect(await screen.findByText(/^Pleat Plus ended on 1[45] June 2026$/)).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    const services = createTestServices();
    await renderScreen('Settings', { services, data: { entitlement: buildSubscription() } });

    await pressButton('Manage subscription');

    await waitFor(() => expect(services.billing.openSubscriptionPage).toHaveBeenCalled());
  });
});

describe('preferences', () => {
  it('saves the temperature unit offline', async () => {
    const { account } = await renderScreen('Settings');

    await pressByRole('radio', '°F');

    await screen.findByRole('radio', { name: '°F', checked: true });
    expect(await listOutboxMutations(account)).toMatchObject([
      { type: 'profile.update', args: { tempUnit: 'F' } },
    ]);
  });

  it('saves the main currency', async () => {
    await renderScreen('Settings');
    await pressButton('Main currency, EUR');

    await pressByRole('radio', /US Dollar|USD/i);

    expect(await screen.findByRole('button', { name: 'Main currency, USD' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns about changes that are not uploaded', async () => {
    const services = createTestServices();
    services.dialogs.shouldConfirm = false;
    const { account } = await renderScreen('Settings', { services });
    await act(() => account.mutate(buildCollectionCreate()));
    await screen.findByRole('button', { name: 'Sync, Syncing' });

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await waitFor(() =>
      expect(services.dialogs.confirmations).toMatchObject([{ title: '1 change not uploaded' }]),
    );
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../test/controls';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { buildEntitlement, buildSubscription } from '../../../test/factories';
import { STORE_PURCHASE } from '../../../test/fakes/createFakeBilling';
import { createProblemResponse, FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { setWindow } from '../../../test/setWindow';
import type { AccountData } from '../../../test/testAccount';
import type { PaywallReason } from '../../navigation/routes';

const PURCHASE_ROUTE = 'POST /billing/purchases';

let api: FakeApi;
let services: TestServices;

beforeEach(() => {
  api = new FakeApi().handle(PURCHASE_ROUTE, () => buildSubscription());
  services = createTestServices({ fetch: api.fetch });
});

function openPaywall(reason: PaywallReason = 'itemLimit', data?: AccountData) {
  return renderScreen('Paywall', { params: { reason }, services, data });
}

describe('offer', () => {
  it('states the limit that opened it', async () => {
    await openPaywall('itemLimit');

    expect(await screen.findByText('You have filled all 50 free spots.')).toBeOnTheScreen();
  });

  it("preselects the yearly plan with the store's price and the computed saving", async () => {
    await openPaywall();

    expect(
      await screen.findByRole('radio', { name: 'Yearly, €39.99 a year, Save 44%' }),
    ).toBeChecked();
  });

  it('puts the prices before the benefits at a font scale of 2', async () => {
    setWindow({ fontScale: 2 });

    await openPaywall();

    await screen.findByText('Yearly');
    const [firstText] = screen.getAllByText(/^(Yearly|Unlimited items and outfits)$/);
    expect(firstText).toHaveTextContent('Yearly');
  });

  it('disables Subscribe while the prices load', async () => {
    services.billing.getPlans.mockReturnValue(new Promise(() => undefined));

    await openPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('loads the prices again after the store was unavailable', async () => {
    services.billing.getPlans.mockRejectedValueOnce(new Error('offline'));
    await openPaywall();

    await pressButton('Retry');

    expect(await screen.findByText('€5.99 / month')).toBeOnTheScreen();
  });

  it('asks the store again when it is reopened after a stalled request', async () => {
    services.billing.getPlans.mockReturnValueOnce(new Promise(() => undefined));
    const { navigation } = await openPaywall();
    await pressButton('Close');

    act(() => navigation.navigate('Paywall', { reason: 'settings' }));

    expect(await screen.findByText('€5.99 / month')).toBeOnTheScreen();
  });

  it("opens the server's terms page", async () => {
    await openPaywall();

    await pressByRole('link', 'Terms of Use');

    expect(services.links.openUrl).toHaveBeenCalledWith('http://api.test/terms');
  });
});

describe('purchase', () => {
  it('buys the selected plan for the signed-in account', async () => {
    const { account } = await openPaywall();
    await pressByRole('radio', /^Monthly/);

    await pressButton('Subscribe');

    expect(await screen.findByText('You have Pleat Plus')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledWith('monthly', account.session.user.id);
  });

  it('finishes the transaction after the server has verified it', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    await waitFor(() => expect(services.billing.finish).toHaveBeenCalledWith(STORE_PURCHASE));
    expect(api.requests).toMatchObject([{ body: { store: 'apple', proof: 'signed-proof' } }]);
  });

  it('leaves the transaction unfinished while the server is unavailable', async () => {
    api.handle(PURCHASE_ROUTE, () => createProblemResponse(503, 'service_unavailable'));
    await openPaywall();

    await pressButton('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your purchase is safe/);
    expect(services.billing.finish).not.toHaveBeenCalled();
  });

  it('retries the verification without buying again', async () => {
    api.handle(PURCHASE_ROUTE, () => createProblemResponse(503, 'service_unavailable'));
    await openPaywall();
    await pressButton('Subscribe');
    await screen.findByRole('alert');
    api.handle(PURCHASE_ROUTE, () => buildSubscription());

    await pressButton('Retry');

    expect(await screen.findByText('You have Pleat Plus')).toBeOnTheScreen();
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no error after a cancellation', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
    await openPaywall();

    await pressButton('Subscribe');

    await waitFor(() => expect(services.billing.purchase).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Subscribe', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure of the store', async () => {
    services.billing.purchase.mockRejectedValue(new Error('declined'));
    await openPaywall();

    await pressButton('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(/didn't go through/);
  });

  it('completes when the store approves a pending payment', async () => {
    services.billing.purchase.mockResolvedValue({ status: 'pending' });
    await openPaywall();
    await pressButton('Subscribe');
    await screen.findByText(/waiting for approval/);

    act(services.billing.reportPurchase);

    expect(await screen.findByText('You have Pleat Plus')).toBeOnTheScreen();
  });

  it('offers a subscriber only the other plan', async () => {
    await openPaywall('changePlan', { entitlement: buildSubscription({ plan: 'yearly' }) });

    expect(await screen.findByRole('radio', { name: /Yearly.*Your plan/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
  });
});

describe('restore', () => {
  beforeEach(() => services.billing.restore.mockResolvedValue([STORE_PURCHASE]));

  it('activates a subscription that the server verifies', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('You have Pleat Plus')).toBeOnTheScreen();
  });

  it('reports an expired subscription as none', async () => {
    api.handle(PURCHASE_ROUTE, () => buildEntitlement());
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  });

  it("finishes another account's transaction", async () => {
    api.handle(PURCHASE_ROUTE, () => createProblemResponse(409, 'purchase_in_use'));
    await openPaywall();

    await pressButton('Restore purchases');

    await screen.findByRole('alert');
    expect(services.billing.finish).toHaveBeenCalledWith(STORE_PURCHASE);
  });

  it("explains another account's subscription", async () => {
    api.handle(PURCHASE_ROUTE, () => createProblemResponse(409, 'purchase_in_use'));
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByRole('alert')).toHaveTextContent(/another Pleat account/);
  });
});

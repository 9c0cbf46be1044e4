import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole, pressControl } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildEntitlement,
  buildItem,
  buildOutfit,
  buildSubscription,
} from '../../../test/factories';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { finishSuggestJob, updateSuggestJob, waitForSuggestJob } from '../../../test/suggestJobs';
import {
  clearLastSyncTime,
  listOutboxMutations,
  type AccountData,
} from '../../../test/testAccount';
import { waitForRoute } from '../../../test/waitForState';
import type { Services } from '../../services/Services';

const shirt = buildItem({ name: 'Shirt' });
const jeans = buildItem({ name: 'Jeans', category: 'bottom' });
const dress = buildItem({ name: 'Dress', category: 'dress' });
const boots = buildItem({ name: 'Boots', category: 'shoes' });
const OUTFITS = [
  [shirt, jeans, boots],
  [dress, boots],
];

function renderSuggestions(data: AccountData = {}, services?: Services) {
  return renderScreen('Suggestions', {
    services,
    data: {
      entitlement: buildSubscription({ usageMonth: '2027-03' }),
      items: [shirt, jeans, dress, boots],
      ...data,
    },
  });
}

/** Asks for outfits without a forecast, and accepts the temperature that the prompt offers. */
async function requestOutfits() {
  await pressControl('Suggest outfits');
  await pressButton('Done');
}

async function renderResults(...args: Parameters<typeof renderSuggestions>) {
  const result = await renderSuggestions(...args);
  await requestOutfits();
  await finishSuggestJob(result.account, () => OUTFITS);
  await screen.findByText('Reason for Shirt');
  return result;
}

describe('SuggestionsScreen before a request', () => {
  it('names the missing categories, also on the free plan', async () => {
    await renderSuggestions({ items: [shirt], entitlement: buildEntitlement() });

    expect(await screen.findByText('Add more items to get suggestions')).toBeOnTheScreen();
    expect(screen.getByText(/a bottom or a dress, and a pair of shoes/)).toBeOnTheScreen();
  });

  it('opens the items under Other when a category is missing', async () => {
    const items = [shirt, buildItem({ category: 'other' })];
    const { navigation } = await renderSuggestions({ items });

    await pressButton('Sort your items');

    await waitForRoute(navigation, 'Closet', { filter: { category: 'other' } });
  });

  it('reports no missing items before the first sync has ended', async () => {
    const { account } = await renderSuggestions({ items: [] });
    await screen.findByText('Add more items to get suggestions');

    await act(() => clearLastSyncTime(account));

    await waitFor(() =>
      expect(screen.queryByText('Add more items to get suggestions')).not.toBeOnTheScreen(),
    );
  });

  it('opens the Paywall from the locked state', async () => {
    const { navigation } = await renderSuggestions({ entitlement: buildEntitlement() });

    await pressButton('Unlock with Pleat Plus');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'suggestions' },
    });
  });

  it('disables the request when the monthly quota is exhausted', async () => {
    await renderSuggestions({
      entitlement: buildSubscription({ usedJobCount: 100, usageMonth: '2027-03' }),
    });

    expect(await screen.findByText(/Limit resets on the 1st/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Suggest outfits' })).toBeDisabled();
  });

  it('disables the request while offline', async () => {
    const { account } = await renderSuggestions();

    act(() => account.syncEngine.handleConnectivityChange(false));

    expect(await screen.findByText(/New suggestions need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Suggest outfits' })).toBeDisabled();
  });

  it("defaults to today's forecast", async () => {
    const forecastDay = { date: '2027-03-10', lat: 52.4, lon: 4.9, minC: 2.6, maxC: 8.2, code: 61 };
    const api = new FakeApi().handle('GET /weather', () => ({
      days: [{ ...forecastDay, fetchedAt: '2027-03-10T11:00:00Z' }],
    }));
    const profile = { homeCity: 'Amsterdam', homeLat: 52.37, homeLon: 4.89 };
    const { account } = await renderSuggestions(
      { profile },
      createTestServices({ fetch: api.fetch }),
    );
    await screen.findByText('3–8°C today');

    await pressControl('Suggest outfits');

    expect((await waitForSuggestJob(account)).request).toMatchObject({
      latitude: 52.4,
      days: [{ minC: 3, maxC: 8, isRainy: true }],
    });
  });

  it('accepts no request while the forecast is loading', async () => {
    const fetch = jest.fn(() => new Promise<Response>(() => {}));
    const profile = { homeCity: 'Amsterdam', homeLat: 52.37, homeLon: 4.89 };

    await renderSuggestions({ profile }, createTestServices({ fetch }));

    await waitFor(() => expect(fetch).toHaveBeenCalled());
    expect(screen.getByLabelText('Suggest outfits')).toBeBusy();
  });

  it('sends the temperature that the user chooses', async () => {
    const { account } = await renderSuggestions();

    await pressControl('Suggest outfits');
    await pressByRole('radio', 'Cold');
    await pressButton('Warmer');
    await pressButton('Done');

    expect((await waitForSuggestJob(account)).request.days).toEqual([
      { date: '2027-03-10', occasion: 'casual', minC: 6, maxC: 6, isRainy: false },
    ]);
  });

  it('repeats the same request after a failure', async () => {
    const { account } = await renderSuggestions();
    await requestOutfits();
    const failedJob = await waitForSuggestJob(account);
    await updateSuggestJob(account, { state: 'failed', error: 'closet_changed' });
    await screen.findByText(/Your closet changed/);

    await pressButton('Retry');

    expect((await waitForSuggestJob(account)).request).toEqual(failedJob.request);
  });
});

describe('SuggestionsScreen with results', () => {
  it('opens the selected outfit in the canvas as a suggested draft', async () => {
    const { navigation } = await renderResults();

    await pressButton('Next outfit');
    await pressButton('Open in canvas');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'OutfitEditor',
      params: { itemIds: [dress.id, boots.id], source: 'suggested' },
    });
  });

  it('sends a kept piece as a seed', async () => {
    const { account } = await renderResults();

    await pressByRole('checkbox', 'Keep Jeans');
    await screen.findByText('Keeping 1');
    await pressButton('Ask again');

    expect((await waitForSuggestJob(account)).request.seedItemIds).toEqual([jeans.id]);
  });

  it('explains conflicting seeds and disables the request', async () => {
    await renderResults();

    await pressByRole('checkbox', 'Keep Jeans');
    await pressButton('Next outfit');
    await pressByRole('checkbox', 'Keep Dress');

    expect(await screen.findByText(/“Jeans” and “Dress” can't go together/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask again' })).toBeDisabled();
  });

  it('saves the outfit and plans it for the chosen day', async () => {
    const { account } = await renderResults();

    await pressButton('Plan for a day');
    fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-12');

    await screen.findByText(/Planned for Friday/);
    const [creation, assignment] = await listOutboxMutations(account);
    expect(creation).toMatchObject({ type: 'outfit.create', args: { source: 'suggested' } });
    expect(assignment).toMatchObject({ rowId: '2027-03-12', args: { outfitId: creation.rowId } });
  });

  it("keeps a day's plan when the user declines to replace it", async () => {
    const outfit = buildOutfit();
    const services = createTestServices();
    services.dialogs.shouldConfirm = false;
    const planEntries = [{ date: '2027-03-12', outfitId: outfit.id }];
    const { account } = await renderResults({ outfits: [outfit], planEntries }, services);

    await pressButton('Plan for a day');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-12'));

    await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
    expect(await listOutboxMutations(account)).toEqual([]);
  });

  async function planOverWornDay(shouldConfirm: boolean) {
    const outfit = buildOutfit();
    const services = createTestServices();
    services.dialogs.shouldConfirm = shouldConfirm;
    const planEntry = { date: '2027-03-12', outfitId: outfit.id };
    const wearDays = [{ ...planEntry, itemIds: [dress.id] }];
    const data = { outfits: [outfit], planEntries: [planEntry], wearDays };
    const { account } = await renderResults(data, services);
    await pressButton('Plan for a day');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Date'), planEntry.date));
    return { account, dialogs: services.dialogs };
  }

  it('asks once before it replaces a worn outfit', async () => {
    const { dialogs } = await planOverWornDay(true);

    await screen.findByText(/Planned for Friday/);
    expect(dialogs.confirmations).toMatchObject([{ title: 'Replace the worn outfit?' }]);
  });

  it('saves no outfit when the user keeps the worn one', async () => {
    const { account, dialogs } = await planOverWornDay(false);

    await waitFor(() =>
      expect(dialogs.confirmations).toMatchObject([{ title: 'Replace the worn outfit?' }]),
    );
    expect(await listOutboxMutations(account)).toEqual([]);
  });

  it("restores today's results when the screen is opened again", async () => {
    const { navigation } = await renderResults();

    act(() => navigation.goBack());
    act(() => navigation.navigate('Suggestions'));

    expect(await screen.findByText('Reason for Shirt')).toBeOnTheScreen();
  });
});

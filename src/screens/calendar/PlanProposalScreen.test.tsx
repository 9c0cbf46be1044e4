import { act, screen } from '@testing-library/react-native';

import { pressButton, pressByRole, pressControl } from '../../../test/controls';
import {
  buildCollection,
  buildItem,
  buildOutfit,
  buildSubscription,
} from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { finishSuggestJob, waitForSuggestJob } from '../../../test/suggestJobs';
import { listOutboxMutations, type AccountData } from '../../../test/testAccount';
import { readEntityRow } from '../../db/entityTables';
import type { Collection } from '../../domain/entities';
import type { Account } from '../../sync/Account';

const [redDress, blueDress, greenDress] = ['Red', 'Blue', 'Green'].map((name) =>
  buildItem({ name, category: 'dress' }),
);
const boots = buildItem({ name: 'Boots', category: 'shoes' });
const savedOutfit = buildOutfit();
const TRIP = buildCollection({ startDate: '2027-06-01', endDate: '2027-06-03' });

function renderPlan(trip: Collection | null, data: AccountData = {}) {
  return renderScreen('PlanProposal', {
    params: trip ? { collectionId: trip.id } : undefined,
    data: {
      entitlement: buildSubscription(),
      items: [redDress, blueDress, greenDress, boots],
      outfits: [savedOutfit],
      collections: trip ? [trip] : [],
      ...data,
    },
  });
}

async function requestPlan() {
  await pressControl('Set the temperature');
  await pressButton('Done');
  await pressButton(/^Plan \d days$/);
}

/** Proposes red, blue and red, each with green as its alternative. */
async function renderTripReview() {
  const { account } = await renderPlan(TRIP);
  await requestPlan();
  await finishSuggestJob(account, (dayIndex) => [
    [dayIndex === 1 ? blueDress : redDress, boots],
    [greenDress, boots],
  ]);
  await screen.findByText('Reason for Blue');
  return account;
}

async function acceptPlan() {
  await pressButton(/^Add \d days to calendar$/);
  await screen.findByText(/days planned/);
}

async function readPlannedOutfit(account: Account, date: string) {
  const entry = await readEntityRow(account.database.reader, 'planEntry', date);
  return entry && readEntityRow(account.database.reader, 'outfit', entry.outfitId);
}

describe('PlanProposalScreen setup', () => {
  it('requests only the open days of the week', async () => {
    const planEntries = [{ date: '2027-03-11', outfitId: savedOutfit.id }];
    const { account } = await renderPlan(null, { planEntries });

    await requestPlan();

    const { request } = await waitForSuggestJob(account);
    expect(request.days.map(({ date }) => date.slice(-2))).toEqual([
      '10',
      '12',
      '13',
      '14',
      '15',
      '16',
    ]);
  });

  it("uses the user's temperature and the destination's latitude beyond the forecast", async () => {
    const destination = { name: 'Sydney', country: 'Australia', lat: -33.9, lon: 151.2 };
    const { account } = await renderPlan({ ...TRIP, destination });

    await requestPlan();

    const { request } = await waitForSuggestJob(account);
    expect(request).toMatchObject({ goal: 'trip', collectionId: TRIP.id, latitude: -33.9 });
    expect(request.days.map(({ maxC }) => maxC)).toEqual([18, 18, 18]);
  });

  it('asks for the dates of a trip that has none', async () => {
    await renderPlan(buildCollection());

    expect(await screen.findByText('When is this trip?')).toBeOnTheScreen();
  });

  it('offers no job when every day is planned', async () => {
    const planEntries = [{ date: '2027-06-01', outfitId: savedOutfit.id }];
    await renderPlan({ ...TRIP, endDate: '2027-06-01' }, { planEntries });

    expect(await screen.findByText('Every day is planned')).toBeOnTheScreen();
  });
});

describe('PlanProposalScreen review', () => {
  it('writes nothing before the user accepts', async () => {
    expect(await listOutboxMutations(await renderTripReview())).toEqual([]);
  });

  it('adds a repeated outfit to the trip once', async () => {
    const account = await renderTripReview();

    await acceptPlan();

    const trip = await readEntityRow(account.database.reader, 'collection', TRIP.id);
    expect(trip?.outfitIds).toHaveLength(2);
  });

  it('adds an outfit that was already planned for a day of the trip', async () => {
    const planEntries = [{ date: '2027-06-03', outfitId: savedOutfit.id }];
    const { account } = await renderPlan(TRIP, { planEntries });
    await requestPlan();
    await finishSuggestJob(account, (dayIndex) => [[dayIndex === 0 ? redDress : blueDress, boots]]);

    await acceptPlan();

    const trip = await readEntityRow(account.database.reader, 'collection', TRIP.id);
    expect(trip?.outfitIds).toContain(savedOutfit.id);
  });

  it('plans the alternative that the user chooses for a day', async () => {
    const account = await renderTripReview();

    await pressButton(/^Change Wednesday/);
    await pressByRole('radio', 'Green, Boots');
    await acceptPlan();

    expect(await readPlannedOutfit(account, '2027-06-02')).toMatchObject({ name: 'Green + Boots' });
  });

  it('leaves a skipped day open', async () => {
    const account = await renderTripReview();

    await pressButton(/^Skip Wednesday/);
    await acceptPlan();

    expect(await readPlannedOutfit(account, '2027-06-02')).toBeNull();
  });

  it('keeps a plan that was made during the review', async () => {
    const account = await renderTripReview();
    const args = { outfitId: savedOutfit.id };
    await act(() => account.mutate({ type: 'planEntry.assign', rowId: '2027-06-02', args }));

    await acceptPlan();

    expect(await readPlannedOutfit(account, '2027-06-02')).toMatchObject({ id: savedOutfit.id });
  });
});

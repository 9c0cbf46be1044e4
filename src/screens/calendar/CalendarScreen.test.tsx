import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findButton, pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildItem, buildOutfit, buildPieces } from '../../../test/factories';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { renderScreen } from '../../../test/renderScreen';
import { setWindow } from '../../../test/setWindow';
import { listOutboxMutations, seedAccount, type AccountData } from '../../../test/testAccount';
import { listItemViewsByIds } from '../../db/itemRepository';
import type { Account } from '../../sync/Account';

const items = ['Shirt', 'Jeans', 'Skirt'].map((name) => buildItem({ name }));
const [shirt, jeans, skirt] = items;
const office = buildOutfit({ name: 'Office', pieces: buildPieces([shirt.id, jeans.id]) });
const dinner = buildOutfit({ name: 'Dinner', pieces: buildPieces([skirt.id]) });

const DATE = '2027-03-11';
const DAY_LABEL = /^Thursday,? 11 March/;
const PLANNED_DAY = { planEntries: [{ date: DATE, outfitId: office.id }] };
const wearDays = [{ date: DATE, outfitId: office.id, itemIds: [shirt.id, jeans.id] }];
const WORN_DAY = { ...PLANNED_DAY, wearDays };

function renderCalendar(data: AccountData = {}, services = createTestServices()) {
  return renderScreen('Calendar', {
    services,
    data: { items, outfits: [office, dinner], ...data },
  });
}

async function renderDaySheet(data: AccountData = {}, services = createTestServices()) {
  const result = await renderCalendar(data, services);
  await pressButton(DAY_LABEL);
  return result;
}

/** `expectedCounts` are those of the shirt, the jeans and the skirt. */
function expectWearCounts(account: Account, expectedCounts: number[]) {
  return waitFor(async () => {
    const itemIds = items.map(({ id }) => id);
    const views = await listItemViewsByIds(account.database.reader, itemIds);
    expect(views.map((view) => view.wearCount)).toEqual(expectedCounts);
  });
}

const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

describe('month view', () => {
  it('labels a day with its outfit and worn state', async () => {
    await renderCalendar(WORN_DAY);

    expect(await findButton(/11 March, Office, worn$/)).toBeOnTheScreen();
  });

  it("starts the week on the locale's first weekday", async () => {
    const services = createTestServices();
    await renderCalendar({}, { ...services, locale: { ...services.locale, firstWeekday: 0 } });

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.children[0]).join('')).toBe('SMTWTFS');
  });

  it('shows the next month after a swipe to the left', async () => {
    await renderCalendar();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]),
    );

    expect(await findHeading('April')).toBeOnTheScreen();
  });

  it('returns to the current month', async () => {
    await renderCalendar();
    await pressButton('Previous month');

    await pressButton('Go to today');

    expect(await findHeading('March')).toBeOnTheScreen();
  });

  it('opens the plan proposal for the week', async () => {
    const { navigation } = await renderCalendar();

    await pressButton('Plan my week');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'PlanProposal' });
  });

  it('shows the pressed day beside the month on a tablet', async () => {
    setWindow({ width: 1180, height: 820 });

    await renderDaySheet(PLANNED_DAY);

    expect(await findButton('Open Office')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('lists only the future plans below the month on an upright tablet', async () => {
    setWindow({ width: 820, height: 1180 });
    const pastEntry = { date: '2027-03-02', outfitId: dinner.id };

    await renderCalendar({ planEntries: [pastEntry, ...PLANNED_DAY.planEntries] });

    expect(await findButton(/^Office, Thu,? 11 Mar/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Dinner/ })).toBeNull();
  });
});

describe('at midnight on the last day of a month', () => {
  async function renderBeforeMidnight() {
    const clock = new FakeClock(new Date(2027, 2, 31, 23, 59, 59, 500));
    await renderCalendar({}, createTestServices({ clock }));
    return () => (clock.currentTime = new Date(2027, 3, 1));
  }

  it('moves to the new month', async () => {
    const advanceToMidnight = await renderBeforeMidnight();

    advanceToMidnight();

    expect(await findButton(/ 1 April, today$/)).toBeOnTheScreen();
  });

  it('stays on a month that the user has chosen', async () => {
    const advanceToMidnight = await renderBeforeMidnight();
    await pressButton('Next month');

    advanceToMidnight();

    expect(await findButton(/ 1 April, today$/)).toBeOnTheScreen();
  });
});

describe('today card', () => {
  it("marks today's outfit worn", async () => {
    const planEntries = [{ date: '2027-03-10', outfitId: dinner.id }];
    const { account } = await renderCalendar({ planEntries });

    await pressButton('Mark today worn');

    await expectWearCounts(account, [0, 0, 1]);
  });

  it('plans today, not the day that was opened last', async () => {
    await renderDaySheet();
    await pressButton('Close');

    await pressButton('Plan today');
    await pressButton(/^Dinner/);

    expect(await findButton(/10 March, today, Dinner$/)).toBeOnTheScreen();
  });

  it('counts the worn items when their outfit is deleted', async () => {
    await renderCalendar({ outfits: [], wearDays: [{ ...wearDays[0], date: '2027-03-10' }] });

    expect(await findButton('Today, 2 items')).toBeOnTheScreen();
  });
});

describe('Day sheet', () => {
  it('assigns the picked outfit and shows it', async () => {
    const { account } = await renderDaySheet();

    await pressButton('Choose an outfit');
    await pressButton(/^Dinner/);

    expect(await findButton('Open Dinner')).toBeOnTheScreen();
    expect(await listOutboxMutations(account)).toMatchObject([
      { type: 'planEntry.assign', rowId: DATE, args: { outfitId: dinner.id } },
    ]);
  });

  it('raises the wear count of each item by 1', async () => {
    const { account } = await renderDaySheet(PLANNED_DAY);

    await pressButton('Mark worn');

    await expectWearCounts(account, [1, 1, 0]);
  });

  it('resets all counts after wearing A+B, editing the outfit to A+C and unmarking', async () => {
    const { account } = await renderDaySheet(PLANNED_DAY);
    await pressButton('Mark worn');
    await expectWearCounts(account, [1, 1, 0]);
    const editedOutfit = { ...office, pieces: buildPieces([shirt.id, skirt.id]) };
    await seedAccount(account, { outfits: [editedOutfit] });

    await pressButton('Unmark worn');

    await expectWearCounts(account, [0, 0, 0]);
  });

  it('removes the plan', async () => {
    await renderDaySheet(PLANNED_DAY);

    await pressButton('Remove');

    expect(await screen.findByText('Nothing is planned for this day.')).toBeOnTheScreen();
  });

  it('removes the wear records with a worn outfit', async () => {
    const { account } = await renderDaySheet(WORN_DAY);

    await pressButton('Remove');

    await expectWearCounts(account, [0, 0, 0]);
  });

  it('keeps a worn outfit when its removal is declined', async () => {
    const services = createTestServices();
    services.dialogs.shouldConfirm = false;
    const { account } = await renderDaySheet(WORN_DAY, services);

    await pressButton('Remove');

    await waitFor(() => expect(services.dialogs.confirmations).toHaveLength(1));
    expect(await listOutboxMutations(account)).toEqual([]);
  });

  it('removes the wear records of a replaced outfit', async () => {
    const { account } = await renderDaySheet(WORN_DAY);

    await pressButton('Change');
    await pressButton(/^Dinner/);

    await expectWearCounts(account, [0, 0, 0]);
  });

  it('unmarks the items of a deleted outfit', async () => {
    const { account } = await renderDaySheet({ outfits: [], wearDays });
    expect(await screen.findByLabelText('Jeans')).toBeOnTheScreen();

    await pressButton('Unmark');

    await expectWearCounts(account, [0, 0, 0]);
  });
});

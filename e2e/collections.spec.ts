import type { Page } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import { findUpcomingDay, getRelativeDate, selectCity } from './support/calendar';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithTwoOutfits } from './support/wardrobe';

const openPackingList = (page: Page) => page.getByRole('radio', { name: 'Packing list' }).click();

async function startTrip(app: AppDriver, name: string) {
  await app.openTab('Collections');
  await getButton(app.page, 'New collection').click();
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
}

async function addBothOutfits(page: Page) {
  await getButton(page, 'Add outfits').click();
  await page.getByRole('checkbox', { name: 'Office' }).click();
  await page.getByRole('checkbox', { name: 'Dinner' }).click();
  await getButton(page, 'Add 2 outfits').click();
}

test('AC-09: a trip needs ordered dates, and lists the two outfits added to it', async ({
  app,
  page,
}) => {
  await launchWithTwoOutfits(app);
  await startTrip(app, 'Rome');
  await app.pickDate('Start date', '2030-06-12');
  await app.pickDate('End date', '2030-06-10');
  await getButton(page, 'Save').click();
  await expect(page.getByText("The end date can't be before the start date.")).toBeVisible();

  await app.pickDate('End date', '2030-06-19');
  await getButton(page, 'Save').click();
  await addBothOutfits(page);

  await expect(getButton(page, /^Office,/)).toBeVisible();
  await expect(getButton(page, /^Dinner,/)).toBeVisible();
});

test('an item packed offline shows as packed on a second device', async ({
  app,
  page,
  browser,
}) => {
  const session = await launchWithTwoOutfits(app);
  await startTrip(app, 'Rome');
  await getButton(page, 'Save').click();
  await addBothOutfits(page);
  await openPackingList(page);
  const name = 'Jeans';
  await app.goOffline();
  await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
  const syncResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('collection.setPacked') ?? false,
  );
  await app.goOnline();
  await syncResponse;

  const secondDevice = new AppDriver(await browser.newPage());
  await secondDevice.launch(session);
  await secondDevice.openTab('Collections');
  await getButton(secondDevice.page, /^Rome,/).click();
  await openPackingList(secondDevice.page);

  await expect(secondDevice.page.getByRole('checkbox', { name })).toBeChecked();
  await secondDevice.page.close();
});

test("a trip planned by the recommender fills its collection and the calendar, with the destination's weather", async ({
  app,
  page,
}) => {
  await launchWithTwoOutfits(app);
  await startTrip(app, 'Carnival');
  await getButton(page, /^Destination,/).click();
  await selectCity(page, 'malaga', 'Málaga, Spain');
  await app.pickDate('Start date', await getRelativeDate(page, 9));
  await app.pickDate('End date', await getRelativeDate(page, 10));
  await getButton(page, 'Save').click();

  await getButton(page, 'Plan this trip').click();
  await getButton(page, 'Plan 2 days').click();
  await getButton(page, 'Add 2 days to calendar').click();

  await expect(page.getByRole('radio', { name: 'Packing list' })).toBeVisible();
  await getButton(page, 'Back').click();
  await app.openTab('Calendar');
  const firstDay = await findUpcomingDay(page, 9);
  await expect(firstDay).toHaveAccessibleName(/°, .*Málaga$/);
  await expect(firstDay.locator('img').first()).toBeVisible();
});

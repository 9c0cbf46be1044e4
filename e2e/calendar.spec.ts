import type { Page } from '@playwright/test';

import { findUpcomingDay, getDayCell, selectCity } from './support/calendar';
import { editItem, openSettingsRow } from './support/catalog';
import { closeSheet, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithTwoOutfits } from './support/wardrobe';
import { getPoint, moveFingers } from './support/touch';

/** From the Closet, reads the wear count on the Item Detail of each item. */
async function readWearCounts(page: Page): Promise<Record<string, number>> {
  const wearCounts: Record<string, number> = {};
  for (const itemName of ['Shirt', 'Jeans', 'Boots', 'Dress']) {
    await getButton(page, itemName).click();
    const label = await page.getByLabel(/^\d+ times? worn$/).getAttribute('aria-label');
    wearCounts[itemName] = parseInt(label ?? '', 10);
    await getButton(page, 'Back').click();
  }
  return wearCounts;
}

async function swipeMonth(page: Page, distance: number) {
  const from = await getPoint(getButton(page, /^\w+day,? 15 /));
  const centeredFrom = { x: 195 - distance / 2, y: from.y };
  await moveFingers(page, [
    { from: centeredFrom, to: { x: centeredFrom.x + distance, y: from.y } },
  ]);
}

test('AC-10: an outfit worn tomorrow raises each wear count and shows with a weather chip', async ({
  app,
  page,
}) => {
  await launchWithTwoOutfits(app);

  await app.openTab('Calendar');
  const tomorrow = await findUpcomingDay(page, 1);
  await tomorrow.click();
  await getButton(page, 'Choose an outfit').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Office' }).click();
  await getButton(page, 'Mark worn').click();
  await expect(getButton(page, 'Unmark worn')).toBeVisible();
  await closeSheet(page);

  await expect(tomorrow).toHaveAccessibleName(/Office, worn/);
  await expect(tomorrow.locator('img').first()).toBeVisible();
  await expect(tomorrow.getByTestId('weather-chip')).toBeVisible();
  await app.openTab('Closet');
  expect(await readWearCounts(page)).toEqual({ Shirt: 1, Jeans: 1, Boots: 1, Dress: 0 });
});

test('AC-11: denied location and no city show the banner and no chips', async ({ app, page }) => {
  // A browser context refuses every permission that the test has not granted.
  await page.context().grantPermissions([]);
  await app.launchWithNewAccount();
  await app.openTab('Calendar');

  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Use my current location' }).click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await closeSheet(page);

  await expect(page.getByText('Set a location to see the weather')).toBeVisible();
  await expect(page.getByTestId('weather-chip')).toHaveCount(0);
});

test('a forecast for the city chosen in Settings survives an offline restart, marked', async ({
  app,
  page,
}) => {
  await app.launchWithNewAccount();
  await openSettingsRow(page, 'Weather location');
  await selectCity(page, 'zurich', 'Zürich, Switzerland');
  await getButton(page, 'Back').click();
  await app.openTab('Calendar');
  await expect(page.getByTestId('weather-chip').first()).toBeVisible();
  await expect(page.getByText(/^updated /)).toBeHidden();

  await app.goOffline();
  await page.reload();
  await app.openTab('Calendar');

  await expect(page.getByText(/^updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByTestId('weather-chip').first()).toBeVisible();
});

test('a horizontal swipe changes the month without opening a day', async ({ app, page }) => {
  await page.clock.install({ time: '2027-03-10T12:00:00Z' });
  await app.launchWithNewAccount();
  await app.openTab('Calendar');

  await swipeMonth(page, -200);
  await expect(page.getByRole('heading', { name: 'April' })).toBeVisible();
  await swipeMonth(page, 200);

  await expect(page.getByRole('heading', { name: 'March' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

const MIDNIGHTS = [
  {
    timezoneId: 'Pacific/Honolulu',
    time: '2027-03-01T10:00:00Z',
    dates: ['2027-02-28', '2027-03-01'],
  },
  {
    timezoneId: 'Pacific/Kiritimati',
    time: '2026-12-31T10:00:00Z',
    dates: ['2026-12-31', '2027-01-01'],
  },
  // The day that ends has 23 hours.
  {
    timezoneId: 'Europe/Amsterdam',
    time: '2027-03-28T22:00:00Z',
    dates: ['2027-03-28', '2027-03-29'],
  },
];
const HOUR_MS = 3_600_000;

for (const { timezoneId, time, dates } of MIDNIGHTS) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the open calendar follows midnight', async ({ app, page }) => {
      const midnightMs = Date.parse(time);
      await page.clock.install({ time: midnightMs - 22.5 * HOUR_MS });
      await app.launchWithNewAccount();
      await app.openTab('Calendar');
      await expect(getDayCell(page, dates[0])).toHaveAccessibleName(/today/);

      await page.clock.fastForward(22.5 * HOUR_MS);

      await expect(getDayCell(page, dates[1])).toHaveAccessibleName(/today/);
    });
  });
}

test.describe('in Pacific/Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the purchase date 2027-03-01 shows as 1 March', async ({ app, page }) => {
    // A purchase date cannot lie in the future.
    await page.clock.install({ time: '2027-03-10T12:00:00Z' });
    await launchWithTwoOutfits(app);
    await editItem(page, 'Boots');

    await app.pickDate('Purchase date', '2027-03-01');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Edit item')).toBeVisible();
    await expect(page.getByText('1 March 2027')).toBeVisible();
  });
});

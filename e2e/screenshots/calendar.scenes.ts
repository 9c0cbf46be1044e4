import type { Locator, Page } from '@playwright/test';

import { findUpcomingDay } from '../support/calendar';
import { closeSheet, getButton } from '../support/controls';
import { createSession, DEMO_EMAIL } from '../support/devApi';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { scene } from './scene';

/** Until its thumbnail is rendered, an outfit is drawn from one image per piece. */
async function waitForThumbnails(dayCells: Locator) {
  await expect(dayCells.first()).toBeVisible();
  await expect(dayCells.locator('img')).toHaveCount(await dayCells.count(), { timeout: 90_000 });
}

/** A tablet shows the day beside the month, without a sheet. */
async function closeDay(page: Page) {
  if (await page.getByRole('dialog').isVisible()) await closeSheet(page);
}

scene('calendar', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await app.openTab('Calendar');
  await expect(page.getByTestId('weather-chip').first()).toBeVisible();
  await expect(getButton(page, 'Mark today worn').or(getButton(page, 'Mark worn'))).toBeVisible();
  await waitForThumbnails(getButton(page, /, worn$|, today, /));
  await capture('calendar');

  await getButton(page, 'Previous month').click();
  await waitForThumbnails(getButton(page, /, worn$/));
  await capture('calendar-history');
  await getButton(page, /, worn$/)
    .first()
    .click();
  await capture('calendar-day-worn');
  await closeDay(page);
  await getButton(page, 'Go to today').click();

  await (await findUpcomingDay(page, 1)).click();
  await capture('calendar-day-empty');
  await getButton(page, 'Choose an outfit').click();
  await expect(page.getByText('Suits the forecast').first()).toBeVisible();
  await capture('calendar-outfit-picker');
  await closeSheet(page);

  await app.goOffline();
  await expect(page.getByText(/^updated /).first()).toBeVisible();
  await capture('calendar-offline');
  await (await findUpcomingDay(page, 5)).click();
  await capture('calendar-day-trip');
});

scene('calendar-empty', async ({ app, page, capture }) => {
  await page.route(`${API_URL}/weather*`, (route) => route.abort());
  await app.launchWithNewAccount();
  await app.openTab('Calendar');
  await expect(page.getByText('Set a location')).toBeVisible();
  await capture('calendar-no-location');

  await getButton(page, 'Settings').click();
  await capture('location');
  await page.getByRole('searchbox', { name: 'Search for a city' }).fill('sao');
  await expect(getButton(page, 'São Paulo, Brazil')).toBeVisible();
  await capture('location-search');
  await getButton(page, 'São Paulo, Brazil').click();
  await expect(page.getByText("The forecast isn't available")).toBeVisible();
  await capture('calendar-weather-error');
});

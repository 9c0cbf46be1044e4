import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getButton, JOB_WAIT } from './controls';

export async function openSuggestions(app: AppDriver): Promise<void> {
  await app.openTab('Outfits');
  await getButton(app.page, 'Suggest outfits').click();
  await expect(app.page.getByRole('heading', { name: 'Suggestions', exact: true })).toBeVisible();
}

/** Asks for work outfits at 12 °C. */
export async function requestSuggestions(page: Page): Promise<void> {
  await getButton(page, /^Occasion,/).click();
  await page.getByRole('dialog').getByText('Work').click();
  await getButton(page, /^Temperature,/).click();
  await page.getByRole('radio', { name: 'Cool' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Suggest outfits').click();
  await expect(page.getByText('1 of 5')).toBeVisible(JOB_WAIT);
}

/** The item names of each outfit on screen. */
export async function readSuggestedOutfits(page: Page): Promise<string[][]> {
  const labels = await getButton(page, /^Outfit \d:/).evaluateAll((cards) =>
    cards.map((card) => card.getAttribute('aria-label') ?? ''),
  );
  return labels.map((label) => label.split(': ')[1].split(', '));
}

export async function openWeekPlan(app: AppDriver): Promise<void> {
  await app.openTab('Calendar');
  await getButton(app.page, 'Plan my week').click();
  await expect(app.page.getByText('The week ahead')).toBeVisible();
}

export async function openTripPlan(app: AppDriver): Promise<void> {
  await app.openTab('Collections');
  await getButton(app.page, /^Long weekend in Lisbon/).click();
  await getButton(app.page, 'Plan this trip').click();
}

export async function requestPlan(page: Page): Promise<void> {
  await getButton(page, /^Plan \d days$/).click();
  await expect(getButton(page, /^Add \d days to calendar$/)).toBeVisible(JOB_WAIT);
}

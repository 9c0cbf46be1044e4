import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getButton, JOB_WAIT } from './controls';
import type { TestPlan } from './devApi';
import { launchWithDemoCloset } from './wardrobe';

/** Opens an outfit of a new account that has the demo closet. */
export async function openDemoOutfit(app: AppDriver, plan: TestPlan): Promise<void> {
  await launchWithDemoCloset(app, plan);
  await app.openTab('Outfits');
  await getButton(app.page, /^Monday office/).click();
}

export async function generatePreview(page: Page, buttonName = 'Dress the model'): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('img', { name: 'Your outfit on the model' })).toBeVisible(JOB_WAIT);
}

/** Removes the topmost piece of the open outfit and saves it. */
export async function removePiece(page: Page): Promise<void> {
  await getButton(page, 'Edit outfit').click();
  await page
    .getByRole('button', { name: /on canvas$/ })
    .last()
    .tap();
  await page
    .getByRole('toolbar')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await getButton(page, 'Save').click();
}

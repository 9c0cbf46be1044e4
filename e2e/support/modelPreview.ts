import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { createAccount, requestApi, type TestPlan } from './devApi';

const JOB_TIMEOUT_MS = 60_000;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Opens an outfit of a new account that has the demo closet. */
export async function openDemoOutfit(app: AppDriver, plan: TestPlan): Promise<void> {
  const session = await createAccount(plan);
  await requestApi('/dev/demo-closet', { email: session.user.email });
  await app.launch(session);
  await app.openTab('Outfits');
  await getButton(app.page, /^Monday office/).click();
}

export async function generatePreview(page: Page, buttonName = 'Dress the model'): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('img', { name: 'Your outfit on the model' })).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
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

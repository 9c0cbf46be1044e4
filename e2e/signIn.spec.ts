import type { Page } from '@playwright/test';

import { createEmail, getLatestCode } from './support/devApi';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

test('signs in with the e-mailed code', async ({ app, page }) => {
  const email = createEmail();
  await app.launch();

  await submitEmail(page, email);
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getLatestCode(email));

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
});

test('stays signed in after an offline restart', async ({ app, page }) => {
  await app.launchWithNewAccount();

  await app.goOffline();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
});

test('offers Retry when the code request times out', async ({ app, page }) => {
  await app.launch();
  await page.route(`${API_URL}/auth/code`, () => undefined);

  await submitEmail(page, createEmail());
  await expect(page.getByRole('alert')).toContainText('taking too long', { timeout: 30_000 });
  await page.unroute(`${API_URL}/auth/code`);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your inbox')).toBeVisible();
});

test('signs in with a test login', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Free account' }).click();

  await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
});

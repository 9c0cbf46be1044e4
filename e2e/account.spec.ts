import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { subscribe } from './support/account';
import { pressButton } from './support/controls';
import { createEmail, getLatestCode, requestApi } from './support/devApi';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const ZIP_END_SIGNATURE = Buffer.from('PK\x05\x06');

async function deleteAccountInApp(page: Page) {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
}

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ app, page }) => {
    await app.launch();

    await pressButton(page, `Continue with ${provider}`);

    await expect(page.getByRole('tab', { name: 'Closet', selected: true })).toBeVisible();
  });
}

test('returns to Sign-in after signing out', async ({ app, page }) => {
  await app.launchWithNewAccount();
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await app.answerDialog('Sign out');

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('exports the closet as a complete ZIP archive', async ({ app, page }) => {
  const { user } = await app.launchWithNewAccount();
  await requestApi('/dev/demo-closet', { email: user.email });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export your data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);

  const archive = await readFile(await download.path());
  for (const content of ['data.json', 'items.csv', 'photos/', ZIP_END_SIGNATURE]) {
    expect(archive.includes(content)).toBe(true);
  }
});

test('deletes the account in the app', async ({ app, page }) => {
  const { token } = await app.launchWithNewAccount();
  await pressButton(page, 'Settings');

  await deleteAccountInApp(page);

  await expect(requestApi('/catalog', undefined, token)).rejects.toThrow('account_deleted');
});

test("restores a deleted account's subscription on a new account", async ({ app, page }) => {
  const newEmail = createEmail();
  await app.launchWithNewAccount();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Pleat Plus');
  await subscribe(app);
  await deleteAccountInApp(page);
  await page.getByLabel('E-mail address').fill(newEmail);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getLatestCode(newEmail));
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Pleat Plus');

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('You have Pleat Plus')).toBeVisible();
});

test('ends the session on a device after a deletion on the web', async ({ app, page, context }) => {
  const { user } = await app.launchWithNewAccount();
  const webPage = await context.newPage();
  await webPage.goto(`${API_URL}/delete-account`);
  await webPage.getByLabel('e-mail address').fill(user.email);
  await pressButton(webPage, 'Send me a code');
  await webPage.getByLabel('Code').waitFor();
  await webPage.getByLabel('Code').fill(await getLatestCode(user.email));
  await pressButton(webPage, 'Delete my account');
  await expect(webPage.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();

  await page.reload();

  await expect(page.getByText('This account has been deleted.')).toBeVisible();
});

import { randomUUID } from 'node:crypto';

import {
  createCatalogRequest,
  editItem,
  openSettingsRow,
  requestBrand,
  signInToConsole,
} from './support/catalog';
import { getButton } from './support/controls';
import { createAccount } from './support/devApi';
import { expect, test } from './support/fixtures';
import { launchWithTwoOutfits } from './support/wardrobe';

test('AC-08: a requested brand is pending and selectable, and cannot be requested twice', async ({
  app,
  page,
}) => {
  await launchWithTwoOutfits(app);
  await editItem(page, 'Boots');
  await getButton(page, /^Brand,/).click();
  await requestBrand(page, 'Nordhaven');
  await expect(getButton(page, 'Brand, Nordhaven (pending)')).toBeVisible();

  await getButton(page, 'Clear Brand').click();
  await getButton(page, /^Brand,/).click();
  await page.getByRole('radio', { name: 'Nordhaven, Pending' }).click();
  await getButton(page, 'Brand, Nordhaven (pending)').click();
  await requestBrand(page, 'nordhaven');

  await expect(page.getByText('Already requested')).toBeVisible();
});

test('a request that the moderator approves shows as approved in the app', async ({
  app,
  page,
  browser,
}) => {
  const name = `Brand ${randomUUID().slice(0, 8)}`;
  const session = await createAccount('free');
  await createCatalogRequest(session, { kind: 'brand', name });
  await app.launch(session);
  await openSettingsRow(page, 'Brand and material requests');
  await expect(page.getByText('Pending')).toBeVisible();

  const consolePage = await browser.newPage();
  await signInToConsole(consolePage);
  const request = consolePage.getByRole('article', { name });
  await request.getByRole('button', { name: 'Approve' }).click();
  await expect(request).toBeHidden();
  await consolePage.close();
  // Reconnecting starts a sync at once.
  await app.goOffline();
  await app.goOnline();

  await expect(page.getByText('Approved')).toBeVisible();
});

test('the console shows markup in a brand name as text', async ({ page }) => {
  const name = '<img src=x onerror=alert(1)>';
  await createCatalogRequest(await createAccount('free'), { kind: 'brand', name });

  await signInToConsole(page);

  await expect(page.getByRole('article', { name }).getByRole('heading')).toHaveText(name);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});

import type { Page } from '@playwright/test';

import { getTopPhoto, listGarmentPhotos, pickClosetPhotos, saveNewItem } from '../support/closet';
import { closeSheet, getButton } from '../support/controls';
import { createSession, DEMO_EMAIL } from '../support/devApi';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { scene } from './scene';

const LONG_NAME = 'Striped Breton top from the little shop by the old harbour';

async function waitForPreview(page: Page): Promise<void> {
  await expect(page.getByRole('img', { name: 'Item photo' })).toBeVisible();
}

scene('closet', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await expect.poll(() => page.locator('img[src]').count()).toBeGreaterThan(5);
  await capture('closet');

  await getButton(page, 'Add item').click();
  await capture('closet-add-menu');
  await getButton(page, 'Close menu').click();

  await getButton(page, 'Color filter').click();
  await page.getByRole('checkbox', { name: 'Navy' }).click();
  await page.getByRole('checkbox', { name: 'White' }).click();
  await capture('closet-filter');
  await closeSheet(page);
  await expect(getButton(page, 'Breton top')).toBeVisible();

  await getButton(page, 'Select items').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('closet-selection');
  await getButton(page, 'Add label').click();
  await capture('closet-selection-label');
  await closeSheet(page);
  await getButton(page, 'Cancel selection').click();

  await page.getByRole('searchbox').fill('kimono');
  await expect(page.getByText('No items match')).toBeVisible();
  await capture('closet-no-results');
});

scene('closet-item', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await page.getByRole('searchbox').fill('breton');
  await page.getByRole('button', { name: /^Breton/ }).click();
  await expect(page.getByRole('heading', { name: /^In \d+ outfit/ })).toBeVisible();
  await capture('item');
  await page.getByLabel(/^Purchased/).scrollIntoViewIfNeeded();
  await capture('item-fields');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('item-delete');
  await app.answerDialog('Cancel');

  await getButton(page, 'Edit item').click();
  await waitForPreview(page);
  await capture('item-edit');
  await page.getByRole('textbox', { name: 'Labels' }).evaluate((input) => input.scrollIntoView());
  await capture('item-edit-details');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await capture('item-currency');
});

scene('closet-first-item', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  await capture('closet-empty');

  await app.denyCamera();
  await getButton(page, 'Add your first item').click();
  await capture('closet-add-sheet');
  await getButton(page, 'Camera').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('closet-camera-denied');

  await app.pickPhotos(getButton(page, 'Choose from library'), [getTopPhoto()]);
  await waitForPreview(page);
  await capture('item-add-free');
  await getButton(page, 'Crop').click();
  await getButton(page, 'Square').click();
  await capture('item-crop');
  await closeSheet(page);
  await getButton(page, 'Save').click();
  await page.getByText('Choose a category.').scrollIntoViewIfNeeded();
  await capture('item-add-errors');

  await app.goOffline();
  await saveNewItem(page, LONG_NAME);
  await capture('item-pending');
  await getButton(page, 'Back').click();
  await capture('closet-offline');

  await app.goOnline();
  await expect(getButton(page, LONG_NAME)).toBeVisible();
  await page.route(`${API_URL}/media`, (route) =>
    route.fulfill({
      status: 413,
      contentType: 'application/problem+json',
      json: { status: 413, code: 'storage_limit_reached' },
    }),
  );
  await pickClosetPhotos(app, 'Photo library', listGarmentPhotos().slice(-1));
  await saveNewItem(page, 'Grey trousers', 'Bottom');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('item-failed');
  await getButton(page, 'Back').click();
  await capture('closet-failed');
});

scene('closet-import', async ({ app, page, capture }) => {
  await app.launchWithNewAccount('yearly');
  await pickClosetPhotos(app, 'Camera', [getTopPhoto()]);
  await waitForPreview(page);
  await capture('item-add');
  await getButton(page, 'Close').click();
  await capture('item-discard');
  await app.answerDialog('Discard');

  await pickClosetPhotos(app, 'Photo library', listGarmentPhotos().slice(0, 5));
  await capture('import');
  await getButton(page, 'Remove photo 5').scrollIntoViewIfNeeded();
  await capture('import-photos');
  await getButton(page, 'Import 5 items').click();
  await expect(page.getByText('5 items added')).toBeVisible({ timeout: 90_000 });
  await capture('closet-imported');
});

scene('closet-free', async ({ app, page, capture }) => {
  await app.launch(await createSession('free@pleat.test'));
  await expect(page.getByText(/^[1-9]\d* of 50 free items|Your closet is empty/)).toBeVisible();
  await capture('closet-free');
});

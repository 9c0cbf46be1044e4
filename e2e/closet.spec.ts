import type { Page } from '@playwright/test';

import {
  addItem,
  getTopPhoto,
  listGarmentPhotos,
  pickClosetPhotos,
  readImage,
  saveNewItem,
} from './support/closet';
import { getButton } from './support/controls';
import { createAccount, createSession, DEMO_EMAIL } from './support/devApi';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getPoint, moveFingers } from './support/touch';
import { createItems } from './support/wardrobe';

/** Holds every sync after the one that reports an item as processing. Returns the release function. */
async function holdSyncWhileProcessing(page: Page): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let isProcessing = false;
  await page.route(`${API_URL}/sync`, async (route) => {
    if (isProcessing) await released;
    const response = await route.fetch();
    isProcessing ||= (await response.text()).includes('"processingState":"processing"');
    await route.fulfill({ response });
  });
  return release;
}

test('AC-01: a new account shows the empty state and the add button', async ({ app, page }) => {
  await app.launchWithNewAccount();

  await expect(page.getByRole('heading', { name: 'Your closet is empty' })).toBeVisible();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  await expect(getButton(page, 'Add item')).toBeVisible();
});

test('AC-02: a photographed top has a processing badge that clears', async ({ app, page }) => {
  await app.launchWithNewAccount();
  const releaseSync = await holdSyncWhileProcessing(page);

  await addItem(app, 'Breton top');

  await expect(getButton(page, 'Breton top, Processing')).toBeVisible();
  releaseSync();
  await expect(getButton(page, 'Breton top')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('AC-03: an item added offline is pending until the device reconnects', async ({
  app,
  page,
}) => {
  await app.launchWithNewAccount();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  await app.goOffline();

  await addItem(app, 'Breton top');

  await expect(getButton(page, 'Breton top, Pending upload')).toBeVisible();
  await app.goOnline();
  await expect(getButton(page, 'Breton top')).toBeVisible();
});

test('AC-05: "Remove background" produces a transparent photo', async ({ app, page }) => {
  await app.launchWithNewAccount('yearly');
  await pickClosetPhotos(app, 'Camera', [getTopPhoto()]);
  await expect(page.getByRole('switch', { name: 'Remove background' })).toBeChecked();

  await saveNewItem(page, 'Breton top');

  await expect(async () => {
    const photo = await readImage(page.getByRole('img', { name: 'Photo of Breton top' }));
    expect(photo).toMatchObject({ cornerAlpha: 0, centerAlpha: 255 });
  }).toPass({ timeout: 90_000 });
});

test('resumes a pending upload after a restart', async ({ app, page }) => {
  await app.launchWithNewAccount();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  await app.goOffline();
  await addItem(app, 'Breton top');

  await page.reload();

  await expect(getButton(page, 'Breton top, Pending upload')).toBeVisible();
  await app.goOnline();
  await expect(getButton(page, 'Breton top')).toBeVisible();
});

test('crops the photo to a dragged corner', async ({ app, page }) => {
  await app.launchWithNewAccount();
  await pickClosetPhotos(app, 'Camera', [getTopPhoto()]);
  await getButton(page, 'Crop').click();
  const corner = page.getByRole('slider', { name: 'Crop corner, bottom right' });
  await corner.hover();
  const from = await getPoint(corner);

  await moveFingers(page, [{ from, to: { x: from.x, y: from.y - 200 } }]);
  await getButton(page, 'Apply crop').click();

  await expect(async () => {
    const { width, height } = await readImage(page.getByRole('img', { name: 'Item photo' }));
    expect(width).toBe(900);
    expect(height).toBeLessThan(800);
  }).toPass();
});

test('imports 20 photos with at most 6 taps', async ({ app, page }) => {
  await app.launchWithNewAccount();
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      () => (sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1),
      true,
    ),
  );

  await pickClosetPhotos(app, 'Photo library', listGarmentPhotos());
  await getButton(page, 'Import 20 items').click();

  await expect(page.getByText('20 items added')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('radio', { name: 'All, 20' })).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.tapCount)).toBe('3');
});

test('the grid displays thumbnails only', async ({ app, page }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  const tileImages = page.getByRole('button').locator('img[src]');
  await expect(tileImages.nth(12)).toBeAttached({ timeout: 90_000 });
  await readImage(tileImages.first());

  const longEdges = await tileImages.evaluateAll((images: HTMLImageElement[]) =>
    images.map((image) => Math.max(image.naturalWidth, image.naturalHeight)),
  );

  expect(Math.max(...longEdges)).toBe(400);
});

test('scrolls to the category that Insights selects', async ({ app, page }) => {
  const session = await createAccount('free');
  await createItems(session, [{ category: 'accessory' }]);
  await app.launch(session);
  await app.openTab('Insights');

  await getButton(page, /^Accessories/).click();

  await expect(page.getByRole('radio', { name: /^Accessories/, checked: true })).toBeInViewport();
});

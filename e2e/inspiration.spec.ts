import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { openNewOutfit } from './support/canvas';
import { listGarmentPhotos } from './support/closet';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { moveFingers } from './support/touch';

/** Opens the viewer on the first of two images, and returns that image. */
async function openViewer(app: AppDriver): Promise<Locator> {
  const { page } = app;
  await app.launchWithNewAccount();
  await openNewOutfit(app);
  await page.getByRole('radio', { name: 'Inspiration' }).click();
  await app.pickPhotos(getButton(page, 'Add images'), listGarmentPhotos().slice(0, 2));
  await getButton(page, 'View inspiration image 1').click();
  const image = page.getByRole('img', { name: 'Image 1', exact: true });
  await expect(image).toBeVisible();
  return image;
}

async function pinchOut(page: Page): Promise<void> {
  await moveFingers(page, [
    { from: { x: 195, y: 380 }, to: { x: 195, y: 250 } },
    { from: { x: 195, y: 460 }, to: { x: 195, y: 590 } },
  ]);
  await expect(getButton(page, 'Zoom out')).toBeVisible();
}

async function readBox(image: Locator): Promise<{ x: number; width: number }> {
  return image.evaluate((element) => element.getBoundingClientRect().toJSON());
}

test('enlarges an inspiration image with a pinch', async ({ app, page }) => {
  const image = await openViewer(app);
  const { width: fittedWidth } = await readBox(image);

  await pinchOut(page);

  await expect.poll(async () => (await readBox(image)).width).toBeGreaterThan(1.5 * fittedWidth);
});

test('pans a zoomed image instead of changing the page', async ({ app, page }) => {
  const image = await openViewer(app);
  await pinchOut(page);
  const { x: initialX } = await readBox(image);

  await moveFingers(page, [{ from: { x: 340, y: 420 }, to: { x: 40, y: 420 } }]);

  await expect.poll(async () => (await readBox(image)).x).toBeLessThan(initialX);
  await expect(page.getByText('1 of 2')).toBeVisible();
});

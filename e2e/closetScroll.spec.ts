import type { Page } from '@playwright/test';

import { buildItem } from '../test/factories';
import { getButton } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const ITEM_COUNT = 400;

/** Adds items with equal `createdAt` to the next sync response, which spares the server their photos. */
async function deliverItems(page: Page): Promise<void> {
  const originalPhotoKey = '0'.repeat(64);
  const changes = Array.from({ length: ITEM_COUNT }, (_value, index) => {
    const id = String(ITEM_COUNT - index).padStart(4, '0');
    return {
      entity: 'item',
      rowId: id,
      row: buildItem({ id, name: `Item ${index + 1}`, originalPhotoKey }),
    };
  });
  await page.route(
    `${API_URL}/sync`,
    async (route) => route.fulfill({ json: { ...(await (await route.fetch()).json()), changes } }),
    { times: 1 },
  );
}

async function scrollToTile(page: Page, name: string, stepPx: number): Promise<void> {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, stepPx);
    await expect(getButton(page, name)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

test.beforeEach(async ({ app, page }) => {
  await deliverItems(page);
  await app.launchWithNewAccount('yearly');
  await expect(getButton(page, 'Item 1')).toBeVisible();
});

test('scrolls to the last of 400 items and back to the first', async ({ page }) => {
  await scrollToTile(page, `Item ${ITEM_COUNT}`, 3000);

  await scrollToTile(page, 'Item 1', -30_000);
});

test('keeps the order and the scroll position when an item is renamed', async ({ page }) => {
  await scrollToTile(page, 'Item 20', 300);
  await getButton(page, 'Item 20').hover();
  const expectedBox = await getButton(page, 'Item 20').boundingBox();
  // The server does not have these items, so the request is left unanswered.
  await page.route(`${API_URL}/sync`, () => {});

  await getButton(page, 'Item 20').click();
  await getButton(page, 'Edit item').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  expect(await getButton(page, 'Renamed').boundingBox()).toEqual(expectedBox);
});

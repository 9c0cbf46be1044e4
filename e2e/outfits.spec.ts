import type { Page } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import {
  dragFromTray,
  expectPiece,
  getCanvas,
  getPiece,
  measurePiece,
  openNewOutfit,
  waitForStoredDraft,
} from './support/canvas';
import { measureImageDifference } from './support/compareImages';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getPoint, moveFingers } from './support/touch';
import { launchWithDemoCloset } from './support/wardrobe';

const TOP = 'Terracotta tee';
const DROP_POINTS = {
  [TOP]: { x: 0.3, y: 0.25 },
  'Straight-leg jeans': { x: 0.32, y: 0.66 },
  'Chelsea boots': { x: 0.75, y: 0.8 },
};

async function launchEditor(app: AppDriver) {
  const session = await launchWithDemoCloset(app, 'yearly');
  await openNewOutfit(app);
  return session;
}

async function enterTemperatures(page: Page, lowest: string, highest: string) {
  await page.getByRole('button', { name: /^Outfit details/ }).click();
  await page.getByLabel('Lowest temperature', { exact: true }).fill(lowest);
  await page.getByLabel('Highest temperature', { exact: true }).fill(highest);
}

const getCard = (page: Page) =>
  page.getByRole('button', { name: new RegExp(`^${TOP}.*, (Work|Casual)`) });

async function openSavedOutfitInEditor(page: Page) {
  await getCard(page).click();
  await pressButton(page, 'Edit outfit');
}

test('AC-06: an outfit built with touch drags is listed with its thumbnail and reopens unchanged', async ({
  app,
  page,
}) => {
  await launchEditor(app);
  for (const [itemName, point] of Object.entries(DROP_POINTS))
    await dragFromTray(page, itemName, point);
  await enterTemperatures(page, '10', '18');
  await page.getByRole('radio', { name: 'Work' }).last().click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(getCard(page)).toContainText('Work · 10–18°C');
  // The three photos are replaced by one flattened image.
  await expect(getCard(page).locator('img')).toHaveCount(1);

  await page.reload();
  await app.openTab('Outfits');
  await openSavedOutfitInEditor(page);
  for (const [itemName, point] of Object.entries(DROP_POINTS))
    await expectPiece(page, itemName, point);
});

test('AC-07: a lowest temperature above the highest blocks saving', async ({ app, page }) => {
  await launchEditor(app);
  await dragFromTray(page, TOP, DROP_POINTS[TOP]);
  await enterTemperatures(page, '20', '10');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Save');

  await expect(page.getByText("The lowest temperature can't be above the highest.")).toBeVisible();
  await expect(getCanvas(page)).toBeVisible();
});

test('a dragged piece follows the finger', async ({ app, page }) => {
  await launchEditor(app);
  await dragFromTray(page, TOP, DROP_POINTS[TOP]);

  await moveFingers(page, [
    {
      from: await getPoint(getPiece(page, TOP)),
      to: await getPoint(getCanvas(page), { x: 0.6, y: 0.5 }),
    },
  ]);

  await expectPiece(page, TOP, { x: 0.6, y: 0.5 });
});

test('two fingers beside the selected piece scale and rotate it in one undo step', async ({
  app,
  page,
}) => {
  await launchEditor(app);
  await dragFromTray(page, TOP, DROP_POINTS[TOP]);
  const original = await measurePiece(page, TOP);
  const { x, y } = await getPoint(getCanvas(page), { x: 0.6, y: 0.65 });

  await moveFingers(page, [
    { from: { x: x - 30, y }, to: { x: x - 80, y: y - 80 } },
    { from: { x: x + 30, y }, to: { x: x + 80, y: y + 80 } },
  ]);

  // The recognizers ignore the movement that activates them, so the result is a range.
  await expect(getPiece(page, TOP)).toHaveAttribute(
    'aria-valuetext',
    /size (1[4-9]\d|2\d\d)%, turned [34]\d degrees/,
  );
  await pressButton(page, 'Undo');
  await expectPiece(page, TOP, original);
});

test('the thumbnail matches the canvas', async ({ app, page }) => {
  await launchEditor(app);
  for (const [itemName, point] of Object.entries(DROP_POINTS))
    await dragFromTray(page, itemName, point);
  await pressButton(page, 'Move, resize or rotate in steps');
  await pressButton(page, 'Rotate right');
  await pressButton(page, 'Background');
  await page.getByRole('radio', { name: 'Sky' }).click();
  await pressButton(page, 'Done');
  await getCanvas(page).tap({ position: { x: 320, y: 150 } });
  await expect(page.getByRole('toolbar')).toBeHidden();
  await expect(getCanvas(page).locator('img')).toHaveCount(3);
  const canvasImage = await getCanvas(page).screenshot();

  await pressButton(page, 'Save');

  const thumbnail = getCard(page).locator('img');
  await expect(thumbnail).toHaveCount(1);
  expect(
    await measureImageDifference(page, canvasImage, await thumbnail.screenshot()),
  ).toBeLessThan(3);
});

test('an unsaved draft survives a restart', async ({ app, page }) => {
  await launchEditor(app);
  await dragFromTray(page, TOP, DROP_POINTS[TOP]);
  await waitForStoredDraft(page);

  await page.reload();
  await app.openTab('Outfits');
  await pressButton(page, 'Continue');

  await expectPiece(page, TOP, DROP_POINTS[TOP]);
});

test('an outfit saved offline on a phone has the same layout on a tablet', async ({
  app,
  page,
  browser,
}) => {
  test.slow();
  const session = await launchEditor(app);
  await dragFromTray(page, TOP, DROP_POINTS[TOP]);
  const phoneLayout = await measurePiece(page, TOP);
  await app.goOffline();
  await pressButton(page, 'Save');
  await expect(getCard(page)).toBeVisible();
  const syncResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('outfit.create') ?? false,
  );
  await app.goOnline();
  await syncResponse;

  const tabletPage = await browser.newPage({ viewport: { width: 1180, height: 820 } });
  const tablet = new AppDriver(tabletPage);
  await tablet.launch(session);
  await tablet.openTab('Outfits');
  await openSavedOutfitInEditor(tabletPage);

  await expectPiece(tabletPage, TOP, phoneLayout);
  await tabletPage.close();
});

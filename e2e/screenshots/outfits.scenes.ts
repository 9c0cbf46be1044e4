import path from 'node:path';

import { getCanvas, openNewOutfit, waitForStoredDraft } from '../support/canvas';
import { pressButton } from '../support/controls';
import { createSession, DEMO_EMAIL } from '../support/devApi';
import { ROOT_DIRECTORY } from '../support/environment';
import { expect } from '../support/fixtures';
import { getPoint } from '../support/touch';
import { launchWithDemoCloset } from '../support/wardrobe';
import { scene } from './scene';

const THUMBNAIL_TIMEOUT_MS = 90_000;
const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

scene('outfits-empty', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await app.openTab('Outfits');
  await expect(page.getByText('No outfits yet')).toBeVisible();
  await capture('outfits-empty');

  await openNewOutfit(app);
  await capture('editor-empty-closet');
});

scene('outfits-list', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await app.openTab('Outfits');
  const card = page.getByRole('button', { name: /^Monday office/ });
  // A card shows one image once its pieces are downloaded and flattened.
  await expect(page.getByRole('button', { name: /^Birthday dinner/ }).locator('img')).toHaveCount(
    1,
    { timeout: THUMBNAIL_TIMEOUT_MS },
  );
  await capture('outfits');

  await card.click();
  await expect(page.getByRole('heading', { name: '5 pieces' })).toBeVisible();
  await expect.poll(() => page.locator('img:visible').count()).toBeGreaterThanOrEqual(10);
  await capture('outfit');
  await page
    .getByRole('heading', { name: 'Wear history' })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('outfit-history');
  await page.getByRole('button', { name: 'Add to a collection' }).click();
  await capture('outfit-collections');
});

scene('outfits-editor', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await app.openTab('Outfits');
  await page.getByRole('button', { name: /^Monday office/ }).click();
  await pressButton(page, 'Edit outfit');
  await expect(getCanvas(page).locator('img')).toHaveCount(5);

  await pressButton(page, 'Background');
  await page.getByRole('radio', { name: 'Dusk' }).click();
  await capture('editor-background');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  const { x, y } = await getPoint(getCanvas(page), { x: 0.7, y: 0.3 });
  await page.touchscreen.tap(x, y);
  await capture('editor');
  await pressButton(page, 'Move, resize or rotate in steps');
  await capture('editor-steps');
  await pressButton(page, 'Swap for another item');
  await expect(page.getByRole('dialog').locator('img').nth(5)).toBeVisible();
  await capture('editor-swap');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, /^Outfit details/);
  await capture('editor-details');
  await page.getByLabel('Lowest temperature', { exact: true }).fill('30');
  await pressButton(page, 'Done');
  await capture('editor-details-error');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Inspiration' }).click();
  await app.pickPhotos(page.getByRole('button', { name: 'Add images' }), [PHOTO_PATH, PHOTO_PATH]);
  await pressButton(page, 'Add a link');
  await page.getByLabel('Web address').fill('wool coat');
  await page.getByLabel('Title (optional)').fill('Camel wool coat');
  await pressButton(page, 'Add link');
  await capture('editor-link-error');
  await page.getByLabel('Web address').fill('shop.example/coat');
  await pressButton(page, 'Add link');
  await expect(page.getByText('2 of 6')).toBeVisible();
  await capture('editor-inspiration');
  await pressButton(page, 'View inspiration image 2');
  await capture('editor-image-viewer');
});

scene('outfits-draft', async ({ app, page, capture }) => {
  await launchWithDemoCloset(app, 'free');
  await openNewOutfit(app);
  await expect(page.getByTestId('item-tray').locator('img').nth(3)).toBeVisible();
  await capture('editor-new');

  await page.getByTestId('item-tray').getByRole('checkbox').first().click();
  await capture('editor-first-piece');
  await waitForStoredDraft(page);
  await page.reload();
  await app.openTab('Outfits');
  await expect(page.getByText('You have an unsaved outfit.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Monday office/ }).locator('img')).toHaveCount(1, {
    timeout: THUMBNAIL_TIMEOUT_MS,
  });
  await capture('outfits-free-draft');
});

scene('outfits-missing-piece', async ({ app, page, capture }) => {
  await launchWithDemoCloset(app, 'yearly');
  await app.openTab('Outfits');
  await page.getByRole('button', { name: /^Monday office/ }).click();
  await page.getByRole('button', { name: 'Top-handle bag' }).click();
  await page.getByRole('button', { name: 'More actions' }).last().click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await app.answerDialog('Delete');

  await page
    .getByRole('button', { name: 'Replace' })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await capture('outfit-missing-piece');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('outfits-missing-piece');

  await page.getByRole('radio', { name: /^Formal/ }).click();
  await page.getByRole('button', { name: /^Filter by collection/ }).click();
  await page.getByRole('radio', { name: 'Summer favorites' }).click();
  await capture('outfits-no-results');
});

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { generatePreview, openDemoOutfit, removePiece } from './support/modelPreview';

const PREVIEW_ASPECT_RATIO = 3 / 4;

test('a preview generated from the canvas is shown on the saved outfit', async ({ app, page }) => {
  await openDemoOutfit(app, 'yearly');
  await getButton(page, 'Edit outfit').click();
  await getButton(page, 'Model').click();

  await generatePreview(page);
  await getButton(page, 'Save to outfit').click();
  await getButton(page, 'Save').click();

  const image = getButton(page, 'View the model preview').locator('img');
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth / element.naturalHeight),
    )
    .toBeCloseTo(PREVIEW_ASPECT_RATIO);
});

test('removing a piece marks the saved preview as out of date', async ({ app, page }) => {
  await openDemoOutfit(app, 'yearly');
  await getButton(page, 'See it on a model').click();
  await generatePreview(page);
  await getButton(page, 'Save to outfit').click();
  await expect(getButton(page, 'View the model preview')).toBeVisible();

  await removePiece(page);

  await expect(page.getByText('Out of date')).toBeVisible();
});
